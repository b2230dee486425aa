import { useState } from 'react';

import type { Action } from '@/components/ui/app-pressable';

import { PageSlide } from './page-slide';
import type { PlayableSlide } from './playable-slide';
import { SlidePager } from './slide-pager';
import { SlideTools } from './slide-tools';

interface SlideShowProps {
  slides: PlayableSlide[];
  /** The first slide shows when no slide has this id. */
  currentSlideId: string | undefined;
  onShowSlide: (slide: PlayableSlide) => void;
  exitAction: Action;
}

/** Swipeable slides with their tools. It goes inside a SlideStage. */
export function SlideShow({ slides, currentSlideId, onShowSlide, exitAction }: SlideShowProps) {
  const [areToolsVisible, setAreToolsVisible] = useState(true);
  const index = Math.max(
    0,
    slides.findIndex(({ id }) => id === currentSlideId),
  );

  /** A swipe past either end brings up the tools, which hold the exit. */
  function showSlide(nextIndex: number): void {
    const slide = slides[nextIndex];
    if (slide) onShowSlide(slide);
    setAreToolsVisible(!slide);
  }

  return (
    <>
      <SlidePager
        slideCount={slides.length}
        index={index}
        renderSlide={(slideIndex) => slides[slideIndex] && <PageSlide slide={slides[slideIndex]} />}
        onSwipe={showSlide}
        onTap={() => setAreToolsVisible((areVisible) => !areVisible)}
      />
      {areToolsVisible && (
        <SlideTools
          slides={slides}
          currentIndex={index}
          onSelect={showSlide}
          exitAction={exitAction}
        />
      )}
    </>
  );
}
