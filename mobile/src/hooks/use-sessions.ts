import { useInfiniteQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { RunningSession } from '@/lib/sessions/running-session';
import { createSessionListOptions, mergeSessions } from '@/lib/sessions/session-list';

import { useWorkspace } from './use-workspace';

/** The user's Sessions, queued ones included, and the query that pages the synced ones. */
export function useSessions() {
  const { context, queue } = useWorkspace();
  const query = useInfiniteQuery(createSessionListOptions(context));
  const queueItems = useStore(queue.items.store);
  return { sessions: mergeSessions(query.data?.pages.flat() ?? [], queueItems.values()), query };
}

export function useRunningSession(): RunningSession | null {
  return useStore(useWorkspace().recorder.session.store);
}
