import type { ManifestSlide } from '@deckroam/domain';
import { FlatList, StyleSheet } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { FrostedPanel } from '@/components/ui/frosted-panel';
import { Thumbnail } from '@/components/ui/thumbnail';
import { borderWidths, getCornerStyle, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { useWorkspace } from '@/hooks/use-workspace';

const THUMBNAIL_WIDTH = 104;
const ITEM_WIDTH = THUMBNAIL_WIDTH + 2 * borderWidths.focus + spacing.xs;

interface FilmstripProps {
  slides: ManifestSlide[];
  currentIndex: number;
  onSelect: (index: number) => void;
}

export function Filmstrip({ slides, currentIndex, onSelect }: FilmstripProps) {
  const { directory } = useWorkspace().downloads;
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
            <Thumbnail uri={directory.getUri(item.page.thumbnail)} width={THUMBNAIL_WIDTH} />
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
