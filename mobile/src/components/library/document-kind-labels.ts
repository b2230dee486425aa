import type { DocumentKind } from '@deckroam/domain';

export const DOCUMENT_KIND_LABELS: Record<DocumentKind, string> = {
  pdf: 'PDF',
  ppt: 'PowerPoint',
  html5: 'HTML5',
};
