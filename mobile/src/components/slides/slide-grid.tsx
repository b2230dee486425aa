import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ScreenList } from '@/components/ui/screen-list';
import { StackScreen } from '@/components/ui/stack-screen';
import { sizes } from '@/constants/theme';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useLayoutMetrics } from '@/hooks/use-layout-metrics';

import type { PlayableSlide } from './playable-slide';
import { SlideChoice } from './slide-choice';

interface SlideGridProps {
  slides: PlayableSlide[];
  currentIndex: number;
  onSelect: (index: number) => void;
  onClose: () => void;
}

/** Covers the current slide with all of them. */
export function SlideGrid({ slides, currentIndex, onSelect, onClose }: SlideGridProps) {
  const { width, height } = useWindowDimensions();
  // Landscape fits few rows, so it has an extra column.
  const columnCount = useLayoutMetrics(sizes.maxGridWidth).columnCount + (width > height ? 1 : 0);
  useHardwareBack(onClose);
  return (
    <View role="dialog" aria-modal aria-label="Slide grid" style={StyleSheet.absoluteFill}>
      <StackScreen isWide onBack={onClose}>
        <ScreenList
          data={slides}
          columnCount={columnCount}
          initialScrollIndex={currentIndex < 3 * columnCount ? undefined : currentIndex}
          keyExtractor={(slide) => slide.id}
          renderItem={({ item, index }) => (
            <SlideChoice
              slide={item}
              index={index}
              isSelected={index === currentIndex}
              onSelect={onSelect}
              hasCaption
            />
          )}
        />
      </StackScreen>
    </View>
  );
}
