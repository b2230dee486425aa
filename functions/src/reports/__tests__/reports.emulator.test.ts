import { callables, REPORT_LIMITS } from '@deckroam/domain';
import { beforeEach, describe, expect, test } from 'vitest';

import { createReportFixture, createSend, JULY } from '../../../test-support/reports';
import { createSession } from '../../../test-support/session-builder';
import { matchFailure } from '../../../test-support/test-server';
import { listFacts } from '../page-content';
import { syncFacts } from '../sync-facts';

let fixture;
beforeEach(async () => {
  fixture = await createReportFixture();
});

function createAnswer(value) {
  return { captures: [{ key: 'budget', value, at: 0 }] };
}

function listValues(cursor = null) {
  return fixture.call(fixture.manager, 'listAnswerValues', { filter: JULY, key: 'budget', cursor });
}

async function addSessions(count, createFields) {
  const sessions = Array.from({ length: count }, (_, index) =>
    createSession(fixture.rep, createFields(index)),
  );
  const batch = fixture.firestore.batch();
  for (const session of sessions)
    batch.set(fixture.firestore.doc(`sessions/${session.id}`), session);
  await batch.commit();
  return sessions.map(({ id }) => id);
}

test('counts a Session on its day in the current time zone', async () => {
  await fixture.addSession({ startedAt: Date.parse('2026-06-30T23:30:00Z') });
  const londonReport = await fixture.getReport();

  await fixture.updateRecord('organisations', fixture.rep.orgId, { timeZone: 'America/New_York' });
  const newYorkReport = await fixture.getReport();

  expect(londonReport.days[0]).toEqual({ day: '2026-07-01', sessionCount: 1 });
  expect(newYorkReport.totals.sessionCount).toBe(0);
  expect(newYorkReport.previousTotals.sessionCount).toBe(1);
});

test('keeps the figures of a slide across versions, under its latest title', async () => {
  const startedAt = Date.parse('2026-07-10');
  await fixture.addSession({ slideViews: [{ slideId: 'a', title: 'Old', ms: 1000 }] });
  await fixture.addSession({
    startedAt,
    presentationVersion: 3,
    slideViews: [{ slideId: 'a', title: 'New', ms: 3000 }],
  });

  expect((await fixture.getReport()).slides).toMatchObject([
    { slideId: 'a', title: 'New', sessionCount: 2, totalMs: 4000 },
  ]);
});

test('counts a send once in the totals and once for each presentation', async () => {
  await fixture.saveRecord('emailSends', createSend(fixture.rep, ['a', 'b']));

  const { totals, presentations } = await fixture.getReport();

  expect(totals.emails.sent).toBe(1);
  expect(presentations.map(({ emails }) => emails.sent)).toEqual([1, 1]);
});

test('gives a rep only their own records, whatever they ask for', async () => {
  const { rep, manager } = fixture;
  await fixture.addSession(createAnswer('own'));
  await fixture.addSession(createAnswer('other'), manager);
  await fixture.saveRecord('emailSends', createSend(manager, ['a']));
  const input = { filter: { ...JULY, userId: manager.id, teamId: 'team' }, key: 'budget' };

  expect((await fixture.call(rep, 'getReport', input)).reps).toMatchObject([{ id: rep.id }]);
  expect((await fixture.call(rep, 'listAnswerValues', input)).values).toMatchObject([
    { value: 'own' },
  ]);
  expect((await fixture.call(rep, 'listReportSessions', input)).sessions).toMatchObject([
    { userId: rep.id },
  ]);
  expect((await fixture.call(rep, 'listReportEmails', input)).emails).toEqual([]);
});

test('leaves a deactivated user out of their team’s figures', async () => {
  const teamId = await fixture.addTeam();
  const member = await fixture.addUser({ role: 'rep', teamIds: [teamId] });
  const formerMember = await fixture.addUser({ role: 'rep', teamIds: [teamId] });
  await fixture.addSession({}, member);
  await fixture.addSession({}, formerMember);

  await fixture.call(fixture.admin, 'setUserActive', { userId: formerMember.id, active: false });

  expect((await fixture.getReport({ teamId })).reps).toMatchObject([{ id: member.id }]);
});

