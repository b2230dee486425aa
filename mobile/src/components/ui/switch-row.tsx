import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { motion, radii, shadows, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { ToggleRow, type ToggleRowProps } from './toggle-row';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

export function SwitchRow(props: ToggleRowProps) {
  const { isChecked, isDisabled } = props;
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isChecked ? THUMB_TRAVEL : 0, { duration: motion.controlMs }) },
    ],
  }));
  const checkedColor = isDisabled ? colors.textMuted : colors.accent;

  const indicator = (
    <View
      style={[styles.track, { backgroundColor: isChecked ? checkedColor : colors.surfaceStrong }]}
    >
      <Animated.View style={[styles.thumb, { backgroundColor: colors.switchThumb }, thumbStyle]} />
    </View>
  );
  return <ToggleRow role="switch" indicator={indicator} {...props} />;
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radii.card,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.card,
    boxShadow: shadows.thumb,
  },
});
