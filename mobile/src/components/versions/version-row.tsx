import type { PresentationVersion } from '@deckroam/domain';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { MediaThumbnail } from '@/components/content/media-thumbnail';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { getRowLabel, ROW_PADDING } from '@/components/ui/row-content';
import { spacing } from '@/constants/theme';
import { useDisplayName } from '@/hooks/use-directory';
import { useLayoutMetrics } from '@/hooks/use-layout-metrics';
import { getPresentationContent } from '@/lib/content/content-item';
import { formatCount, formatDayAndTime } from '@/lib/format';

export const THUMBNAIL_WIDTH = 88;

interface VersionRowProps {
  record: PresentationVersion;
  isCurrent: boolean;
  currentTime: number;
  /** Undefined for a user who cannot restore. */
  onRestore: (() => void) | undefined;
}

export function VersionRow({ record, isCurrent, currentTime, onRestore }: VersionRowProps) {
  const { presentationId, version, changeNote } = record;
  const content = getPresentationContent({ ...record, id: presentationId });
  const { isLargeText } = useLayoutMetrics();
  const title = `Version ${version}`;
  const time = formatDayAndTime(record.publishedAt, currentTime);
  const details = [useDisplayName(record.publishedBy), formatCount(record.slides.length, 'slide')]
    .filter(Boolean)
    .join(' · ');

  return (
    <View>
      <AppPressable
        role="button"
        label={getRowLabel(title, isCurrent ? 'Current' : undefined, changeNote, time, details)}
        accessibilityHint="Shows this version’s slides"
        feedback="highlight"
        onPress={() => router.push(`/presentations/${presentationId}/versions/${version}`)}
        style={styles.row}
      >
        <View style={styles.summary}>
          <MediaThumbnail content={content} file={content.cover} width={THUMBNAIL_WIDTH} />
          <View style={styles.text}>
            <View style={styles.title}>
              <AppText variant="bodyStrong">{title}</AppText>
              {isCurrent && <Badge tone="accent" label="Current" />}
            </View>
            <AppText variant="caption" color="textMuted">
              {time}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {details}
            </AppText>
          </View>
        </View>
        {changeNote !== '' && <AppText variant="label">{changeNote}</AppText>}
      </AppPressable>
      {onRestore && !isCurrent && (
        <View style={isLargeText ? styles.restoreBelow : styles.restoreBeside}>
          <Button
            variant="plain"
            label="Restore"
            accessibilityLabel={`Restore version ${version}`}
            onPress={onRestore}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, padding: ROW_PADDING },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  restoreBelow: { paddingBottom: spacing.sm },
  restoreBeside: { position: 'absolute', top: spacing.xxs, right: ROW_PADDING },
});
