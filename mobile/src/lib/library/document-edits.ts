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

/** The fields of each queued rename or move, by document id. */
export function selectQueuedEdits(queueItems: Iterable<QueueItem>) {
  const edits = new Map<string, Partial<DocumentSummary>>();
  for (const item of queueItems) {
    const fields = getQueuedFields(item);
    if (fields) edits.set(item.id, fields);
  }
  return edits;
}

/** Returns `documents` itself when no edit is queued. */
export function applyQueuedEdits(
  documents: DocumentSummary[],
  edits: ReturnType<typeof selectQueuedEdits>,
): DocumentSummary[] {
  if (edits.size === 0) return documents;
  return documents.map((document) => ({ ...document, ...edits.get(document.id) }));
}
