import type { Presentation, User } from '@deckroam/domain';
import type { ServerContext } from '@deckroam/functions/server-context';

import { createRecordId, importDeck, importFile, publishContent } from './content';
import type { Deck } from './decks/deck';
import { createCalculatorArchive } from './packages/savings-calculator';
import { drawRings } from './slides/artwork';
import { PALETTES } from './slides/palettes';
import { createCoverSlide, createFiguresSlide } from './slides/text-slides';

const DECK: Deck = {
  title: 'Savings review',
  folder: 'Sales decks',
  tags: ['Solar', 'Finance'],
  slides: [
    createCoverSlide(
      { palette: PALETTES.violet, title: 'Savings\nreview', subtitle: 'Your figures, in minutes' },
      drawRings,
    ),
    createFiguresSlide(
      { palette: PALETTES.blush, title: 'What happens next', subtitle: 'From today to switch-on' },
      [
        ['2 days', 'to a written quote'],
        ['1 week', 'to a roof survey'],
        ['8 weeks', 'to your first saving'],
      ],
    ),
  ],
};

/** Publishes the HTML5 calculator between two PDF slides, with a required Company field. */
export async function publishSavingsReview(
  context: ServerContext,
  owner: User,
  teamIds: string[],
): Promise<Presentation> {
  const deck = await importDeck(context, owner, DECK);
  const calculator = await importFile(context, owner, {
    id: createRecordId(owner),
    title: 'Savings calculator',
    folder: DECK.folder,
    bytes: await createCalculatorArchive(),
  });
  const pages = [
    { document: deck, pageIndex: 0, title: 'Savings review' },
    { document: calculator, pageIndex: 0, title: 'Your savings' },
    { document: deck, pageIndex: 1, title: 'What happens next' },
  ];
  const slides = pages.map(({ document, pageIndex, title }, index) => {
    const pageId = document.content?.pageIds[pageIndex];
    if (!pageId) throw new Error(`${document.title} has no page at pageIndex ${pageIndex}`);
    return { id: `slide-${index + 1}`, documentId: document.id, pageId, title, notes: null };
  });
  const personalFields = [{ key: 'company', label: 'Company', required: true }];
  return publishContent(context, owner, {
    presentationId: createRecordId(owner),
    content: { title: DECK.title, tags: DECK.tags, slides, personalFields, expiresAt: null },
    teamIds,
  });
}
