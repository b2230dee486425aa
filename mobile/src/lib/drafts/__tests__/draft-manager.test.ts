import { expect, test } from 'vitest';

import { runBackgroundWork, signInManager } from '@/lib/__tests__/fixtures';

import { mergeDrafts } from '../draft-manager';

const DRAFT_WRITE = 'backend.setRecord presentationDrafts';
const PUBLISH_CALL = 'backend.call publishPresentation';

function listDrafts({ catalogue, queue }) {
  return mergeDrafts(catalogue.state.get().drafts, queue.items.listValues());
}

async function createDraft() {
  const app = await signInManager();
  const id = await app.workspace.drafts.create(app.content);
  await runBackgroundWork();
  const saveTitle = async (title) => {
    await app.workspace.drafts.save(id, { ...app.content, title });
    await runBackgroundWork();
  };
  const publishDraft = () => app.workspace.drafts.publish(id, app.content);
  return { ...app, id, saveTitle, publish: publishDraft };
}

test('keeps an offline edit across a restart', async () => {
  const { device, saveTitle, restart } = await createDraft();
  device.setConnected(false);
  await saveTitle('Edited');

  const { workspace } = await restart();

  expect(listDrafts(workspace)).toMatchObject([{ title: 'Edited' }]);
});

test('queues one item for many offline edits', async () => {
  const { workspace, device, saveTitle } = await createDraft();
  device.setConnected(false);

  await saveTitle('First');
  await saveTitle('Second');

  expect(workspace.queue.items.listValues()).toHaveLength(1);
});

test('sends an edit that was saved during the previous autosave', async () => {
  const { workspace, server, faults, saveTitle } = await createDraft();
  const deliverRequest = faults.hang(DRAFT_WRITE);
  await saveTitle('First');
  await saveTitle('Second');

  deliverRequest();
  await runBackgroundWork();

  expect(server.listRecords('presentationDrafts')).toMatchObject([{ title: 'Second' }]);
  expect(listDrafts(workspace)).toMatchObject([{ title: 'Second' }]);
});

test('refuses content that the rules accept but a pull could not parse', async () => {
  const { workspace, id, content } = await createDraft();

  await expect(workspace.drafts.save(id, { ...content, tags: [''] })).rejects.toMatchObject({
    code: 'invalid-input',
  });
});

test('hides a draft that is discarded offline', async () => {
  const { workspace, device, id } = await createDraft();
  device.setConnected(false);

  await workspace.drafts.discard(id);

  expect(listDrafts(workspace)).toEqual([]);
});

test('replaces the draft with the published presentation', async () => {
  const { workspace, id, publish } = await createDraft();

  await publish();

  expect(listDrafts(workspace)).toEqual([]);
  expect(workspace.catalogue.state.get().presentations).toContainEqual(
    expect.objectContaining({ id, version: 1 }),
  );
});

test('keeps the draft when publication fails', async () => {
  const { workspace, device, publish } = await createDraft();
  device.setConnected(false);

  await expect(publish()).rejects.toMatchObject({ code: 'unavailable' });

  expect(listDrafts(workspace)).toHaveLength(1);
});

test('publishes one version when a lost reply is retried', async () => {
  const { server, faults, id, publish } = await createDraft();
  faults.loseReply(PUBLISH_CALL, { count: 1 });
  await expect(publish()).rejects.toMatchObject({ code: 'unavailable' });

  await publish();

  expect(server.getRecord('presentations', id).version).toBe(1);
});

test('deletes a draft that a late autosave recreated after publication', async () => {
  const { server, faults, content, saveTitle, publish } = await createDraft();
  const deliverRequest = faults.hang(DRAFT_WRITE);
  await saveTitle(content.title);

  await publish();
  deliverRequest();
  await runBackgroundWork();

  expect(server.listRecords('presentationDrafts')).toEqual([]);
});

test.each([
  ['keeps a new edit', 'Edited', 1],
  ['deletes a copy of the published content', 'Demo Presentation ', 0],
])('%s that is saved during publication', async (_description, title, expectedCount) => {
  const { workspace, server, faults, saveTitle, publish } = await createDraft();
  const deliverRequest = faults.hang(PUBLISH_CALL);
  void publish();
  await saveTitle(title);

  deliverRequest();
  await runBackgroundWork();

  expect(listDrafts(workspace)).toHaveLength(expectedCount);
  expect(server.listRecords('presentationDrafts')).toHaveLength(expectedCount);
});
