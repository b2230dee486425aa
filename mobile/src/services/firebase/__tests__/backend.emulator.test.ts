import { randomUUID } from 'node:crypto';

import { getPorts, HOST, PROJECT_ID } from '@deckroam/dev/ports';
import { createDraftsQuery, createPresentationsQuery } from '@deckroam/domain';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, doc, getFirestore, setDoc } from 'firebase/firestore/lite';

import { BASE_PORT, openEmulatorBackend } from '../../../../test-support/emulator-backend';

let backend;
let closeBackend;
let user;

/** The emulator's `owner` token bypasses the rules. Calls can overlap, so each has its own app. */
async function storeUser(record) {
  const app = initializeApp({ projectId: PROJECT_ID }, randomUUID());
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, HOST, getPorts(BASE_PORT).firestore, {
    mockUserToken: 'owner',
  });
  await setDoc(doc(firestore, 'users', record.id), record);
  await deleteApp(app);
}

async function signInAs(role) {
  user = {
    id: randomUUID(),
    orgId: randomUUID(),
    email: `${randomUUID()}@example.com`,
    displayName: 'Demo User',
    role,
    teamIds: ['team-1'],
    active: true,
    invitedAt: null,
    deactivatedAt: null,
    deletedAt: null,
  };
  await storeUser(user);
  // The Auth emulator accepts plain JSON as a custom token.
  await backend.signIn(JSON.stringify({ uid: user.id, claims: { orgId: user.orgId, role } }));
}

function createDraft(suffix) {
  return {
    id: `${user.id}_${suffix}`,
    orgId: user.orgId,
    createdBy: user.id,
    updatedAt: 1,
    title: 'Draft',
    tags: [],
    slides: [],
    personalFields: [],
    expiresAt: null,
  };
}

beforeEach(() => {
  ({ backend, close: closeBackend } = openEmulatorBackend());
});

afterEach(() => closeBackend());

test('reads back a written record', async () => {
  await signInAs('manager');
  const draft = createDraft('a');

  await backend.setRecord('presentationDrafts', draft);

  expect(await backend.getRecord('presentationDrafts', draft.id)).toEqual(draft);
});

test('reads a deleted record as null', async () => {
  await signInAs('manager');
  const draft = createDraft('a');
  await backend.setRecord('presentationDrafts', draft);

  await backend.deleteRecord('presentationDrafts', draft.id);

  expect(await backend.getRecord('presentationDrafts', draft.id)).toBeNull();
});

test('pages a query by id', async () => {
  await signInAs('manager');
  const drafts = ['a', 'b', 'c'].map(createDraft);
  for (const draft of drafts) await backend.setRecord('presentationDrafts', draft);

  const page = await backend.queryRecords(createDraftsQuery(user), { limit: 1, after: drafts[0] });

  expect(page).toEqual([drafts[1]]);
});

test('builds an assignment query that the rules accept', async () => {
  await signInAs('rep');

  expect(await backend.queryRecords(createPresentationsQuery(user), { limit: 10 })).toEqual([]);
});

test('reports a write that the rules refuse', async () => {
  await signInAs('rep');

  await expect(backend.setRecord('users', { ...user, role: 'admin' })).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test('reports a change to a watched record', async () => {
  await signInAs('rep');
  const displayNames = [];

  await new Promise((resolve, reject) => {
    function renameOnce(record) {
      if (displayNames.push(record.displayName) === 2) resolve();
      else storeUser({ ...user, displayName: 'Renamed' }).catch(reject);
    }
    backend.watchRecord('users', user.id, renameOnce, reject);
  });

  expect(displayNames).toEqual(['Demo User', 'Renamed']);
});

test('reports a watch that the rules refuse', async () => {
  await signInAs('rep');

  const error = await new Promise((resolve, reject) => {
    backend.watchRecord('organisations', 'other-organisation', reject, resolve);
  });

  expect(error).toMatchObject({ code: 'permission-denied' });
});

test('reports the first records of a watched query after each change', async () => {
  await signInAs('manager');
  await backend.setRecord('presentationDrafts', createDraft('b'));
  const pages = [];

  await new Promise((resolve, reject) => {
    function createOnce(drafts) {
      if (pages.push(drafts.map(({ id }) => id)) === 2) resolve();
      else backend.setRecord('presentationDrafts', createDraft('a')).catch(reject);
    }
    backend.watchQuery(createDraftsQuery(user), 1, createOnce, reject);
  });

  expect(pages).toEqual([[`${user.id}_b`], [`${user.id}_a`]]);
});
