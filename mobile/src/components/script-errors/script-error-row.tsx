import type { MediaFile } from '@deckroam/domain';
import { StyleSheet, View } from 'react-native';

import { MediaThumbnail } from '@/components/content/media-thumbnail';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { ROW_PADDING, RowContent } from '@/components/ui/row-content';
import { getCornerStyle, spacing } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useTheme } from '@/hooks/use-theme';
import type { VersionReference } from '@/lib/content/content-item';
import { formatCount, formatDayAndTime } from '@/lib/format';
import type { ScriptErrorGroup } from '@/lib/script-errors/group-script-errors';

export const THUMBNAIL_WIDTH = 56;

interface ScriptErrorRowProps {
  group: ScriptErrorGroup;
  content: VersionReference;
  /** Absent when the slide is no longer in the presentation. */
  thumbnail: MediaFile | undefined;
}

export function ScriptErrorRow({ group, content, thumbnail }: ScriptErrorRowProps) {
  const { colors } = useTheme();
  const { slideTitle, message, occurredAt, presentationVersion } = group.newest;
  const time = formatDayAndTime(occurredAt, useCurrentTime());

  return (
    <View style={styles.row}>
      <RowContent
        title={slideTitle}
        subtitle={`${time} · v${presentationVersion}`}
        leading={<MediaThumbnail content={content} file={thumbnail} width={THUMBNAIL_WIDTH} />}
      >
        <Badge tone="warning" label={formatCount(group.sessionCount, 'meeting')} />
      </RowContent>
      <View style={[styles.message, { backgroundColor: colors.background }]}>
        <AppText variant="caption" selectable>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.xs, paddingBottom: ROW_PADDING },
  message: { ...getCornerStyle('chip'), marginHorizontal: ROW_PADDING, padding: spacing.md },
});
