import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getCornerStyle, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { AppPressable } from './app-pressable';
import { AppText } from './app-text';

const TAB_RISE = 14;
/** Extends below TAB_RISE to cover the rounded top-left corner of the body. */
const TAB_PATH = 'M0 32V12A12 12 0 0 1 12 0H77Q82 0 85.5 3.5L92.5 10.5Q96 14 101 14V32Z';

interface FolderTileProps {
  title: string;
  subtitle: string;
  onPress: () => void;
}

export function FolderTile({ title, subtitle, onPress }: FolderTileProps) {
  const { colors } = useTheme();
  return (
    <AppPressable
      role="button"
      label={`${title}, ${subtitle}`}
      onPress={() => onPress()}
      needsOffscreenAlphaCompositing
      style={styles.tile}
    >
      <Svg width={101} height={32} style={styles.tab}>
        <Path d={TAB_PATH} fill={colors.surface} />
      </Svg>
      <View style={[styles.body, { backgroundColor: colors.surface }]}>
        <AppText variant="labelStrong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {subtitle}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingTop: TAB_RISE },
  tab: { position: 'absolute', top: 0, left: 0 },
  body: {
    ...getCornerStyle('card'),
    flexGrow: 1,
    minHeight: 70,
    justifyContent: 'flex-end',
    gap: spacing.xxs,
    padding: spacing.md,
  },
});
