import { logFailure } from '@/lib/async/log-failure';
import type { Catalogue } from '@/lib/content/catalogue';
import type { UserContext } from '@/lib/user-context';

/** Keeps the catalogue's record of each converting document live, until the workspace closes. */
export function watchConversions(context: UserContext, catalogue: Catalogue): void {
  const subscriptions = new Map<string, () => void>();

  function subscribe(documentId: string): () => void {
    return context.services.backend.watchRecord(
      'documents',
      documentId,
      (document) => {
        const change = document
          ? catalogue.saveDocument(document)
          : catalogue.deleteDocument(documentId);
        change.catch(logFailure);
      },
      () => subscriptions.delete(documentId),
    );
  }

  function updateSubscriptions(): void {
    const documents = context.signal.aborted ? [] : catalogue.state.get().documents;
    const convertingIds = documents
      .filter(({ status }) => status === 'converting')
      .map(({ id }) => id);
    for (const [documentId, unsubscribe] of subscriptions) {
      if (convertingIds.includes(documentId)) continue;
      subscriptions.delete(documentId);
      unsubscribe();
    }
    for (const documentId of convertingIds) {
      if (!subscriptions.has(documentId)) subscriptions.set(documentId, subscribe(documentId));
    }
  }

  catalogue.state.store.subscribe(updateSubscriptions);
  context.signal.addEventListener('abort', updateSubscriptions);
  updateSubscriptions();
}
