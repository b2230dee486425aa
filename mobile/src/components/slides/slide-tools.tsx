import { StyleSheet } from 'react-native';

import { type Action, AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { FrostedPanel } from '@/components/ui/frosted-panel';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { sizes, spacing } from '@/constants/theme';

import { Filmstrip } from './filmstrip';
import type { PlayableSlide } from './playable-slide';
import { ToolsOverlay } from './tools-overlay';

export type Tool = 'grid' | 'notes' | 'pointer';

interface SlideToolsProps {
  slides: PlayableSlide[];
  currentIndex: number;
  exitAction: Action;
  onSelect: (index: number) => void;
  onOpenTool: (tool: Tool) => void;
  onHide: () => void;
}

export function SlideTools({
  slides,
  currentIndex,
  exitAction,
  onSelect,
  onOpenTool,
  onHide,
}: SlideToolsProps) {
  const hasSlides = slides.length > 0;
  const panel = (
    <FrostedPanel style={styles.toolGroup}>
      <IconButton icon="grid" label="All slides" onPress={() => onOpenTool('grid')} />
      <IconButton icon="file-text" label="Speaker notes" onPress={() => onOpenTool('notes')} />
      <IconButton icon="crosshair" label="Pointer" onPress={() => onOpenTool('pointer')} />
      <AppPressable role="button" label="Hide tools" onPress={onHide} style={styles.counter}>
        <AppText variant="labelStrong" isTabular maxFontSizeMultiplier={1.3}>
          {hasSlides ? `${currentIndex + 1} / ${slides.length}` : '…'}
        </AppText>
      </AppPressable>
    </FrostedPanel>
  );
  return (
    <ToolsOverlay
      top={
        <>
          {panel}
          <ToolButton icon="x" {...exitAction} />
        </>
      }
      bottom={
        hasSlides && <Filmstrip slides={slides} currentIndex={currentIndex} onSelect={onSelect} />
      }
    />
  );
}

export function ToolButton({ icon, label, onPress }: Action & { icon: IconName }) {
  return (
    <AppPressable role="button" label={label} onPress={() => onPress()}>
      <FrostedPanel style={styles.button}>
        <Icon name={icon} />
        <AppText variant="labelStrong" maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      </FrostedPanel>
    </AppPressable>
  );
}

/** A slide that takes every tap needs a control of its own, so that the rep can always leave it. */
export function ShowToolsButton({ onPress }: { onPress: () => void }) {
  return (
    <FrostedPanel>
      <IconButton icon="more-horizontal" label="Show tools" onPress={onPress} />
    </FrostedPanel>
  );
}

const styles = StyleSheet.create({
  toolGroup: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xs },
  counter: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
});
