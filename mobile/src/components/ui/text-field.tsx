import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderWidths, getCornerStyle, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { AppTextInput, type AppTextInputProps } from './app-text-input';
import { FieldFooter } from './field-footer';

export interface TextFieldProps extends Omit<AppTextInputProps, 'style' | 'onFocus'> {
  error?: string;
  /** Shown while there is no error. */
  hint?: string;
}

export function TextField({ error, hint, onBlur, ...inputProps }: TextFieldProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.surface;

  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" color="textMuted">
        {inputProps.label}
      </AppText>
      <AppTextInput
        accessibilityHint={error ?? hint}
        aria-invalid={Boolean(error)}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.danger : validBorderColor,
          },
        ]}
        {...inputProps}
      />
      <FieldFooter error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + spacing.xxs },
  input: {
    ...getCornerStyle('card'),
    minHeight: sizes.field,
    borderWidth: borderWidths.focus,
    paddingHorizontal: spacing.lg - borderWidths.focus,
    paddingVertical: spacing.sm,
  },
  multiline: {
    minHeight: 112,
    maxHeight: 220,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
});
