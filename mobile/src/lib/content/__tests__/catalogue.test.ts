import { expect, test } from 'vitest';

import {
  createScenario,
  runBackgroundWork,
  runSyncPass,
  signInManager,
  signInRep,
} from '@/lib/__tests__/fixtures';

import { publishPresentation } from '../../../../test-support/builders';

function listPresentations(workspace) {
  return workspace.catalogue.state.get().presentations;
}

test('lists only assigned content for a rep', async () => {
  const { server, manager, content, presentation, signIn } = createScenario();
  publishPresentation(server, manager, content);

  const { workspace } = await signIn();

  expect(workspace.catalogue.state.get()).toMatchObject({
    presentations: [{ id: presentation.id, slideCount: 3 }],
    documents: [],
  });
});

test('pulls every page of a long list', async () => {
  const { server, manager, presentation, signIn } = createScenario();
  for (let index = 0; index < 400; index += 1) {
    server.setRecord('presentations', { ...presentation, id: `copy-${index}` });
  }

  const { workspace } = await signIn(manager);

  expect(listPresentations(workspace)).toHaveLength(401);
});

test('reads at most 5 records when nothing has changed', async () => {
  const { server, addAssignedPresentation, content, signIn } = createScenario();
  for (let index = 0; index < 10; index += 1) addAssignedPresentation(content);
  const { workspace } = await signIn();
  server.readCount = 0;

  await runSyncPass(workspace);

  expect(server.readCount).toBeGreaterThan(0);
  expect(server.readCount).toBeLessThanOrEqual(5);
});

test('pulls when only the teams of the user change', async () => {
  const { workspace, server, rep } = await signInRep();

  server.updateRecord('users', rep.id, { teamIds: [] });
  await runSyncPass(workspace);

  expect(listPresentations(workspace)).toEqual([]);
});

test('pulls when only the role of the user changes', async () => {
  const { workspace, server, rep } = await signInRep();

  server.updateRecord('users', rep.id, { role: 'manager' });
  await runSyncPass(workspace);

  expect(workspace.catalogue.state.get().documents).toHaveLength(1);
});

test.each(['unavailable', 'permission-denied'])(
  'deletes nothing when one query fails with %s',
  async (errorCode) => {
    const { workspace, server, faults, presentation, listStoredFiles, listVersionFiles } =
      await signInRep();
    server.updateRecord('presentations', presentation.id, { status: 'archived' });
    faults.reject('backend.queryRecords documents', errorCode);

    await runSyncPass(workspace);
    await workspace.downloads.reconcile();

    expect(listPresentations(workspace)).toHaveLength(1);
    expect(listStoredFiles()).toEqual(listVersionFiles(presentation));
  },
);

test('pulls a change that was committed during the previous pull', async () => {
  const { workspace, faults, publishNextVersion } = await signInRep();
  publishNextVersion();
  const deliverReply = faults.delayReply('backend.queryRecords presentations');
  await runSyncPass(workspace);
  publishNextVersion();
  deliverReply();

  await runSyncPass(workspace);

  expect(listPresentations(workspace)).toMatchObject([{ version: 3 }]);
});

test('keeps a local change that was made during a pull', async () => {
  const { workspace, faults, presentation } = await signInManager();
  const deliverReply = faults.delayReply('backend.queryRecords', { count: 1 });
  void workspace.refresh();
  await runBackgroundWork();

  await workspace.catalogue.savePresentation({ ...presentation, title: 'Renamed' });
  deliverReply();
  await runBackgroundWork();

  expect(listPresentations(workspace)).toMatchObject([{ title: 'Renamed' }]);
});

test('reads everything again for a refresh that is requested during a pull', async () => {
  const { workspace, faults, server, manager, content } = await signInManager();
  const deliverReply = faults.delayReply('backend.queryRecords');
  void workspace.refresh();
  await runBackgroundWork();
  const fields = { id: `${manager.id}_draft`, orgId: manager.orgId, createdBy: manager.id };
  server.setRecord('presentationDrafts', { ...content, ...fields, updatedAt: 0 });

  void workspace.refresh();
  deliverReply();
  await runBackgroundWork();

  expect(workspace.catalogue.state.get().drafts).toHaveLength(1);
});

test('saves the catalogue in the next pass after a failed save', async () => {
  const { workspace, faults, device, addAssignedPresentation, restart } = await signInRep();
  addAssignedPresentation();
  faults.reject('files.writeText', 'storage-full', { count: 1 });
  await runSyncPass(workspace);
  await runSyncPass(workspace);

  device.setConnected(false);
  const restarted = await restart();

  expect(listPresentations(restarted.workspace)).toHaveLength(2);
});

test('keeps the previous catalogue when a save leaves a partial file', async () => {
  const { workspace, device, addAssignedPresentation, restart } = await signInRep();
  addAssignedPresentation();
  device.freeBytes = 10;
  await runSyncPass(workspace);

  device.setConnected(false);
  const restarted = await restart();

  expect(listPresentations(restarted.workspace)).toHaveLength(1);
});

test('opens with its downloads when the catalogue file is corrupt', async () => {
  const { device, itemId, restart } = await signInRep();
  const cataloguePath = [...device.files.keys()].find((path) => path.includes('/catalogue/'));
  device.files.set(cataloguePath, Buffer.from('{"schemaVer'));

  device.setConnected(false);
  const { workspace } = await restart();

  expect(workspace.downloads.installed.get(itemId).version).toBe(1);
});