test('reports nothing of another organisation', async () => {
  await fixture.addSession();
  const other = await createReportFixture();
  const input = { filter: { ...JULY, userId: fixture.rep.id } };

  expect((await other.getReport(input.filter)).totals.sessionCount).toBe(0);
  expect((await other.call(other.admin, 'listReportSessions', input)).sessions).toEqual([]);
});

test.each([
  ['2026-07-02', '2026-07-01'],
  ['2026-01-01', '2027-01-02'],
  ['2026-02-30', '2026-03-05'],
])('refuses the range from %s to %s', async (fromDay, toDay) => {
  await expect(fixture.getReport({ fromDay, toDay })).rejects.toMatchObject(
    matchFailure('invalid-input'),
  );
});

test('ignores malformed list items', async () => {
  await fixture.addSession({
    slideViews: [null, 7, { slideId: 'a', title: '', ms: -1 }, { slideId: 'b', title: '', ms: 5 }],
    captures: ['text', { key: 1 }, { key: 'budget', value: '1', at: 0 }],
    slideCount: 2 ** 60,
  });

  const report = await fixture.getReport();
  const page = await fixture.call(fixture.manager, 'listReportSessions', { filter: JULY });

  expect(report.slides).toMatchObject([{ slideId: 'b', totalMs: 5 }]);
  expect(report.answerKeys).toEqual([{ key: 'budget', sessionCount: 1 }]);
  expect(page.sessions).toMatchObject([{ durationMs: 5, answers: [{ key: 'budget' }] }]);
});

test('stores nothing for a time that no report can reach', async () => {
  await fixture.addSession({ startedAt: 2 ** 62 });

  expect(await fixture.listPages()).toEqual([]);
});

test('stays exact when triggers for one page run concurrently, each twice', async () => {
  const ids = await addSessions(10, () => ({}));

  await Promise.all([...ids, ...ids].map((id) => syncFacts(fixture.firestore, 'sessions', [id])));

  expect((await fixture.getReport()).totals.sessionCount).toBe(10);
});

test('continues on further pages when a day exceeds one document', async () => {
  const slideViews = Array.from({ length: 300 }, (_, index) => ({
    slideId: `slide-${index}`,
    title: '',
    ms: 1000,
  }));
  const captures = Array.from({ length: 200 }, (_, index) => ({
    key: String(index).padEnd(64, '語'),
    value: 'a',
    at: 0,
  }));
  const ids = await addSessions(25, () => ({ slideViews, captures }));

  await syncFacts(fixture.firestore, 'sessions', ids.slice(0, 15));
  await syncFacts(fixture.firestore, 'sessions', ids.slice(15));

  const report = await fixture.getReport();
  expect(await fixture.listPages()).toHaveLength(3);
  expect(report.totals.sessionCount).toBe(25);
  expect(report.slides).toHaveLength(REPORT_LIMITS.slideCount);
  expect(report.rowCounts.slides).toBe(300);
});

test('withholds a redacted value before its trigger runs', async () => {
  const session = await fixture.addSession(createAnswer('secret'));

  await fixture.writeRecord('sessions', session.id, { ...session, ...createAnswer('') });

  expect((await listValues()).values).toEqual([]);
});

test('keeps the key but no hash of a redacted value', async () => {
  const session = await fixture.addSession(createAnswer('secret'));

  await fixture.saveRecord('sessions', { ...session, ...createAnswer('') });

  const [page] = await fixture.listPages();
  expect(listFacts(page.data(), 'sessions')).toMatchObject([
    { details: { answerKeys: ['budget'], valueHashes: [null] } },
  ]);
  expect(page.get('sessions.pending')).toBeUndefined();
});

