import {
  AppError,
  createVersionsQuery,
  getVersionId,
  type PresentationVersion,
} from '@deckroam/domain';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useUser, useWorkspace } from './use-workspace';

const PAGE_SIZE = 20;

/** Pages through a presentation's versions, newest first. */
export function useVersions(presentationId: string) {
  const { backend } = useWorkspace().context;
  const query = createVersionsQuery(useUser(), presentationId);
  return useInfiniteQuery({
    queryKey: ['versions', presentationId],
    queryFn: ({ pageParam }) =>
      backend.queryRecords(query, { limit: PAGE_SIZE, after: pageParam ?? undefined }),
    initialPageParam: null as PresentationVersion | null,
    getNextPageParam: (page) => (page.length >= PAGE_SIZE ? page.at(-1) : null),
    staleTime: 0,
  });
}

export function useVersion(presentationId: string, version: number) {
  const { backend } = useWorkspace().context;
  const versionId = getVersionId(presentationId, version);
  return useQuery({
    queryKey: ['version', versionId],
    queryFn: async () => {
      const record = await backend.getRecord('presentationVersions', versionId);
      if (!record) throw new AppError('not-found', `version ${versionId} does not exist`);
      return record;
    },
    staleTime: Infinity,
  });
}
