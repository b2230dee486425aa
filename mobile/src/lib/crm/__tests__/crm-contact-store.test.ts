import { expect, test } from 'vitest';

import { runSyncPass, signInRep } from '@/lib/__tests__/fixtures';

import { connectCrm } from '../../../../test-support/crm-builders';
import { CRM_CONTACTS } from '../../../../test-support/fake-crm-logging';
import { findMeetingContact, MAX_STORED_CONTACT_COUNT, searchContacts } from '../crm-contact-store';

const [CONTACT, OTHER_CONTACT] = CRM_CONTACTS;

async function storeContact() {
  const app = await signInRep();
  connectCrm(app.server);
  await runSyncPass(app.workspace);
  await app.workspace.crmContacts.addContact(CONTACT);
  return { ...app, store: app.workspace.crmContacts };
}

test('a used contact is available after an offline restart', async () => {
  const { device, restart } = await storeContact();
  device.setConnected(false);

  const { workspace } = await restart();

  expect(workspace.crmContacts.getUsedContacts().contacts).toEqual([CONTACT]);
});

test('drops the least recently used contact at the limit', async () => {
  const { store } = await storeContact();

  for (let index = 0; index < MAX_STORED_CONTACT_COUNT; index++) {
    await store.addContact({ ...OTHER_CONTACT, id: String(index) });
  }

  expect(store.getUsedContacts().contacts).toHaveLength(MAX_STORED_CONTACT_COUNT);
  expect(store.getUsedContacts().contacts).not.toContainEqual(CONTACT);
});

test('offers no contact of another Salesforce instance', async () => {
  const { server, workspace, store } = await storeContact();

  connectCrm(server, 'other');
  await runSyncPass(workspace);

  expect(store.getUsedContacts().contacts).toEqual([]);
});

test('the contacts are deleted with the organisation’s content', async () => {
  const { workspace, device } = await storeContact();

  await workspace.deleteContent();

  const { keyValueStore } = device.startProcess();
  const text = await keyValueStore.getItem(workspace.context.getPath('crm-contacts'));
  expect(text).not.toContain(CONTACT.name);
});

test('a contact that is chosen after the meeting replaces the Session’s', async () => {
  const { store } = await storeContact();
  const session = { id: 'session', contactRef: `crm:${CONTACT.id}` };
  expect(findMeetingContact(store.getUsedContacts(), session)).toEqual(CONTACT);

  await store.addContact(OTHER_CONTACT, session.id);

  expect(findMeetingContact(store.getUsedContacts(), session)).toEqual(OTHER_CONTACT);
});

test.each([
  ["O'Brien", "Demo O'Brien"],
  ['a+b@example.com', 'Demo Plus'],
  ['FOODS', 'Sample Client'],
])('searching used contacts for %s finds %s', (query, name) => {
  expect(searchContacts(CRM_CONTACTS, query)).toMatchObject([{ name }]);
});
