import { createHash } from 'node:crypto';

import { idSchema, type User } from '@deckroam/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { createConverter, getRecord } from '../store/records';

const userEmailSchema = z.object({ userId: idSchema });

/** The unique index from a normalised address to its user, across all organisations. */
export function getUserEmailReference(firestore: Firestore, email: string) {
  return firestore
    .collection('userEmails')
    .withConverter(createConverter(userEmailSchema.parse))
    .doc(createHash('sha256').update(email).digest('hex'));
}

export async function findUserByEmail(
  firestore: Firestore,
  email: string,
): Promise<User | undefined> {
  const entry = (await getUserEmailReference(firestore, email).get()).data();
  return entry && getRecord(firestore, 'users', entry.userId);
}
