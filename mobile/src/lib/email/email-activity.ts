import type { ActivityEvent, EmailActivity, EmailSend } from '@deckroam/domain';
import { type QueryClient, queryOptions } from '@tanstack/react-query';

import { keepSubscribed } from '@/lib/backend/keep-subscribed';
import type { UserContext } from '@/lib/user-context';

export const ACTIVITY_QUERY_SCOPE = 'emailActivities';

/** The number of sends whose activity stays readable offline. */
export const CACHED_ACTIVITY_COUNT = 50;

export function createActivityOptions({ backend }: UserContext, sendId: string) {
  return queryOptions({
    queryKey: [ACTIVITY_QUERY_SCOPE, sendId],
    queryFn: () => backend.getRecord('emailActivities', sendId),
    // `watchActivity` keeps it current.
    staleTime: Infinity,
  });
}

function evictOldestActivities(queryClient: QueryClient): void {
  const cache = queryClient.getQueryCache();
  const queries = cache
    .findAll({ queryKey: [ACTIVITY_QUERY_SCOPE] })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  for (const query of queries.slice(CACHED_ACTIVITY_COUNT)) cache.remove(query);
}

/** Keeps one send's cached activity live until the returned function is called. */
export function watchActivity(context: UserContext, queryClient: QueryClient, sendId: string) {
  const { queryKey } = createActivityOptions(context, sendId);
  return keepSubscribed<EmailActivity | null>(
    context,
    (onChange, onError) =>
      context.backend.watchRecord('emailActivities', sendId, onChange, onError),
    async (activity) => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, activity);
      evictOldestActivities(queryClient);
    },
  );
}

export interface ChangedAnswer {
  itemIndex: number;
  key: string;
  /** The answer in the meeting, or the empty string. */
  oldValue: string;
  newValue: string;
}

/** Lists the answers that now differ from the ones that were sent. */
export function listChangedAnswers(send: EmailSend, activity: EmailActivity): ChangedAnswer[] {
  return activity.answers
    .map(({ itemIndex, key, value }) => {
      const sentAnswer = send.items[itemIndex]?.captures.find((capture) => capture.key === key);
      return { itemIndex, key, oldValue: sentAnswer?.value ?? '', newValue: value };
    })
    .filter(({ oldValue, newValue }) => oldValue !== newValue);
}

export type TimelineEvent = ActivityEvent | { type: 'created' | 'sent' | 'revoked'; at: number };

/** Lists what happened to a send, newest first. */
export function listTimelineEvents(send: EmailSend, events: ActivityEvent[]): TimelineEvent[] {
  const { createdAt, sentAt, linkRevokedAt } = send;
  const laterEvents: TimelineEvent[] = [...events];
  if (linkRevokedAt !== null) laterEvents.push({ type: 'revoked', at: linkRevokedAt });
  laterEvents.sort((first, second) => first.at - second.at).reverse();
  return [
    ...laterEvents,
    sentAt === null ? { type: 'created', at: createdAt } : { type: 'sent', at: sentAt },
  ];
}
