import { type CallableOutput, DELETED_USER_NAME, type User } from '@deckroam/domain';

import { createUserTarget, recordAuditEvent } from '../audit/record-audit-event';
import { queueCleanup } from '../organisations/cleanup-jobs';
import type { ServerContext } from '../server-context';
import { getUserEmailReference } from './user-emails';
import { assertNotLastAdministrator, getUserReference, recheckCaller } from './user-transactions';

/**
 * Keeps an anonymous user record, to which Sessions, emails and content still refer. The Auth
 * account, which holds no name or address, lets the user's other phones read `deletedAt` from it.
 */
export function deleteAccount(
  context: ServerContext,
  caller: User,
): Promise<CallableOutput<'deleteAccount'>> {
  const { firestore } = context;
  return firestore.runTransaction(async (transaction) => {
    const previous = await recheckCaller(firestore, transaction, caller);
    await assertNotLastAdministrator(firestore, transaction, previous);

    const user: User = {
      ...previous,
      email: '',
      displayName: DELETED_USER_NAME,
      teamIds: [],
      active: false,
      deletedAt: context.getTime(),
    };
    transaction.set(getUserReference(firestore, user.id), user);
    transaction.delete(getUserEmailReference(firestore, previous.email));
    queueCleanup(firestore, transaction, { kind: 'account', orgId: user.orgId, id: user.id });
    const target = createUserTarget(user);
    recordAuditEvent(context, transaction, { actor: user, action: 'account-deleted', target });
    return {};
  });
}
