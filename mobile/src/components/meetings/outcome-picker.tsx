import type { Outcome } from '@deckroam/domain';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { borderWidths, getCornerStyle, spacing, tones } from '@/constants/theme';
import { useLayoutMetrics } from '@/hooks/use-layout-metrics';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';

import { OUTCOMES } from './outcomes';

const CHOICES = ['positive', 'neutral', 'negative'] as const;

interface OutcomePickerProps {
  value: Outcome;
  /** Choosing the selected outcome again reports `none`. */
  onChange: (outcome: Outcome) => void;
}

export function OutcomePicker({ value, onChange }: OutcomePickerProps) {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const { isLargeText } = useLayoutMetrics();
  return (
    <View role="radiogroup" aria-label="Outcome" style={[styles.group, !isLargeText && styles.row]}>
      {CHOICES.map((outcome) => {
        const { label, icon, tone } = OUTCOMES[outcome];
        const { color, tint } = tones[tone];
        const isSelected = outcome === value;
        return (
          <AppPressable
            key={outcome}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => {
              haptics.play('selection');
              onChange(isSelected ? 'none' : outcome);
            }}
            style={[
              styles.choice,
              !isLargeText && styles.column,
              isSelected
                ? { backgroundColor: colors[tint], borderColor: colors[color] }
                : { backgroundColor: colors.surface, borderColor: colors.surface },
            ]}
          >
            <Icon name={icon} size={28} color={isSelected ? color : 'textMuted'} />
            <AppText variant="labelStrong" color={isSelected ? color : 'text'}>
              {label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  choice: {
    ...getCornerStyle('card'),
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    borderWidth: borderWidths.focus,
  },
});
