import { type ReactNode, useEffect } from 'react';
import { type AccessibilityActionEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '@/constants/theme';
import { getSwipeStep, resistOverscroll } from '@/lib/sessions/swipe';

/** Slides kept mounted on each side, so that a swipe never waits for an image to decode. */
const PRELOAD_COUNT = 2;
const DRAG_THRESHOLD = 10;
const SETTLE_TIMING = { duration: motion.sheet.enterMs, easing: Easing.out(Easing.cubic) };

interface SlidePagerProps {
  slideCount: number;
  index: number;
  renderSlide: (index: number) => ReactNode;
  /** Also reports the index one past either end, which is not shown. */
  onSwipe: (index: number) => void;
  onTap: () => void;
}

/** Follows the finger on the UI thread. React renders only when the slide changes. */
export function SlidePager({ slideCount, index, renderSlide, onSwipe, onTap }: SlidePagerProps) {
  const { width } = useWindowDimensions();
  const lastIndex = slideCount - 1;
  const position = useSharedValue(index);
  const targetIndex = useSharedValue(index);
  const dragStartPosition = useSharedValue(index);

  useEffect(() => {
    if (targetIndex.get() === index) return;
    targetIndex.set(index);
    position.set(index);
  }, [index, position, targetIndex]);

  const pan = Gesture.Pan()
    .withTestId('slide-swipe')
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(() => dragStartPosition.set(position.get()))
    .onUpdate((event) => {
      position.set(
        resistOverscroll(dragStartPosition.get() - event.translationX / width, lastIndex),
      );
    })
    .onEnd((event, isSuccess) => {
      const step = isSuccess
        ? getSwipeStep(event.translationX / width, event.velocityX / width)
        : 0;
      const requestedIndex = targetIndex.get() + step;
      const settledIndex = Math.min(Math.max(requestedIndex, 0), lastIndex);
      targetIndex.set(settledIndex);
      position.set(withTiming(settledIndex, SETTLE_TIMING));
      if (step !== 0) scheduleOnRN(onSwipe, requestedIndex);
    });
  const tap = Gesture.Tap()
    .withTestId('slide-tap')
    .maxDistance(DRAG_THRESHOLD)
    .onEnd((_, isSuccess) => {
      if (isSuccess) scheduleOnRN(onTap);
    });

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === 'activate') onTap();
    else onSwipe(actionName === 'increment' ? index + 1 : index - 1);
  }

  const firstMounted = Math.max(0, index - PRELOAD_COUNT);
  const mountedCount = Math.min(lastIndex, index + PRELOAD_COUNT) - firstMounted + 1;
  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        role="slider"
        aria-label="Slides"
        aria-valuemin={1}
        aria-valuemax={slideCount}
        aria-valuenow={index + 1}
        aria-valuetext={`Slide ${index + 1} of ${slideCount}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }]}
        onAccessibilityAction={handleAccessibilityAction}
        style={styles.pager}
      >
        {Array.from({ length: mountedCount }, (_, offset) => firstMounted + offset).map(
          (slideIndex) => (
            <SlideFrame key={slideIndex} index={slideIndex} position={position} width={width}>
              {renderSlide(slideIndex)}
            </SlideFrame>
          ),
        )}
      </View>
    </GestureDetector>
  );
}

interface SlideFrameProps {
  index: number;
  position: SharedValue<number>;
  width: number;
  children: ReactNode;
}

function SlideFrame({ index, position, width, children }: SlideFrameProps) {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * width }],
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, offsetStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ pager: { flex: 1, overflow: 'hidden' } });
