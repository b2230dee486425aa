import type { Page } from '@deckroam/domain';
import { StyleSheet, View } from 'react-native';

import { MediaThumbnail } from '@/components/content/media-thumbnail';
import { AppText } from '@/components/ui/app-text';
import { Skeleton } from '@/components/ui/skeleton';
import { SLIDE_ASPECT_RATIO, spacing } from '@/constants/theme';
import type { ContentVersion } from '@/lib/content/content-item';

interface PageTileProps {
  content: ContentVersion | null;
  /** Undefined while the manifest loads. */
  page: Page | undefined;
  pageNumber: number;
}

export function PageTile({ content, page, pageNumber }: PageTileProps) {
  const label = `Page ${pageNumber}`;
  return (
    <View style={styles.tile}>
      {page ? (
        <MediaThumbnail content={content} file={page.thumbnail} label={label} />
      ) : (
        <Skeleton aspectRatio={SLIDE_ASPECT_RATIO} />
      )}
      <AppText aria-hidden variant="caption" color="textMuted" isTabular>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.xs },
});
