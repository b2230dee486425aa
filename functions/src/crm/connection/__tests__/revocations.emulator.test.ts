import { connectOrganisation } from '@deckroam/dev/salesforce/connect-organisation';
import { beforeEach, expect, test } from 'vitest';

import { connectTestSalesforce } from '../../../../test-support/test-salesforce';
import { createTestServer } from '../../../../test-support/test-server';
import { getConnections, getRevocations } from '../connection-records';
import { maintainCrmConnections } from '../maintain-connections';
import { REVOCATION_RETRY_PERIOD_MS } from '../revocations';

let server, salesforce;
beforeEach(async () => {
  server = await createTestServer();
  salesforce = await connectTestSalesforce(server);
});

function disconnectWithFault(fault) {
  salesforce.failNextRequest('/revoke', fault);
  return server.call(server.admin, 'disconnectCrm', {});
}

async function countRevocations() {
  const { docs } = await getRevocations(server.context).get();
  return docs.filter((snapshot) => snapshot.data().orgId === server.organisation.id).length;
}

test.each(['maintenance', 'lost-request'])('a revocation is retried after %s', async (fault) => {
  await disconnectWithFault(fault);
  expect(salesforce.countGrants()).toBe(1);

  await maintainCrmConnections(server.context);

  expect(salesforce.countGrants()).toBe(0);
  expect(await countRevocations()).toBe(0);
});

test('a revocation whose retry fails is kept', async () => {
  await disconnectWithFault('maintenance');
  salesforce.failNextRequest('/revoke', 'maintenance');

  await maintainCrmConnections(server.context);

  expect(await countRevocations()).toBe(1);
});

test('a token that Salesforce reports as invalid is not kept', async () => {
  await disconnectWithFault({ status: 400, body: { error: 'unsupported_token_type' } });

  expect(await countRevocations()).toBe(0);
});

test('a token is deleted at the end of the retry period', async () => {
  await disconnectWithFault('maintenance');
  salesforce.failNextRequest('/revoke', 'maintenance');
  server.clock.now += REVOCATION_RETRY_PERIOD_MS;

  await maintainCrmConnections(server.context);

  expect(await countRevocations()).toBe(0);
});

test('a retry revokes only the grant that preceded a reconnection', async () => {
  await disconnectWithFault('maintenance');
  await connectOrganisation(server.context, server.admin);

  await maintainCrmConnections(server.context);

  expect(salesforce.countGrants()).toBe(1);
});

test('a retry leaves a token that the connection uses again', async () => {
  const reference = getConnections(server.context).doc(server.organisation.id);
  const connection = (await reference.get()).data();
  await disconnectWithFault('maintenance');
  await reference.set(connection);

  await maintainCrmConnections(server.context);

  expect(salesforce.countGrants()).toBe(1);
});
