import { expect, test } from 'vitest';

import { advanceTime, runBackgroundWork, signInRep } from '@/lib/__tests__/fixtures';
import { FILE_CHECK_DELAY_MS } from '@/lib/workspace';

function findStoredPath(device, extension) {
  return [...device.files.keys()].find(
    (path) => path.includes('/media/') && path.endsWith(extension),
  );
}

test('downloads only the missing file after a launch', async () => {
  const { device, faults, restart } = await signInRep();
  const path = findStoredPath(device, '.webp');
  device.files.delete(path);
  const downloadCount = faults.countOperations('files.download');

  await restart();
  await advanceTime(FILE_CHECK_DELAY_MS);

  expect(device.files.has(path)).toBe(true);
  expect(faults.countOperations('files.download')).toBe(downloadCount + 1);
});

test.each(['.webp', '.json'])('replaces a corrupt %s file', async (extension) => {
  const { device, workspace, itemId } = await signInRep();
  const path = findStoredPath(device, extension);
  const expectedBytes = device.files.get(path);
  device.files.set(path, Buffer.from('corrupt'));

  await workspace.downloads.verifyFiles();
  await runBackgroundWork();

  expect(device.files.get(path)).toEqual(expectedBytes);
  expect(workspace.downloads.installed.get(itemId).isDamaged).toBe(false);
});

test('keeps a damaged version while offline, and marks it', async () => {
  const { device, workspace, itemId } = await signInRep();
  device.setConnected(false);
  device.files.delete(findStoredPath(device, '.webp'));

  await workspace.downloads.verifyFiles();
  await runBackgroundWork();

  expect(workspace.downloads.installed.get(itemId)).toMatchObject({ version: 1, isDamaged: true });
});

test('reports no damage in a complete download', async () => {
  const { workspace } = await signInRep();

  expect(await workspace.downloads.verifyFiles()).toBe(0);
});
