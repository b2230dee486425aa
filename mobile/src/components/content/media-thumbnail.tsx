import type { MediaFile } from '@deckroam/domain';
import type { ComponentProps } from 'react';

import { Thumbnail } from '@/components/ui/thumbnail';
import { useMediaUri } from '@/hooks/use-media';
import type { VersionReference } from '@/lib/content/content-item';

interface MediaThumbnailProps extends Omit<ComponentProps<typeof Thumbnail>, 'uri'> {
  /** The version that lists `file`. */
  content: VersionReference | null;
  file: MediaFile | undefined;
}

export function MediaThumbnail({ content, file, ...thumbnailProps }: MediaThumbnailProps) {
  return <Thumbnail uri={useMediaUri(content, file)} {...thumbnailProps} />;
}
