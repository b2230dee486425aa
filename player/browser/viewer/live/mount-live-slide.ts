import { mountHtmlSlide } from './html-slide';
import { mountQuestionSlide } from './question-slide';
import type { LiveSlideRuntime, MountedSlide } from './runtime';
import type { LiveSlide } from '../../../src/live-slides';

export type { LiveSlideRuntime, MountedSlide };

/**
 * Runs `slide` as the slide on screen. It covers `container`, a positioned element of any aspect
 * ratio. The page must include `live-slides.css`.
 */
export function mountLiveSlide(
  container: HTMLElement,
  slide: LiveSlide,
  runtime: LiveSlideRuntime,
): MountedSlide {
  return slide.kind === 'html'
    ? mountHtmlSlide(container, slide, runtime)
    : mountQuestionSlide(container, slide.question, runtime);
}
