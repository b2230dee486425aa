import { DAY_MS } from '@deckroam/domain';
import { beforeEach, expect, test } from 'vitest';

import { connectTestSalesforce } from '../../../../test-support/test-salesforce';
import { createTestServer, matchFailure } from '../../../../test-support/test-server';
import { OPERATIONS_PER_DAY, OPERATIONS_PER_MINUTE } from '../../user-quota';

let server;
let salesforce;
beforeEach(async () => {
  server = await createTestServer();
  salesforce = await connectTestSalesforce(server);
});

async function searchContacts(query, caller = server.manager) {
  return (await server.call(caller, 'searchCrmContacts', { query })).contacts;
}

async function findNamesByEmail(email) {
  const { contacts } = await server.call(server.manager, 'findCrmContactsByEmail', { email });
  return contacts.map(({ name }) => name);
}

async function setQuota(counts) {
  await searchContacts('Demo');
  await server.context.firestore.doc(`crmQuotas/${server.manager.id}`).update(counts);
}

test.each([
  ["O'Brien", ["Demo O'Brien"]],
  ['O’B', ["Demo O'Brien"]],
  ['a+b@example.com', ['Demo Plus']],
  ['a+b', ['Demo Plus']],
  ['Gérant', ['Demo Gérant']],
  ['Ge\u0301rant', ['Demo Gérant']],
  ['sam buy', ['Sample Buyer']],
  ['Co-Founder', ['Demo Co-Founder']],
  ['Example & Sons', ['Demo Owner', 'Demo Partner']],
  ['Plus\\', ['Demo Plus']],
  ['Owner OR Partner', []],
  ['Nobody', []],
  ['\\\\', []],
  ['%%', []],
  ['__', []],
  ['**', []],
  ['a\nb', []],
  ['\ud800\ud800', []],
  ["x' OR Email LIKE '%@", []],
])('a search for %j finds %j', async (query, expectedNames) => {
  expect((await searchContacts(query)).map(({ name }) => name)).toEqual(expectedNames);
});

test('a match in the index does not hide the other contacts of a company', async () => {
  const [client, buyer] = salesforce.data.records.Contact;
  Object.assign(client, { Name: 'Sample Acme', 'Account.Name': 'Acme' });
  Object.assign(buyer, { 'Account.Name': 'Acme' });

  expect(await searchContacts('Acme')).toMatchObject([{ id: client.Id }, { id: buyer.Id }]);
});

test('one character finds nothing and makes no request', async () => {
  expect(await searchContacts(' D ')).toEqual([]);
  expect(salesforce.data.apiRequestCount).toBe(0);
});

test.each([
  ['Buyer', { name: 'Sample Buyer', company: 'Example Stores', email: 'buyer@example.com' }],
  ['Caretaker', { email: null }],
  ['Consultant', { company: '' }],
])('the contact %s has %j', async (query, fields) => {
  expect(await searchContacts(query)).toMatchObject([fields]);
});

test.each([
  ['Client@Example.com', ['Sample Client']],
  ['a+b@example.com', ['Demo Plus']],
  ["o'brien@example.com", ["Demo O'Brien"]],
  ['site_manager@example.com', ['Demo Site Manager']],
  ['office@example.com', ['Demo Owner', 'Demo Partner']],
  ['nobody@example.com', []],
])('the address %s matches %j', async (email, expectedNames) => {
  expect(await findNamesByEmail(email)).toEqual(expectedNames);
});

test('reports the API limit', async () => {
  salesforce.data.faults.isApiLimitReached = true;

  await expect(searchContacts('Demo')).rejects.toMatchObject(matchFailure('crm-limit-reached'));
});

test('refuses an organisation that is not connected', async () => {
  await server.call(server.admin, 'disconnectCrm', {});

  await expect(searchContacts('Demo')).rejects.toMatchObject(matchFailure('crm-not-connected'));
});

test.each([
  [{ minuteCount: OPERATIONS_PER_MINUTE - 1 }, 60_000],
  [{ dayCount: OPERATIONS_PER_DAY - 1 }, DAY_MS],
])('after %j, a user has one search until %i ms later', async (counts, windowMs) => {
  await setQuota(counts);

  expect(await searchContacts('Buyer')).toHaveLength(1);
  await expect(searchContacts('Buyer')).rejects.toMatchObject(matchFailure('crm-user-limit'));
  server.clock.now += windowMs;
  expect(await searchContacts('Buyer')).toHaveLength(1);
});

test('one user’s quota does not limit another', async () => {
  await setQuota({ dayCount: OPERATIONS_PER_DAY });

  expect(await searchContacts('Buyer', server.admin)).toHaveLength(1);
});
