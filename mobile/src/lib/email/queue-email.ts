import {
  collapseWhitespace,
  type EmailSend,
  LIMITS,
  QUEUED_EMAIL_STATE,
  truncateText,
} from '@deckroam/domain';

import { logFailure } from '@/lib/async/log-failure';
import type { Workspace } from '@/lib/workspace';

import type { ComposerDraft } from './composer-draft';
import { type ComposedEmail, isClientRecipient } from './composer-form';

/** Resolves once the email is durable in the write queue. Repeating `sendId` adds no second one. */
export async function queueEmail(
  { context, queue }: Workspace,
  sendId: string,
  { to, ...email }: ComposedEmail,
  { client, sessionId, replacedSendId }: ComposerDraft,
): Promise<void> {
  const { user } = context.profile.getState();
  const clientName = isClientRecipient(client, to.address) ? client.clientName : '';
  const record: EmailSend = {
    ...email,
    ...QUEUED_EMAIL_STATE,
    id: sendId,
    orgId: user.orgId,
    userId: user.id,
    ownerId: user.id,
    to: to.address,
    toName: to.name || truncateText(collapseWhitespace(clientName), LIMITS.personalValueLength),
    itemIds: email.items.map(({ id }) => id),
    sessionId,
    trackingToken: context.services.ids.createId(),
    createdAt: context.services.clock.getTime(),
  };
  await queue.add({
    id: sendId,
    title: `Email to ${record.to}`,
    operation: { type: 'create', collection: 'emailSends', record },
  });
  if (replacedSendId && queue.items.get(replacedSendId)?.status === 'failed') {
    // The new email is queued, so a failure here must not invite the user to send it again.
    await queue.discard(replacedSendId).catch(logFailure);
  }
}
