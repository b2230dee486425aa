import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { ContentPaddingContext } from '@/hooks/use-content-padding';
import { useLayoutMetrics } from '@/hooks/use-layout-metrics';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { EdgeGradient } from './edge-gradient';

/** The display size is already large, and a fixed header must leave room for the content. */
const MAX_TITLE_SCALE = 1.4;

export interface ScreenProps {
  title?: string;
  /** `title` is smaller, for a title that a user wrote as a sentence. */
  titleVariant?: 'display' | 'title';
  subtitle?: string;
  /** Sits beside the subtitle if there is one, otherwise beside the title. */
  trailing?: ReactNode;
  /** Allows the width of a card grid on tablets, instead of a reading column. */
  isWide?: boolean;
  /** Limits a short form to the width of its floating bar on tablets. */
  isNarrow?: boolean;
  children: ReactNode;
}

interface ScreenFrameProps extends ScreenProps {
  /** Height of the floating controls that the content must clear. */
  controlsHeight: number;
  controls: ReactNode;
}

/** The layout that TabScreen and StackScreen share. */
export function ScreenFrame({
  title,
  titleVariant = 'display',
  subtitle,
  trailing,
  isWide,
  isNarrow,
  controlsHeight,
  controls,
  children,
}: ScreenFrameProps) {
  const { colors } = useTheme();
  const maxColumnWidth = isNarrow ? sizes.maxFloatingWidth : sizes.maxContentWidth;
  const { sideInset, topInset, bottomInset } = useLayoutMetrics(
    isWide ? sizes.maxGridWidth : maxColumnWidth,
  );
  const contentPadding = {
    paddingTop: spacing.sm,
    paddingHorizontal: sideInset,
    paddingBottom: bottomInset + controlsHeight + spacing.xl,
  };

  return (
    <View style={[styles.fill, { backgroundColor: colors.background, paddingTop: topInset }]}>
      {title ? (
        <View style={[styles.header, { paddingHorizontal: sideInset }]}>
          <View style={[styles.line, styles.titleLine]}>
            <AppText
              role="heading"
              variant={titleVariant}
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_TITLE_SCALE}
              style={styles.title}
            >
              {title}
            </AppText>
            {!subtitle && trailing}
          </View>
          {subtitle ? (
            <View style={[styles.line, styles.subtitleLine]}>
              <AppText variant="label" color="textMuted" numberOfLines={2}>
                {subtitle}
              </AppText>
              {trailing}
            </View>
          ) : null}
        </View>
      ) : null}
      <View style={styles.fill}>
        <ContentPaddingContext value={contentPadding}>{children}</ContentPaddingContext>
        <EdgeGradient edge="top" height={spacing.sm} />
        <EdgeGradient edge="bottom" height={bottomInset + sizes.tabBar + spacing.xl} />
      </View>
      {controls}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingTop: spacing.xxs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  subtitleLine: { rowGap: spacing.xs, marginTop: -spacing.xxs, marginBottom: spacing.sm },
  title: { paddingVertical: spacing.xs },
  titleLine: { minHeight: sizes.touchTarget, alignContent: 'center' },
});
