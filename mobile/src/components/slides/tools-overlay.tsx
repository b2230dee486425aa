import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutMetrics } from '@/hooks/use-layout-metrics';

/** Lays controls over a slide, inside the safe area. Touches between them reach the slide. */
export function ToolsOverlay({ top, bottom }: { top: ReactNode; bottom?: ReactNode }) {
  const { sideInset, topInset, bottomInset } = useLayoutMetrics(Infinity);
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        { paddingHorizontal: sideInset, paddingTop: topInset, paddingBottom: bottomInset },
      ]}
    >
      <View style={styles.topBar}>{top}</View>
      {bottom}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  topBar: {
    flexDirection: 'row-reverse',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
