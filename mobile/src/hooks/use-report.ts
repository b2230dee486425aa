import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { logFailure } from '@/lib/async/log-failure';

import { useWorkspace } from './use-workspace';

export function useReportView() {
  return useStore(useWorkspace().reports.view);
}

/** The report for the chosen filters. It reads from the server only while the screen is focused. */
export function useReport() {
  const { reports, lastSyncedAt } = useWorkspace();
  const isFocused = useIsFocused();
  const query = useQuery({ ...reports.createReportOptions(useReportView()), enabled: isFocused });
  const { data } = query;

  useEffect(() => {
    if (data) reports.saveLastReport(data).catch(logFailure);
  }, [reports, data]);

  // A sync pass follows each return to the app, which does not change the focus.
  const refetchIfStale = useEffectEvent(() => {
    if (isFocused && query.isStale) void query.refetch({ cancelRefetch: false });
  });
  useEffect(() => lastSyncedAt.store.subscribe(() => refetchIfStale()), [lastSyncedAt]);

  return query;
}

/** Counts the meetings on this phone that the server does not have. */
export function useUnsyncedSessionCount(): number {
  const items = useStore(useWorkspace().queue.items.store);
  return [...items.values()].filter(
    ({ operation }) => operation.type === 'create' && operation.collection === 'sessions',
  ).length;
}
