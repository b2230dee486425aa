import { StyleSheet, View } from 'react-native';

import { type Action, AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { FrostedPanel } from '@/components/ui/frosted-panel';
import { Icon } from '@/components/ui/icon';
import { sizes, spacing } from '@/constants/theme';
import { useLayoutMetrics } from '@/hooks/use-layout-metrics';

import { Filmstrip } from './filmstrip';
import type { PlayableSlide } from './playable-slide';

interface SlideToolsProps {
  slides: PlayableSlide[];
  currentIndex: number;
  onSelect: (index: number) => void;
  exitAction: Action;
}

export function SlideTools({ slides, currentIndex, onSelect, exitAction }: SlideToolsProps) {
  const { sideInset, topInset, bottomInset } = useLayoutMetrics(Infinity);
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        { paddingHorizontal: sideInset, paddingTop: topInset, paddingBottom: bottomInset },
      ]}
    >
      <View style={styles.topBar}>
        <AppPressable role="button" label={exitAction.label} onPress={() => exitAction.onPress()}>
          <FrostedPanel style={styles.control}>
            <Icon name="x" />
            <AppText variant="labelStrong">{exitAction.label}</AppText>
          </FrostedPanel>
        </AppPressable>
        <FrostedPanel style={styles.control}>
          <AppText variant="labelStrong" isTabular>
            {slides.length > 0 ? `${currentIndex + 1} / ${slides.length}` : 'Loading…'}
          </AppText>
        </FrostedPanel>
      </View>
      {slides.length > 0 && (
        <Filmstrip slides={slides} currentIndex={currentIndex} onSelect={onSelect} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  topBar: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
});
