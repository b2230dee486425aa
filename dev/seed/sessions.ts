import {
  calculateDurationMs,
  type Client,
  DAY_MS,
  type Outcome,
  type Presentation,
  sessionSchema,
  UNKNOWN_CLIENT,
  type User,
} from '@deckroam/domain';
import type { ServerContext } from '@deckroam/functions/server-context';
import { getCollection } from '@deckroam/functions/store/records';

import { createRecordId } from './content';
import type { Deck } from './decks/deck';

export interface SessionSeed {
  client?: Client;
  daysAgo: number;
  startHour: number;
  outcome: Outcome;
  notes: string;
  /** The time on each slide that was viewed, from the first. */
  dwellSeconds: number[];
}

export async function seedSession(
  context: ServerContext,
  { user, presentation, deck }: { user: User; presentation: Presentation; deck: Deck },
  { client = UNKNOWN_CLIENT, daysAgo, startHour, outcome, notes, dwellSeconds }: SessionSeed,
): Promise<void> {
  const slideViews = presentation.slides.slice(0, dwellSeconds.length).map((slide, index) => ({
    slideId: slide.id,
    title: deck.slides[index]?.title ?? '',
    ms: (dwellSeconds[index] ?? 0) * 1000,
  }));
  const startedAt = new Date(context.getTime() - daysAgo * DAY_MS).setHours(startHour, 30, 0, 0);
  const session = sessionSchema.parse({
    id: createRecordId(user),
    orgId: user.orgId,
    userId: user.id,
    presentationId: presentation.id,
    presentationVersion: presentation.version,
    presentationTitle: presentation.title,
    slideCount: presentation.slides.length,
    skippedSlideIds: [],
    personalisationId: null,
    personalValues: {},
    contactRef: null,
    ...client,
    startedAt,
    endedAt: startedAt + calculateDurationMs({ slideViews }),
    outcome,
    notes,
    slideViews,
    lastSlideId: slideViews.at(-1)?.slideId,
    captures: [],
    crmLogged: false,
    syncState: 'synced',
  });
  await getCollection(context.firestore, 'sessions').doc(session.id).create(session);
}
