import type { PageLink } from '@deckroam/domain';

import type { Bitmap } from '../types';

export interface WorkerData {
  inputPath: string;
  pdfiumModule: WebAssembly.Module;
}

export type WorkerRequest = { type: 'open' } | { type: 'render'; pageIndex: number };

/** The reply to `open`. */
export type OpenResult =
  | { isOpen: true; pageCount: number; isRepaired: boolean }
  | { isOpen: false; pdfiumErrorCode: number };

/** The reply to `render`, which is null if the page cannot be loaded. */
export interface RenderedPage {
  bitmap: Bitmap;
  title: string;
  text: string;
  links: PageLink[];
  /** The fonts that this worker has substituted so far. */
  missingFontNames: string[];
}
