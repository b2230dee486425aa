import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { NO_ZOOM, type Zoom } from '@/lib/slides/geometry';

import { type SlideGestureOptions, useSlideGestures } from './use-slide-gestures';

/** Slides kept mounted on each side, so that a swipe never waits for an image to decode. */
const PRELOAD_COUNT = 2;

interface SlidePagerProps extends SlideGestureOptions {
  renderSlide: (index: number) => ReactNode;
  /** A screen reader's double tap. */
  onActivate: () => void;
}

export function SlidePager({ renderSlide, onActivate, ...options }: SlidePagerProps) {
  const { slideCount, index, interaction, onSwipe } = options;
  const { gesture, ...frameProps } = useSlideGestures(options);
  const firstMounted = Math.max(0, index - PRELOAD_COUNT);
  const mountedCount = Math.min(slideCount - 1, index + PRELOAD_COUNT) - firstMounted + 1;
  const mountedIndexes = Array.from({ length: mountedCount }, (_, offset) => firstMounted + offset);

  // A slider hides its children from screen readers, so a slide with controls cannot be one.
  const sliderProps: ViewProps = {
    accessible: true,
    role: 'slider',
    'aria-valuemin': 1,
    'aria-valuemax': slideCount,
    'aria-valuenow': index + 1,
    'aria-valuetext': `Slide ${index + 1} of ${slideCount}`,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }],
    onAccessibilityAction: ({ nativeEvent: { actionName } }) => {
      if (actionName === 'activate') onActivate();
      else onSwipe(actionName === 'increment' ? index + 1 : index - 1);
    },
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        aria-label="Slides"
        {...(interaction === 'image' ? sliderProps : { role: 'group' })}
        style={styles.pager}
      >
        {mountedIndexes.map((slideIndex) => (
          <SlideFrame
            key={slideIndex}
            index={slideIndex}
            isCurrent={slideIndex === index}
            {...frameProps}
          >
            {renderSlide(slideIndex)}
          </SlideFrame>
        ))}
      </View>
    </GestureDetector>
  );
}

interface SlideFrameProps {
  index: number;
  isCurrent: boolean;
  position: SharedValue<number>;
  zoom: SharedValue<Zoom>;
  width: number;
  children: ReactNode;
}

function SlideFrame({ index, isCurrent, position, zoom, width, children }: SlideFrameProps) {
  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = isCurrent ? zoom.get() : NO_ZOOM;
    const translateX = (index - position.get()) * width + x;
    return { transform: [{ translateX }, { translateY: y }, { scale }] };
  });
  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, transformStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1, overflow: 'hidden' } });
