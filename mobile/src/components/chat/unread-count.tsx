import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { getCornerStyle, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const MAX_SHOWN_COUNT = 99;
const MIN_SIZE = 20;

export function UnreadCount({ count }: { count: number }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.accent }]}>
      <AppText variant="badge" color="onAccent" isCentered isTabular>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...getCornerStyle('chip'),
    minWidth: MIN_SIZE,
    minHeight: MIN_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs + spacing.xxs,
  },
});
