import { FlatList, StyleSheet, View } from 'react-native';

import { FrostedPanel } from '@/components/ui/frosted-panel';
import { spacing } from '@/constants/theme';

import type { PlayableSlide } from './playable-slide';
import { SlideChoice } from './slide-choice';

const ITEM_WIDTH = 112;

interface FilmstripProps {
  slides: PlayableSlide[];
  currentIndex: number;
  onSelect: (index: number) => void;
}

export function Filmstrip({ slides, currentIndex, onSelect }: FilmstripProps) {
  return (
    <FrostedPanel style={styles.panel}>
      <FlatList
        horizontal
        data={slides}
        keyExtractor={(slide) => slide.id}
        getItemLayout={(_, index) => ({ index, length: ITEM_WIDTH, offset: index * ITEM_WIDTH })}
        initialScrollIndex={Math.max(0, currentIndex - 1)}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        renderItem={({ item, index }) => (
          <View style={styles.item}>
            <SlideChoice
              slide={item}
              index={index}
              isSelected={index === currentIndex}
              onSelect={onSelect}
            />
          </View>
        )}
      />
    </FrostedPanel>
  );
}

const styles = StyleSheet.create({
  panel: { alignSelf: 'center', maxWidth: '100%', padding: spacing.xs + spacing.xxs },
  item: { width: ITEM_WIDTH, paddingHorizontal: spacing.xxs },
});
