import type { CrmConnection } from '@deckroam/domain';

import type { Tone } from '@/constants/theme';

export const CONNECTION_STATUSES: Record<CrmConnection['status'], { label: string; tone: Tone }> = {
  disconnected: { label: 'Not connected', tone: 'neutral' },
  connected: { label: 'Connected', tone: 'success' },
  'reconnect-needed': { label: 'Reconnect needed', tone: 'warning' },
};
