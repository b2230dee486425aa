import { randomUUID } from 'node:crypto';

import {
  AppError,
  emailSchema,
  idSchema,
  LIMITS,
  titleSchema,
  type User,
  userSchema,
} from '@deckroam/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { parseInput } from '../callables/parse-input';
import type { ServerContext } from '../server-context';
import { getUserEmailReference } from './user-emails';
import { getCollection } from '../store/records';

export const newUserSchema = userSchema.extend({
  /** Has no underscore, so that the prefix `${id}_` identifies one user. */
  id: z
    .string()
    .regex(/^[A-Za-z0-9-]{1,64}$/)
    .default(() => randomUUID()),
  email: emailSchema,
  displayName: titleSchema,
  teamIds: z.array(idSchema).max(LIMITS.teamsPerUser).default([]),
  active: z.boolean().default(true),
});

/** Only writes. The transaction fails if the address belongs to a user. */
export function writeNewUser(firestore: Firestore, transaction: Transaction, user: User): void {
  transaction.create(getUserEmailReference(firestore, user.email), { userId: user.id });
  transaction.create(getCollection(firestore, 'users').doc(user.id), user);
}

/** Reads, then writes: call it before the transaction's other writes. */
export async function insertUser(
  firestore: Firestore,
  transaction: Transaction,
  user: User,
): Promise<void> {
  const emailReference = getUserEmailReference(firestore, user.email);
  if ((await transaction.get(emailReference)).exists) {
    throw new AppError('email-in-use', `email ${user.email} already belongs to a user`);
  }
  writeNewUser(firestore, transaction, user);
}

/** Firebase Auth creates its own account for the id at the user's first sign-in. */
export async function createUser(
  { firestore }: Pick<ServerContext, 'firestore'>,
  input: z.input<typeof newUserSchema>,
): Promise<User> {
  const user = parseInput(newUserSchema, input);
  await firestore.runTransaction(async (transaction) => {
    const organisationReference = getCollection(firestore, 'organisations').doc(user.orgId);
    if (!(await transaction.get(organisationReference)).exists) {
      throw new AppError('not-found', `organisation ${user.orgId} does not exist`);
    }
    await insertUser(firestore, transaction, user);
  });
  return user;
}
