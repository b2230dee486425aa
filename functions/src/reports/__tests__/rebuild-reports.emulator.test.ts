import { beforeEach, expect, test } from 'vitest';

import { createReportFixture, createSend } from '../../../test-support/reports';
import { createSession } from '../../../test-support/session-builder';
import { matchFailure } from '../../../test-support/test-server';
import { continueRebuild } from '../rebuild-reports';

let fixture;
beforeEach(async () => {
  fixture = await createReportFixture();
});

const startRebuild = () => fixture.call(fixture.admin, 'rebuildReports', {});
const runBatch = () => continueRebuild(fixture.context, fixture.rep.orgId);
const readRebuild = () => fixture.firestore.doc(`reportRebuilds/${fixture.rep.orgId}`).get();
const countSessions = async () => (await fixture.getReport()).totals.sessionCount;

async function runRebuild(afterBatch = async () => {}) {
  await startRebuild();
  while ((await readRebuild()).exists) {
    await runBatch();
    await afterBatch();
  }
}

function writeUnaggregatedSessions(count) {
  const sessions = Array.from({ length: count }, () => createSession(fixture.rep));
  return Promise.all(sessions.map((item) => fixture.writeRecord('sessions', item.id, item)));
}

test('refuses a manager', async () => {
  await expect(fixture.call(fixture.manager, 'rebuildReports', {})).rejects.toMatchObject(
    matchFailure('permission-denied'),
  );
});

test('adds the records whose triggers never ran', async () => {
  await writeUnaggregatedSessions(60);
  const send = createSend(fixture.rep, ['a']);
  await fixture.writeRecord('emailSends', send.id, send);

  await runRebuild();

  expect((await fixture.getReport()).totals).toMatchObject({
    sessionCount: 60,
    emails: { sent: 1 },
  });
});

test('restores a deleted page with its size', async () => {
  await fixture.addSession();
  const [page] = await fixture.listPages();
  await page.ref.delete();

  await runRebuild();

  expect((await page.ref.get()).data()).toEqual(page.data());
});

test('removes the fact of a deleted record', async () => {
  const session = await fixture.addSession();
  await fixture.writeRecord('sessions', session.id);

  await runRebuild();

  expect(await countSessions()).toBe(0);
});

test('removes a duplicate fact', async () => {
  await fixture.addSession();
  const [page] = await fixture.listPages();
  await page.ref.parent.doc(`${page.id}1`).set({ ...page.data(), index: 1 });

  await runRebuild();

  expect(await countSessions()).toBe(1);
});

test('keeps the report exact after each batch, while Sessions arrive', async () => {
  await fixture.addSession();
  const counts = [];

  await runRebuild(async () => {
    await fixture.addSession();
    counts.push(await countSessions());
  });

  expect(counts).toEqual([2, 3, 4]);
});

test('resumes from its cursor when it is requested again', async () => {
  await writeUnaggregatedSessions(60);
  await startRebuild();
  await runBatch();

  await startRebuild();
  await runBatch();

  expect(await countSessions()).toBe(60);
});
