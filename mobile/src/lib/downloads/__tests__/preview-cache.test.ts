import { expect, test } from 'vitest';

import { runBackgroundWork, runSyncPass, signInManager } from '@/lib/__tests__/fixtures';
import { getPresentationContent } from '@/lib/content/content-item';

async function loadManifest(workspace, presentation) {
  const [manifest] = await Promise.all([
    workspace.loadManifest(getPresentationContent(presentation)),
    runBackgroundWork(),
  ]);
  return manifest;
}

test('shares one transfer between concurrent requests', async () => {
  const { workspace, server, presentation } = await signInManager();

  await Promise.all([loadManifest(workspace, presentation), loadManifest(workspace, presentation)]);

  expect(server.media.downloadedKeys).toEqual([presentation.manifest.sha256]);
});

test('reads an earlier preview offline after a restart', async () => {
  const { workspace, device, presentation, restart } = await signInManager();
  await loadManifest(workspace, presentation);
  device.setConnected(false);

  const manifest = await loadManifest((await restart()).workspace, presentation);

  expect(manifest.slides).toHaveLength(3);
});

test('fetches again after a failure', async () => {
  const { workspace, faults, presentation } = await signInManager();
  faults.reject('files.download', 'unavailable', { count: 1 });
  await expect(loadManifest(workspace, presentation)).rejects.toMatchObject({
    code: 'unavailable',
  });

  expect((await loadManifest(workspace, presentation)).slides).toHaveLength(3);
});

test('deletes the previews of withdrawn content', async () => {
  const { workspace, server, presentation, listStoredFiles } = await signInManager();
  await loadManifest(workspace, presentation);
  expect(listStoredFiles('previews')).toHaveLength(1);

  server.deleteRecord('presentations', presentation.id);
  await runSyncPass(workspace);

  expect(listStoredFiles('previews')).toEqual([]);
});
