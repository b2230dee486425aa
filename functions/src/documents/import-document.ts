import { assertFileSize, type LibraryDocument, type User } from '@deckroam/domain';

import { convertAndStoreFile } from '../conversion/convert-and-store-file';
import { hashFile } from '../media/media-files';
import type { ServerContext } from '../server-context';
import { createEmptyDocument, writeDocument } from './document-records';

/** Converts the local file at `path` as an upload is converted, and writes a ready document. */
export async function importDocument(
  context: ServerContext,
  owner: User,
  { path, ...fields }: { id: string; title: string; folder: string; path: string },
): Promise<LibraryDocument> {
  const file = await hashFile(path);
  assertFileSize(file.sizeBytes);
  const convertedFields = await convertAndStoreFile(context, { orgId: owner.orgId, file });
  const document = { ...createEmptyDocument(owner, fields), ...convertedFields };
  return context.firestore.runTransaction(async (transaction) =>
    writeDocument(context, transaction, document),
  );
}
