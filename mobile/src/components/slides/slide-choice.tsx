import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { borderWidths, getCornerStyle, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import type { PlayableSlide } from './playable-slide';
import { useSlideRuntime } from './slide-runtime';
import { SlideThumbnail } from './slide-thumbnail';

interface SlideChoiceProps {
  slide: PlayableSlide;
  index: number;
  isSelected: boolean;
  hasCaption?: boolean;
  onSelect: (index: number) => void;
}

/** A thumbnail, in the filmstrip or the grid, that goes to its slide. */
export function SlideChoice({ slide, index, isSelected, hasCaption, onSelect }: SlideChoiceProps) {
  const { colors } = useTheme();
  const { personalValues } = useSlideRuntime();
  return (
    <AppPressable
      role="button"
      label={`Go to slide ${index + 1}: ${slide.title}`}
      aria-selected={isSelected}
      onPress={() => onSelect(index)}
      style={styles.choice}
    >
      <View
        style={[styles.ring, { borderColor: isSelected ? colors.accent : colors.backgroundClear }]}
      >
        <SlideThumbnail slide={slide} personalValues={personalValues} />
      </View>
      {hasCaption && (
        <AppText variant="caption" color={isSelected ? 'accent' : 'textMuted'} numberOfLines={1}>
          {index + 1} · {slide.title}
        </AppText>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  choice: { gap: spacing.xs },
  ring: { ...getCornerStyle('tile'), borderWidth: borderWidths.focus },
});
