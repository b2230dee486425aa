import { LIMITS } from '@deckroam/domain';
import { expect, test } from 'vitest';

import { runBackgroundWork, signInRep, startSession } from '@/lib/__tests__/fixtures';

import { CaptureLog } from '../capture-log';

const createLog = () => new CaptureLog(() => 0);

test('keeps the last value of a key, in the position of the first', () => {
  const log = createLog();

  log.record('budget', '1000');
  log.record('timeline', 'Now');
  log.record('budget', '5000');

  expect(log.listCaptures()).toMatchObject([{ key: 'budget', value: '5000' }, { key: 'timeline' }]);
});

test('refuses a new key past the limit, and still updates an old one', () => {
  const log = createLog();
  for (let index = 0; index < LIMITS.captureCount; index++) log.record(`key-${index}`, 'a');

  expect([log.record('extra', 'b'), log.record('key-0', 'b')]).toEqual([false, true]);
});

test('truncates a value by code point', () => {
  const log = createLog();

  log.record('note', '😀'.repeat(LIMITS.captureValueLength + 1));

  expect(log.getValue('note')).toBe('😀'.repeat(LIMITS.captureValueLength));
});

test('leaves out an answer that was cleared', () => {
  const log = createLog();
  log.record('budget', '5000');

  log.record('budget', '');

  expect(log.listCaptures()).toEqual([]);
});

test('uploads the answers that were captured before the app was killed', async () => {
  const { workspace, server, restart } = await signInRep();
  startSession(workspace);
  workspace.recorder.captures.record('timeline', 'Now');
  workspace.recorder.captures.record('__proto__', '5000');
  await runBackgroundWork();

  await (await restart()).workspace.recorder.finish();
  await runBackgroundWork();

  expect(server.listRecords('sessions')[0].captures).toMatchObject([
    { key: 'timeline', value: 'Now' },
    { key: '__proto__', value: '5000' },
  ]);
});

test('gives the next meeting none of the last one’s answers', async () => {
  const { workspace } = await signInRep();
  startSession(workspace);
  workspace.recorder.captures.record('budget', '5000');
  await workspace.recorder.finish();

  startSession(workspace);

  expect(workspace.recorder.captures.listCaptures()).toEqual([]);
});

test('deletes the stored answers of a discarded meeting', async () => {
  const { workspace, device } = await signInRep();
  startSession(workspace);
  workspace.recorder.captures.record('budget', '5000');
  await runBackgroundWork();

  await workspace.recorder.discard();
  await runBackgroundWork();

  expect([...device.keyValueEntries.keys()].filter((key) => key.includes('/captures/'))).toEqual(
    [],
  );
});
