import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { spacing } from '@/constants/theme';
import { useLayoutMetrics } from '@/hooks/use-layout-metrics';
import { useTheme } from '@/hooks/use-theme';

interface ThreadFrameProps {
  header: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** Shrinks `children` as the keyboard opens, so that `footer` stays above it. */
export function ThreadFrame({ header, footer, children }: ThreadFrameProps) {
  const { colors } = useTheme();
  const { sideInset, topInset, bottomInset } = useLayoutMetrics();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the footer's inset shrinks to a small gap.
      keyboardVerticalOffset={spacing.sm - bottomInset}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={{ paddingTop: topInset, paddingHorizontal: sideInset }}>{header}</View>
      <View style={styles.fill}>{children}</View>
      <View style={{ paddingBottom: bottomInset, paddingHorizontal: sideInset }}>{footer}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
