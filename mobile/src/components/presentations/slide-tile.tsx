import type { ManifestSlide } from '@deckroam/domain';
import { StyleSheet } from 'react-native';

import { SlideThumbnail } from '@/components/slides/slide-thumbnail';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { spacing } from '@/constants/theme';
import type { ContentVersion } from '@/lib/content/content-item';

interface SlideTileProps {
  content: ContentVersion;
  slide: ManifestSlide;
  slideNumber: number;
  onPress: (() => void) | undefined;
}

export function SlideTile({ content, slide, slideNumber, onPress }: SlideTileProps) {
  return (
    <AppPressable
      role="button"
      label={`Start at slide ${slideNumber}: ${slide.title}`}
      disabled={!onPress}
      onPress={onPress}
      style={styles.tile}
    >
      <SlideThumbnail slide={{ ...slide, content }} radius="tile" />
      <AppText variant="caption" color="textMuted" numberOfLines={1}>
        {slideNumber} · {slide.title}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({ tile: { gap: spacing.xs } });
