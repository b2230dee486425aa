import { describe, expect, test } from 'vitest';

import {
  createScenario,
  getPresentationItemId,
  runBackgroundWork,
  runSyncPass,
  signInRep,
  startSession,
} from '@/lib/__tests__/fixtures';

import {
  addDocument,
  createDraftContent,
  publishPresentation,
} from '../../../../test-support/builders';
import { RESERVED_BYTES } from '../free-space';

describe('version switch', () => {
  test('keeps version 1 playable until the last file of version 2 arrives', async () => {
    const { workspace, faults, itemId, presentation, ...scenario } = await signInRep();
    faults.hang('files.download', { skipCount: 6 });
    scenario.publishNextVersion();

    await runSyncPass(workspace);

    expect(workspace.downloads.installed.get(itemId).version).toBe(1);
    expect(scenario.listStoredFiles()).toEqual(
      expect.arrayContaining(scenario.listVersionFiles(presentation)),
    );
  });

  test('deletes the files of version 1 once version 2 is installed', async () => {
    const { workspace, itemId, publishNextVersion, ...scenario } = await signInRep();
    const secondVersion = publishNextVersion();

    await runSyncPass(workspace);

    expect(workspace.downloads.installed.get(itemId).version).toBe(2);
    expect(scenario.listStoredFiles()).toEqual(scenario.listVersionFiles(secondVersion));
  });

  test('keeps version 1 when the switch cannot be saved', async () => {
    const { workspace, faults, itemId, presentation, ...scenario } = await signInRep();
    faults.reject(`keyValueStore.setItem ${workspace.context.getPath('installed')}`, 'internal');
    scenario.publishNextVersion();

    await runSyncPass(workspace);

    expect(workspace.downloads.installed.get(itemId).version).toBe(1);
    expect(scenario.listStoredFiles()).toEqual(
      expect.arrayContaining(scenario.listVersionFiles(presentation)),
    );
  });

  test('installs a version that was published during a download', async () => {
    const { workspace, faults, itemId, publishNextVersion } = await signInRep();
    const resumeDownloads = faults.hang('files.download');
    publishNextVersion();
    await runSyncPass(workspace);
    publishNextVersion();
    await runSyncPass(workspace);

    resumeDownloads();
    await runBackgroundWork();

    expect(workspace.downloads.installed.get(itemId).version).toBe(3);
  });

  test('never replaces the installed version with an older one', async () => {
    const { workspace, itemId, presentation, publishNextVersion } = await signInRep();
    publishNextVersion();
    await runSyncPass(workspace);

    await workspace.catalogue.savePresentation(presentation);
    await runSyncPass(workspace);

    expect(workspace.downloads.installed.get(itemId).version).toBe(2);
  });
});

describe('with several queued downloads', () => {
  test('starts the requested item next', async () => {
    const { workspace, faults, addAssignedPresentation } = await signInRep();
    const itemIds = Array.from({ length: 3 }, () =>
      getPresentationItemId(addAssignedPresentation()),
    );
    const resumeFirstDownload = faults.hang('files.download', { count: 1 });
    faults.hang('files.download', { skipCount: 6 });
    await runSyncPass(workspace);
    const { activities } = workspace.downloads;
    const [lastItemId] = activities.listEntries().findLast(([id]) => itemIds.includes(id));

    void workspace.downloads.download(lastItemId);
    await runBackgroundWork();
    resumeFirstDownload();
    await runBackgroundWork();

    expect(activities.get(lastItemId).state).toBe('downloading');
  });

  test('deletes a replaced version before the next download when space is low', async () => {
    const { workspace, device, faults, server, manager, ...scenario } = await signInRep();
    const other = scenario.addAssignedPresentation();
    await runSyncPass(workspace);
    const previousFiles = scenario.listStoredFiles();
    scenario.publishNextVersion();
    const content = createDraftContent([addDocument(server, manager)]);
    publishPresentation(server, manager, content, other.id);
    device.freeBytes = RESERVED_BYTES + 1.5 * other.downloadSizeBytes;
    // A download signs its manifest and then its files, so this suspends the second download.
    faults.hang('backend.call getMediaUrls', { skipCount: 2 });

    await runSyncPass(workspace);

    expect(scenario.listStoredFiles()).not.toEqual(expect.arrayContaining(previousFiles));
  });

  test('lists the media directory no more often for more downloads', async () => {
    const { workspace, faults, addAssignedPresentation } = await signInRep();
    async function countListings(downloadCount) {
      for (let index = 0; index < downloadCount; index++) addAssignedPresentation();
      faults.operationNames.length = 0;
      await runSyncPass(workspace);
      return faults.countOperations(`files.listNames ${workspace.downloads.directory.path}`);
    }

    expect(await countListings(5)).toBe(await countListings(1));
  });
});

