import { QuestionSlide } from '@/components/questions/question-slide';

import { HtmlSlide } from './html-slide';
import { PageSlide } from './page-slide';
import type { PlayableSlide } from './playable-slide';

export interface SlideContentProps {
  slide: PlayableSlide;
  index: number;
  /** The slide's index minus the current one. Only 0 is on screen; the others are preloaded. */
  offset: number;
}

export function SlideContent({ slide, index, offset }: SlideContentProps) {
  if (slide.question)
    return <QuestionSlide question={slide.question} index={index} isActive={offset === 0} />;
  const { html } = slide.page;
  if (html) return <HtmlSlide slide={slide} html={html} index={index} offset={offset} />;
  return <PageSlide slide={slide} />;
}
