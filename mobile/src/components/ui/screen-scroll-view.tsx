import { type ScrollViewProps, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '@/constants/theme';
import { useContentPadding } from '@/hooks/use-content-padding';

/** Scrolling content of a screen. Keeps the focused field above the keyboard and floating bar. */
export function ScreenScrollView({ contentContainerStyle, ...scrollViewProps }: ScrollViewProps) {
  const padding = useContentPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={padding.paddingBottom}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, padding, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
});
