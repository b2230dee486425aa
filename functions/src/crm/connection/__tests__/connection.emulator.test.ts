import { submitConsent } from '@deckroam/dev/salesforce/connect-organisation';
import {
  BLOCKED_CLIENT_ID,
  DEMO_APP,
  DEMO_INSTANCE_URL,
  DEMO_USERNAME,
} from '@deckroam/dev/salesforce/demo-app';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { listAuditEvents } from '../../../../test-support/administration';
import { serveWebApp } from '../../../../test-support/shares';
import { startTestSalesforce } from '../../../../test-support/test-salesforce';
import { createTestServer, matchFailure } from '../../../../test-support/test-server';
import { requestSalesforce } from '../../salesforce-client';
import { getAuthorisations, getConnections } from '../connection-records';
import { maintainCrmConnections } from '../maintain-connections';

const TOKENS = { access_token: 'a', refresh_token: 'r', instance_url: DEMO_INSTANCE_URL };

let server, salesforce, orgId;
beforeEach(async () => {
  server = await createTestServer();
  salesforce = await startTestSalesforce(server);
  onTestFinished((await serveWebApp(server)).close);
  orgId = server.organisation.id;
});

const beginConnection = (settings = {}) =>
  server.call(server.admin, 'beginCrmConnection', { ...DEMO_APP, ...settings });

const authoriseApp = async (settings = {}, decision = 'allow') =>
  submitConsent((await beginConnection(settings)).authorisationUrl, decision);

const fetchPage = async (url) => (await fetch(url)).text();
const connectOrganisation = async (settings = {}) => fetchPage(await authoriseApp(settings));
const getConnection = () => server.call(server.admin, 'getCrmConnection', {});
const getOrganisation = () => server.getRecord('organisations', orgId);

test.each(['beginCrmConnection', 'getCrmConnection', 'disconnectCrm'])(
  '%s refuses a manager',
  async (name) => {
    await expect(server.call(server.manager, name, DEMO_APP)).rejects.toMatchObject(
      matchFailure('permission-denied'),
    );
  },
);

test.each([
  ['production', 'https://login.salesforce.com'],
  ['sandbox', 'https://test.salesforce.com'],
  ['my-domain', 'https://example.my.salesforce.com'],
])('authorises %s at %s with an S256 challenge', async (environment, origin) => {
  const resolveUrl = vi.spyOn(server.context, 'resolveSalesforceUrl');

  await beginConnection({ environment, myDomain: 'example.lightning.force.com/lightning' });

  const url = new URL(resolveUrl.mock.lastCall[0]);
  expect([url.origin, url.searchParams.get('code_challenge_method')]).toEqual([origin, 'S256']);
});

test('refuses a My Domain that is not a Salesforce host', async () => {
  await expect(
    beginConnection({ environment: 'my-domain', myDomain: 'example.com' }),
  ).rejects.toMatchObject(matchFailure('invalid-input'));
});

test('describes a connection without its secrets', async () => {
  await connectOrganisation();

  expect(await getConnection()).toEqual({
    status: 'connected',
    callbackUrl: `${server.context.publicUrl}/salesforce/callback`,
    account: {
      instanceUrl: DEMO_INSTANCE_URL,
      username: DEMO_USERNAME,
      clientId: DEMO_APP.clientId,
      loginUrl: 'https://login.salesforce.com',
      connectedAt: server.clock.now,
    },
  });
});

test('marks the organisation as connected', async () => {
  await connectOrganisation();

  expect(await getOrganisation()).toMatchObject({
    crmConnected: true,
    crmInstanceUrl: DEMO_INSTANCE_URL,
  });
});

test('records the connection in the audit log', async () => {
  await connectOrganisation();

  expect(await listAuditEvents(server)).toMatchObject([
    { action: 'crm-connected', actorId: server.admin.id, detail: new URL(DEMO_INSTANCE_URL).host },
  ]);
});

test('stores no secret or token as plain text', async () => {
  await connectOrganisation();
  await beginConnection();

  const connection = await getConnections(server.context).doc(orgId).get();
  const authorisation = await getAuthorisations(server.context).doc(orgId).get();

  expect([connection.exists, authorisation.exists]).toEqual([true, true]);
  expect(JSON.stringify([connection.data(), authorisation.data()])).not.toMatch(
    /demo-secret|access-|refresh-/,
  );
});

