import { QuestionThumbnail } from '@/components/questions/question-thumbnail';

import { PageSlide } from './page-slide';
import type { PlayableSlide } from './playable-slide';

export interface SlideContentProps {
  slide: PlayableSlide;
  index: number;
  /** The slide's index minus the current one. Only 0 is on screen; the others are preloaded. */
  offset: number;
}

export function SlideContent({ slide }: SlideContentProps) {
  if (slide.question) return <QuestionThumbnail question={slide.question} />;
  return <PageSlide slide={slide} />;
}
