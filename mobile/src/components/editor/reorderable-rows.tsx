import { type ReactNode, useRef, useState } from 'react';
import { Dimensions, type FlatList, type LayoutChangeEvent, StyleSheet, View } from 'react-native';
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
  /** When this item's row expands under the floating bar, the list scrolls it into view. */
  expandedId: string | null;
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
  expandedId,
  header,
  footer,
  empty,
  renderRow,
  onMove,
}: ReorderableRowsProps<Item>) {
  const padding = useContentPadding();
  const [panGesture] = useState(createPanGesture);
  const listRef = useRef<FlatList<Item>>(null);

  function scrollIntoView(row: View, index: number): void {
    row.measureInWindow((_x, y, _width, height) => {
      if (y + height <= Dimensions.get('window').height - padding.paddingBottom) return;
      listRef.current?.scrollToIndex({
        index,
        viewPosition: 1,
        viewOffset: -padding.paddingBottom,
      });
    });
  }

  return (
    <ReorderableList
      ref={listRef}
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
        <DraggableRow
          isFirst={index === 0}
          isLast={index === items.length - 1}
          onGrow={(row) => item.id === expandedId && scrollIntoView(row, index)}
        >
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

interface DraggableRowProps {
  isFirst: boolean;
  isLast: boolean;
  /** Called when the height of the mounted row increases. */
  onGrow: (row: View) => void;
  children: ReactNode;
}

/** While it is dragged, the row is a card of its own. */
function DraggableRow({ isFirst, isLast, onGrow, children }: DraggableRowProps) {
  const isDragged = useIsActive();
  const rowRef = useRef<View>(null);
  const heightRef = useRef(Infinity);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hasGrown = layout.height > heightRef.current;
    heightRef.current = layout.height;
    // By the next frame the list has recorded the cell's height too.
    if (hasGrown) requestAnimationFrame(() => rowRef.current && onGrow(rowRef.current));
  }

  return (
    <View
      ref={rowRef}
      collapsable={false}
      onLayout={handleLayout}
      style={isDragged && styles.dragged}
    >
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
