import assert from 'node:assert/strict';

import type { Backend } from '@deckroam/dev/backend/start-backend';
import { waitUntil } from '@deckroam/dev/wait-until';
import {
  createDayFormatter,
  outcomeSchema,
  type Report,
  type ReportTotals,
  shiftDay,
} from '@deckroam/domain';
import { getLocationReference } from '@deckroam/functions/reports/fact-pages';

import { EmulatorClient, type Meeting } from './emulator-client';
import { createOrganisation } from './organisation';

const CLIENT_COUNT = 50;
const SESSIONS_PER_CLIENT = 20;

/** Every duration is different, so a lost Session and a duplicate cannot offset each other. */
function createMeetings(clientIndex: number): Meeting[] {
  return Array.from({ length: SESSIONS_PER_CLIENT }, (_, index) => ({
    outcome: outcomeSchema.options[(clientIndex + index) % 3] ?? 'none',
    durationMs: 1_000 + clientIndex * SESSIONS_PER_CLIENT + index,
  }));
}

function calculateTotals(meetings: Meeting[]) {
  const outcomes = { positive: 0, neutral: 0, negative: 0, none: 0 };
  for (const { outcome } of meetings) outcomes[outcome] += 1;
  const durationMs = meetings.reduce((total, meeting) => total + meeting.durationMs, 0);
  return { sessionCount: meetings.length, durationMs, outcomes };
}

function selectSessionTotals({ sessionCount, durationMs, outcomes }: ReportTotals) {
  return { sessionCount, durationMs, outcomes };
}

/** A Session's location is written in the transaction that aggregates it. */
async function waitUntilAggregated({ context }: Backend, sessionIds: string[]): Promise<void> {
  for (const id of sessionIds) {
    const reference = getLocationReference(context.firestore, 'sessions', id);
    await waitUntil(`Session ${id} is aggregated`, async () => (await reference.get()).exists);
  }
}

function fetchReport({ workspace }: EmulatorClient): Promise<Report> {
  const today = createDayFormatter('UTC')(Date.now());
  const filter = { fromDay: shiftDay(today, -1), toDay: shiftDay(today, 1) };
  return workspace.context.backend.call('getReport', { filter });
}

/** Clients that were offline all reconnect at once. The report then counts each Session once. */
export async function checkConcurrentUploads(backend: Backend, basePort: number): Promise<void> {
  const organisation = await createOrganisation(backend.context);
  const manager = await EmulatorClient.signIn(basePort, organisation.manager);
  const clients: EmulatorClient[] = [];
  const meetingsByUserId = new Map<string, Meeting[]>();
  const sessionIds: string[] = [];
  for (let index = 0; index < CLIENT_COUNT; index++) {
    const rep = await organisation.addRep();
    const client = await EmulatorClient.signIn(basePort, rep);
    const meetings = createMeetings(index);
    client.device.setConnected(false);
    for (const meeting of meetings) sessionIds.push(await client.recordMeeting(meeting));
    clients.push(client);
    meetingsByUserId.set(rep.id, meetings);
  }
  assert.deepEqual(await organisation.listRecords('sessions'), []);

  console.log(`Uploading ${sessionIds.length} Sessions from ${clients.length} clients`);
  for (const { device } of clients) device.setConnected(true);
  await Promise.all(clients.map((client) => client.waitUntilQueueEmpty()));
  const sessions = await organisation.listRecords('sessions');
  assert.deepEqual(sessions.map(({ id }) => id).sort(), sessionIds.toSorted());

  console.log('Waiting for the triggers');
  await waitUntilAggregated(backend, sessionIds);
  const report = await fetchReport(manager);
  assert.deepEqual(
    selectSessionTotals(report.totals),
    calculateTotals([...meetingsByUserId.values()].flat()),
  );
  assert.deepEqual(
    new Map(report.reps.map((rep) => [rep.id, selectSessionTotals(rep)])),
    new Map([...meetingsByUserId].map(([id, meetings]) => [id, calculateTotals(meetings)])),
  );
}
