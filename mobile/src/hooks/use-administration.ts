import { type AuditEvent, createAuditEventsQuery, createUsersQuery } from '@deckroam/domain';
import {
  type InfiniteData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { Administration } from '@/lib/admin/administration';
import { ALL_USERS_QUERY_KEY } from '@/lib/admin/directory-cache';
import { type ContentItem, describeContent, listPeople } from '@/lib/admin/people';

import { useDocuments, usePresentations } from './use-catalogue';
import { useTeams } from './use-directory';
import { useUser, useWorkspace } from './use-workspace';

const AUDIT_QUERY_KEY = ['audit-events'];
const AUDIT_PAGE_SIZE = 50;

export function useAdministration(): Administration {
  const workspace = useWorkspace();
  return useMemo(() => new Administration(workspace), [workspace]);
}

/** Every user and team. `data` is undefined until both have been read once. */
export function usePeopleAndTeams() {
  const { backend } = useWorkspace().context;
  const user = useUser();
  const { data: teams, error: teamsError, refetch: refetchTeams } = useTeams();
  const {
    data: users,
    error: usersError,
    refetch: refetchUsers,
  } = useQuery({
    queryKey: ALL_USERS_QUERY_KEY,
    queryFn: () => backend.queryAllRecords(createUsersQuery(user)),
  });
  return {
    data: users && teams && { people: listPeople(users, teams), teams },
    error: usersError ?? teamsError,
    refetch: () => Promise.all([refetchUsers(), refetchTeams()]),
  };
}

export function useAuditEvents() {
  const { backend } = useWorkspace().context;
  const queryClient = useQueryClient();
  const query = createAuditEventsQuery(useUser());

  // Keeps only the first page between visits, because a refetch reads every cached page.
  useEffect(
    () => () => {
      queryClient.setQueryData<InfiniteData<AuditEvent[]>>(
        AUDIT_QUERY_KEY,
        (data) => data && { pages: data.pages.slice(0, 1), pageParams: [null] },
      );
    },
    [queryClient],
  );

  return useInfiniteQuery({
    queryKey: AUDIT_QUERY_KEY,
    queryFn: ({ pageParam }) =>
      backend.queryRecords(query, { limit: AUDIT_PAGE_SIZE, after: pageParam ?? undefined }),
    initialPageParam: null as AuditEvent | null,
    getNextPageParam: (page) => (page.length === AUDIT_PAGE_SIZE ? page.at(-1) : undefined),
    staleTime: 0,
  });
}

/** Counts the matching presentations and documents in words, or returns null when none match. */
export function useContentDescription(isMatch: (item: ContentItem) => boolean): string | null {
  return describeContent({ presentations: usePresentations(), documents: useDocuments() }, isMatch);
}
