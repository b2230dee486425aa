import type { Page } from '@deckroam/domain';
import { StyleSheet } from 'react-native';

import { MediaThumbnail } from '@/components/content/media-thumbnail';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { Skeleton } from '@/components/ui/skeleton';
import { SLIDE_ASPECT_RATIO, spacing } from '@/constants/theme';
import type { ContentVersion } from '@/lib/content/content-item';

interface PageTileProps {
  content: ContentVersion | null;
  /** Undefined while the manifest loads. */
  page: Page | undefined;
  pageNumber: number;
  onPress: () => void;
}

export function PageTile({ content, page, pageNumber, onPress }: PageTileProps) {
  const label = `Page ${pageNumber}`;
  return (
    <AppPressable
      role="button"
      label={`Read page ${pageNumber}`}
      onPress={onPress}
      style={styles.tile}
    >
      {page ? (
        <MediaThumbnail content={content} file={page.thumbnail} label={label} />
      ) : (
        <Skeleton aspectRatio={SLIDE_ASPECT_RATIO} />
      )}
      <AppText aria-hidden variant="caption" color="textMuted" isTabular>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.xs },
});
