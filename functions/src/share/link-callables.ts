import { AppError, type CallableOutput, type ParsedInput, type User } from '@deckroam/domain';

import { recordAuditEvent } from '../audit/record-audit-event';
import { assertSameOrganisation } from '../auth/authorisation';
import type { ServerContext } from '../server-context';
import { createPreviewToken, PREVIEW_LIFETIME_MS } from './preview-tokens';
import { getShareLinks, getShareUrls } from './share-links';
import { getCollection, getRecord } from '../store/records';

export function revokeEmailLink(
  context: ServerContext,
  caller: User,
  { sendId }: ParsedInput<'revokeEmailLink'>,
): Promise<CallableOutput<'revokeEmailLink'>> {
  const { firestore, getTime } = context;
  const reference = getCollection(firestore, 'emailSends').doc(sendId);
  return firestore.runTransaction(async (transaction) => {
    const send = (await transaction.get(reference)).data();
    assertSameOrganisation(caller, send);
    if (send.ownerId !== caller.id && caller.role !== 'admin') {
      throw new AppError('not-owner', `user ${caller.id} does not own send ${sendId}`);
    }
    const linkRevokedAt = send.linkRevokedAt ?? getTime();
    transaction.update(reference, { linkRevokedAt });
    if (send.linkRevokedAt === null && send.ownerId !== caller.id) {
      const target = { kind: 'link', id: sendId, name: '' } as const;
      recordAuditEvent(context, transaction, { actor: caller, action: 'link-revoked', target });
    }
    return { emailSend: { ...send, linkRevokedAt } };
  });
}

export async function getEmailPreviewUrl(
  context: ServerContext,
  caller: User,
  { sendId }: ParsedInput<'getEmailPreviewUrl'>,
): Promise<CallableOutput<'getEmailPreviewUrl'>> {
  const [send, linkSnapshot] = await Promise.all([
    getRecord(context.firestore, 'emailSends', sendId),
    getShareLinks(context.firestore).doc(sendId).get(),
  ]);
  assertSameOrganisation(caller, send);
  if (send.ownerId !== caller.id) {
    throw new AppError('not-owner', `user ${caller.id} does not own send ${sendId}`);
  }
  if (!linkSnapshot.exists) throw new AppError('not-found', `send ${sendId} has no link`);

  const token = createPreviewToken(context, sendId, context.getTime() + PREVIEW_LIFETIME_MS);
  return { url: getShareUrls(context, { id: sendId, trackingToken: token }).viewer };
}
