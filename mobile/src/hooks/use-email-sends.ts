import type { EmailSend } from '@deckroam/domain';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { createActivityOptions, watchActivity } from '@/lib/email/email-activity';
import { mergeEmailSends } from '@/lib/email/email-list';

import { useWorkspace } from './use-workspace';

/** The user's sends, queued ones included, and the query that pages the server's. */
export function useEmailSends() {
  const { emails, queue } = useWorkspace();
  // The screens that show a status keep it current with a listener.
  const query = useInfiniteQuery({ ...emails.createOptions(), refetchOnMount: false });
  const queueItems = useStore(queue.items.store);
  return { sends: mergeEmailSends(query.data?.pages.flat() ?? [], queueItems.values()), query };
}

export function useEmailSend(sendId: string | undefined): EmailSend | undefined {
  return useEmailSends().sends.find(({ id }) => id === sendId);
}

export function useUnseenFailureIds(): string[] {
  return useStore(useWorkspace().emails.unseenFailureIds.store);
}

/** Keeps the newest sends live while the screen is focused. */
export function useLiveEmailList(): void {
  const { emails } = useWorkspace();
  useFocusEffect(useCallback(() => emails.watch(), [emails]));
}

/** Keeps a send that is on the server, and its activity, live while the screen is focused. */
export function useLiveActivity(sendId: string) {
  const { context, emails, queryCache } = useWorkspace();
  const { client } = queryCache;
  useFocusEffect(useCallback(() => emails.watchRecord(sendId), [emails, sendId]));
  useFocusEffect(
    useCallback(() => watchActivity(context, client, sendId), [context, client, sendId]),
  );
  return useQuery(createActivityOptions(context, sendId));
}
