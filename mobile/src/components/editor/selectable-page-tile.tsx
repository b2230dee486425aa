import type { Page } from '@deckroam/domain';
import { StyleSheet, View } from 'react-native';

import { MediaThumbnail } from '@/components/content/media-thumbnail';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Checkbox } from '@/components/ui/checkbox';
import { getRowLabel } from '@/components/ui/row-content';
import { borderWidths, getCornerStyle, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { ContentVersion } from '@/lib/content/content-item';

interface SelectablePageTileProps {
  content: ContentVersion;
  page: Page;
  pageIndex: number;
  isChecked: boolean;
  /** The presentation already has a slide of this page. */
  isUsed: boolean;
  onPress: () => void;
}

export function SelectablePageTile({
  content,
  page,
  pageIndex,
  isChecked,
  isUsed,
  onPress,
}: SelectablePageTileProps) {
  const { colors } = useTheme();
  const title = `Page ${pageIndex + 1}`;
  const subtitle = isUsed ? 'Already added' : page.title;

  return (
    <AppPressable
      role="checkbox"
      label={getRowLabel(title, subtitle)}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.fill}
    >
      <Card style={styles.fill}>
        <MediaThumbnail content={content} file={page.thumbnail} radius="cardTop" />
        <View style={styles.footer}>
          <View style={styles.text}>
            <AppText variant="labelStrong" isTabular>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" color={isUsed ? 'success' : 'textMuted'} numberOfLines={1}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          <Checkbox isChecked={isChecked} />
        </View>
      </Card>
      {isChecked && (
        <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: colors.accent }]} />
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  footer: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  outline: { ...getCornerStyle('card'), borderWidth: borderWidths.focus, pointerEvents: 'none' },
});
