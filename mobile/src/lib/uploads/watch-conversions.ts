import type { LibraryDocument } from '@deckroam/domain';

import { logFailure } from '@/lib/async/log-failure';
import type { Catalogue } from '@/lib/content/catalogue';
import type { UserContext } from '@/lib/user-context';

/** Keeps the records of the user's own converting documents live, until the workspace closes. */
export function watchConversions(
  context: UserContext,
  catalogue: Catalogue,
  onConverted: () => void,
): void {
  const subscriptions = new Map<string, () => void>();

  async function applyRecord(documentId: string, document: LibraryDocument | null) {
    if (!document) await catalogue.deleteDocument(documentId);
    else if (document.status === 'converting') catalogue.showConversionProgress(document);
    else await catalogue.saveDocument(document);
    if (document?.status === 'ready') onConverted();
  }

  function subscribeToDocument(documentId: string): () => void {
    return context.services.backend.watchRecord(
      'documents',
      documentId,
      (document) => void applyRecord(documentId, document).catch(logFailure),
      () => subscriptions.delete(documentId),
    );
  }

  function updateSubscriptions(): void {
    const documents = context.signal.aborted ? [] : catalogue.state.get().documents;
    const userId = context.profile.getState().user.id;
    const convertingIds = documents
      .filter(({ status, createdBy }) => status === 'converting' && createdBy === userId)
      .map(({ id }) => id);
    for (const [documentId, unsubscribe] of subscriptions) {
      if (convertingIds.includes(documentId)) continue;
      subscriptions.delete(documentId);
      unsubscribe();
    }
    for (const documentId of convertingIds) {
      if (!subscriptions.has(documentId))
        subscriptions.set(documentId, subscribeToDocument(documentId));
    }
  }

  catalogue.state.store.subscribe(updateSubscriptions);
  context.signal.addEventListener('abort', updateSubscriptions);
  updateSubscriptions();
}
