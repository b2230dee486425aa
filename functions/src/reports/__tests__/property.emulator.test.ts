import { outcomeSchema, emailStatusSchema, reportSchema, shiftDay } from '@deckroam/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  calculateDirectAnswerValues,
  calculateDirectReport,
} from '../../../../domain/test-support/direct-report';
import { createReportFixture, createSend } from '../../../test-support/reports';
import { createSession } from '../../../test-support/session-builder';

/** Each zone changes its offset on `day`. */
const TRANSITIONS = [
  { timeZone: 'Europe/London', day: '2026-03-29' },
  { timeZone: 'America/Los_Angeles', day: '2026-11-01' },
  { timeZone: 'America/Santiago', day: '2026-09-06' },
  { timeZone: 'Australia/Lord_Howe', day: '2026-04-05' },
  { timeZone: 'Pacific/Chatham', day: '2026-09-27' },
];
const TAGS = [['solar'], ['solar', 'retail'], []];
const INTERVAL_MS = 15 * 60_000;

const index = fc.integer({ min: 0, max: 2 });
const slideId = fc.constantFrom('a', 'b', 'c');
const offsetMs = fc
  .tuple(fc.noBias(fc.integer({ min: -288, max: 288 })), fc.constantFrom(-1, 0))
  .map(([intervalCount, ms]) => intervalCount * INTERVAL_MS + ms);

const sessionFields = fc.record({
  collection: fc.constant('sessions'),
  presentationIndex: index,
  outcome: fc.constantFrom(...outcomeSchema.options),
  lastSlideId: slideId,
  slideViews: fc.array(fc.record({ slideId, title: fc.constant('Title'), ms: fc.nat(600_000) }), {
    maxLength: 5,
  }),
  captures: fc.array(
    fc.record({
      key: fc.constantFrom('budget', 'constructor', 'a.b'),
      value: fc.constantFrom('', '5000', '=1+1', 'Café'),
      at: fc.constant(0),
    }),
    { maxLength: 4 },
  ),
});
const sendFields = fc.record({
  collection: fc.constant('emailSends'),
  presentationIndexes: fc.array(index, { maxLength: 3 }),
  status: fc.constantFrom(...emailStatusSchema.options),
});

/** Writes with the same collection and `recordNumber` update one record. */
const write = fc.record({
  recordNumber: fc.nat(15),
  userIndex: index,
  offsetMs,
  isDeletion: fc.constantFrom(true, ...Array(9).fill(false)),
  fields: fc.oneof(sessionFields, sendFields),
  /** The trigger runs once for each entry, after that many further writes. */
  triggerDelays: fc.array(fc.nat(30), { minLength: 1, maxLength: 2 }),
});

const selection = fc.record({
  firstDayOffset: fc.integer({ min: -1, max: 1 }),
  dayCount: fc.integer({ min: 1, max: 3 }),
  userIndex: fc.option(index, { freq: 2 }),
  presentationIndex: fc.option(index, { freq: 2 }),
  teamId: fc.constantFrom(null, 'north'),
  tag: fc.constantFrom(null, 'solar', 'retail'),
});

async function createScenario(timeZone) {
  const fixture = await createReportFixture();
  const orgId = fixture.organisation.id;
  await fixture.updateRecord('organisations', orgId, { timeZone });
  const users = [fixture.rep, fixture.manager, fixture.admin].map((user, userIndex) => ({
    ...user,
    teamIds: userIndex < 2 ? ['north'] : [],
  }));
  const presentations = TAGS.map((tags, number) => ({
    id: `${orgId}-${number}`,
    orgId,
    title: `Deck ${number}`,
    tags,
  }));
  await Promise.all([
    ...users.map(({ id, teamIds }) => fixture.updateRecord('users', id, { teamIds })),
    ...presentations.map((item) => fixture.firestore.doc(`presentations/${item.id}`).set(item)),
  ]);
  return { fixture, users, presentations };
}

function createRecord({ users, presentations }, id, time, { userIndex, fields }) {
  const { collection, presentationIndex, presentationIndexes, ...rest } = fields;
  if (collection === 'sessions') {
    const presentationId = presentations[presentationIndex].id;
    return createSession(users[userIndex], { ...rest, id, presentationId, startedAt: time });
  }
  const presentationIds = presentationIndexes.map((number) => presentations[number].id);
  const sentAt = ['queued', 'failed'].includes(rest.status) ? null : time;
  return createSend(users[userIndex], presentationIds, { ...rest, id, sentAt });
}

/** Returns the final records. */
async function applyWrites(scenario, day, writes) {
  const records = { sessions: new Map(), emailSends: new Map() };
  const steps = [];
  for (const [writeIndex, item] of writes.entries()) {
    const { collection } = item.fields;
    const id = `${scenario.users[0].id}_${item.recordNumber}`;
    const time = Date.parse(day) + item.offsetMs;
    const record = item.isDeletion ? undefined : createRecord(scenario, id, time, item);
    if (record) records[collection].set(id, record);
    else records[collection].delete(id);
    const runTrigger = await scenario.fixture.writeRecord(collection, id, record);
    steps.push(
      ...item.triggerDelays.map((delay) => ({ dueIndex: writeIndex + delay, runTrigger })),
    );
    for (const step of steps.filter(({ dueIndex }) => dueIndex === writeIndex)) {
      await step.runTrigger();
    }
  }
  const lateSteps = steps.filter(({ dueIndex }) => dueIndex >= writes.length);
  for (const step of lateSteps.sort((a, b) => a.dueIndex - b.dueIndex)) await step.runTrigger();
  return { sessions: [...records.sessions.values()], sends: [...records.emailSends.values()] };
}

/** The order of tied rows is unspecified, so lists are compared as sets. */
function normaliseReport({ generatedAt, days, ...report }) {
  const fields = Object.entries(report).map(([name, value]) => [
    name,
    Array.isArray(value) ? new Set(value) : value,
  ]);
  return { days, ...Object.fromEntries(fields) };
}

test.concurrent.each(TRANSITIONS)(
  'reports equal a direct calculation under repeated and unordered triggers in $timeZone',
  async ({ timeZone, day }) => {
    const property = fc.asyncProperty(
      fc.array(write, { minLength: 30, maxLength: 40 }),
      fc.array(selection, { minLength: 6, maxLength: 6 }),
      async (writes, selections) => {
        const scenario = await createScenario(timeZone);
        const { fixture, users, presentations } = scenario;
        const finalRecords = await applyWrites(scenario, day, writes);
        const records = { timeZone, users, presentations, ...finalRecords };
        const filters = selections.map((item) => ({
          fromDay: shiftDay(day, item.firstDayOffset),
          toDay: shiftDay(day, item.firstDayOffset + item.dayCount - 1),
          userId: users[item.userIndex]?.id,
          presentationId: presentations[item.presentationIndex]?.id,
          teamId: item.teamId,
          tag: item.tag,
        }));

        const assertReport = async (filter) => {
          const report = reportSchema.parse(await fixture.getReport(filter));
          const input = { filter, key: 'budget' };
          const { values } = await fixture.call(fixture.manager, 'listAnswerValues', input);

          expect(normaliseReport(report)).toEqual(
            normaliseReport(calculateDirectReport(records, filter)),
          );
          expect(new Set(values)).toEqual(
            new Set(calculateDirectAnswerValues(records, filter, 'budget')),
          );
        };
        await Promise.all(
          [{ fromDay: day, toDay: shiftDay(day, 2) }, ...filters].map(assertReport),
        );
      },
    );

    await fc.assert(property, { seed: Date.parse(day), numRuns: 2, endOnFailure: true });
  },
);
