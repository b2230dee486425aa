import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, typography } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export interface AppTextInputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

/** A themed input with no frame. The field around it draws the focus state. */
export function AppTextInput({ label, style, ...inputProps }: AppTextInputProps) {
  const { scheme, colors } = useTheme();
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: it shifts the baseline of a single-line input on iOS.
  input: {
    fontSize: typography.body.fontSize,
    fontWeight: typography.body.fontWeight,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
