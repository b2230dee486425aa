import type { ManifestSlide } from '@deckroam/domain';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { FrostedPanel } from '@/components/ui/frosted-panel';
import { Icon } from '@/components/ui/icon';
import { sizes, spacing } from '@/constants/theme';
import { useLayoutMetrics } from '@/hooks/use-layout-metrics';

import { Filmstrip } from './filmstrip';

interface PresenterToolsProps {
  slides: ManifestSlide[];
  currentIndex: number;
  onSelect: (index: number) => void;
  onEnd: () => void;
}

export function PresenterTools({ slides, currentIndex, onSelect, onEnd }: PresenterToolsProps) {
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
        <AppPressable role="button" label="End" onPress={onEnd}>
          <FrostedPanel style={styles.control}>
            <Icon name="x" />
            <AppText variant="labelStrong">End</AppText>
          </FrostedPanel>
        </AppPressable>
        <FrostedPanel style={styles.control}>
          <AppText variant="labelStrong" isTabular>
            {currentIndex + 1} / {slides.length}
          </AppText>
        </FrostedPanel>
      </View>
      <Filmstrip slides={slides} currentIndex={currentIndex} onSelect={onSelect} />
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
