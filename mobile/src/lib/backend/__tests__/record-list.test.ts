import { expect, test } from 'vitest';

import { advanceTime, createScenario, runBackgroundWork } from '@/lib/__tests__/fixtures';

import { createEmailSend } from '../../../../test-support/email-builders';
import { FIRST_RESUBSCRIBE_DELAY_MS } from '../keep-subscribed';
import { LIST_PAGE_SIZE } from '../record-list';

/** A record's `createdAt` is its position in order of creation, from 0. */
async function openList(recordCount) {
  const scenario = createScenario();
  const { server, rep } = scenario;
  const addRecords = (count) =>
    Array.from({ length: count }, () => {
      const createdAt = server.listRecords('emailSends').length;
      return server.setRecord('emailSends', createEmailSend(rep, { status: 'sent', createdAt }));
    });
  const records = addRecords(recordCount);
  const { workspace } = await scenario.signIn();
  const list = workspace.emails;
  return {
    ...scenario,
    workspace,
    list,
    records,
    addRecords,
    listTimes: () => list.listRecords().map(({ createdAt }) => createdAt),
    loadTwoPages: () =>
      workspace.queryCache.client.fetchInfiniteQuery({
        ...list.createOptions(),
        pages: 2,
        staleTime: 0,
      }),
  };
}

function countDown(first, length) {
  return Array.from({ length }, (_, index) => first - index);
}

test('a new phone has the first page offline without opening the list', async () => {
  const { device, restart } = await openList(2);

  device.setConnected(false);

  expect((await restart()).workspace.emails.listRecords()).toHaveLength(2);
});

test('a new record keeps the older pages, without a gap or a repeat', async () => {
  const { list, addRecords, listTimes, loadTwoPages } = await openList(60);
  await loadTwoPages();
  list.watch();

  addRecords(1);
  await runBackgroundWork();

  expect(listTimes()).toEqual(countDown(60, 61));
});

test('drops the older pages when more than a page of records is new', async () => {
  const { list, addRecords, listTimes, loadTwoPages } = await openList(60);
  await loadTwoPages();
  addRecords(60);

  list.watch();
  await runBackgroundWork();

  expect(listTimes()).toEqual(countDown(119, LIST_PAGE_SIZE));
});

test('keeps a created record when an older snapshot arrives after it', async () => {
  const { list, rep, faults, listTimes } = await openList(1);
  const deliverSnapshot = faults.delayReply('backend.watch');
  list.watch();
  await runBackgroundWork();

  await list.addCreatedRecord(createEmailSend(rep, { createdAt: 1 }));
  deliverSnapshot();
  await runBackgroundWork();

  expect(listTimes()).toEqual([1, 0]);
});

test('keeps only the newest page once created records overflow two pages', async () => {
  const { list, addRecords, listTimes } = await openList(0);

  for (const record of addRecords(2 * LIST_PAGE_SIZE + 1)) await list.addCreatedRecord(record);

  expect(listTimes()).toEqual(countDown(2 * LIST_PAGE_SIZE, LIST_PAGE_SIZE));
});

test('a fetch that is older than a snapshot does not undo it', async () => {
  const { list, server, records, faults, loadTwoPages } = await openList(1);
  list.watch();
  await runBackgroundWork();
  const deliverReply = faults.delayReply('backend.queryRecords emailSends');
  loadTwoPages().catch(() => {});
  await runBackgroundWork();

  server.updateRecord('emailSends', records[0].id, { status: 'opened' });
  await runBackgroundWork();
  deliverReply();
  await runBackgroundWork();

  expect(list.listRecords()).toMatchObject([{ status: 'opened' }]);
});

test('watches one record on an older page', async () => {
  const { list, server, records, loadTwoPages } = await openList(60);
  await loadTwoPages();
  list.watchRecord(records[0].id);

  server.updateRecord('emailSends', records[0].id, { opens: 2 });
  await runBackgroundWork();

  expect(list.listRecords().at(-1)).toMatchObject({ opens: 2 });
});

test('two watchers share one listener, which ends with the last', async () => {
  const { list, device } = await openList(1);
  const stopFunctions = [list.watch(), list.watch()];
  await runBackgroundWork();
  const listenerCounts = [device.countListeners('emailSends')];

  for (const stop of stopFunctions) {
    stop();
    listenerCounts.push(device.countListeners('emailSends'));
  }

  expect(listenerCounts).toEqual([1, 1, 0]);
});

test.each(['setConnected', 'setForeground'])('listens only after %s(true)', async (method) => {
  const { list, device } = await openList(1);
  list.watch();
  const listenerCounts = [];

  for (const value of [true, false, true]) {
    device[method](value);
    await runBackgroundWork();
    listenerCounts.push(device.countListeners('emailSends'));
  }

  expect(listenerCounts).toEqual([1, 0, 1]);
});

test('stops listening when the workspace closes', async () => {
  const { list, device, workspace } = await openList(1);
  list.watch();
  await runBackgroundWork();

  workspace.close();

  expect(device.listeners.size).toBe(0);
});

test('listens again after a stale token is refused', async () => {
  const { list, server, rep, addRecords, listTimes } = await openList(1);
  list.watch();
  await runBackgroundWork();

  server.updateRecord('users', rep.id, { role: 'manager' });
  addRecords(1);
  await advanceTime(2 * FIRST_RESUBSCRIBE_DELAY_MS);

  expect(listTimes()).toEqual([1, 0]);
});

test('saves a created record with one write, to the file of its list', async () => {
  const { list, faults, workspace, addRecords } = await openList(1);
  faults.operationNames.length = 0;

  await list.addCreatedRecord(addRecords(1)[0]);

  expect(faults.operationNames.filter((name) => name.startsWith('files.writeText'))).toEqual([
    expect.stringContaining(workspace.context.getPath('query-cache/emailSends/')),
  ]);
});
