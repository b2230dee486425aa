import { fillTemplate, layOutText, TEXT_BOX_LINE_HEIGHT } from '@deckroam/domain';
import type { SlideSummary, ViewerLink, ViewerSlide, ViewerTextBox } from '@deckroam/player/viewer';

import type { ServerContext } from '../server-context';
import { describeLiveSlide } from './live-slides';
import type { SharedContent } from './resolve-share';
import type { ShownSlide } from './shown-slides';

const ALLOWED_LINK_SCHEMES = /^(https?:\/\/|mailto:|tel:)/i;

function layOutTextBoxes(
  { page, textBoxes = [] }: ShownSlide,
  values: Record<string, string>,
): ViewerTextBox[] {
  return textBoxes.flatMap(({ template, ...box }) => {
    const text = fillTemplate(template, values);
    if (!page || text === '') return [];
    const { lines, fontSize } = layOutText(text, box, page.width / page.height);
    return { ...box, text: lines.join('\n'), fontSize, lineHeight: TEXT_BOX_LINE_HEIGHT };
  });
}

/** Drops a link with another scheme, or to a page that is not among `slides`. */
function resolveLinks({ page, documentId }: ShownSlide, slides: ShownSlide[]): ViewerLink[] {
  return (page?.links ?? []).flatMap(({ target, ...frame }): ViewerLink[] => {
    if ('url' in target) return ALLOWED_LINK_SCHEMES.test(target.url) ? [{ ...frame, target }] : [];
    const slideIndex = slides.findIndex(
      (slide) => slide.documentId === documentId && slide.pageIndex === target.pageIndex,
    );
    return slideIndex === -1 ? [] : [{ ...frame, target: { slideIndex } }];
  });
}

/** Copies field by field, so that nothing else of `slide` reaches the client. */
export function summariseSlide(
  { send }: SharedContent,
  itemIndex: number,
  slide: ShownSlide,
): SlideSummary {
  const { id, key, title, page } = slide;
  return {
    id,
    key,
    title,
    size: page && { width: page.width, height: page.height },
    textBoxes: layOutTextBoxes(slide, send.items[itemIndex]?.values ?? {}),
  };
}

/** `slide` is one of `slides`, the shown slides of the item. */
export function describeSlide(
  context: ServerContext,
  share: SharedContent,
  { itemIndex, slides, slide }: { itemIndex: number; slides: ShownSlide[]; slide: ShownSlide },
): ViewerSlide {
  return {
    ...summariseSlide(share, itemIndex, slide),
    text: slide.page?.text ?? '',
    links: resolveLinks(slide, slides),
    live: describeLiveSlide(context, share, itemIndex, slide),
  };
}
