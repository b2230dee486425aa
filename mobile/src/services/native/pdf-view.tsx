import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewProps } from '../pdf-view';

const FIT_WIDTH = 0;
const MAXIMUM_SCALE = 5;

/** The library numbers pages from 1. */
export function NativePdfView({
  uri,
  initialPageIndex,
  backgroundColor,
  onPageChange,
  onLinkPress,
  onError,
}: PdfViewProps) {
  return (
    <Pdf
      source={{ uri }}
      page={initialPageIndex + 1}
      fitPolicy={FIT_WIDTH}
      maxScale={MAXIMUM_SCALE}
      trustAllCerts={false}
      onPageChanged={(pageNumber) => onPageChange(pageNumber - 1)}
      onPressLink={onLinkPress}
      onError={onError}
      style={[styles.view, { backgroundColor }]}
    />
  );
}

const styles = StyleSheet.create({ view: { flex: 1 } });
