import { StyleSheet, View } from 'react-native';

import {
  borderWidths,
  getCornerStyle,
  shadows,
  sizes,
  spacing,
  type Tone,
  tones,
} from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Button, type ButtonProps } from './button';
import { Icon, type IconName } from './icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
}

/** Fills a screen that is empty, has no search results, or failed to load. */
export function EmptyState({ icon, title, message, tone = 'accent', action }: EmptyStateProps) {
  const { colors } = useTheme();
  const backCardStyle = [
    styles.card,
    { backgroundColor: colors.surface, borderColor: colors.border },
  ];

  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.illustration}>
        <View style={[backCardStyle, styles.leftCard]} />
        <View style={[backCardStyle, styles.rightCard]} />
        <View
          style={[
            styles.card,
            styles.frontCard,
            { backgroundColor: colors.elevated, borderColor: colors.border },
          ]}
        >
          <Icon name={icon} size={28} color={tones[tone].color} />
        </View>
      </View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    gap: spacing.sm,
    paddingTop: 2 * spacing.xxl,
    paddingBottom: spacing.xxl,
  },
  illustration: { width: 150, height: 112 },
  card: {
    ...getCornerStyle('card'),
    position: 'absolute',
    width: 150,
    height: 90,
    borderWidth: borderWidths.hairline,
  },
  leftCard: { top: 8, left: -20, transform: [{ rotate: '-9deg' }] },
  rightCard: { top: 4, left: 20, transform: [{ rotate: '8deg' }] },
  frontCard: { alignItems: 'center', justifyContent: 'center', boxShadow: shadows.floating },
  message: { paddingHorizontal: spacing.sm },
  action: { minWidth: 214, maxWidth: '100%', marginTop: spacing.lg },
});
