import { type ErasureCounts, isErased, type ListedMeeting } from '@deckroam/domain';

import { formatCount } from '@/lib/format';
import { formatClient } from '@/lib/personalisation/clients';

export const ERASED_LABEL = 'Client data erased';

export function formatMeetingClient(meeting: ListedMeeting): string {
  return isErased(meeting) ? ERASED_LABEL : formatClient(meeting);
}

/** Returns the empty string when every count is 0. */
export function describeCounts(counts: ErasureCounts): string {
  const entries = [
    [counts.sessions, 'meeting'],
    [counts.emailSends, 'email'],
    [counts.personalisations, 'personalisation'],
    [counts.crmLogRequests, 'CRM log'],
  ] as const;
  return entries
    .filter(([count]) => count > 0)
    .map(([count, noun]) => formatCount(count, noun))
    .join(', ');
}
