import type { DocumentReference } from 'firebase-admin/firestore';

import { hasErasedAddress } from './erasure-records';
import { isRedacted, readLinkedRecords } from './linked-records';
import { redactAndNotifyDevices } from './redact-records';
import type { ServerContext } from '../server-context';

// An erasure is stored before its job queries, and a record is stored before these checks run.
// Whichever comes second therefore sees the other.

async function redactRecords(context: ServerContext, reference: DocumentReference): Promise<void> {
  await context.firestore.runTransaction((transaction) =>
    redactAndNotifyDevices(context, transaction, reference),
  );
}

/** Redacts a Session or send, with its linked records, when an erasure covers one of them. */
export async function redactIfErased(
  context: ServerContext,
  collection: 'sessions' | 'emailSends',
  id: string,
): Promise<void> {
  const reference = context.firestore.collection(collection).doc(id);
  const records = await context.firestore.runTransaction(
    (transaction) => readLinkedRecords(transaction, reference),
    { readOnly: true },
  );
  // A Personalisation can predate an erasure that its meeting follows, and that meeting is kept.
  const candidateRecords = records.filter(({ ref }) => ref.parent.id !== 'personalisations');
  const erasureMatches = await Promise.all(
    candidateRecords.map((record) => isRedacted(record) || hasErasedAddress(context, record)),
  );
  if (erasureMatches.includes(true)) await redactRecords(context, reference);
}

export async function redactPersonalisationIfErased(
  context: ServerContext,
  id: string,
): Promise<void> {
  const { firestore } = context;
  const personalisation = await firestore.collection('personalisations').doc(id).get();
  if (await hasErasedAddress(context, personalisation)) {
    return redactRecords(context, personalisation.ref);
  }
  const sessions = await firestore
    .collection('sessions')
    .where('personalisationId', '==', id)
    .get();
  for (const session of sessions.docs.filter(isRedacted)) await redactRecords(context, session.ref);
}
