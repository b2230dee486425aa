import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/theme';

const LARGE_TEXT_SCALE = 1.3;

/** Measures a centred content column of at most `maxWidth` points inside the safe area. */
export function useLayoutMetrics(maxWidth: number = sizes.maxContentWidth) {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();

  const minSideInset = Math.max(insets.left, insets.right) + sizes.screenMargin;
  const contentWidth = Math.min(width - 2 * minSideInset, maxWidth);
  const isLargeText = fontScale >= LARGE_TEXT_SCALE;
  const columnWidth = sizes.minColumnWidth * Math.max(fontScale, 1);

  return {
    contentWidth,
    sideInset: (width - contentWidth) / 2,
    topInset: Math.max(insets.top, spacing.md),
    /** Distance from the bottom of the window to a floating control. */
    bottomInset: Math.max(insets.bottom, spacing.lg),
    columnCount: Math.max(Math.floor(contentWidth / columnWidth), isLargeText ? 1 : 2),
    isLargeText,
  };
}
