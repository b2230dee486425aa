import { expect, test } from 'vitest';

import {
  advanceTime,
  createScenario,
  getPresentationItemId,
  runBackgroundWork,
  runSyncPass,
  signInRep,
} from '@/lib/__tests__/fixtures';
import { STALL_TIMEOUT_MS } from '@/lib/async/run-transfer';

import { addDocument } from '../../../../test-support/builders';
import { RESERVED_BYTES } from '../free-space';

test('installs assigned content by itself', async () => {
  const { workspace, itemId, presentation, listStoredFiles, listVersionFiles } = await signInRep();

  expect(workspace.downloads.installed.get(itemId).version).toBe(1);
  expect(listStoredFiles()).toEqual(listVersionFiles(presentation));
  expect(workspace.downloads.activities.listValues()).toEqual([]);
});

test('downloads only the missing hashes of a new version', async () => {
  const { workspace, server, manager, document, publishNextVersion } = await signInRep();
  const addition = addDocument(server, manager, { pageCount: 1 });
  const { manifest } = publishNextVersion([document, addition]);
  server.media.downloadedKeys.length = 0;

  await runSyncPass(workspace);

  expect(server.media.downloadedKeys).toEqual([
    manifest.sha256,
    addition.content.cover.sha256,
    ...addition.pageImageUrls,
  ]);
});

test.each([
  ['truncated', (bytes) => bytes.subarray(0, -1)],
  ['corrupt', (bytes) => Buffer.alloc(bytes.length)],
])('does not install a %s file', async (_description, transform) => {
  const { server, document, itemId, signIn, listStoredFiles } = createScenario();
  const [imageHash] = document.pageImageUrls;
  server.media.downloadTransforms.set(imageHash, transform);

  const { downloads } = (await signIn()).workspace;

  expect(downloads.installed.get(itemId)).toBeUndefined();
  expect(downloads.activities.get(itemId).errorCode).toBe('download-corrupt');
  expect(listStoredFiles()).not.toContain(`${imageHash}.webp`);
  expect(listStoredFiles('partial')).toEqual([]);
});

test('resumes after a restart without downloading a file twice', async () => {
  const { server, faults, presentation, signIn, restart, listVersionFiles } = createScenario();
  faults.hang('files.download', { skipCount: 3, count: 2 });
  await signIn();

  const { workspace } = await restart();

  expect(workspace.downloads.installed.listValues()).toHaveLength(1);
  expect(server.media.downloadedKeys).toHaveLength(listVersionFiles(presentation).length);
});

test('deletes partial files at launch', async () => {
  const { faults, device, signIn, restart, listStoredFiles } = createScenario();
  faults.delayReply('files.download');
  await signIn();
  expect(listStoredFiles('partial')).toHaveLength(1);

  device.setConnected(false);
  await restart();

  expect(listStoredFiles('partial')).toEqual([]);
});

test('replaces an expired URL', async () => {
  const { server, faults, itemId, signIn } = createScenario();
  const resumeDownloads = faults.hang('files.download', { skipCount: 1 });
  const { workspace } = await signIn();

  server.media.expireUrls();
  resumeDownloads();
  await runBackgroundWork();

  expect(workspace.downloads.installed.get(itemId).version).toBe(1);
});

test('fails a transfer that makes no progress', async () => {
  const { faults, itemId, signIn } = createScenario();
  faults.hang('files.download');
  const { workspace } = await signIn();

  await advanceTime(STALL_TIMEOUT_MS);

  expect(workspace.downloads.activities.get(itemId).errorCode).toBe('timeout');
});

test('reports the missing bytes instead of using the reserved space', async () => {
  const { device, presentation, itemId, signIn } = createScenario();
  device.freeBytes = RESERVED_BYTES + presentation.manifest.sizeBytes - 100;

  const { workspace } = await signIn();

  expect(workspace.downloads.activities.get(itemId)).toEqual({
    state: 'failed',
    errorCode: 'storage-full',
    missingBytes: 100,
  });
});

test('completes a download in the pass after space is freed', async () => {
  const { device, itemId, signIn } = createScenario();
  device.freeBytes = RESERVED_BYTES;
  const { workspace } = await signIn();

  device.freeBytes = 2 * RESERVED_BYTES;
  await runSyncPass(workspace);

  expect(workspace.downloads.installed.get(itemId).version).toBe(1);
});

test('keeps downloading other content after a manifest of an unknown schema', async () => {
  const { workspace, server, publishNextVersion, addAssignedPresentation } = await signInRep();
  const { id } = publishNextVersion();
  const text = JSON.stringify({ schemaVersion: 2, kind: 'presentation', slides: [] });
  const manifest = server.media.storeFile(text, 'application/json');
  server.updateRecord('presentationVersions', `${id}_2`, { manifest });
  server.updateRecord('presentations', id, { manifest });
  await runSyncPass(workspace);

  const otherItemId = getPresentationItemId(addAssignedPresentation());
  await runSyncPass(workspace);

  expect(workspace.downloads.installed.get(otherItemId)).toBeDefined();
});
