import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorToken, spacing, type Tone, tones } from '@/constants/theme';

import { AppText } from './app-text';
import { ProgressBar } from './progress-bar';

export const ROW_PADDING = spacing.md + spacing.xxs;

export interface RowContentProps {
  title: string;
  titleColor?: ColorToken;
  subtitle?: string;
  subtitleTone?: Tone;
  /** An IconTile, Avatar or Thumbnail. */
  leading?: ReactNode;
  /** From 0 to 1. Adds a bar under the text. */
  progress?: number;
}

export function getRowLabel(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}

/** The layout that Row, SwitchRow and CheckboxRow share. `children` go at the trailing edge. */
export function RowContent({
  title,
  titleColor,
  subtitle,
  subtitleTone = 'neutral',
  leading,
  progress,
  children,
}: RowContentProps & { children?: ReactNode }) {
  return (
    <View style={styles.content}>
      {leading}
      <View style={styles.text}>
        <AppText color={titleColor} numberOfLines={3}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color={tones[subtitleTone].color}>
            {subtitle}
          </AppText>
        ) : null}
        {progress !== undefined && (
          <View style={styles.progress}>
            <ProgressBar label={title} progress={progress} />
          </View>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  progress: { marginTop: spacing.xs },
});
