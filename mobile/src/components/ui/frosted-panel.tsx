import { BlurView } from 'expo-blur';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { borderWidths, getCornerStyle, shadows } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface FrostedPanelProps extends ViewProps {
  /** Border radii, shared by the panel and its backdrop. */
  cornerStyle?: ViewStyle;
}

/** The material of floating controls. */
export function FrostedPanel({
  cornerStyle = styles.corners,
  style,
  children,
  ...viewProps
}: FrostedPanelProps) {
  const { scheme, colors } = useTheme();
  const layerStyle = [StyleSheet.absoluteFill, styles.layer, cornerStyle];

  return (
    <View style={[styles.panel, cornerStyle, style]} {...viewProps}>
      {isLiquidGlassAvailable() ? (
        <GlassView colorScheme={scheme} tintColor={colors.frost} style={layerStyle} />
      ) : (
        <>
          <BlurView tint={scheme} style={layerStyle} />
          <View
            style={[
              layerStyle,
              styles.tint,
              { backgroundColor: colors.frost, borderColor: colors.border },
            ]}
          />
        </>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { boxShadow: shadows.floating },
  corners: getCornerStyle('card'),
  layer: { overflow: 'hidden', pointerEvents: 'none' },
  tint: { borderWidth: borderWidths.hairline },
});
