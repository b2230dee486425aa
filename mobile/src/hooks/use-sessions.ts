import { useInfiniteQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import type { RunningSession } from '@/lib/sessions/running-session';
import { mergeSessions } from '@/lib/sessions/session-list';

import { useWorkspace } from './use-workspace';

/** The user's Sessions, queued ones included, and the query that pages the synced ones. */
export function useSessions() {
  const { sessions, queue } = useWorkspace();
  const query = useInfiniteQuery(sessions.createOptions());
  const queueItems = useStore(queue.items.store);
  return { sessions: mergeSessions(query.data?.pages.flat() ?? [], queueItems.values()), query };
}

export function useRunningSession(): RunningSession | null {
  return useStore(useWorkspace().recorder.session.store);
}

/**
 * The running Session as of the moment that the screen gained focus. A Session that starts from
 * this screen is not reported, so the screen does not change while Present mode opens over it.
 */
export function useUnfinishedSession(): RunningSession | null {
  const { recorder } = useWorkspace();
  const [session, setSession] = useState(() => recorder.session.get());
  useFocusEffect(useCallback(() => setSession(recorder.session.get()), [recorder]));
  return session;
}
