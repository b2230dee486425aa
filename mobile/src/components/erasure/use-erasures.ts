import type { Erasure } from '@deckroam/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsConnected, useWorkspace } from '@/hooks/use-workspace';

export const ERASURES_QUERY_KEY = ['erasures'];

const POLL_INTERVAL_MS = 2_000;

export function isRunning({ completedAt }: Erasure): boolean {
  return completedAt === null;
}

/** The newest erasures, polled while one is running. */
export function useErasures() {
  const { context, scheduler } = useWorkspace();
  const isConnected = useIsConnected();
  const query = useQuery({
    queryKey: ERASURES_QUERY_KEY,
    queryFn: async () => (await context.backend.call('listErasures', {})).erasures,
    staleTime: 0,
    refetchInterval: ({ state }) => isConnected && state.data?.some(isRunning) && POLL_INTERVAL_MS,
  });

  // A sync drops this phone's own copies.
  const completedAt = query.data?.[0]?.completedAt;
  useEffect(() => {
    if (completedAt) scheduler.scheduleSync(0);
  }, [completedAt, scheduler]);
  return query;
}
