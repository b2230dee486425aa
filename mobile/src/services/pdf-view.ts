export interface PdfViewProps {
  /** A local file, from `FileStore.getUri`. */
  uri: string;
  initialPageIndex: number;
  /** Shows between and around the pages. */
  backgroundColor: string;
  onPageChange: (pageIndex: number) => void;
  /** Reports a link that leaves the document. The view itself opens nothing. */
  onLinkPress: (url: string) => void;
  onError: () => void;
}
