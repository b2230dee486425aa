import { callables } from '@deckroam/domain';
import type { z } from 'zod';

import type { DocumentSummary } from '@/lib/content/catalogue-records';
import type { QueueItem } from '@/lib/sync/queue-item';

/** The fields of a document that its owner's phone writes. */
export const documentDetailsSchema = callables.beginUpload.input.pick({
  title: true,
  folder: true,
});
export type DocumentDetails = z.infer<typeof documentDetailsSchema>;

/** Returns the fields of a rename or move that the server has not confirmed. */
export function getQueuedFields(item: QueueItem | undefined) {
  return item?.operation.type === 'update' ? item.operation.fields : undefined;
}

/** Returns `documents` itself when no edit is queued. */
export function applyQueuedEdits(
  documents: DocumentSummary[],
  queueItems: ReadonlyMap<string, QueueItem>,
): DocumentSummary[] {
  if (!documents.some(({ id }) => queueItems.has(id))) return documents;
  return documents.map((document) => ({
    ...document,
    ...getQueuedFields(queueItems.get(document.id)),
  }));
}
