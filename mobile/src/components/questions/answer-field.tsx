import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { AppTextInput, type AppTextInputProps } from '@/components/ui/app-text-input';
import { FieldFooter } from '@/components/ui/field-footer';
import { borderWidths, getCornerStyle, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface AnswerFieldProps extends AppTextInputProps {
  unit?: string;
  hint?: string;
  error?: string;
}

export function AnswerField({ unit, hint, error, style, ...inputProps }: AnswerFieldProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.border;
  const borderColor = error ? colors.danger : validBorderColor;

  return (
    <View style={styles.field}>
      <View style={[styles.frame, { backgroundColor: colors.neutralTint, borderColor }]}>
        <AppTextInput
          accessibilityHint={error ?? hint}
          aria-invalid={Boolean(error)}
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
          // Android would otherwise replace the slide with its own editor in landscape.
          disableFullscreenUI
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, style]}
          {...inputProps}
        />
        {unit ? (
          <AppText variant="title" color="textMuted" style={styles.unit}>
            {unit}
          </AppText>
        ) : null}
      </View>
      <FieldFooter error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  frame: {
    ...getCornerStyle('card'),
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: borderWidths.hairline,
  },
  input: { flex: 1, minWidth: 0, padding: spacing.lg },
  unit: { paddingRight: spacing.lg },
});
