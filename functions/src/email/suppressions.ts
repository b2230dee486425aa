import { createHash } from 'node:crypto';

import { timestampSchema } from '@deckroam/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { ServerContext } from '../server-context';
import { createSignature } from '../share/signatures';
import { createConverter } from '../store/records';

const suppressionSchema = z.object({ createdAt: timestampSchema });

export function getSuppressions(firestore: Firestore) {
  return firestore
    .collection('emailSuppressions')
    .withConverter(createConverter(suppressionSchema.parse));
}

/** Exists when the normalised address `email` has unsubscribed from the organisation's emails. */
export function getSuppressionReference(firestore: Firestore, orgId: string, email: string) {
  const id = createHash('sha256').update(`${orgId}:${email}`).digest('hex');
  return getSuppressions(firestore).doc(id);
}

/** The keyed hash that stands for an erased address, also as the id of its suppression. */
export function hashAddress(context: ServerContext, orgId: string, email: string): string {
  return createSignature(context, 'erased-address', orgId, email);
}

export async function isSuppressed(
  context: ServerContext,
  orgId: string,
  email: string,
): Promise<boolean> {
  const { firestore } = context;
  const snapshots = await firestore.getAll(
    getSuppressionReference(firestore, orgId, email),
    getSuppressions(firestore).doc(hashAddress(context, orgId, email)),
  );
  return snapshots.some(({ exists }) => exists);
}
