import { expect, test } from 'vitest';

import { runBackgroundWork, signInManager } from '@/lib/__tests__/fixtures';

import { applyQueuedEdits, selectQueuedEdits } from '../document-edits';

function listDocuments({ catalogue, queue }) {
  return applyQueuedEdits(
    catalogue.state.get().documents,
    selectQueuedEdits(queue.items.listValues()),
  );
}

test('shows an offline rename after a restart', async () => {
  const app = await signInManager();
  app.device.setConnected(false);

  await app.workspace.documents.edit(app.document, { title: 'Renamed' });

  expect(listDocuments((await app.restart()).workspace)).toMatchObject([{ title: 'Renamed' }]);
});

test('sends an offline rename and move together on reconnecting', async () => {
  const { workspace, device, server, document } = await signInManager();
  device.setConnected(false);
  await workspace.documents.edit(document, { title: 'Renamed' });
  await workspace.documents.edit(document, { folder: 'Pricing' });

  device.setConnected(true);
  await runBackgroundWork();

  expect(server.listRecords('documents')).toMatchObject([{ title: 'Renamed', folder: 'Pricing' }]);
});

test('keeps a sent rename when the following pull fails', async () => {
  const { workspace, faults, document } = await signInManager();
  faults.reject('backend.queryRecords', 'unavailable');

  await workspace.documents.edit(document, { title: 'Renamed' });
  await runBackgroundWork();

  expect(workspace.catalogue.state.get().documents).toMatchObject([{ title: 'Renamed' }]);
});

test('keeps a refused edit as failed', async () => {
  const { workspace, faults, document } = await signInManager();
  faults.reject('backend.updateRecord', 'permission-denied');

  await workspace.documents.edit(document, { title: 'Renamed' });
  await runBackgroundWork();

  expect(workspace.queue.items.get(document.id).status).toBe('failed');
});

test('discards the failed edit of a deleted document', async () => {
  const { workspace, faults, document } = await signInManager();
  faults.reject('backend.updateRecord', 'permission-denied');
  await workspace.documents.edit(document, { title: 'Renamed' });
  await runBackgroundWork();

  await workspace.documents.delete(document.id);

  expect(workspace.queue.items.listValues()).toEqual([]);
});

test('leaves no document when one is deleted during its replacement', async () => {
  const { workspace, device, faults, server, document } = await signInManager();
  const deliverRequest = faults.hang('backend.call beginUpload');
  const file = device.addPickedFile('new.pdf', 100);
  await workspace.uploads.start({ file, title: 'Deck', folder: '', documentId: document.id });
  await runBackgroundWork();

  await workspace.documents.delete(document.id);
  await runBackgroundWork();
  deliverRequest();
  await runBackgroundWork();

  expect(server.listRecords('documents')).toEqual([]);
  expect(listDocuments(workspace)).toEqual([]);
});

test('keeps the document when the server refuses to delete it', async () => {
  const { workspace, faults, document } = await signInManager();
  faults.reject('backend.call deleteDocument', 'unavailable');

  await expect(workspace.documents.delete(document.id)).rejects.toThrow();

  expect(listDocuments(workspace)).toHaveLength(1);
});