describe('with a running Session', () => {
  async function installSecondVersionDuringSession() {
    const scenario = await signInRep();
    startSession(scenario.workspace);
    const secondVersion = scenario.publishNextVersion();
    await runSyncPass(scenario.workspace);
    const allFiles = [scenario.presentation, secondVersion].flatMap(scenario.listVersionFiles);
    return { ...scenario, secondVersion, allFiles: allFiles.sort() };
  }

  test('keeps the files of version 1 while version 2 installs', async () => {
    const { allFiles, listStoredFiles } = await installSecondVersionDuringSession();

    expect(listStoredFiles()).toEqual(allFiles);
  });

  test('keeps the files of version 1 across a restart', async () => {
    const { allFiles, listStoredFiles, restart } = await installSecondVersionDuringSession();

    await restart();

    expect(listStoredFiles()).toEqual(allFiles);
  });

  test('records version 1, and starts the next Session on version 2', async () => {
    const { workspace, server } = await installSecondVersionDuringSession();

    await workspace.recorder.finish();
    await runBackgroundWork();
    startSession(workspace);

    expect(server.listRecords('sessions')).toMatchObject([{ presentationVersion: 1 }]);
    expect(workspace.recorder.session.get().presentationVersion).toBe(2);
  });

  test('deletes the files of version 1 after the Session', async () => {
    const { workspace, secondVersion, ...scenario } = await installSecondVersionDuringSession();

    await workspace.recorder.finish();
    await runBackgroundWork();

    expect(scenario.listStoredFiles()).toEqual(scenario.listVersionFiles(secondVersion));
  });

  test('keeps the files of a presentation that is archived', async () => {
    const { workspace, server, presentation, ...scenario } = await signInRep();
    startSession(workspace);

    server.updateRecord('presentations', presentation.id, { status: 'archived' });
    await runSyncPass(workspace);

    expect(scenario.listStoredFiles()).toEqual(scenario.listVersionFiles(presentation));
  });
});

describe('removal', () => {
  test.each([
    ['archived', { status: 'archived' }],
    ['unassigned', { assignedTeamIds: [] }],
  ])('deletes the files of an %s presentation', async (_description, fields) => {
    const { workspace, server, presentation, listStoredFiles } = await signInRep();

    server.updateRecord('presentations', presentation.id, fields);
    await runSyncPass(workspace);

    expect(workspace.downloads.installed.listValues()).toEqual([]);
    expect(listStoredFiles()).toEqual([]);
  });

  test('keeps the files that another presentation shares', async () => {
    const { workspace, server, presentation, content, ...scenario } = await signInRep();
    const copy = scenario.addAssignedPresentation({ ...content, slides: content.slides.slice(1) });
    await runSyncPass(workspace);

    server.updateRecord('presentations', presentation.id, { status: 'archived' });
    await runSyncPass(workspace);

    expect(scenario.listStoredFiles()).toEqual(scenario.listVersionFiles(copy));
  });

  test('does not download an item again after the user removes it', async () => {
    const { workspace, itemId, restart, listStoredFiles } = await signInRep();

    await workspace.downloads.remove(itemId);
    await restart();

    expect(listStoredFiles()).toEqual([]);
  });

  test('frees the space of a removed item before the next queued download', async () => {
    const { workspace, faults, itemId, presentation, ...scenario } = await signInRep();
    scenario.addAssignedPresentation();
    scenario.addAssignedPresentation();
    const resumeFirstDownload = faults.hang('files.download', { count: 1 });
    faults.hang('files.download', { skipCount: 6 });
    await runSyncPass(workspace);

    void workspace.downloads.remove(itemId);
    await runBackgroundWork();
    resumeFirstDownload();
    await runBackgroundWork();

    expect(scenario.listStoredFiles()).not.toContain(`${presentation.cover.sha256}.webp`);
  });
});

describe('on mobile data', () => {
  async function signInOnMobileData() {
    const scenario = createScenario();
    scenario.device.setMetered(true);
    return { ...scenario, ...(await scenario.signIn()) };
  }

  test('waits for Wi-Fi', async () => {
    const { workspace, server, itemId } = await signInOnMobileData();

    expect(workspace.downloads.activities.get(itemId).state).toBe('waiting-for-wifi');
    expect(server.media.downloadedKeys).toEqual([]);
  });

  test.each([
    ['Wi-Fi returns', ({ device }) => device.setMetered(false)],
    ['the user asks', ({ workspace, itemId }) => workspace.downloads.download(itemId)],
    [
      'the preference allows it',
      ({ workspace: { preferences } }) =>
        preferences.set({ ...preferences.get(), downloadsOnMobileData: true }),
    ],
  ])('downloads when %s', async (_description, allowDownload) => {
    const scenario = await signInOnMobileData();

    void allowDownload(scenario);
    await runBackgroundWork();

    expect(scenario.workspace.downloads.installed.get(scenario.itemId)).toBeDefined();
  });

  test('stops a running download when Wi-Fi is lost', async () => {
    const { device, faults, itemId, signIn } = createScenario();
    faults.hang('files.download');
    const { workspace } = await signIn();

    device.setMetered(true);
    await runBackgroundWork();

    expect(workspace.downloads.activities.get(itemId).state).toBe('waiting-for-wifi');
  });

  test('does not apply a request for the installed version to the next version', async () => {
    const { workspace, device, itemId, publishNextVersion } = await signInRep();
    await workspace.downloads.download(itemId);

    device.setMetered(true);
    publishNextVersion();
    await runSyncPass(workspace);

    expect(workspace.downloads.installed.get(itemId).version).toBe(1);
  });
});