test('pages answer values, the most frequent first', async () => {
  const ids = await addSessions(52, (index) => createAnswer(`value ${index % 51}`));
  await syncFacts(fixture.firestore, 'sessions', ids);

  const firstPage = await listValues();
  const secondPage = await listValues(firstPage.nextCursor);

  expect(firstPage.values[0]).toEqual({ value: 'value 0', sessionCount: 2 });
  expect(new Set([...firstPage.values, ...secondPage.values].map((row) => row.value)).size).toBe(
    51,
  );
  expect(secondPage).toMatchObject({ valueCount: 51, nextCursor: null });
});

test('exports each Session once across pages, when their times are equal', async () => {
  const ids = await addSessions(260, () => ({}));
  const listPage = (cursor) =>
    fixture.call(fixture.manager, 'listReportSessions', { filter: JULY, cursor });

  const firstPage = await listPage(null);
  const secondPage = await listPage(firstPage.nextCursor);

  const sessions = [...firstPage.sessions, ...secondPage.sessions];
  expect(sessions.map(({ id }) => id).sort()).toEqual(ids.sort());
  expect(secondPage.nextCursor).toBeNull();
});

describe('a filtered export', () => {
  const listSessions = (filter) =>
    fixture.call(fixture.manager, 'listReportSessions', { filter: { ...JULY, ...filter } });

  // Unless the query skips them, these records fill the first page.
  const addNewerSessions = () => addSessions(250, () => ({ startedAt: Date.parse('2026-07-20') }));

  async function addTeamWithSession(memberCount) {
    const teamId = await fixture.addTeam();
    const members = await Promise.all(
      Array.from({ length: memberCount }, () =>
        fixture.addUser({ role: 'rep', teamIds: [teamId] }),
      ),
    );
    return { teamId, sessionId: (await fixture.addSession({}, members[0])).id };
  }

  test('reads only the Sessions of its presentation', async () => {
    await addNewerSessions();
    const { id } = await fixture.addSession({ presentationId: 'selected' });

    const page = await listSessions({ presentationId: 'selected' });

    expect(page).toMatchObject({ sessions: [{ id }], nextCursor: null });
  });

  test('reads only the Sessions of its team', async () => {
    await addNewerSessions();
    const { teamId, sessionId } = await addTeamWithSession(2);

    const page = await listSessions({ teamId });

    expect(page).toMatchObject({ sessions: [{ id: sessionId }], nextCursor: null });
  });

  test('reads no Session for a tag that no presentation has', async () => {
    await addNewerSessions();

    expect(await listSessions({ tag: 'unused' })).toEqual({ sessions: [], nextCursor: null });
  });

  test('filters by a team that exceeds the disjunction limit', async () => {
    await fixture.addSession();
    const { teamId, sessionId } = await addTeamWithSession(31);

    expect((await listSessions({ teamId })).sessions).toMatchObject([{ id: sessionId }]);
  });

  test('lists the emails that hold its presentation', async () => {
    await fixture.saveRecord('emailSends', createSend(fixture.rep, ['a']));
    await fixture.saveRecord(
      'emailSends',
      createSend(fixture.rep, ['a', 'b'], { subject: 'Both' }),
    );
    const filter = { ...JULY, presentationId: 'b' };

    const { emails } = await fixture.call(fixture.manager, 'listReportEmails', { filter });

    expect(emails).toMatchObject([{ subject: 'Both' }]);
  });
});

test('exports an email with the name of its rep and without its tracking token', async () => {
  const send = await fixture.saveRecord('emailSends', createSend(fixture.rep, ['a']));

  const page = await fixture.call(fixture.manager, 'listReportEmails', { filter: JULY });

  expect(callables.listReportEmails.output.parse(page).emails).toMatchObject([
    { repName: 'Demo Rep', itemTitles: ['Commercial solar'] },
  ]);
  expect(JSON.stringify(page)).not.toContain(send.trackingToken);
});
