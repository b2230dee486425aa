import { StyleSheet, View } from 'react-native';

import { getCornerStyle, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';

export function BrandMark() {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label="Deckroam"
      style={[styles.mark, { backgroundColor: colors.accent }]}
    >
      <Icon name="play" size={28} color="onAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  // The left padding centres the triangle optically.
  mark: {
    ...getCornerStyle('bar'),
    borderBottomRightRadius: radii.leaf + spacing.sm,
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: spacing.xxs,
  },
});
