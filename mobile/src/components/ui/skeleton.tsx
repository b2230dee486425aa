import { useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { getCornerStyle, motion, type RadiusToken } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  aspectRatio?: number;
  radius?: RadiusToken;
}

/** A pulsing block. Compose several in the shape of the content that is loading. */
export function Skeleton({ width = '100%', height, aspectRatio, radius = 'chip' }: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: motion.skeletonPulseMs }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[
        getCornerStyle(radius),
        { width, height, aspectRatio, backgroundColor: colors.surfaceStrong },
        pulseStyle,
      ]}
    />
  );
}
