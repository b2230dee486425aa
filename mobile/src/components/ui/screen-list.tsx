import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useContentPadding } from '@/hooks/use-content-padding';

const GRID_GAP = spacing.md;
/** Points rendered beyond the viewport, once the visible items have been drawn. */
const DRAW_DISTANCE = 250;
/** Each batch costs a layout pass, and the default of 2 takes six of them to fill a screen. */
const BATCH_OPTIONS = { initialDrawBatchSize: 12 };

type ManagedProps =
  | 'renderItem'
  | 'numColumns'
  | 'drawDistance'
  | 'overrideProps'
  | 'onLoad'
  | 'contentContainerStyle'
  | `List${'Header' | 'Empty' | 'Footer'}Component`;

interface ScreenListProps<Item> extends Omit<FlashListProps<Item>, ManagedProps> {
  renderItem: (info: { item: Item; index: number }) => ReactNode;
  /** Lays the items out as a grid with gaps. Without it, items touch, as grouped rows do. */
  columnCount?: number;
  header?: ReactNode;
  empty?: ReactNode;
  footer?: ReactNode;
}

/** Virtualised content of a screen. */
export function ScreenList<Item>({
  renderItem,
  columnCount,
  header,
  empty,
  footer,
  ...listProps
}: ScreenListProps<Item>) {
  const padding = useContentPadding();
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <FlashList
      drawDistance={isLoaded ? DRAW_DISTANCE : 0}
      overrideProps={BATCH_OPTIONS}
      onLoad={() => setIsLoaded(true)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      // The default anchors the first visible item, which hides items inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      numColumns={columnCount}
      contentContainerStyle={{
        ...padding,
        flexGrow: 1,
        paddingHorizontal: padding.paddingHorizontal - GRID_GAP / 2,
      }}
      ListHeaderComponent={
        header ? <View style={[styles.cell, styles.section]}>{header}</View> : null
      }
      ListEmptyComponent={
        empty ? <View style={[styles.cell, styles.section, styles.empty]}>{empty}</View> : null
      }
      ListFooterComponent={
        footer ? <View style={[styles.cell, styles.section, styles.footer]}>{footer}</View> : null
      }
      renderItem={(info) => (
        <View style={[styles.cell, columnCount !== undefined && styles.gridCell]}>
          {renderItem(info)}
        </View>
      )}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: GRID_GAP / 2 },
  gridCell: { flexGrow: 1, paddingBottom: GRID_GAP },
  section: { gap: spacing.md, paddingBottom: spacing.md },
  empty: { flexGrow: 1 },
  footer: { paddingTop: spacing.md },
});
