import type { Assignment } from '@deckroam/domain';

import type { Catalogue } from '@/lib/content/catalogue';
import type { DocumentSummary } from '@/lib/content/catalogue-records';
import type { WriteQueue } from '@/lib/sync/write-queue';
import type { UploadManager } from '@/lib/uploads/upload-manager';
import type { UserContext } from '@/lib/user-context';

import { type DocumentDetails, getQueuedFields } from './document-edits';

/** A manager's changes to converted documents. */
export class DocumentManager {
  constructor(
    private readonly context: UserContext,
    private readonly catalogue: Catalogue,
    private readonly queue: WriteQueue,
    private readonly uploads: UploadManager,
    private readonly triggerSync: () => void,
  ) {}

  /** Renames or moves. Works offline: resolves once the change is in the write queue. */
  edit({ id, title }: DocumentSummary, changes: Partial<DocumentDetails>): Promise<void> {
    const fields = {
      ...getQueuedFields(this.queue.items.get(id)),
      ...changes,
      updatedAt: this.context.services.clock.getTime(),
    };
    return this.queue.add({
      id,
      title: `Changes to ${fields.title ?? title}`,
      operation: { type: 'update', collection: 'documents', recordId: id, fields },
    });
  }

  async assign(documentId: string, assignment: Assignment): Promise<void> {
    const input = { documentId, ...assignment };
    const { document } = await this.context.backend.call('assignDocument', input);
    await this.catalogue.saveDocument(document);
    this.triggerSync();
  }

  /** Also abandons the document's upload and its queued edit. */
  async delete(documentId: string): Promise<void> {
    await this.context.backend.call('deleteDocument', { documentId });
    await this.uploads.cancel(documentId);
    await this.queue.discard(documentId);
    await this.catalogue.deleteDocument(documentId);
    this.triggerSync();
  }
}
