import { createElement, getElement } from './dom';
import type { ItemSource } from './item-source';
import { createSlideView, type LoadedSlide, type SlideView } from './slide-view';

/** Slides further than this from the current one release their images. */
const RETAINED_SLIDE_DISTANCE = 2;

interface StageOptions {
  onSwipe(slideIndex: number): void;
  /** The current slide has loaded. Returns a function to call when it stops being current. */
  onSlideShown(loadedSlide: LoadedSlide): () => void;
  onSlideFailed(): void;
}

/** A scroll-snap track with a cell for each slide, so that the browser handles swipes and pinches. */
export function createStage({ onSwipe, onSlideShown, onSlideFailed }: StageOptions) {
  const track = getElement('track');
  const views = new Map<number, SlideView>();
  let cells: HTMLElement[] = [];
  let current: { item: ItemSource; slideIndex: number } | undefined;
  let leaveSlide: (() => void) | undefined;
  let trackWidth = 0;
  /** The slides that scrolling may reach, so that momentum neither skips one nor undoes a jump. */
  let scrollRange = { first: 0, last: 0 };

  const measureWidth = () => track.getBoundingClientRect().width;
  const getScrolledIndex = () => Math.round(track.scrollLeft / measureWidth());
  const upgradeImage = () => current && views.get(current.slideIndex)?.upgradeImage();

  function createCells({ noun, slideCount }: ItemSource): void {
    views.clear();
    cells = Array.from({ length: slideCount }, (_, index) => {
      const label = `${noun} ${index + 1} of ${slideCount}`;
      return createElement('div', { class: 'cell', role: 'group', 'aria-label': label, inert: '' });
    });
    track.replaceChildren(...cells);
  }

  function getView(item: ItemSource, slideIndex: number): SlideView | undefined {
    const cell = cells[slideIndex];
    if (cell && !views.has(slideIndex)) {
      views.set(slideIndex, createSlideView(cell, item, slideIndex));
    }
    return views.get(slideIndex);
  }

  function releaseDistantViews(slideIndex: number): void {
    for (const index of views.keys()) {
      if (Math.abs(index - slideIndex) <= RETAINED_SLIDE_DISTANCE) continue;
      views.delete(index);
      cells[index]?.replaceChildren();
    }
  }

  function leaveCurrentSlide(): void {
    leaveSlide?.();
    leaveSlide = undefined;
    track.classList.remove('has-package');
    const cell = current && cells[current.slideIndex];
    if (cell?.contains(document.activeElement)) track.focus({ preventScroll: true });
    cell?.setAttribute('inert', '');
  }

  async function showSlide(item: ItemSource, slideIndex: number): Promise<void> {
    leaveCurrentSlide();
    const isSwipe = item === current?.item && slideIndex === getScrolledIndex();
    if (item !== current?.item) createCells(item);
    const position = { item, slideIndex };
    current = position;
    releaseDistantViews(slideIndex);
    const [cell, view] = [cells[slideIndex], getView(item, slideIndex)];
    if (!cell || !view) throw new Error(`slideIndex ${slideIndex} is out of range`);
    cell.removeAttribute('inert');
    // A swipe that selected the slide is still in progress, and ends on it.
    if (!isSwipe) {
      scrollRange = { first: slideIndex, last: slideIndex };
      track.scrollLeft = slideIndex * measureWidth();
    }

    const loadedSlide = await view.load().catch(() => undefined);
    if (current !== position) return;
    if (!loadedSlide) {
      view.showFailure(() => showSlide(item, slideIndex));
      return onSlideFailed();
    }
    track.classList.toggle('has-package', loadedSlide.slide.live?.kind === 'html');
    leaveSlide = onSlideShown(loadedSlide);
    void view.upgradeImage();
    // A neighbour that fails is loaded again when it becomes current.
    void Promise.allSettled([1, -1].map((offset) => getView(item, slideIndex + offset)?.load()));
  }

  function handleGesture(): void {
    const slideIndex = current?.slideIndex ?? 0;
    scrollRange = { first: slideIndex - 1, last: slideIndex + 1 };
  }

  function handleScroll(): void {
    const isResizing = measureWidth() !== trackWidth;
    if (isResizing) return;
    const scrolledIndex = getScrolledIndex();
    const slideIndex = Math.min(Math.max(scrolledIndex, scrollRange.first), scrollRange.last);
    if (slideIndex !== scrolledIndex) track.scrollLeft = slideIndex * trackWidth;
    if (slideIndex !== current?.slideIndex) onSwipe(slideIndex);
  }

  track.addEventListener('pointerdown', handleGesture);
  track.addEventListener('wheel', handleGesture, { passive: true });
  track.addEventListener('scroll', handleScroll);
  new ResizeObserver(() => {
    trackWidth = measureWidth();
    track.scrollLeft = (current?.slideIndex ?? 0) * trackWidth;
    void upgradeImage();
  }).observe(track);
  visualViewport?.addEventListener('resize', upgradeImage);

  return {
    showSlide,

    setZoomed(isZoomed: boolean): void {
      track.classList.toggle('is-zoomed', isZoomed);
      const cell = current && cells[current.slideIndex];
      // With focus, the arrow keys scroll the enlarged page.
      for (const other of cells) other.tabIndex = isZoomed ? 0 : -1;
      if (isZoomed) cell?.focus();
      void upgradeImage();
    },
  };
}
