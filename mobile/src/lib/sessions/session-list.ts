import { createSessionsQuery, type Session } from '@deckroam/domain';
import { infiniteQueryOptions, type QueryClient } from '@tanstack/react-query';

import type { QueueItem } from '@/lib/sync/queue-item';
import type { UserContext } from '@/lib/user-context';

const PAGE_SIZE = 50;

export function createSessionListOptions({ backend, profile }: UserContext) {
  return infiniteQueryOptions({
    queryKey: ['sessions'],
    queryFn: ({ pageParam }) =>
      backend.queryRecords(createSessionsQuery(profile.getState().user), {
        limit: PAGE_SIZE,
        after: pageParam ?? undefined,
      }),
    initialPageParam: null as Session | null,
    getNextPageParam: (page) => (page.length >= PAGE_SIZE ? page.at(-1) : null),
  });
}

/** Reads the list once on a new phone, so that it is there offline before it is first opened. */
export async function prefetchSessions(context: UserContext, queryClient: QueryClient) {
  const options = createSessionListOptions(context);
  if (queryClient.getQueryState(options.queryKey)?.dataUpdatedAt) return;
  await queryClient.prefetchInfiniteQuery({ ...options, staleTime: 0 });
}

/** Keeps a Session listed from the moment that it leaves the write queue. */
export async function addSyncedSession(
  context: UserContext,
  queryClient: QueryClient,
  session: Session,
): Promise<void> {
  const { queryKey } = createSessionListOptions(context);
  // A fetch that started before the write would replace the list without this Session.
  await queryClient.cancelQueries({ queryKey });
  // Stays 0 until the server has been read, so that `prefetchSessions` still reads it.
  const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
  queryClient.setQueryData(
    queryKey,
    (list) => {
      const [firstPage = [], ...laterPages] = list?.pages ?? [];
      const otherSessions = firstPage.filter(({ id }) => id !== session.id);
      return {
        pages: [[{ ...session, syncState: 'synced' as const }, ...otherSessions], ...laterPages],
        pageParams: list?.pageParams ?? [null],
      };
    },
    { updatedAt },
  );
  await queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
}

/** Lists synced and queued Sessions once each, newest first. */
export function mergeSessions(synced: Session[], queueItems: Iterable<QueueItem>): Session[] {
  const queued = [...queueItems].flatMap(({ operation }) =>
    operation.type === 'create' && operation.collection === 'sessions' ? [operation.record] : [],
  );
  const sessions = new Map([...queued, ...synced].map((session) => [session.id, session]));
  return [...sessions.values()].sort((first, second) => second.startedAt - first.startedAt);
}
