import type { Question } from '@deckroam/domain';

import type { IconName } from '@/components/ui/icon';

export const QUESTION_KINDS: Record<
  Question['kind'],
  { label: string; icon: IconName; instruction: string }
> = {
  choice: { label: 'Choice', icon: 'list', instruction: 'Choose one' },
  rating: { label: 'Rating', icon: 'star', instruction: 'Give a rating' },
  number: { label: 'Number', icon: 'hash', instruction: 'Enter a number' },
  text: { label: 'Text', icon: 'align-left', instruction: 'In your own words' },
};
