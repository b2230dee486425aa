import type { DocumentReference, DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import { incrementErasureRevision } from './erasure-records';
import { isRedacted, readLinkedRecords } from './linked-records';
import {
  getRedactedActivity,
  getRedactedLogRequest,
  getRedactedPersonalisation,
  getRedactedSend,
  getRedactedSession,
} from './redacted-fields';
import { getLogJobs } from '../crm/logging/log-jobs';
import { hashAddress } from '../email/suppressions';
import type { ServerContext } from '../server-context';
import { getShareLinks } from '../share/share-links';
import { getViewNotificationReference } from '../share/tracking/view-notification';

function redactSend(context: ServerContext, transaction: Transaction, send: DocumentSnapshot) {
  const { firestore } = context;
  const erasedAt = context.getTime();
  transaction.update(send.ref, getRedactedSend(send, erasedAt));
  // The first delivery attempt sets `linkExpiresAt` and creates the link and the activity.
  if (send.get('linkExpiresAt') === null) return;

  const recipientHash = hashAddress(context, send.get('orgId'), send.get('to'));
  const activityReference = firestore.collection('emailActivities').doc(send.id);
  transaction.update(getShareLinks(firestore).doc(send.id), { recipientHash });
  transaction.update(activityReference, getRedactedActivity(erasedAt));
  transaction.delete(firestore.collection('shareTrackingStates').doc(send.id));
  transaction.delete(getViewNotificationReference(firestore, send.id));
}

function redactRecord(context: ServerContext, transaction: Transaction, record: DocumentSnapshot) {
  const erasedAt = context.getTime();
  switch (record.ref.parent.id) {
    case 'sessions':
      transaction.update(record.ref, getRedactedSession(record, erasedAt));
      return;
    case 'personalisations':
      transaction.update(record.ref, getRedactedPersonalisation(erasedAt));
      return;
    case 'emailSends':
      redactSend(context, transaction, record);
      return;
    case 'crmLogRequests':
      transaction.update(record.ref, getRedactedLogRequest(record, erasedAt));
      // A running attempt loses its lease, so it sends no Task and stores no reply.
      transaction.delete(getLogJobs(context.firestore).doc(record.id));
  }
}

/** Redacts in place what `readLinkedRecords` returns, and returns the records that it changed. */
export async function redactLinkedRecords(
  context: ServerContext,
  transaction: Transaction,
  reference: DocumentReference,
): Promise<DocumentSnapshot[]> {
  const linkedRecords = await readLinkedRecords(transaction, reference);
  const records = linkedRecords.filter((record) => !isRedacted(record));
  for (const record of records) redactRecord(context, transaction, record);
  return records;
}

/** Also increments the erasure revision when a record changes. Returns whether one did. */
export async function redactAndNotifyDevices(
  context: ServerContext,
  transaction: Transaction,
  reference: DocumentReference,
): Promise<boolean> {
  const [record] = await redactLinkedRecords(context, transaction, reference);
  if (record) incrementErasureRevision(context.firestore, transaction, record.get('orgId'));
  return record !== undefined;
}
