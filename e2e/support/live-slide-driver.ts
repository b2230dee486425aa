import { createRecordId, importFile, publishContent } from '@deckroam/dev/seed/content';
import { createCalculatorArchive } from '@deckroam/dev/seed/packages/savings-calculator';
import type { Question } from '@deckroam/domain';
import type { ServerContext } from '@deckroam/functions/server-context';
import type { Page } from '@playwright/test';

import type { TestOrganisation } from './test-organisation';
import { getCurrentSlide } from './viewer-driver';

export const LONG_QUESTION: Question = {
  kind: 'choice',
  prompt:
    'Which of these would make the greatest difference to the way that your sites buy and use energy next year?',
  answerName: 'Priority',
  options: Array.from(
    { length: 8 },
    (_, index) =>
      `Option ${index + 1}: a fixed price for every site, reviewed with you each quarter`,
  ),
};

/** Publishes "Savings review" to the team: the seed's calculator, then a slide for each question. */
export async function publishLiveSlides(
  server: ServerContext,
  { manager, team }: TestOrganisation,
  questions: Question[],
) {
  const { id: documentId, content } = await importFile(server, manager, {
    id: createRecordId(manager),
    title: 'Savings calculator',
    folder: '',
    bytes: await createCalculatorArchive(),
  });
  const defaults = { title: null, notes: null };
  const slides = [
    ...(content?.pageIds ?? []).map((pageId) => ({ ...defaults, id: pageId, documentId, pageId })),
    ...questions.map((question, index) => ({ ...defaults, id: `question-${index}`, question })),
  ];
  const personalFields = [{ key: 'company', label: 'Company', required: true }];
  return publishContent(server, manager, {
    presentationId: createRecordId(manager),
    content: { title: 'Savings review', tags: [], slides, personalFields, expiresAt: null },
    teamIds: [team.id],
  });
}

/** The page of the HTML5 slide that the client's viewer shows. */
export function getLivePage(page: Page) {
  return getCurrentSlide(page).frameLocator('.live-html:not([hidden]) iframe');
}
