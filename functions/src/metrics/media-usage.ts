import type { MediaFile, SystemMetrics } from '@deckroam/domain';
import { AggregateField, type Firestore } from 'firebase-admin/firestore';

/** One record for each stored file, under its hash, so that storing it again changes no total. */
function getStoredFiles(firestore: Firestore, orgId: string) {
  return firestore.collection('mediaUsages').doc(orgId).collection('storedFiles');
}

export async function recordStoredFile(
  firestore: Firestore,
  orgId: string,
  { sha256, sizeBytes }: MediaFile,
): Promise<void> {
  await getStoredFiles(firestore, orgId).doc(sha256).set({ sizeBytes });
}

export async function deleteStoredFileRecord(
  firestore: Firestore,
  orgId: string,
  sha256: string,
): Promise<void> {
  await getStoredFiles(firestore, orgId).doc(sha256).delete();
}

export async function getMediaUsage(
  firestore: Firestore,
  orgId: string,
): Promise<SystemMetrics['storage']> {
  const totals = await getStoredFiles(firestore, orgId)
    .aggregate({ sizeBytes: AggregateField.sum('sizeBytes'), fileCount: AggregateField.count() })
    .get();
  return totals.data();
}
