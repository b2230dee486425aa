import { DAY_MS } from '@deckroam/domain';
import { expect, test, vi } from 'vitest';

import { recordSession, runBackgroundWork, signInRep } from '@/lib/__tests__/fixtures';

import { mergeSessions } from '../session-list';

function listSessions({ sessions, queue }) {
  return mergeSessions(sessions.listRecords(), queue.items.listValues());
}

test('lists queued and synced Sessions, newest first', async () => {
  const { workspace, device } = await signInRep();
  const syncedId = await recordSession(workspace);
  device.setConnected(false);
  const queuedId = await recordSession(workspace);

  expect(listSessions(workspace)).toMatchObject([
    { id: queuedId, syncState: 'local' },
    { id: syncedId, syncState: 'synced' },
  ]);
});

test('keeps a Session listed when an older fetch is answered after it synced', async () => {
  const { workspace, faults } = await signInRep();
  const deliverReply = faults.delayReply('backend.queryRecords sessions');
  const options = workspace.sessions.createOptions();
  void workspace.queryCache.client.prefetchInfiniteQuery(options);
  await runBackgroundWork();

  const id = await recordSession(workspace);
  deliverReply();
  await runBackgroundWork();

  expect(listSessions(workspace)).toMatchObject([{ id }]);
});

test.each([
  ['straight after they synced', 0],
  ['after the clock was set back', -DAY_MS],
])('lists Sessions offline when the app is killed %s', async (_description, clockChangeMs) => {
  const { workspace, device, restart } = await signInRep();
  await recordSession(workspace);
  vi.setSystemTime(Date.now() + clockChangeMs);
  await recordSession(workspace);
  await recordSession(workspace);

  device.setConnected(false);
  const restarted = await restart();

  expect(listSessions(restarted.workspace).map(({ syncState }) => syncState)).toEqual([
    'synced',
    'synced',
    'synced',
  ]);
});
