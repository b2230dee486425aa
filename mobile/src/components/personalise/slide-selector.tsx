import { FlatList, StyleSheet, View } from 'react-native';

import type { PlayableSlide } from '@/components/slides/playable-slide';
import { SlideThumbnail } from '@/components/slides/slide-thumbnail';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { Checkbox } from '@/components/ui/checkbox';
import { SectionHeader } from '@/components/ui/section-header';
import { sizes, spacing } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';
import { showToast } from '@/store/toast-store';

const ITEM_WIDTH = 152;

interface SlideSelectorProps {
  slides: PlayableSlide[];
  personalValues: Record<string, string>;
  skippedSlideIds: string[];
  onChange: (skippedSlideIds: string[]) => void;
}

/** Chooses the slides that one meeting skips. At least one slide stays. */
export function SlideSelector({
  slides,
  personalValues,
  skippedSlideIds,
  onChange,
}: SlideSelectorProps) {
  const { haptics } = useServices();
  const shownCount = slides.length - skippedSlideIds.length;

  function toggleSlide(slideId: string): void {
    haptics.play('selection');
    if (skippedSlideIds.includes(slideId)) onChange(skippedSlideIds.filter((id) => id !== slideId));
    else if (shownCount > 1) onChange([...skippedSlideIds, slideId]);
    else showToast({ message: 'Keep at least one slide.' });
  }

  return (
    <>
      <SectionHeader
        title="Slides for this meeting"
        trailing={
          <AppText variant="caption" color="textMuted" isTabular>
            {shownCount} of {slides.length}
          </AppText>
        }
      />
      <FlatList
        horizontal
        data={slides}
        keyExtractor={(slide) => slide.id}
        initialNumToRender={5}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.items}
        renderItem={({ item, index }) => {
          const isShown = !skippedSlideIds.includes(item.id);
          return (
            <AppPressable
              role="checkbox"
              label={`Show slide ${index + 1}: ${item.title}`}
              aria-checked={isShown}
              onPress={() => toggleSlide(item.id)}
              style={styles.item}
            >
              <View style={!isShown && styles.skipped}>
                <SlideThumbnail slide={item} personalValues={personalValues} radius="tile" />
              </View>
              <View style={styles.caption}>
                <Checkbox isChecked={isShown} />
                <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.title}>
                  {index + 1} · {isShown ? item.title : 'Skipped'}
                </AppText>
              </View>
            </AppPressable>
          );
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -sizes.screenMargin, marginBottom: spacing.sm },
  items: { gap: spacing.md, paddingHorizontal: sizes.screenMargin },
  item: { width: ITEM_WIDTH, gap: spacing.sm },
  skipped: { opacity: 0.3 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
