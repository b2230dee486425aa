import type { Question } from '@deckroam/domain';

export interface HtmlLiveSlide {
  kind: 'html';
  /** The slides of one item share their captures. */
  itemIndex: number;
  /** The signed URL of the package's root, with a trailing slash. */
  packageUrl: string;
  pagePath: string;
  entryFile?: string;
  /** By personal field key. */
  fieldLabels: Record<string, string>;
}

/** A slide that the client's viewer runs, rather than shows as an image. */
export type LiveSlide = HtmlLiveSlide | { kind: 'question'; question: Question };

/** The path under which the function `web` serves packages. The viewer's `frame-src` is this. */
export const PACKAGE_ROUTE_PATH = '/p/';
