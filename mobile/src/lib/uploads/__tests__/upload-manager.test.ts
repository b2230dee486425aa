import { LIMITS, UPLOAD_PART_SIZE_BYTES } from '@deckroam/domain';
import { expect, test } from 'vitest';

import { runBackgroundWork, runSyncPass, signInManager } from '@/lib/__tests__/fixtures';

import { addDocument, addUser } from '../../../../test-support/builders';
import { completeConversion } from '../../../../test-support/fake-content';

const THREE_PART_SIZE_BYTES = 2 * UPLOAD_PART_SIZE_BYTES + 1;

async function startUpload({ workspace, device }, { sizeBytes = 100, ...fields } = {}) {
  const file = device.addPickedFile('deck.pdf', sizeBytes);
  const documentId = await workspace.uploads.start({ file, title: 'Deck', folder: '', ...fields });
  await runBackgroundWork();
  return documentId;
}

function findDocument({ workspace }, documentId) {
  return workspace.catalogue.state.get().documents.find(({ id }) => id === documentId);
}

function listUploadedPartIndexes({ server }) {
  return server.media.uploadedKeys.map((key) => Number(key.split('/').at(-1)));
}

test('follows a document from converting to ready without a sync pass', async () => {
  const app = await signInManager();
  const documentId = await startUpload(app);
  expect(findDocument(app, documentId).status).toBe('converting');

  completeConversion(app.server, documentId);
  await runBackgroundWork();

  expect(findDocument(app, documentId).status).toBe('ready');
});

test('deletes the job and its file after the transfer', async () => {
  const app = await signInManager();

  await startUpload(app);

  expect(app.workspace.uploads.jobs.listValues()).toEqual([]);
  expect(app.listStoredFiles('uploads')).toEqual([]);
});

test('reports the fraction sent', async () => {
  const app = await signInManager();
  app.faults.hang('files.upload', { skipCount: 1 });

  const documentId = await startUpload(app, { sizeBytes: 2 * UPLOAD_PART_SIZE_BYTES });

  expect(app.workspace.uploads.progress.getState()).toEqual({ [documentId]: 0.5 });
});

test.each([
  [0, 'file-empty'],
  [LIMITS.fileSizeBytes + 1, 'file-too-large'],
])('refuses a file of %i bytes with %s', async (sizeBytes, code) => {
  const { workspace } = await signInManager();
  const file = { uri: 'file:///deck.pdf', name: 'deck.pdf', sizeBytes };

  await expect(workspace.uploads.start({ file, title: 'Deck', folder: '' })).rejects.toMatchObject({
    code,
  });
});

test('resumes a 200 MB file from its last finished part after a kill', async () => {
  const app = await signInManager();
  app.faults.hang('files.upload', { skipCount: 10, count: 1 });
  const documentId = await startUpload(app, { sizeBytes: LIMITS.fileSizeBytes });
  expect(listUploadedPartIndexes(app)).toHaveLength(10);

  const restarted = await app.restart();

  expect(listUploadedPartIndexes(app)).toEqual([...Array(25).keys()]);
  expect(findDocument(restarted, documentId).status).toBe('converting');
});

test('shows conversion progress without writing the catalogue', async () => {
  const app = await signInManager();
  const documentId = await startUpload(app);
  const writeCount = app.faults.countOperations('files.writeText');
  const upload = { ...findDocument(app, documentId).upload, pageCount: 9, convertedPageCount: 4 };

  app.server.updateRecord('documents', documentId, { upload });
  await runBackgroundWork();

  expect(findDocument(app, documentId).upload).toEqual(upload);
  expect(app.faults.countOperations('files.writeText')).toBe(writeCount);
});

test('does not watch another manager’s conversion', async () => {
  const app = await signInManager();
  const { id } = addDocument(app.server, addUser(app.server, { role: 'manager' }));
  app.server.updateRecord('documents', id, { status: 'converting' });
  await runSyncPass(app.workspace);

  completeConversion(app.server, id);
  await runBackgroundWork();

  expect(findDocument(app, id).status).toBe('converting');
});

