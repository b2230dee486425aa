import { randomUUID } from 'node:crypto';

import {
  type ActivityEvent,
  DAY_MS,
  DEFAULT_LINK_LIFETIME_DAYS,
  type EmailActivity,
  type EmailSend,
  type EmailStatus,
  HOUR_MS,
  type Presentation,
  QUEUED_EMAIL_STATE,
  type User,
} from '@deckroam/domain';
import type { ServerContext } from '@deckroam/functions/server-context';
import { getShareLinks } from '@deckroam/functions/share/share-links';
import { getCollection } from '@deckroam/functions/store/records';

import { createRecordId } from './content';
import type { Deck } from './decks/deck';

export interface EmailSeed extends Partial<
  Pick<EmailSend, 'toName' | 'errorCode' | 'errorDetail' | 'opens'>
> {
  to: string;
  subject: string;
  /** The trigger sends only a `queued` email, so no seeded one is mailed. */
  status: Exclude<EmailStatus, 'queued'>;
  hoursAgo: number;
  isRevoked?: boolean;
  /** The time on each slide that was read, from the first. */
  dwellSeconds?: number[];
  changedAnswers?: { key: string; oldValue: string; newValue: string }[];
}

interface EmailSource {
  user: User;
  presentation: Presentation;
  deck: Deck;
}

function createSend({ user, presentation }: EmailSource, seed: EmailSeed, time: number): EmailSend {
  const { hoursAgo, isRevoked, dwellSeconds, changedAnswers = [], ...fields } = seed;
  const { id, version, title } = presentation;
  const createdAt = time - hoursAgo * HOUR_MS;
  const captures = changedAnswers.map(({ key, oldValue }) => ({
    key,
    value: oldValue,
    at: createdAt,
  }));
  return {
    ...QUEUED_EMAIL_STATE,
    id: createRecordId(user),
    orgId: user.orgId,
    userId: user.id,
    ownerId: user.id,
    toName: '',
    body: `Hello,\n\nThank you for your time. Here is ${title}, as promised.\n\n${user.displayName}`,
    itemIds: [id],
    items: [
      { kind: 'presentation', id, version, title, values: {}, skippedSlideIds: [], captures },
    ],
    sessionId: null,
    trackingToken: randomUUID(),
    linkLifetimeDays: DEFAULT_LINK_LIFETIME_DAYS,
    notifiesOnView: false,
    createdAt,
    sentAt: seed.status === 'failed' ? null : createdAt,
    firstOpenedAt: seed.opens ? createdAt + HOUR_MS : null,
    linkExpiresAt: createdAt + DEFAULT_LINK_LIFETIME_DAYS * DAY_MS,
    linkRevokedAt: isRevoked ? createdAt + DAY_MS : null,
    ...fields,
  };
}

function createActivity(
  { presentation, deck }: EmailSource,
  { id, orgId, userId, status, opens, createdAt }: EmailSend,
  { dwellSeconds = [], changedAnswers = [] }: EmailSeed,
): EmailActivity {
  const answers = changedAnswers.map(({ key, newValue }) => ({
    itemIndex: 0,
    key,
    value: newValue,
    at: createdAt + (opens + 0.1) * HOUR_MS,
  }));
  const events: ActivityEvent[] = [];
  if (status === 'delivered' || status === 'bounced') events.push({ type: status, at: createdAt });
  for (let openNumber = 1; openNumber <= opens; openNumber++) {
    events.push({ type: 'link-opened', at: createdAt + openNumber * HOUR_MS });
  }
  events.push(...answers.map((answer) => ({ type: 'answer-changed' as const, ...answer })));
  const slideViews = presentation.slides.slice(0, dwellSeconds.length).map((slide, index) => ({
    itemIndex: 0,
    slideId: slide.id,
    title: deck.slides[index]?.title ?? '',
    ms: (dwellSeconds[index] ?? 0) * 1000,
  }));
  return { id, orgId, userId, slideCount: presentation.slides.length, slideViews, answers, events };
}

/** Stores a past email with its activity and a working link. */
export async function seedEmail(
  { firestore, getTime }: ServerContext,
  source: EmailSource,
  seed: EmailSeed,
): Promise<void> {
  const send = createSend(source, seed, getTime());
  const { orgId, title, manifest } = source.presentation;
  await firestore
    .batch()
    .create(getCollection(firestore, 'emailSends').doc(send.id), send)
    .create(
      getCollection(firestore, 'emailActivities').doc(send.id),
      createActivity(source, send, seed),
    )
    .create(getShareLinks(firestore).doc(send.id), { orgId, items: [{ title, manifest }] })
    .commit();
}
