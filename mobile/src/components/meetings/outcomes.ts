import type { Outcome } from '@deckroam/domain';

import type { StatusLabelProps } from '@/components/ui/status-label';

export const OUTCOMES: Record<Outcome, Required<StatusLabelProps>> = {
  positive: { label: 'Positive', icon: 'smile', tone: 'success' },
  neutral: { label: 'Neutral', icon: 'meh', tone: 'warning' },
  negative: { label: 'Negative', icon: 'frown', tone: 'danger' },
  none: { label: 'None', icon: 'minus', tone: 'neutral' },
};
