import { StyleSheet, View, type ViewProps } from 'react-native';

import { getCornerStyle } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** A rounded surface that clips its content. It has no padding. */
export function Card({ style, ...viewProps }: ViewProps) {
  const { colors } = useTheme();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { ...getCornerStyle('card'), overflow: 'hidden' },
});
