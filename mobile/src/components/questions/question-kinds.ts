import type { Question } from '@deckroam/domain';

import type { IconName } from '@/components/ui/icon';

export const QUESTION_KINDS: Record<Question['kind'], { label: string; icon: IconName }> = {
  choice: { label: 'Choice', icon: 'list' },
  rating: { label: 'Rating', icon: 'star' },
  number: { label: 'Number', icon: 'hash' },
  text: { label: 'Text', icon: 'align-left' },
};
