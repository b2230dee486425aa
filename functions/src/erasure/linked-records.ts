import type { ErasureCounts } from '@deckroam/domain';
import type { DocumentReference, DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

function getAuthorId(recordId: string): string | undefined {
  return recordId.split('_')[0];
}

function getSessionId(record: DocumentSnapshot): string | null {
  if (record.ref.parent.id === 'sessions') return record.id;
  return record.get('sessionId') ?? null;
}

/**
 * Reads the record at `reference` and, for a Session or a follow-up, the meeting's Session,
 * Personalisation, follow-ups and CRM log request. A phone supplies the ids that link them, so
 * another author's records are left out.
 */
export async function readLinkedRecords(
  transaction: Transaction,
  reference: DocumentReference,
): Promise<DocumentSnapshot[]> {
  const { firestore } = reference;
  const record = await transaction.get(reference);
  if (!record.exists) return [];
  const sessionId = getSessionId(record);
  if (sessionId === null) return [record];

  const [session, request, followUps] = await Promise.all([
    reference.parent.id === 'sessions'
      ? record
      : transaction.get(firestore.collection('sessions').doc(sessionId)),
    transaction.get(firestore.collection('crmLogRequests').doc(sessionId)),
    transaction.get(firestore.collection('emailSends').where('sessionId', '==', sessionId)),
  ]);
  const personalisationId = session.get('personalisationId');
  const personalisations = personalisationId
    ? [await transaction.get(firestore.collection('personalisations').doc(personalisationId))]
    : [];
  return [session, request, ...followUps.docs, ...personalisations].filter(
    (linked) =>
      linked.get('orgId') === record.get('orgId') &&
      getAuthorId(linked.id) === getAuthorId(record.id),
  );
}

export function isRedacted(record: DocumentSnapshot): boolean {
  return record.get('erasedAt') !== undefined;
}

/** Counts each record once. */
export function countRecords(records: DocumentSnapshot[]): ErasureCounts {
  const countCollection = (name: keyof ErasureCounts) =>
    new Set(records.filter(({ ref }) => ref.parent.id === name).map(({ id }) => id)).size;
  return {
    sessions: countCollection('sessions'),
    emailSends: countCollection('emailSends'),
    personalisations: countCollection('personalisations'),
    crmLogRequests: countCollection('crmLogRequests'),
  };
}
