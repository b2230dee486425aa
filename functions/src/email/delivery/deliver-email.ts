import { AppError } from '@deckroam/domain';
import { logger } from 'firebase-functions';

import { redactIfErased } from '../../erasure/redact-late-records';
import { retainMedia } from '../../media/collection/deletion-marks';
import type { ServerContext } from '../../server-context';
import { MailError } from '../mailer';
import { beginAttempt } from './begin-attempt';
import { canAttempt, getDeliveries } from './delivery-records';
import { parseSend } from './parse-send';
import { prepareEmail } from './prepare-email';
import {
  recordAcceptance,
  recordFailure,
  recordPreparationFailure,
  recordRejection,
} from './record-outcome';

/** Does everything that precedes SMTP. Returns null when another invocation has made the attempt. */
async function prepareAttempt(context: ServerContext, sendData: unknown) {
  const send = parseSend(sendData);
  const { items, email } = await prepareEmail(context, send);
  const manifestHashes = items.map(({ manifest }) => manifest.sha256);
  await retainMedia(context, send.orgId, manifestHashes);
  const attempt = await beginAttempt(context, send, items);
  return attempt && { ...attempt, email };
}

function handlePreparationError(
  context: ServerContext,
  sendId: string,
  error: unknown,
): Promise<void> {
  if (error instanceof AppError && error.code !== 'unavailable') {
    logger.info(`Email ${sendId} was rejected with code ${error.code}: ${error.message}`);
    return recordRejection(context, sendId, error.code);
  }
  logger.error(`Preparing email ${sendId} failed`, error);
  return recordPreparationFailure(context, sendId);
}

/** Makes the next attempt at an EmailSend, if one is due. The caller retries when this rejects. */
export async function deliverEmail(context: ServerContext, sendId: string): Promise<void> {
  const { firestore, getTime } = context;
  await redactIfErased(context, 'emailSends', sendId);
  const [send, delivery] = await Promise.all([
    firestore.collection('emailSends').doc(sendId).get(),
    getDeliveries(firestore).doc(sendId).get(),
  ]);
  const isPending = delivery.exists || send.get('status') === 'queued';
  if (!isPending || !canAttempt(delivery.data(), getTime())) return;

  const attempt = await prepareAttempt(context, send.data()).catch((error) =>
    handlePreparationError(context, sendId, error),
  );
  if (!attempt) return;

  try {
    await context.mailer.send({ ...attempt.email, deliveryId: attempt.deliveryId });
  } catch (error) {
    if (!(error instanceof MailError)) throw error;
    // The server's reply can quote the recipient, so only the send holds it.
    const reason = error.response === null ? error.message : 'see errorDetail';
    logger.warn(`Sending email ${sendId} failed (${error.failure}): ${reason}`);
    return recordFailure(context, sendId, attempt.attemptCount, error);
  }
  await recordAcceptance(context, sendId);
}
