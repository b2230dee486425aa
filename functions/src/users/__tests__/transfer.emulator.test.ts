import { beforeEach, expect, test } from 'vitest';

import { inviteUser, listAuditEvents } from '../../../test-support/administration';
import { createPublishInput, createSlide } from '../../../test-support/content';
import { createShareScenario, requestAsBrowser } from '../../../test-support/share-scenario';
import { createId, createTestServer, matchFailure } from '../../../test-support/test-server';
import { TRANSFER_PAGE_SIZES } from '../transfer-content';

let scenario;
let server;
let recipient;
beforeEach(async () => {
  scenario = await createShareScenario();
  server = scenario.server;
  recipient = await server.addUser({ role: 'manager', displayName: 'Demo Recipient' });
});

async function transferAll(toUserId = recipient.id) {
  const input = { fromUserId: server.manager.id, toUserId };
  let result;
  do result = await server.call(server.admin, 'transferContent', input);
  while (!result.isComplete);
}

function transferLink(toUserId = recipient.id) {
  return server.call(server.admin, 'transferItem', {
    kind: 'link',
    id: scenario.send.id,
    toUserId,
  });
}

function addDraft(id) {
  const { content } = createPublishInput(id, [createSlide(scenario.document.id, 0)]);
  const { orgId, id: createdBy } = server.manager;
  return server.context.firestore
    .collection('presentationDrafts')
    .doc(id)
    .set({ ...content, id, orgId, createdBy, updatedAt: 1 });
}

async function listDrafts({ id }) {
  const drafts = server.context.firestore.collection('presentationDrafts');
  return (await drafts.where('createdBy', '==', id).get()).docs.map((draft) => draft.data());
}

test('moves documents, and presentations with their drafts', async () => {
  const { document, presentation } = scenario;
  await addDraft(presentation.id);

  await transferAll();

  const records = [
    await server.getRecord('documents', document.id),
    await server.getRecord('presentations', presentation.id),
    await server.getRecord('presentationDrafts', presentation.id),
  ];
  expect(records.map(({ createdBy }) => createdBy)).toEqual(records.map(() => recipient.id));
});

test('the recipient can publish an unpublished draft', async () => {
  await addDraft(createId(server.manager));
  await transferAll();
  const [draft] = await listDrafts(recipient);

  const { presentation } = await server.call(
    recipient,
    'publishPresentation',
    createPublishInput(draft.id, draft.slides),
  );

  expect(presentation.createdBy).toBe(recipient.id);
});

test('moves more records than one page holds', async () => {
  const draftCount = TRANSFER_PAGE_SIZES.presentationDrafts + 1;
  for (let index = 0; index < draftCount; index++) await addDraft(createId(server.manager));

  await transferAll();

  expect(await listDrafts(recipient)).toHaveLength(draftCount);
});

test('records one audit event for all pages and a repeat', async () => {
  await transferAll();
  await transferAll();

  const events = await listAuditEvents(server);
  expect(events.filter(({ action }) => action === 'content-transferred')).toHaveLength(1);
});

test('a link keeps its sender for reports', async () => {
  await transferAll();

  expect(await scenario.getSend()).toMatchObject({
    userId: server.manager.id,
    ownerId: recipient.id,
  });
});

test('the viewer offers a reply to the new owner', async () => {
  await transferLink();

  expect((await requestAsBrowser(scenario.urls.viewer)).text).toContain(
    'mailto:' + recipient.email,
  );
});

test('a rep who receives a link can revoke it', async () => {
  const rep = await server.addUser({ role: 'rep' });
  await transferLink(rep.id);

  await server.call(rep, 'revokeEmailLink', { sendId: scenario.send.id });

  expect((await scenario.getSend()).linkRevokedAt).toBe(server.clock.now);
});

test('the sender can no longer revoke a transferred link', async () => {
  await transferLink();

  await expect(
    server.call(server.manager, 'revokeEmailLink', { sendId: scenario.send.id }),
  ).rejects.toMatchObject(matchFailure('not-owner'));
});

test.each([
  ['a rep', () => server.addUser({ role: 'rep' }), 'transfer-recipient-role'],
  [
    'a deactivated user',
    () => server.addUser({ role: 'manager', active: false }),
    'transfer-recipient-inactive',
  ],
  ['an invited user', () => inviteUser(server, { role: 'manager' }), 'transfer-recipient-inactive'],
  ['another organisation', async () => (await createTestServer()).admin, 'not-found'],
])('refuses to give content to %s', async (_name, createRecipient, code) => {
  await expect(transferAll((await createRecipient()).id)).rejects.toMatchObject(matchFailure(code));
});

test('another organisation cannot take an item', async () => {
  const { admin } = await createTestServer();
  const input = { kind: 'document', id: scenario.document.id, toUserId: admin.id };

  await expect(server.call(admin, 'transferItem', input)).rejects.toMatchObject(
    matchFailure('not-found'),
  );
});
