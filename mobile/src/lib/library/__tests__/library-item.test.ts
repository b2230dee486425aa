import { expect, test } from 'vitest';

import { listLibraryItems } from '../library-item';

const document = { id: 'a', title: 'Price list', status: 'ready', upload: null, updatedAt: 1 };
const job = { documentId: 'a', title: 'Price list', errorCode: null, createdAt: 2 };

function listItems({ documents = [], jobs = [], isConnected = true }) {
  return listLibraryItems({ documents, jobs, userId: 'manager', isConnected });
}

test('lists a job that the server has no record of as the user’s upload', () => {
  expect(listItems({ jobs: [job] })).toMatchObject([
    { id: 'a', ownerId: 'manager', state: { status: 'uploading' } },
  ]);
});

test('prefers a job to the failed record of the same document', () => {
  const items = listItems({ documents: [{ ...document, status: 'failed' }], jobs: [job] });

  expect(items.map(({ state }) => state.status)).toEqual(['uploading']);
});

test('lists the newest item first', () => {
  const items = listItems({ documents: [document], jobs: [{ ...job, documentId: 'b' }] });

  expect(items.map(({ id }) => id)).toEqual(['b', 'a']);
});

test('marks an uploading record without a job as uploading elsewhere', () => {
  const [item] = listItems({ documents: [{ ...document, status: 'uploading' }] });

  expect(item.state.status).toBe('uploading-elsewhere');
});

test.each([
  { errorCode: 'unavailable', isConnected: false, status: 'paused' },
  { errorCode: 'unavailable', isConnected: true, status: 'failed' },
  { errorCode: 'media-refused', isConnected: false, status: 'failed' },
])('a job with $errorCode is $status when isConnected is $isConnected', (example) => {
  const { errorCode, isConnected, status } = example;

  const [item] = listItems({ jobs: [{ ...job, errorCode }], isConnected });

  expect(item.state.status).toBe(status);
});

test('keeps a document with content ready while a job replaces its file', () => {
  const [item] = listItems({ documents: [{ ...document, content: {} }], jobs: [job] });

  expect(item.state).toMatchObject({ status: 'ready', replacement: { status: 'uploading' } });
});

test.each([
  ['manager', { status: 'failed' }],
  ['colleague', null],
])('the failed replacement of a document of %s is %j', (createdBy, replacement) => {
  const documents = [{ ...document, content: {}, status: 'failed', createdBy }];

  expect(listItems({ documents })[0].state).toMatchObject({ status: 'ready', replacement });
});
