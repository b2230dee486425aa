import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { borderWidths, motion, pointerAppearance } from '@/constants/theme';

const { size, fingerOffset, fill, ring, glow } = pointerAppearance;

/** Covers the slide, and draws a laser dot just above the finger. */
export function PointerLayer() {
  const point = useSharedValue({ x: 0, y: 0 });
  const opacity = useSharedValue(0);
  const pan = Gesture.Pan()
    .minDistance(0)
    .onBegin(({ x, y }) => {
      point.set({ x, y });
      opacity.set(1);
    })
    .onUpdate(({ x, y }) => point.set({ x, y }))
    .onFinalize(() => opacity.set(withTiming(0, { duration: motion.skeletonPulseMs })));
  const dotStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateX: point.get().x }, { translateY: point.get().y - fingerOffset }],
  }));

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View testID="pointer" style={[styles.dot, dotStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: -size / 2,
    left: -size / 2,
    width: size,
    height: size,
    borderRadius: size / 2,
    borderWidth: borderWidths.focus,
    borderColor: ring,
    backgroundColor: fill,
    boxShadow: glow,
    pointerEvents: 'none',
  },
});
