import { AppError, getUserStatus, type User } from '@deckroam/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { assertAdministrator, assertSameOrganisation } from '../auth/authorisation';
import type { ServerContext } from '../server-context';
import { getCollection } from '../store/records';

export function getUserReference(firestore: Firestore, userId: string) {
  return getCollection(firestore, 'users').doc(userId);
}

/** Returns the caller's current record, and locks it. Throws if it is inactive or has another role. */
export async function recheckCaller(
  firestore: Firestore,
  transaction: Transaction,
  caller: User,
): Promise<User> {
  const current = (await transaction.get(getUserReference(firestore, caller.id))).data();
  if (!current?.active) {
    throw new AppError('account-deactivated', `user ${caller.id} is not active`);
  }
  if (current.role !== caller.role) {
    throw new AppError('stale-token', `the role of user ${caller.id} is now ${current.role}`);
  }
  return current;
}

/** Runs `update` in a transaction that commits only while `caller` is an active administrator. */
export async function runAsAdministrator<Result>(
  { firestore }: ServerContext,
  caller: User,
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  assertAdministrator(caller);
  return firestore.runTransaction(async (transaction) => {
    await recheckCaller(firestore, transaction, caller);
    return update(transaction);
  });
}

/** Returns a user of the caller's organisation. A deleted user is reported as missing. */
export async function readMember(
  firestore: Firestore,
  transaction: Transaction,
  caller: User,
  userId: string,
): Promise<User> {
  const user = (await transaction.get(getUserReference(firestore, userId))).data();
  assertSameOrganisation(caller, user);
  if (user.deletedAt !== null) throw new AppError('not-found', `user ${userId} is deleted`);
  return user;
}

/** Locks the administrator who remains, so that two concurrent removals cannot both commit. */
export async function assertNotLastAdministrator(
  firestore: Firestore,
  transaction: Transaction,
  user: User,
): Promise<void> {
  if (user.role !== 'admin' || getUserStatus(user) !== 'active') return;
  const administrators = await transaction.get(
    getCollection(firestore, 'users')
      .where('orgId', '==', user.orgId)
      .where('role', '==', 'admin')
      .where('active', '==', true)
      .where('invitedAt', '==', null)
      .limit(2),
  );
  if (administrators.docs.every(({ id }) => id === user.id)) {
    throw new AppError('last-administrator', `user ${user.id} is the only active administrator`);
  }
}
