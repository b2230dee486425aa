import { createElement, createFailure } from './dom';
import type { ItemSource } from './item-source';
import { createLink, createTextBox, setAspectRatio } from './page-layers';
import { getImageUrl, type SlideSummary, type ViewerSlide } from '../../src/viewer/protocol';

/** The `full` image loads once the page is this much wider than its image, in device pixels. */
const UPSCALE_TOLERANCE = 1.1;

export interface LoadedSlide {
  slide: ViewerSlide;
  page: HTMLElement;
  /** All slides of the item. Loaded only for a live slide. */
  summaries: SlideSummary[];
}

async function loadImage(url: string): Promise<HTMLImageElement> {
  const image = createElement('img', { src: url, alt: '', draggable: 'false' });
  await image.decode();
  return image;
}

/** Fills `cell` with a slide. A live slide gets only its cover, and is not started. */
export function createSlideView(cell: HTMLElement, item: ItemSource, slideIndex: number) {
  const slideUrl = item.getSlideUrl(slideIndex);
  const page = createElement('div', { class: 'page is-loading' });
  let shown: { slide: ViewerSlide; image: HTMLImageElement } | undefined;
  let isFullImageRequested = false;
  let loading: Promise<LoadedSlide> | undefined;

  async function loadLiveSlide(): Promise<LoadedSlide> {
    page.classList.add('is-live');
    const [slide, summaries] = await Promise.all([
      item.loadSlide(slideIndex),
      item.loadSummaries(),
    ]);
    page.classList.remove('is-loading');
    if (slide.size) {
      page.append(createElement('img', { src: getImageUrl(slideUrl, 'preview'), alt: '' }));
    }
    return { slide, page, summaries };
  }

  async function loadContent(): Promise<LoadedSlide> {
    setAspectRatio(page, item.firstSlide);
    cell.replaceChildren(page);
    if (item.liveSlideIndexes.includes(slideIndex)) return loadLiveSlide();

    const [image, slide] = await Promise.all([
      loadImage(getImageUrl(slideUrl, 'preview')),
      item.loadSlide(slideIndex),
    ]);
    image.alt = slide.title;
    setAspectRatio(page, slide);
    page.classList.remove('is-loading');
    page.replaceChildren(
      image,
      createElement('p', { class: 'visually-hidden' }, slide.text),
      ...slide.textBoxes.map(createTextBox),
      ...slide.links.map((link) => createLink(item, link)),
    );
    shown = { slide, image };
    return { slide, page, summaries: [] };
  }

  return {
    /** Repeats the requests only after a failure. */
    load(): Promise<LoadedSlide> {
      loading ??= loadContent().catch((error: unknown) => {
        loading = undefined;
        throw error;
      });
      return loading;
    },

    showFailure(retry: () => void): void {
      const message = `We couldn’t load this ${item.noun.toLowerCase()}. Check your connection.`;
      cell.replaceChildren(createFailure(message, retry));
    },

    /** Replaces a reduced preview with the full image, if the screen can show the difference. */
    async upgradeImage(): Promise<void> {
      if (!shown || isFullImageRequested) return;
      const { slide, image } = shown;
      const displayWidth = page.clientWidth * devicePixelRatio * (visualViewport?.scale ?? 1);
      const requiredWidth = Math.min(displayWidth, slide.size?.width ?? 0);
      if (requiredWidth <= image.naturalWidth * UPSCALE_TOLERANCE) return;
      isFullImageRequested = true;
      try {
        const fullImage = await loadImage(getImageUrl(slideUrl, 'full'));
        fullImage.alt = image.alt;
        image.replaceWith(fullImage);
      } catch {
        // The preview stays on screen, and the next call tries again.
        isFullImageRequested = false;
      }
    },
  };
}

export type SlideView = ReturnType<typeof createSlideView>;
