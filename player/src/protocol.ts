import type { SharedSlideState } from '@deckroam/domain';

/** What the bridge knows before the slide's first script runs. */
export interface SlideState extends SharedSlideState {
  slideId: string;
  /** The package path of the slide's page. */
  pagePath: string;
  /** The package path of a classic script that runs after the scripts of `pagePath`. */
  entryFile?: string;
  slides: { id: string; key?: string; title: string }[];
  personalFields: { key: string; label: string; value: string }[];
}

export interface HostOptions {
  pagePaths: string[];
  sandbox: string;
  state: SlideState;
}

export interface SlideOptions {
  /** The package path of the page that the script is in. */
  path: string;
  filePaths: string[];
}

/** The host page's global function that takes an `AppMessage`. */
export const SEND_FUNCTION_NAME = 'sendToSlide';

/** Dispatched on `document` while the parser is at the end of a page. */
export const PAGE_END_EVENT = 'deckroam:pageend';
