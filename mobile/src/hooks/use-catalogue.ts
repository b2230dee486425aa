import type { PresentationDraft } from '@deckroam/domain';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import {
  type DocumentSummary,
  type PresentationSummary,
  selectVisiblePresentations,
} from '@/lib/content/catalogue-records';
import { mergeDrafts, selectDraftWrites } from '@/lib/drafts/draft-manager';
import { applyQueuedEdits, selectQueuedEdits } from '@/lib/library/document-edits';

import { useUser, useWorkspace } from './use-workspace';

/** False until the first complete pull, when an empty list does not yet mean "no content". */
export function useHasCatalogue(): boolean {
  return useStore(useWorkspace().catalogue.state.store, (state) => state.pullKey !== null);
}

export function usePresentations(): PresentationSummary[] {
  const presentations = useStore(
    useWorkspace().catalogue.state.store,
    (state) => state.presentations,
  );
  return selectVisiblePresentations(presentations, useUser());
}

export function usePresentation(presentationId: string): PresentationSummary | undefined {
  return usePresentations().find(({ id }) => id === presentationId);
}

export function useDocuments(): DocumentSummary[] {
  const { catalogue, queue } = useWorkspace();
  const serverDocuments = useStore(catalogue.state.store, (state) => state.documents);
  const edits = useStore(
    queue.items.store,
    useShallow((items) => selectQueuedEdits(items.values())),
  );
  return applyQueuedEdits(serverDocuments, edits);
}

export function useDrafts(): PresentationDraft[] {
  const { catalogue, queue } = useWorkspace();
  const serverDrafts = useStore(catalogue.state.store, (state) => state.drafts);
  const writes = useStore(
    queue.items.store,
    useShallow((items) => selectDraftWrites(items.values())),
  );
  return mergeDrafts(serverDrafts, writes);
}
