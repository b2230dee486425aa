import { randomUUID } from 'node:crypto';

import { createRecordId, importDeck } from '@deckroam/dev/seed/content';
import { PRICE_GUIDE } from '@deckroam/dev/seed/decks/price-guide';
import { drawRings, drawSun } from '@deckroam/dev/seed/slides/artwork';
import { renderPdf } from '@deckroam/dev/seed/slides/canvas';
import { PALETTES } from '@deckroam/dev/seed/slides/palettes';
import { createCoverSlide } from '@deckroam/dev/seed/slides/text-slides';
import type { LibraryDocument, User } from '@deckroam/domain';
import { publishPresentation } from '@deckroam/functions/presentations/publish-presentation';
import type { ServerContext } from '@deckroam/functions/server-context';
import type { Page } from '@playwright/test';

import { getButton } from './app-driver';
import { chooseFile } from './upload-driver';

const { ocean, ember } = PALETTES;
const [, ...BODY_SLIDES] = PRICE_GUIDE.slides;
const COVER = { title: 'Price guide', subtitle: 'Commercial solar, spring prices', palette: ocean };
const EDITED_COVER = { ...COVER, subtitle: 'Commercial solar, autumn prices', palette: ember };
const NEW_PAGE = { title: 'Questions', subtitle: 'Ask us anything', palette: ocean };

export function importPriceGuide(server: ServerContext, owner: User): Promise<LibraryDocument> {
  const slides = [createCoverSlide(COVER, drawSun), ...BODY_SLIDES];
  return importDeck(server, owner, { ...PRICE_GUIDE, title: 'Price guide', slides });
}

/** Edits page 1 of the price guide, removes page 2 and appends a page. */
export async function createRevisedFile() {
  const slides = [
    createCoverSlide(EDITED_COVER, drawSun),
    ...BODY_SLIDES.slice(1),
    createCoverSlide(NEW_PAGE, drawRings),
  ];
  const buffer = await renderPdf('Price guide', slides);
  return { name: 'Autumn prices.pdf', mimeType: 'application/pdf', buffer };
}

export async function publishPages(
  server: ServerContext,
  owner: User,
  source: { title: string; document: LibraryDocument; pageIndexes: number[] },
) {
  const { title, document, pageIndexes } = source;
  const slides = (document.content?.pageIds ?? [])
    .filter((_, index) => pageIndexes.includes(index))
    .map((pageId) => ({
      id: randomUUID(),
      documentId: document.id,
      pageId,
      title: null,
      notes: null,
    }));
  const { presentation } = await publishPresentation(server, owner, {
    presentationId: createRecordId(owner),
    requestId: randomUUID(),
    content: { title, tags: [], slides, personalFields: [], expiresAt: null },
  });
  return presentation;
}

/** Starts from the document's screen. */
export async function replaceFile(page: Page, file: Parameters<typeof chooseFile>[1]) {
  await getButton(page, 'More options').click();
  await chooseFile(page, file, 'Replace file');
}
