import type { AppChannel } from './app-channel';

const MINIMUM_DISTANCE_PX = 60;
const MINIMUM_HORIZONTAL_RATIO = 2;

const CONTROL_SELECTOR =
  'input, textarea, select, audio, video[controls], [role=slider], [draggable=true], ' +
  '[contenteditable]:not([contenteditable=false])';

const LISTENER_OPTIONS = { capture: true, passive: true };

interface Gesture {
  startX: number;
  startY: number;
  /** The page's listeners run after these, so `defaultPrevented` is read at the end. */
  events: TouchEvent[];
}

/** Reports the horizontal swipes that the page does not use. Returns `setSwipeEnabled`. */
export function detectSwipes(channel: AppChannel): DeckroamBridge['setSwipeEnabled'] {
  let isSwipeEnabled = true;
  let gesture: Gesture | null = null;

  function handleTouchStart(event: TouchEvent): void {
    const touch = event.touches.length === 1 ? event.touches[0] : undefined;
    gesture =
      touch && isSwipeEnabled && !event.composedPath().some(usesHorizontalDrag)
        ? { startX: touch.clientX, startY: touch.clientY, events: [event] }
        : null;
  }

  function handleTouchEnd(event: TouchEvent): void {
    const touch = event.changedTouches[0];
    if (!gesture || !touch || !isSwipeEnabled) return;
    const { startX, startY, events } = gesture;
    gesture = null;

    const distanceX = touch.clientX - startX;
    const distanceY = Math.abs(touch.clientY - startY);
    const minimumDistanceX = Math.max(MINIMUM_DISTANCE_PX, MINIMUM_HORIZONTAL_RATIO * distanceY);
    if (Math.abs(distanceX) < minimumDistanceX) return;
    setTimeout(() => {
      if ([...events, event].some(({ defaultPrevented }) => defaultPrevented)) return;
      channel.requestNavigation({ type: 'swipe', direction: distanceX < 0 ? 'next' : 'previous' });
    });
  }

  window.addEventListener('touchstart', handleTouchStart, LISTENER_OPTIONS);
  window.addEventListener('touchmove', (event) => gesture?.events.push(event), LISTENER_OPTIONS);
  window.addEventListener('touchend', handleTouchEnd, LISTENER_OPTIONS);

  return (isEnabled) => {
    isSwipeEnabled = isEnabled;
  };
}

function usesHorizontalDrag(target: EventTarget): boolean {
  if (!(target instanceof Element)) return false;
  const allowsHorizontalPan = /auto|manipulation|pan-x/.test(getComputedStyle(target).touchAction);
  return target.matches(CONTROL_SELECTOR) || !allowsHorizontalPan || scrollsHorizontally(target);
}

function scrollsHorizontally(element: Element): boolean {
  if (element.scrollWidth <= element.clientWidth + 1) return false;
  if (element !== document.scrollingElement) {
    return /auto|scroll/.test(getComputedStyle(element).overflowX);
  }
  // The viewport scrolls unless the root element or the body clips it.
  return [document.documentElement, document.body].every(
    (root) => !/hidden|clip/.test(getComputedStyle(root).overflowX),
  );
}
