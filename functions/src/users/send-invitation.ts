import { getUserStatus } from '@deckroam/domain';
import * as logger from 'firebase-functions/logger';

import { shouldRetryMail } from '../email/should-retry-mail';
import type { ServerContext } from '../server-context';
import { createInvitationEmail } from './invitation-email';
import { getInvitationEmails } from './invitation-records';
import { getRecord } from '../store/records';

/**
 * Emails a user who is still invited. Rejects when the trigger should be retried. The record is
 * deleted last, so a crash repeats an invitation instead of losing it.
 */
export async function sendInvitation(context: ServerContext, emailId: string): Promise<void> {
  const { firestore, mailer } = context;
  const reference = getInvitationEmails(firestore).doc(emailId);
  const request = (await reference.get()).data();
  if (!request) return;

  const [user, inviter] = await Promise.all([
    getRecord(firestore, 'users', request.userId),
    getRecord(firestore, 'users', request.inviterId),
  ]);
  const organisation = user && (await getRecord(firestore, 'organisations', user.orgId));
  if (user && inviter && organisation && getUserStatus(user) === 'invited') {
    try {
      await mailer.send(createInvitationEmail(user, inviter, organisation));
    } catch (error) {
      if (shouldRetryMail(error, user.invitedAt ?? 0, context.getTime())) throw error;
      logger.error(`Sending the invitation of user ${user.id} failed`, error);
    }
  }
  await reference.delete();
}
