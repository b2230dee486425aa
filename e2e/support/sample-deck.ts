import type { Deck } from '@deckroam/dev/seed/decks/deck';
import { drawSun } from '@deckroam/dev/seed/slides/artwork';
import { renderPdf } from '@deckroam/dev/seed/slides/canvas';
import { PALETTES } from '@deckroam/dev/seed/slides/palettes';
import { createCoverSlide } from '@deckroam/dev/seed/slides/text-slides';

const { ocean, violet, forest, ember, cobalt } = PALETTES;
const SLIDE_PALETTES = [ocean, violet, forest, ember, cobalt];

export interface SampleDeckOptions extends Pick<Deck, 'personalFields' | 'coverTextBoxes'> {
  title: string;
  pageCount: number;
  tags?: string[];
}

/** Page N is titled "Slide N". No two pages look the same. */
export function createSampleDeck({
  title,
  pageCount,
  tags = [],
  ...personalText
}: SampleDeckOptions): Deck {
  const slides = Array.from({ length: pageCount }, (_, index) => {
    const palette = SLIDE_PALETTES[index % SLIDE_PALETTES.length] ?? ocean;
    return createCoverSlide({ title: `Slide ${index + 1}`, subtitle: title, palette }, drawSun);
  });
  return { title, folder: '', tags, slides, ...personalText };
}

/** Returns a PDF in the form that Playwright's `FileChooser.setFiles` takes. */
export async function createPdfFile(options: SampleDeckOptions) {
  const { title, slides } = createSampleDeck(options);
  return {
    name: `${title}.pdf`,
    mimeType: 'application/pdf',
    buffer: await renderPdf(title, slides),
  };
}
