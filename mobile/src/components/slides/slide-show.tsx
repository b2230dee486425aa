import type { WebStorage } from '@deckroam/domain';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { Action } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { Sheet } from '@/components/ui/sheet';
import { isLinkAllowed } from '@/lib/library/link-schemes';
import { findLink, type Point } from '@/lib/slides/geometry';

import { LinkConfirmationDialog } from './link-confirmation-dialog';
import { getSlideInteraction, type PlayableSlide } from './playable-slide';
import { PointerLayer } from './pointer-layer';
import { SlideContent } from './slide-content';
import { SlideGrid } from './slide-grid';
import { SlidePager } from './slide-pager';
import { type SlideData, SlideRuntimeContext } from './slide-runtime';
import { ShowToolsButton, SlideTools, type Tool, ToolButton } from './slide-tools';
import { ToolsOverlay } from './tools-overlay';

interface SlideShowProps extends SlideData {
  slides: PlayableSlide[];
  /** The first slide shows when no slide has this id. */
  currentSlideId: string | undefined;
  onShowSlide: (slide: PlayableSlide) => void;
  exitAction: Action;
}

/** What covers the slide. At most one thing does at a time. */
type Overlay = Tool | 'tools' | 'link' | null;

/** Swipeable slides with the presenter's tools. It goes inside a SlideStage. */
export function SlideShow({
  slides,
  currentSlideId,
  onShowSlide,
  exitAction,
  personalValues,
  captures,
  errorReporter,
  isCovered,
}: SlideShowProps) {
  const [overlay, setOverlay] = useState<Overlay>('tools');
  const [webStorages] = useState(() => new Map<string, WebStorage>());
  const [linkUrl, setLinkUrl] = useState('');
  const index = Math.max(
    0,
    slides.findIndex(({ id }) => id === currentSlideId),
  );
  const currentSlide = slides[index];
  const interaction = currentSlide ? getSlideInteraction(currentSlide) : 'image';
  const closeOverlay = () => setOverlay(null);
  const toggleTools = () => setOverlay((current) => (current === 'tools' ? null : 'tools'));

  /** A swipe past either end brings up the tools, which hold the exit. */
  function showSlide(nextIndex: number): void {
    const slide = slides[nextIndex];
    Keyboard.dismiss();
    if (slide) onShowSlide(slide);
    setOverlay(slide ? null : 'tools');
  }

  function handleTap(position: Point): void {
    const target = currentSlide?.page && findLink(currentSlide.page, position)?.target;
    if (target && 'url' in target && isLinkAllowed(target.url)) {
      setLinkUrl(target.url);
      return setOverlay('link');
    }
    const linkedIndex =
      target && 'pageIndex' in target
        ? slides.findIndex(
            (slide) =>
              slide.documentId === currentSlide.documentId && slide.pageIndex === target.pageIndex,
          )
        : -1;
    // A link to this page, or to one that the presentation leaves out, is an ordinary tap.
    if (linkedIndex === -1 || linkedIndex === index) toggleTools();
    else showSlide(linkedIndex);
  }

  return (
    <SlideRuntimeContext
      value={{ slides, personalValues, captures, errorReporter, isCovered, webStorages, showSlide }}
    >
      <SlidePager
        slideCount={slides.length}
        index={index}
        interaction={interaction}
        pageSize={currentSlide?.page}
        renderSlide={(slideIndex) =>
          slides[slideIndex] && (
            <SlideContent
              slide={slides[slideIndex]}
              index={slideIndex}
              offset={slideIndex - index}
            />
          )
        }
        onSwipe={showSlide}
        onTap={handleTap}
        onActivate={toggleTools}
      />
      {overlay === null && interaction !== 'image' && (
        <ToolsOverlay top={<ShowToolsButton onPress={toggleTools} />} />
      )}
      {overlay === 'tools' && (
        <SlideTools
          slides={slides}
          currentIndex={index}
          exitAction={exitAction}
          onSelect={showSlide}
          onOpenTool={setOverlay}
          onHide={closeOverlay}
        />
      )}
      {overlay === 'pointer' && (
        <>
          <PointerLayer />
          <ToolsOverlay
            top={<ToolButton icon="crosshair" label="Stop pointing" onPress={closeOverlay} />}
          />
        </>
      )}
      {overlay === 'grid' && (
        <SlideGrid
          slides={slides}
          currentIndex={index}
          onSelect={showSlide}
          onClose={closeOverlay}
        />
      )}
      <Sheet title="Speaker notes" isVisible={overlay === 'notes'} onClose={closeOverlay}>
        <AppText color={currentSlide?.notes ? 'text' : 'textMuted'}>
          {currentSlide?.notes || 'This slide has no notes.'}
        </AppText>
      </Sheet>
      <LinkConfirmationDialog url={linkUrl} isVisible={overlay === 'link'} onClose={closeOverlay} />
    </SlideRuntimeContext>
  );
}
