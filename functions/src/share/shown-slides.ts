import type { EmailItem, Manifest, ManifestSlide, Page, Question, TextBox } from '@deckroam/domain';

import { loadManifest } from '../media/manifests';
import type { ServerContext } from '../server-context';
import type { SharedContent } from './resolve-share';

/** A presentation's slide or a document's page. It still holds notes, so it is never sent as it is. */
export interface ShownSlide extends Pick<ManifestSlide, 'id' | 'title' | 'key' | 'entryFile'> {
  documentId?: string;
  pageIndex?: number;
  page?: Page;
  question?: Question;
  textBoxes?: TextBox[];
}

/** Lists the slides of `manifest` that `item` does not skip. */
export function listShownSlides(manifest: Manifest, item: EmailItem): ShownSlide[] {
  if (manifest.kind === 'presentation') {
    const skippedIds = new Set(item.skippedSlideIds);
    return manifest.slides.filter(({ id }) => !skippedIds.has(id));
  }
  return manifest.pages.map((page, pageIndex) => ({
    id: page.id,
    title: page.title || `Page ${pageIndex + 1}`,
    pageIndex,
    page,
  }));
}

/** Lists the item's slides as sent. An unavailable item has none. */
export async function loadShownSlides(
  context: ServerContext,
  { send, link, availableItemIndexes }: SharedContent,
  itemIndex: number,
): Promise<ShownSlide[]> {
  const [item, linkItem] = [send.items[itemIndex], link.items[itemIndex]];
  if (!item || !linkItem || !availableItemIndexes.includes(itemIndex)) return [];

  return listShownSlides(await loadManifest(context, link.orgId, linkItem.manifest), item);
}
