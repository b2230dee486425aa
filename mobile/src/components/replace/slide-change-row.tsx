import type { PageManifestSlide } from '@deckroam/domain';
import { StyleSheet, View } from 'react-native';

import { MediaThumbnail } from '@/components/content/media-thumbnail';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { ROW_PADDING } from '@/components/ui/row-content';
import { StatusLabel } from '@/components/ui/status-label';
import { getCornerStyle, SLIDE_ASPECT_RATIO, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { getPresentationContent } from '@/lib/content/content-item';
import type { PresentationUpdate } from '@/lib/replace/presentation-updates';

interface SlideChangeRowProps {
  update: PresentationUpdate;
  previous: PageManifestSlide;
  /** Absent when the slide's page is gone. */
  next?: PageManifestSlide;
}

function describeChange(previous: PageManifestSlide, next: PageManifestSlide | undefined): string {
  if (!next) return 'No longer in the file';
  if (next.page.image.sha256 !== previous.page.image.sha256) return 'Changed';
  if (next.page.html?.packageId !== previous.page.html?.packageId) return 'Changed';
  return next.notes === previous.notes ? 'Links changed' : 'Notes changed';
}

/** One slide as it is published, beside what it would become. */
export function SlideChangeRow({ update, previous, next }: SlideChangeRowProps) {
  const { colors } = useTheme();
  const document = update.documents.find(({ source }) => source.id === previous.documentId);
  const change = describeChange(previous, next);

  return (
    <View accessible aria-label={`${previous.title}, ${change}`} style={styles.row}>
      <View style={styles.line}>
        <AppText variant="captionStrong" numberOfLines={2} style={styles.fill}>
          {previous.title}
        </AppText>
        <AppText variant="caption" color={next ? 'textMuted' : 'danger'}>
          {change}
        </AppText>
      </View>
      <View style={styles.line}>
        <View style={styles.fill}>
          <MediaThumbnail
            content={getPresentationContent(update.presentation)}
            file={previous.page.thumbnail}
          />
        </View>
        <Icon name="arrow-right" size={18} color="textMuted" />
        <View style={styles.fill}>
          {next ? (
            <MediaThumbnail content={document ?? null} file={next.page.thumbnail} />
          ) : (
            <View style={[styles.removed, { backgroundColor: colors.dangerTint }]}>
              <StatusLabel label="Will be removed" tone="danger" icon="trash-2" />
            </View>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, padding: ROW_PADDING },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  removed: {
    ...getCornerStyle('chip'),
    aspectRatio: SLIDE_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
  },
});
