import { StyleSheet, View } from 'react-native';

import { getCornerStyle, radii, shadows, sizes, spacing } from '@/constants/theme';
import { useLayoutMetrics } from '@/hooks/use-layout-metrics';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';

import { AppPressable } from './app-pressable';
import { AppText } from './app-text';

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { scheme, colors } = useTheme();
  const { haptics } = useServices();
  const { isLargeText } = useLayoutMetrics();
  const thumbColor = scheme === 'dark' ? colors.surfaceStrong : colors.background;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surface }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => {
              haptics.play('selection');
              onChange(option.value);
            }}
            style={[styles.target, !isLargeText && styles.equalWidth]}
          >
            <View
              style={[
                styles.segment,
                isSelected && { backgroundColor: thumbColor, boxShadow: shadows.thumb },
              ]}
            >
              <AppText
                variant={isSelected ? 'labelStrong' : 'label'}
                color={isSelected ? 'text' : 'textMuted'}
                isCentered
              >
                {option.label}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    ...getCornerStyle('card'),
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  target: { flexGrow: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  equalWidth: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card - spacing.xs,
    borderCurve: 'continuous',
  },
});