test('cancels the server’s upload together with the job that was to supersede it', async () => {
  const app = await signInManager();
  const documentId = await startUpload(app);
  app.device.setConnected(false);
  await startUpload(app, { documentId });

  await app.workspace.uploads.cancel(documentId);
  app.device.setConnected(true);
  await runBackgroundWork();

  expect(app.server.getRecord('documents', documentId)).toBeNull();
});

test('continues with new URLs when they expire', async () => {
  const app = await signInManager();
  const resumeUpload = app.faults.hang('files.upload', { skipCount: 1 });
  await startUpload(app, { sizeBytes: THREE_PART_SIZE_BYTES });

  app.server.media.expireUrls();
  resumeUpload();
  await runBackgroundWork();

  expect(listUploadedPartIndexes(app)).toEqual([0, 1, 2]);
});

test('resumes when the connection returns', async () => {
  const app = await signInManager();
  app.device.setConnected(false);
  const documentId = await startUpload(app);

  app.device.setConnected(true);
  await runBackgroundWork();

  expect(findDocument(app, documentId).status).toBe('converting');
});

test('keeps a refused upload with its reason until Retry', async () => {
  const app = await signInManager();
  app.faults.reject('files.upload', 'media-refused', { count: 1 });
  const documentId = await startUpload(app);
  const restarted = await app.restart();
  expect(restarted.workspace.uploads.jobs.get(documentId).errorCode).toBe('media-refused');

  await restarted.workspace.uploads.retry(documentId);
  await runBackgroundWork();

  expect(findDocument(restarted, documentId).status).toBe('converting');
});

test('retries a failed conversion without sending the file again', async () => {
  const app = await signInManager();
  const documentId = await startUpload(app);
  app.server.updateRecord('documents', documentId, { status: 'failed', errorCode: 'file-damaged' });
  await runBackgroundWork();

  await app.workspace.uploads.retry(documentId);

  expect(app.server.getRecord('documents', documentId).status).toBe('converting');
  expect(listUploadedPartIndexes(app)).toEqual([0]);
});

test('deletes the document and the file when a transfer is cancelled', async () => {
  const app = await signInManager();
  app.faults.hang('files.upload');
  const documentId = await startUpload(app);

  await app.workspace.uploads.cancel(documentId);
  await runBackgroundWork();

  expect(app.server.getRecord('documents', documentId)).toBeNull();
  expect(app.listStoredFiles('uploads')).toEqual([]);
});

test('sends an offline cancellation when the connection returns', async () => {
  const app = await signInManager();
  const documentId = await startUpload(app);
  app.device.setConnected(false);

  await app.workspace.uploads.cancel(documentId);
  expect(findDocument(app, documentId)).toBeUndefined();
  app.device.setConnected(true);
  await runBackgroundWork();

  expect(app.server.getRecord('documents', documentId)).toBeNull();
});

test('leaves no document when the cancellation arrives before beginUpload', async () => {
  const app = await signInManager();
  const deliverRequest = app.faults.hang('backend.call beginUpload');
  const documentId = await startUpload(app);
  await app.workspace.uploads.cancel(documentId);
  await runBackgroundWork();

  deliverRequest();
  await runBackgroundWork();

  expect(app.server.getRecord('documents', documentId)).toBeNull();
});

test('keeps the previous job when its replacement cannot be imported', async () => {
  const app = await signInManager();
  app.device.setConnected(false);
  const documentId = await startUpload(app);
  app.faults.reject('files.importFile', 'storage-full');

  await expect(startUpload(app, { documentId })).rejects.toMatchObject({ code: 'storage-full' });

  expect(app.workspace.uploads.jobs.get(documentId)).toBeDefined();
});

test('sends a replacement that starts while the previous job is finishing', async () => {
  const app = await signInManager();
  const completeSave = app.faults.hang('files.writeText');
  const documentId = await startUpload(app);

  await startUpload(app, { documentId, sizeBytes: 200 });
  completeSave();
  await runBackgroundWork();

  expect(app.server.getRecord('documents', documentId)).toMatchObject({
    sizeBytes: 200,
    status: 'converting',
  });
});
