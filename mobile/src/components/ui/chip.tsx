import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { borderWidths, getCornerStyle, sizes, spacing } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';

import { type Action, AppPressable } from './app-pressable';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

const CHIP_HEIGHT = 32;

interface ChipProps extends Action {
  isSelected?: boolean;
  icon?: IconName;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  accessibilityLabel = label,
}: ChipProps) {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const color = isSelected ? 'accent' : 'textMuted';

  return (
    <AppPressable
      role="button"
      label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => {
        haptics.play('selection');
        onPress();
      }}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          isSelected
            ? { borderColor: colors.accent, backgroundColor: colors.accentTint }
            : { borderColor: colors.surfaceStrong },
        ]}
      >
        {icon && <Icon name={icon} size={14} color={color} />}
        <AppText variant={isSelected ? 'labelStrong' : 'label'} color={color} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </AppPressable>
  );
}

/** Scrolls its chips horizontally, through the screen margins. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    ...getCornerStyle('chip'),
    minHeight: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: borderWidths.hairline,
  },
  row: {
    flexGrow: 0,
    marginHorizontal: -sizes.screenMargin,
    marginVertical: (CHIP_HEIGHT - sizes.touchTarget) / 2,
  },
  rowContent: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin },
});
