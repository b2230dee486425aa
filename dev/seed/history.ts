import {
  DAY_MS,
  getAnswerKey,
  MAXIMUM_RATING,
  type Outcome,
  type Presentation,
  type Question,
  type User,
} from '@deckroam/domain';
import { SOURCE_COLLECTIONS } from '@deckroam/functions/reports/facts';
import { syncFacts } from '@deckroam/functions/reports/sync-facts';
import type { ServerContext } from '@deckroam/functions/server-context';

import type { Deck } from './decks/deck';
import { type EmailSeed, seedEmail } from './emails';
import { createRandom, type Random } from './random';
import { seedSession, type SessionSeed } from './sessions';

const DAY_COUNT = 60;
/** The first rep's own seeded meetings stay the newest in each of their lists. */
const FIRST_REP_INACTIVE_DAY_COUNT = 13;

const INDUSTRIES = [
  'Bakery',
  'Brewery',
  'Dairy',
  'Garage',
  'Hotel',
  'Joinery',
  'Print',
  'Textiles',
];
const COMMON_ANSWERS = {
  Timeline: ['This quarter', 'This quarter', 'Next quarter', 'Next year'],
  Budget: ['25000', '50000', '50000', '100000'],
  Concerns: ['The age of the roof', 'Needs the landlord’s consent', 'Disruption during fitting'],
};
const COMPLETED_OUTCOMES: Outcome[] = ['positive', 'positive', 'positive', 'neutral', 'none'];
const SHORTENED_OUTCOMES: Outcome[] = ['positive', 'neutral', 'neutral', 'negative'];
const EMAIL_STATUSES: EmailSeed['status'][] = ['opened', 'opened', 'opened', 'delivered', 'sent'];

function pickAnswer(random: Random, question: Question): string {
  switch (question.kind) {
    case 'choice':
      return random.pickItem(question.options);
    case 'rating':
      return String(random.getInteger(2, MAXIMUM_RATING));
    case 'number':
      return String(Math.round(((question.maximum ?? 1000) * random.getInteger(1, 5)) / 100));
    case 'text':
      return random.pickItem(COMMON_ANSWERS.Concerns);
  }
}

function generateSession(random: Random, deck: Deck, daysAgo: number): SessionSeed {
  const isCompleted = random.getFraction() < 0.55;
  const slides = deck.slides.slice(0, isCompleted ? undefined : random.getInteger(3, 6));
  const commonAnswers = Object.entries(COMMON_ANSWERS)
    .filter((_, index) => random.getFraction() < 0.7 / (index + 1))
    .map(([key, values]) => ({ key, value: random.pickItem(values) }));
  const questionAnswers = (isCompleted ? (deck.questions ?? []) : []).map((question) => ({
    key: getAnswerKey(question),
    value: pickAnswer(random, question),
  }));
  const clientCompany = `Example ${random.pickItem(INDUSTRIES)}`;
  return {
    client: { clientName: '', clientCompany, clientEmail: null },
    daysAgo,
    startHour: random.getInteger(9, 16),
    outcome: random.pickItem(isCompleted ? COMPLETED_OUTCOMES : SHORTENED_OUTCOMES),
    notes: '',
    // The title's length gives each slide a typical time of its own.
    dwellSeconds: slides.map(({ title }, index) =>
      index === 0
        ? random.getInteger(10, 35)
        : (1 + (title.length % 7)) * random.getInteger(15, 45),
    ),
    answers: [...commonAnswers, ...questionAnswers],
  };
}

function generateEmail(random: Random, deck: Deck, daysAgo: number): EmailSeed {
  const status = random.pickItem(EMAIL_STATUSES);
  const isOpened = status === 'opened';
  return {
    to: `${random.pickItem(INDUSTRIES).toLowerCase()}@example.org`,
    subject: deck.title,
    status,
    hoursAgo: daysAgo * 24,
    opens: isOpened ? random.getInteger(1, 4) : 0,
    dwellSeconds: isOpened ? deck.slides.slice(0, 4).map(() => random.getInteger(5, 90)) : [],
  };
}

/** Activity grows towards the present, and is rare at weekends. */
function pickMeetingCount(random: Random, time: number, daysAgo: number): number {
  const isWeekend = [0, 6].includes(new Date(time - daysAgo * DAY_MS).getDay());
  if (isWeekend) return random.getInteger(0, 1);
  return random.getInteger(3, 7) + Math.round((DAY_COUNT - daysAgo) / 25);
}

/** Does the work of the triggers, for every record of the organisation. */
async function aggregateRecords({ firestore }: ServerContext, orgId: string): Promise<void> {
  for (const collection of SOURCE_COLLECTIONS) {
    const { docs } = await firestore.collection(collection).where('orgId', '==', orgId).get();
    await syncFacts(
      firestore,
      collection,
      docs.map(({ id }) => id),
    );
  }
}

/** Stores the past meetings and emails that fill the reports. Run it with triggers disabled. */
export async function seedHistory(
  context: ServerContext,
  { rep, members }: { rep: User; members: User[] },
  presentations: Map<Deck, Presentation>,
): Promise<void> {
  const random = createRandom(7);
  const reps = members.filter(({ role }) => role === 'rep');
  // Reps hold twice as many meetings as managers.
  const presenters = [...members, ...reps];

  for (let daysAgo = 1; daysAgo <= DAY_COUNT; daysAgo++) {
    const users = presenters.filter(
      (user) => user !== rep || daysAgo > FIRST_REP_INACTIVE_DAY_COUNT,
    );
    const writes: Promise<void>[] = [];
    for (let count = pickMeetingCount(random, context.getTime(), daysAgo); count > 0; count--) {
      const user = random.pickItem(users);
      const [deck, presentation] = random.pickItem(
        [...presentations].filter(([, { assignedTeamIds }]) =>
          assignedTeamIds.some((id) => user.teamIds.includes(id)),
        ),
      );
      const source = { user, presentation, deck };
      writes.push(seedSession(context, source, generateSession(random, deck, daysAgo)));
      if (user !== rep && random.getFraction() < 0.6) {
        writes.push(seedEmail(context, source, generateEmail(random, deck, daysAgo)));
      }
    }
    await Promise.all(writes);
  }
  await aggregateRecords(context, rep.orgId);
}
