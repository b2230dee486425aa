import { isUpdateNeeded } from '@deckroam/domain';
import { useQueries, useQueryClient } from '@tanstack/react-query';

import { UNPERSISTED_QUERY_SCOPE } from '@/lib/backend/query-cache';
import type { DocumentSummary, PresentationSummary } from '@/lib/content/catalogue-records';
import type { ContentVersion } from '@/lib/content/content-item';
import {
  listOutdatedPresentations,
  loadUpdatePlan,
  type PresentationUpdate,
} from '@/lib/replace/presentation-updates';

import { useDocuments } from './use-catalogue';
import { createManifestOptions, MEDIA_QUERY_OPTIONS } from './use-media';
import { useUser, useWorkspace } from './use-workspace';

/** Lists those of `presentations` that have a slide which changed in one of `documents`. */
export function usePresentationUpdates(
  presentations: PresentationSummary[],
  documents: DocumentSummary[],
) {
  const workspace = useWorkspace();
  const userId = useUser().id;
  const client = useQueryClient();
  const loadManifest = (content: ContentVersion) =>
    client.fetchQuery(createManifestOptions(workspace, content));

  const candidates = listOutdatedPresentations(presentations, documents);
  const queries = useQueries({
    queries: candidates.map((outdated) => ({
      ...MEDIA_QUERY_OPTIONS,
      queryKey: [
        UNPERSISTED_QUERY_SCOPE,
        'update-plan',
        outdated.presentation.id,
        outdated.presentation.version,
        outdated.documents.map(({ itemId, version }) => [itemId, version]),
      ],
      queryFn: () => loadUpdatePlan(outdated, loadManifest),
    })),
  });
  const updates = candidates.flatMap((outdated, index): PresentationUpdate[] => {
    const plan = queries[index]?.data;
    return plan && isUpdateNeeded(plan) ? [{ ...outdated, plan }] : [];
  });
  const failedQueries = queries.filter(({ isError }) => isError);

  return {
    ownUpdates: updates.filter(({ presentation }) => presentation.createdBy === userId),
    otherUpdates: updates.filter(({ presentation }) => presentation.createdBy !== userId),
    isLoading: queries.some(({ isPending }) => isPending),
    error: failedQueries[0]?.error,
    refetch: () => Promise.all(failedQueries.map((query) => query.refetch())),
  };
}

/** Returns undefined unless the user owns the presentation and one of its slides has changed. */
export function useOwnUpdate(presentation: PresentationSummary): PresentationUpdate | undefined {
  const isOwner = useUser().id === presentation.createdBy;
  return usePresentationUpdates(isOwner ? [presentation] : [], useDocuments()).ownUpdates[0];
}
