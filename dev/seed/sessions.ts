import {
  calculateDurationMs,
  type Client,
  DAY_MS,
  type Outcome,
  type Presentation,
  QUEUED_CRM_LOG_STATE,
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
  /** A contact of the Salesforce stand-in. With `isLogged`, the trigger logs the Session to it. */
  crm?: { contactId: string; isLogged: boolean };
  daysAgo: number;
  startHour: number;
  outcome: Outcome;
  notes: string;
  /** The time on each slide that was viewed, from the first. */
  dwellSeconds: number[];
  answers?: { key: string; value: string }[];
}

export async function seedSession(
  context: ServerContext,
  { user, presentation, deck }: { user: User; presentation: Presentation; deck: Deck },
  {
    client = UNKNOWN_CLIENT,
    crm,
    daysAgo,
    startHour,
    outcome,
    notes,
    dwellSeconds,
    answers = [],
  }: SessionSeed,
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
    contactRef: crm ? `crm:${crm.contactId}` : null,
    ...client,
    startedAt,
    endedAt: startedAt + calculateDurationMs({ slideViews }),
    outcome,
    notes,
    slideViews,
    lastSlideId: slideViews.at(-1)?.slideId,
    captures: answers.map((answer) => ({ ...answer, at: startedAt })),
    crmLogged: false,
    syncState: 'synced',
  });
  await getCollection(context.firestore, 'sessions').doc(session.id).create(session);
  if (!crm?.isLogged) return;
  await getCollection(context.firestore, 'crmLogRequests')
    .doc(session.id)
    .create({
      ...QUEUED_CRM_LOG_STATE,
      id: session.id,
      orgId: user.orgId,
      userId: user.id,
      contactId: crm.contactId,
      contactName: client.clientName,
      timeZone: 'Europe/London',
      createdAt: session.endedAt,
    });
}
