import type { MediaFile } from '@deckroam/domain';
import { FieldPath, type Firestore } from 'firebase-admin/firestore';

import type { CollectionPass } from './checkpoint';
import { getShareLinks } from '../../share/share-links';

export interface ManifestPage {
  manifestFiles: MediaFile[];
  /** Null after the last page. */
  nextCursor: string | null;
}

/** Reads the manifests of one page of the links that are neither expired nor revoked. */
export async function readLiveLinkManifests(
  firestore: Firestore,
  { orgId, startedAt, cursor }: CollectionPass,
  pageSize: number,
): Promise<ManifestPage> {
  const query = firestore
    .collection('emailSends')
    .where('orgId', '==', orgId)
    .where('linkExpiresAt', '>', startedAt)
    .orderBy('linkExpiresAt')
    .orderBy(FieldPath.documentId())
    .select('linkExpiresAt', 'linkRevokedAt')
    .limit(pageSize);
  const { docs } = await (cursor ? query.startAfter(...JSON.parse(cursor)) : query).get();

  const linkSnapshots = await Promise.all(
    docs
      .filter((send) => send.get('linkRevokedAt') === null)
      .map(({ id }) => getShareLinks(firestore).doc(id).get()),
  );
  const items = linkSnapshots.flatMap((snapshot) => snapshot.data()?.items ?? []);
  const lastSend = docs[pageSize - 1];
  return {
    manifestFiles: items.map(({ manifest }) => manifest),
    nextCursor: lastSend ? JSON.stringify([lastSend.get('linkExpiresAt'), lastSend.id]) : null,
  };
}
