import { getElement, markCurrent } from './dom';
import type { ItemSource } from './item-source';

/** Where the thumbnails would crowd the slide, they start closed. */
const SHORT_SCREEN = matchMedia('(max-height: 500px), (max-height: 640px) and (max-width: 899px)');

interface ControlsOptions {
  items: ItemSource[];
  onSelectItem(item: ItemSource): void;
  /** `slideIndex` may be out of range. */
  onSelectSlide(slideIndex: number): void;
  onToggleThumbnails(isOpen: boolean): void;
  onToggleZoom(isZoomed: boolean): void;
}

/** Returns the function that sets the state of the toggle button `id`. */
function bindToggle(id: string, onChange: (isPressed: boolean) => void) {
  const button = getElement(id);
  const isPressed = () => button.getAttribute('aria-pressed') === 'true';
  function setPressed(value: boolean): void {
    button.setAttribute('aria-pressed', String(value));
    onChange(value);
  }
  button.addEventListener('click', () => setPressed(!isPressed()));
  return setPressed;
}

function bindFullScreen(): void {
  const button = getElement('toggle-full-screen');
  // Safari on iPhone has no Fullscreen API.
  button.hidden = !document.fullscreenEnabled;
  button.addEventListener('click', () =>
    document.fullscreenElement
      ? document.exitFullscreen()
      : document.documentElement.requestFullscreen(),
  );
  document.addEventListener('fullscreenchange', () => {
    button.setAttribute('aria-pressed', String(document.fullscreenElement !== null));
  });
}

function isKeyReserved({ target, key, altKey, ctrlKey, metaKey }: KeyboardEvent): boolean {
  if (altKey || ctrlKey || metaKey || !(target instanceof Element)) return true;
  if (target.closest('input, textarea, select, .is-zoomed .cell')) return true;
  return key === ' ' && target.closest('button') !== null;
}

export function createControls(options: ControlsOptions) {
  const { items, onSelectItem, onSelectSlide } = options;
  const itemButtons = [...getElement('items').children];
  const numberInput = getElement<HTMLInputElement>('slide-number');
  const setThumbnailsOpen = bindToggle('toggle-thumbnails', options.onToggleThumbnails);
  const setZoomed = bindToggle('toggle-zoom', options.onToggleZoom);
  let currentIndex = 0;

  function resetThumbnails(): void {
    setThumbnailsOpen(!SHORT_SCREEN.matches && !document.fullscreenElement);
  }

  function submitSlideNumber(): void {
    const slideNumber = Number.parseInt(numberInput.value, 10);
    numberInput.value = String(currentIndex + 1);
    if (!Number.isNaN(slideNumber)) onSelectSlide(slideNumber - 1);
  }

  function handleKey(event: KeyboardEvent): void {
    if (event.key === 'Escape') return setZoomed(false);
    const slideIndex = new Map([
      ['ArrowRight', currentIndex + 1],
      ['ArrowDown', currentIndex + 1],
      ['PageDown', currentIndex + 1],
      [' ', currentIndex + (event.shiftKey ? -1 : 1)],
      ['ArrowLeft', currentIndex - 1],
      ['ArrowUp', currentIndex - 1],
      ['PageUp', currentIndex - 1],
      ['Home', 0],
      ['End', Infinity],
    ]).get(event.key);
    if (slideIndex === undefined || isKeyReserved(event)) return;
    event.preventDefault();
    onSelectSlide(slideIndex);
  }

  items.forEach((item, index) => {
    itemButtons[index]?.addEventListener('click', () => onSelectItem(item));
  });
  getElement('previous').addEventListener('click', () => onSelectSlide(currentIndex - 1));
  getElement('next').addEventListener('click', () => onSelectSlide(currentIndex + 1));
  numberInput.addEventListener('focus', () => numberInput.select());
  numberInput.addEventListener('change', submitSlideNumber);
  getElement('counter').addEventListener('submit', (event) => {
    event.preventDefault();
    getElement('track').focus();
  });
  addEventListener('keydown', handleKey);
  SHORT_SCREEN.addEventListener('change', resetThumbnails);
  document.addEventListener('fullscreenchange', resetThumbnails);
  bindFullScreen();
  resetThumbnails();
  getElement('controls').hidden = false;

  return {
    setPosition(item: ItemSource, slideIndex: number): void {
      const { title, noun, slideCount } = item;
      const isLive = item.liveSlideIndexes.includes(slideIndex);
      currentIndex = slideIndex;
      markCurrent(itemButtons, items.indexOf(item));
      itemButtons[items.indexOf(item)]?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
      getElement('title').textContent = title;
      numberInput.value = String(slideIndex + 1);
      numberInput.setAttribute('aria-label', `${noun} number`);
      getElement('slide-count').textContent = `/ ${slideCount}`;
      // `aria-disabled` keeps the focus on a button that has just reached the end.
      getElement('previous').setAttribute('aria-disabled', String(slideIndex === 0));
      getElement('next').setAttribute('aria-disabled', String(slideIndex === slideCount - 1));
      getElement<HTMLButtonElement>('toggle-zoom').disabled = isLive;
      if (isLive) setZoomed(false);
    },
  };
}
