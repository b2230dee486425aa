import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '@/constants/theme';
import {
  clampZoom,
  fitSize,
  getPagePosition,
  NO_ZOOM,
  type Point,
  scaleZoom,
  type Size,
} from '@/lib/slides/geometry';
import { getSwipeStep, dampenOverscroll } from '@/lib/slides/swipe';

import type { SlideInteraction } from './playable-slide';

const DRAG_THRESHOLD = 10;
const SETTLE_TIMING = { duration: motion.sheet.enterMs, easing: Easing.out(Easing.cubic) };

/** A pinch that ends below this scale returns to the whole page, so that swiping works again. */
const ZOOM_RESET_THRESHOLD = 1.1;

export interface SlideGestureOptions {
  slideCount: number;
  index: number;
  interaction: SlideInteraction;
  /** The shape of the current slide's page. Without it the slide fills the screen. */
  pageSize: Size | undefined;
  /** Also reports the index one past either end, which is not shown. */
  onSwipe: (index: number) => void;
  /** `position` is in fractions of the page. */
  onTap: (position: Point) => void;
}

/** Swiping, pinch zoom and tapping. They follow the finger on the UI thread, without a render. */
export function useSlideGestures({
  slideCount,
  index,
  interaction,
  pageSize,
  onSwipe,
  onTap,
}: SlideGestureOptions) {
  const { width, height } = useWindowDimensions();
  const screen = { width, height };
  const page = pageSize ? fitSize(pageSize, screen) : screen;
  const lastIndex = slideCount - 1;
  /** A fractional slide index. */
  const position = useSharedValue(index);
  const targetIndex = useSharedValue(index);
  const dragStartPosition = useSharedValue(index);
  const zoom = useSharedValue(NO_ZOOM);
  const isZooming = useSharedValue(false);

  useEffect(() => zoom.set(NO_ZOOM), [index, width, zoom]);
  useEffect(() => {
    if (targetIndex.get() === index) return;
    const isAdjacent = Math.abs(targetIndex.get() - index) === 1;
    targetIndex.set(index);
    position.set(isAdjacent ? withTiming(index, SETTLE_TIMING) : index);
  }, [index, position, targetIndex]);

  const pan = Gesture.Pan()
    .withTestId('slide-swipe')
    .enabled(interaction !== 'web')
    .averageTouches(true)
    .onStart(() => {
      dragStartPosition.set(position.get());
      isZooming.set(zoom.get().scale > 1);
    })
    .onChange(({ translationX, changeX, changeY }) => {
      if (isZooming.get()) {
        const { scale, x, y } = zoom.get();
        zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, page, screen));
      } else {
        position.set(dampenOverscroll(dragStartPosition.get() - translationX / width, lastIndex));
      }
    })
    .onEnd(({ translationX, velocityX }, isSuccess) => {
      const isSwipe = isSuccess && !isZooming.get();
      const step = isSwipe ? getSwipeStep(translationX / width, velocityX / width) : 0;
      const requestedIndex = targetIndex.get() + step;
      const settledIndex = Math.min(Math.max(requestedIndex, 0), lastIndex);
      targetIndex.set(settledIndex);
      position.set(withTiming(settledIndex, SETTLE_TIMING));
      if (step !== 0) scheduleOnRN(onSwipe, requestedIndex);
    });
  // A form scrolls vertically, and a zoomed page moves both ways.
  pan.activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD]);
  if (interaction === 'image') pan.activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]);

  const pinch = Gesture.Pinch()
    .withTestId('slide-pinch')
    .enabled(interaction === 'image')
    .onChange(({ scaleChange, focalX, focalY }) => {
      isZooming.set(true);
      position.set(targetIndex.get());
      const scaled = scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, screen);
      zoom.set(clampZoom(scaled, page, screen));
    })
    .onEnd(() => {
      if (zoom.get().scale < ZOOM_RESET_THRESHOLD) zoom.set(NO_ZOOM);
    });

  const tap = Gesture.Tap()
    .withTestId('slide-tap')
    .enabled(interaction === 'image')
    .maxDistance(DRAG_THRESHOLD)
    .onEnd(({ x, y }, isSuccess) => {
      if (isSuccess) scheduleOnRN(onTap, getPagePosition({ x, y }, zoom.get(), page, screen));
    });

  return { gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), tap), position, zoom, width };
}
