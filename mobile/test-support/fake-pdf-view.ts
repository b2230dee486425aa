import type { PdfViewProps } from '@/services/pdf-view';

/** Draws nothing. A test finds it by type, to read its props and to call its handlers. */
export function FakePdfView(_props: PdfViewProps): null {
  return null;
}
