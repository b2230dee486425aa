import { FlatList, StyleSheet } from 'react-native';

import { MediaThumbnail } from '@/components/content/media-thumbnail';
import { AppPressable } from '@/components/ui/app-pressable';
import { FrostedPanel } from '@/components/ui/frosted-panel';
import { borderWidths, getCornerStyle, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import type { PlayableSlide } from './playable-slide';

const THUMBNAIL_WIDTH = 104;
const ITEM_WIDTH = THUMBNAIL_WIDTH + 2 * borderWidths.focus + spacing.xs;

interface FilmstripProps {
  slides: PlayableSlide[];
  currentIndex: number;
  onSelect: (index: number) => void;
}

export function Filmstrip({ slides, currentIndex, onSelect }: FilmstripProps) {
  const { colors } = useTheme();
  return (
    <FrostedPanel style={styles.panel}>
      <FlatList
        horizontal
        data={slides}
        keyExtractor={(slide) => slide.id}
        getItemLayout={(_, index) => ({ index, length: ITEM_WIDTH, offset: index * ITEM_WIDTH })}
        initialScrollIndex={Math.max(0, currentIndex - 1)}
        showsHorizontalScrollIndicator={false}
        renderItem={({ item, index }) => (
          <AppPressable
            role="button"
            label={`Go to slide ${index + 1}: ${item.title}`}
            aria-selected={index === currentIndex}
            onPress={() => onSelect(index)}
            style={[
              styles.item,
              { borderColor: index === currentIndex ? colors.accent : colors.backgroundClear },
            ]}
          >
            <MediaThumbnail
              content={item.content}
              file={item.page.thumbnail}
              width={THUMBNAIL_WIDTH}
            />
          </AppPressable>
        )}
      />
    </FrostedPanel>
  );
}

const styles = StyleSheet.create({
  panel: { alignSelf: 'center', maxWidth: '100%', padding: spacing.xs + spacing.xxs },
  item: {
    ...getCornerStyle('tile'),
    marginHorizontal: spacing.xxs,
    borderWidth: borderWidths.focus,
  },
});
