import { createElement, createFailure, getElement, markCurrent } from './dom';
import type { ItemSource } from './item-source';
import { createTextBox, setAspectRatio } from './page-layers';
import { getImageUrl, type SlideSummary } from '../../src/viewer/protocol';

const PLACEHOLDER_COUNT = 8;

/** Requests nothing until `load`, and then only the images that are scrolled into view. */
export function createThumbnails(onSelect: (slideIndex: number) => void) {
  const list = getElement('thumbnails');
  let current: { item: ItemSource; slideIndex: number } | undefined;
  let loadedItem: ItemSource | undefined;
  let buttons: HTMLElement[] = [];

  // `loading="lazy"` would fetch the images within several screens of the visible ones.
  const observer = new IntersectionObserver(
    (entries) => {
      for (const { target, isIntersecting } of entries) {
        const image = target as HTMLImageElement;
        if (isIntersecting && !image.naturalWidth) image.src = image.dataset.url ?? '';
      }
    },
    { root: list, rootMargin: '120px' },
  );

  function createButton(item: ItemSource, slide: SlideSummary, slideIndex: number): HTMLElement {
    const page = createElement('span', { class: 'page', 'aria-hidden': 'true' });
    setAspectRatio(page, slide);
    if (slide.size) {
      const url = getImageUrl(item.getSlideUrl(slideIndex), 'thumbnail');
      const image = createElement('img', { alt: '', 'data-url': url });
      observer.observe(image);
      // Placed text is legible only on its image.
      image.addEventListener('load', () => page.append(...slide.textBoxes.map(createTextBox)), {
        once: true,
      });
      page.append(image);
    } else {
      page.append(
        createElement('span', { class: 'prompt' }, createElement('span', {}, slide.title)),
      );
    }
    const number = createElement('small', {}, String(slideIndex + 1));
    const label = `${slideIndex + 1}. ${slide.title}`;
    const button = createElement('button', { 'aria-label': label, title: label }, page, number);
    button.addEventListener('click', () => onSelect(slideIndex));
    return button;
  }

  function showPlaceholders(item: ItemSource): void {
    observer.disconnect();
    loadedItem = undefined;
    buttons = [];
    const length = Math.min(item.slideCount, PLACEHOLDER_COUNT);
    const placeholders = Array.from({ length }, () => {
      const page = createElement('span', { class: 'page is-loading' });
      setAspectRatio(page, item.firstSlide);
      return createElement('div', { class: 'placeholder' }, page, createElement('small', {}));
    });
    list.replaceChildren(...placeholders);
  }

  /** Only the current thumbnail is a tab stop. The arrow keys move between slides. */
  function scrollToCurrentSlide(): void {
    const slideIndex = current?.slideIndex ?? 0;
    markCurrent(buttons, slideIndex);
    buttons.forEach((button, index) => (button.tabIndex = index === slideIndex ? 0 : -1));
    const button = buttons[slideIndex];
    if (list.contains(document.activeElement)) button?.focus({ preventScroll: true });
    button?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  }

  async function loadThumbnails(): Promise<void> {
    const item = current?.item;
    if (!item || list.hidden) return;
    const summaries = await item.loadSummaries().catch(() => undefined);
    if (item !== current?.item || item === loadedItem) return;
    if (!summaries) {
      return list.replaceChildren(createFailure('Thumbnails didn’t load.', loadThumbnails));
    }
    loadedItem = item;
    buttons = summaries.map((slide, slideIndex) => createButton(item, slide, slideIndex));
    list.replaceChildren(...buttons);
    scrollToCurrentSlide();
  }

  return {
    load: loadThumbnails,

    setPosition(item: ItemSource, slideIndex: number): void {
      if (item !== current?.item) showPlaceholders(item);
      current = { item, slideIndex };
      scrollToCurrentSlide();
    },

    setOpen(isOpen: boolean): void {
      list.hidden = !isOpen;
      scrollToCurrentSlide();
      void loadThumbnails();
    },
  };
}
