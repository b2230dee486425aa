import type { PageLink, TextBox } from '@deckroam/domain';

import type { LiveSlide } from '../live-slides';

/** The id of the JSON script element that holds the `ViewerData`. */
export const VIEWER_DATA_ID = 'viewer-data';

/** The query parameter of a reload that the viewer starts, which counts no open. */
export const RELOAD_PARAMETER = 'reload';

/** `preview` has a bounded byte size. `full` is the converter's image. */
export const IMAGE_VARIANTS = ['thumbnail', 'preview', 'full'] as const;
export type ImageVariant = (typeof IMAGE_VARIANTS)[number];

type Frame = Omit<PageLink, 'target'>;

/** A personalised text box. `text` has its final line breaks, and `fontSize` its final size. */
export type ViewerTextBox = Omit<TextBox, 'template'> & { text: string; lineHeight: number };

export type ViewerLink = Frame & { target: { url: string } | { slideIndex: number } };

/** What a thumbnail needs. `GET getSlidesUrl()` returns one for each slide. */
export interface SlideSummary {
  id: string;
  key?: string;
  title: string;
  /** The pixel size of the `full` image. A question slide has no image. */
  size?: { width: number; height: number };
  textBoxes: ViewerTextBox[];
}

/** The response to `GET getSlideUrl()`. */
export interface ViewerSlide extends SlideSummary {
  text: string;
  links: ViewerLink[];
  live?: LiveSlide;
}

export interface ViewerItem {
  /** Indexes the send's `items`, of which the viewer has only the available ones. */
  itemIndex: number;
  title: string;
  noun: 'Slide' | 'Page';
  slideCount: number;
  liveSlideIndexes: number[];
  firstSlide: ViewerSlide;
  values: Record<string, string>;
  answers: { key: string; value: string }[];
}

export interface ViewerData {
  viewerUrl: string;
  isPreview: boolean;
  senderName: string;
  items: [ViewerItem, ...ViewerItem[]];
}

export function getSlidesUrl(viewerUrl: string, itemIndex: number): string {
  return `${viewerUrl}/items/${itemIndex}/slides`;
}

/** `slideIndex` counts only the slides that are shown, so it cannot name a skipped one. */
export function getSlideUrl(viewerUrl: string, itemIndex: number, slideIndex: number): string {
  return `${getSlidesUrl(viewerUrl, itemIndex)}/${slideIndex}`;
}

export function getImageUrl(slideUrl: string, variant: ImageVariant): string {
  return `${slideUrl}/${variant}.webp`;
}
