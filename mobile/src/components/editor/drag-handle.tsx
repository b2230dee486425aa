import { Pressable, StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Icon } from '@/components/ui/icon';
import { sizes } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';

/** Long enough that a scroll which starts on the handle stays a scroll. */
const DRAG_DELAY_MS = 80;

/** Hidden from screen readers, which move a slide with SlideToolbar. */
export function DragHandle() {
  const { haptics } = useServices();
  const startDrag = useReorderableDrag();
  return (
    <Pressable
      testID="drag-handle"
      role="none"
      aria-label="Drag to reorder"
      aria-hidden
      tabIndex={-1}
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={() => {
        haptics.play('selection');
        startDrag();
      }}
      style={styles.handle}
    >
      <Icon name="menu" size={18} color="textMuted" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: { width: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
