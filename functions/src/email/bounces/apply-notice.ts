import type { Notice } from './classify-notice';
import type { ServerContext } from '../../server-context';
import { createErrorFields, getDeliveries, readAttemptedSend } from '../delivery/delivery-records';

/** Idempotent. A bounce can follow a relay's delivery notice, and neither undoes `opened`. */
export async function applyNotice(
  { firestore, getTime }: ServerContext,
  { classification, deliveryId, diagnostic }: Notice,
): Promise<void> {
  if (!deliveryId || (classification !== 'bounced' && classification !== 'delivered')) return;
  const query = getDeliveries(firestore).where('deliveryId', '==', deliveryId).limit(1);
  const sendId = (await query.get()).docs[0]?.id;
  if (!sendId) return;

  await firestore.runTransaction(async (transaction) => {
    const records = await readAttemptedSend(firestore, transaction, sendId);
    if (records.delivery.state === classification || records.delivery.state === 'bounced') return;
    records.updateDelivery({ state: classification, dueAt: null });
    records.appendEvent(classification, getTime());
    if (records.send.status === 'opened') return;
    records.updateSend({
      status: classification,
      // `sentAt` is null when the attempt's outcome was unknown.
      sentAt: records.send.sentAt ?? getTime(),
      ...(classification === 'bounced'
        ? createErrorFields('email-bounced', diagnostic)
        : createErrorFields(null)),
    });
  });
}
