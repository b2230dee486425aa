import { createHash } from 'node:crypto';

import { timestampSchema } from '@deckroam/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { createConverter } from '../store/records';

const suppressionSchema = z.object({ createdAt: timestampSchema });

/** Exists when the normalised address `email` has unsubscribed from the organisation's emails. */
export function getSuppressionReference(firestore: Firestore, orgId: string, email: string) {
  return firestore
    .collection('emailSuppressions')
    .withConverter(createConverter(suppressionSchema.parse))
    .doc(createHash('sha256').update(`${orgId}:${email}`).digest('hex'));
}
