import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  borderWidths,
  getCornerStyle,
  radii,
  type RadiusToken,
  SLIDE_ASPECT_RATIO,
} from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';

interface ThumbnailProps {
  uri?: string | null;
  /** Fills the parent's width when omitted. */
  width?: number;
  /** `cardTop` rounds only the top corners, for the top of a Card. */
  radius?: RadiusToken | 'cardTop';
  /** Shown when there is no `uri`. */
  placeholderIcon?: IconName;
  /** Without it the image is decorative. */
  label?: string;
  /** Identifies the image across list recycling. Pass it when `uri` is signed and changes. */
  recyclingKey?: string;
  /** Drawn over the image, and hidden from screen readers. */
  children?: ReactNode;
}

/** A 16:9 frame. An image of another shape is letterboxed, never cropped. */
export function Thumbnail({
  uri,
  width,
  radius = 'chip',
  placeholderIcon = 'image',
  label,
  recyclingKey,
  children,
}: ThumbnailProps) {
  const { colors } = useTheme();
  const cornerStyle = radius === 'cardTop' ? styles.cardTop : getCornerStyle(radius);

  return (
    <View
      style={[
        styles.frame,
        cornerStyle,
        { width: width ?? '100%', backgroundColor: colors.surfaceStrong },
      ]}
    >
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={recyclingKey ?? uri}
          // A disk cache would keep a copy after the user's files are deleted.
          cachePolicy="memory"
          contentFit="contain"
          accessible={label !== undefined}
          accessibilityLabel={label ?? ''}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={placeholderIcon} color="textMuted" />
      )}
      {children && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          {children}
        </View>
      )}

      <View
        style={[
          StyleSheet.absoluteFill,
          styles.border,
          cornerStyle,
          { borderColor: colors.border },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: SLIDE_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  cardTop: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderCurve: 'continuous',
  },
  border: { borderWidth: borderWidths.hairline, pointerEvents: 'none' },
});
