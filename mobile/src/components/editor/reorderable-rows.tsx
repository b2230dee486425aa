import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { useIsActive } from 'react-native-reorderable-list';

import { RowGroupItem } from '@/components/ui/row-group';
import { borderWidths, getCornerStyle, shadows, spacing } from '@/constants/theme';
import { useContentPadding } from '@/hooks/use-content-padding';

const CELL_ANIMATIONS = { opacity: 1 };

/** In viewports. Each mounted row has animated values, so the default of 21 is expensive. */
const WINDOW_SIZE = 7;

/** Only a vertical pan drags, which leaves the horizontal swipe to Back. */
function createPanGesture() {
  return Gesture.Pan().activeOffsetY([-spacing.xs, spacing.xs]);
}

interface ReorderableRowsProps<Item> {
  items: Item[];
  header: ReactNode;
  footer: ReactNode;
  empty: ReactNode;
  /** The row contains a DragHandle. */
  renderRow: (item: Item, index: number) => ReactNode;
  onMove: (item: Item, targetIndex: number) => void;
}

/** A screen's virtualised group of rows, which are dragged on the UI thread. */
export function ReorderableRows<Item extends { id: string }>({
  items,
  header,
  footer,
  empty,
  renderRow,
  onMove,
}: ReorderableRowsProps<Item>) {
  const padding = useContentPadding();
  const [panGesture] = useState(createPanGesture);

  return (
    <ReorderableList
      data={items}
      keyExtractor={(item) => item.id}
      panGesture={panGesture}
      cellAnimations={CELL_ANIMATIONS}
      shouldUpdateActiveItem
      // Scrolling starts before the row goes under the floating bar.
      autoscrollThresholdOffset={{ end: padding.paddingBottom }}
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[padding, styles.grow]}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      ListEmptyComponent={<View style={styles.grow}>{empty}</View>}
      renderItem={({ item, index }) => (
        <DraggableRow isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item, index)}
        </DraggableRow>
      )}
      onReorder={({ from, to }) => {
        const item = items[from];
        if (item) onMove(item, to);
      }}
    />
  );
}

/** While it is dragged, the row is a card of its own. */
function DraggableRow({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}) {
  const isDragged = useIsActive();
  return (
    <View collapsable={false} style={isDragged && styles.dragged}>
      <RowGroupItem isFirst={isFirst || isDragged} isLast={isLast || isDragged}>
        {/* Replaces the separator, because the list needs a dragged row to keep its height. */}
        <View style={isDragged && !isFirst && styles.separatorSpace}>{children}</View>
      </RowGroupItem>
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
  dragged: { ...getCornerStyle('card'), boxShadow: shadows.floating },
  separatorSpace: { paddingTop: borderWidths.hairline },
});