describe('the callback', () => {
  test('links back to the app', async () => {
    expect(await connectOrganisation()).toContain('href="deckroam://salesforce"');
  });

  test('reports a denial', async () => {
    expect(await fetchPage(await authoriseApp({}, 'deny'))).toContain('Access wasn’t allowed');
  });

  test.each([
    [{ clientSecret: 'wrong' }, 'didn’t accept the key and secret'],
    [{ clientId: BLOCKED_CLIENT_ID }, 'blocked this app'],
  ])('reports %j', async (settings, expected) => {
    expect(await connectOrganisation(settings)).toContain(expected);
  });

  test.each([
    ['maintenance', 'can’t be reached'],
    [{ status: 200, body: { ...TOKENS, instance_url: 'https://example.com' } }, 'refused'],
    [{ status: 200, body: { ...TOKENS, refresh_token: undefined } }, 'needs more access'],
    [{ status: 200, body: { ...TOKENS, scope: 'refresh_token' } }, 'needs more access'],
  ])('does not connect after the token response %j', async (fault, expected) => {
    salesforce.failNextRequest('/token', fault);

    expect(await connectOrganisation()).toContain(expected);
    expect((await getConnection()).status).toBe('disconnected');
  });

  test('accepts a state once', async () => {
    const url = await authoriseApp();
    await fetchPage(url);

    expect(await fetchPage(url)).toContain('was used or has expired');
  });

  test('refuses an expired state', async () => {
    const url = await authoriseApp();
    server.clock.now += 15 * 60_000;

    expect(await fetchPage(url)).toContain('was used or has expired');
  });

  test('keeps the flow open after a request with a wrong state', async () => {
    const url = await authoriseApp();
    await fetchPage(`${url.origin}${url.pathname}?state=${orgId}.wrong&code=a`);

    expect(await fetchPage(url)).toContain('Salesforce is connected');
  });

  test.each([{ role: 'manager' }, { active: false }])(
    'refuses an initiator with %j',
    async (change) => {
      const url = await authoriseApp();
      await server.updateRecord('users', server.admin.id, change);

      expect(await fetchPage(url)).toContain('Only an administrator can connect');
      expect((await getOrganisation()).crmConnected).toBe(false);
    },
  );
});

test('keeps a working connection after a failed reconnection', async () => {
  await connectOrganisation();

  await connectOrganisation({ clientSecret: 'wrong' });

  salesforce.expireSessions();
  const request = { method: 'GET', path: '/query?q=SELECT+Id+FROM+User+WHERE+IsActive+=+true' };
  expect(await requestSalesforce(server.context, orgId, request)).toHaveProperty('records');
});

test('revokes the previous grant on reconnection', async () => {
  await connectOrganisation();
  await connectOrganisation();

  expect(salesforce.countGrants()).toBe(1);
});

test('needs reconnection after the encryption secret changes', async () => {
  await connectOrganisation();
  server.context.crmEncryptionSecret = 'another';

  expect((await getConnection()).status).toBe('reconnect-needed');
});

test('deletes an abandoned flow', async () => {
  await beginConnection();
  server.clock.now += 15 * 60_000;

  await maintainCrmConnections(server.context);

  expect((await getAuthorisations(server.context).doc(orgId).get()).exists).toBe(false);
});

describe('disconnectCrm', () => {
  beforeEach(async () => {
    await connectOrganisation();
  });

  const disconnectOrganisation = () => server.call(server.admin, 'disconnectCrm', {});

  test('revokes the grant', async () => {
    await disconnectOrganisation();

    expect(salesforce.countGrants()).toBe(0);
  });

  test('deletes the credentials while Salesforce is down', async () => {
    salesforce.failNextRequest('/revoke', 'maintenance');

    await disconnectOrganisation();

    expect((await getConnections(server.context).doc(orgId).get()).exists).toBe(false);
    expect(await getOrganisation()).toMatchObject({ crmConnected: false, crmInstanceUrl: null });
  });

  test('voids an unfinished flow', async () => {
    const url = await authoriseApp();

    await disconnectOrganisation();

    expect(await fetchPage(url)).toContain('was used or has expired');
  });
});
