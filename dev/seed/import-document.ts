import {
  assertFileSize,
  createEmptyDocument,
  type LibraryDocument,
  type User,
} from '@deckroam/domain';
import { convertAndStoreFile } from '@deckroam/functions/conversion/convert-and-store-file';
import { writeDocument } from '@deckroam/functions/documents/document-records';
import { hashFile } from '@deckroam/functions/media/media-files';
import type { ServerContext } from '@deckroam/functions/server-context';
import { getRecord } from '@deckroam/functions/store/records';

/**
 * Converts the local file at `path` as an upload is converted, and writes a ready document. An
 * existing `id` replaces that document's file.
 */
export async function importDocument(
  context: ServerContext,
  owner: User,
  { path, ...fields }: { id: string; title: string; folder: string; path: string },
): Promise<LibraryDocument> {
  const file = await hashFile(path);
  assertFileSize(file.sizeBytes);
  const previous =
    (await getRecord(context.firestore, 'documents', fields.id)) ??
    createEmptyDocument(owner, fields);
  const convertedFields = await convertAndStoreFile(context, {
    orgId: owner.orgId,
    file,
    previousContent: previous.content,
  });
  return context.firestore.runTransaction(async (transaction) =>
    writeDocument(context, transaction, { ...previous, ...convertedFields }),
  );
}
