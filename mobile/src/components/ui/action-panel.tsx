import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCornerStyle, spacing, type Tone, tones } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

interface ActionPanelProps {
  title: string;
  message: string;
  tone: Tone;
  icon: IconName;
  children: ReactNode;
}

/** A Notice with a title, and room for progress and buttons. */
export function ActionPanel({ title, message, tone, icon, children }: ActionPanelProps) {
  const { colors } = useTheme();
  const { color, tint } = tones[tone];
  return (
    <View style={[styles.panel, { backgroundColor: colors[tint] }]}>
      <View role={tone === 'danger' ? 'alert' : 'status'} style={styles.text}>
        <View style={styles.title}>
          <Icon name={icon} size={18} color={color} />
          <AppText variant="heading" color={color} aria-live="polite">
            {title}
          </AppText>
        </View>
        <AppText variant="label" isTabular>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { ...getCornerStyle('card'), gap: spacing.md, padding: spacing.lg },
  text: { gap: spacing.xs },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
