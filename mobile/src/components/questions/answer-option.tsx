import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { borderWidths, getCornerStyle, sizes } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';

import type { Answer } from './use-answer';

interface AnswerOptionProps {
  answer: Answer;
  value: string;
  label: string;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A radio button that saves `value`. Pressing it again clears the answer. */
export function AnswerOption({ answer, value, label, style, children }: AnswerOptionProps) {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const isChecked = answer.value === value;
  return (
    <AppPressable
      role="radio"
      label={label}
      aria-checked={isChecked}
      disabled={!answer.isActive}
      onPress={() => {
        haptics.play('selection');
        answer.save(isChecked ? '' : value);
      }}
      style={[
        styles.option,
        isChecked
          ? { backgroundColor: colors.accent, borderColor: colors.accent }
          : { backgroundColor: colors.neutralTint, borderColor: colors.border },
        style,
      ]}
    >
      {children}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  option: {
    ...getCornerStyle('card'),
    minHeight: sizes.floatingControl,
    borderWidth: borderWidths.hairline,
    alignItems: 'center',
  },
});
