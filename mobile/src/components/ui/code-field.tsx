import { SIGN_IN_CODE_LENGTH } from '@deckroam/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderWidths, getCornerStyle, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { AppTextInput } from './app-text-input';
import { FieldError } from './field-error';

interface CodeFieldProps {
  label: string;
  value: string;
  /** Receives digits only, at most SIGN_IN_CODE_LENGTH of them. */
  onChangeText: (code: string) => void;
  error?: string;
  autoFocus?: boolean;
}

/** Draws one box per digit under a single invisible input. */
export function CodeField({ label, value, onChangeText, error, autoFocus }: CodeFieldProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, SIGN_IN_CODE_LENGTH - 1);

  function getBorderColor(index: number) {
    if (isFocused && index === activeIndex) return colors.accent;
    return error ? colors.danger : colors.surface;
  }

  // A native maxLength would truncate a pasted "123 456" before its space is removed.
  function handleChangeText(text: string) {
    const code = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    if (code !== value) onChangeText(code);
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                { backgroundColor: colors.surface, borderColor: getBorderColor(index) },
              ]}
            >
              <AppText variant="title" isTabular>
                {value[index]}
              </AppText>
            </View>
          ))}
        </View>
        <AppTextInput
          label={label}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus={autoFocus}
          autoComplete="one-time-code"
          inputMode="numeric"
          style={[StyleSheet.absoluteFill, styles.input, { color: colors.surface }]}
        />
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    ...getCornerStyle('card'),
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: borderWidths.focus,
  },
  // iOS sends no touches to a view whose opacity is below 0.01. The opacity also hides the caret:
  // `caretHidden` would remove Android's Paste menu.
  input: { opacity: 0.02 },
});
