import { DAY_MS } from '@deckroam/domain';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { connectTestSalesforce, startTestSalesforce } from '../../../test-support/test-salesforce';
import { createTestServer } from '../../../test-support/test-server';
import { getConnections } from '../connection/connection-records';
import { maintainCrmConnections } from '../connection/maintain-connections';
import { requestSalesforce } from '../salesforce-client';

let server, salesforce, orgId, resolveUrl;
beforeEach(async () => {
  server = await createTestServer();
  salesforce = await connectTestSalesforce(server);
  orgId = server.organisation.id;
  resolveUrl = vi.spyOn(server.context, 'resolveSalesforceUrl');
});

const queryUsers = () =>
  requestSalesforce(server.context, orgId, {
    method: 'GET',
    path: '/query?q=SELECT+Id+FROM+User+WHERE+IsActive+=+true',
  });

const countRefreshes = () => resolveUrl.mock.calls.filter(([url]) => url.endsWith('/token')).length;
const getStatus = async () => (await server.call(server.admin, 'getCrmConnection', {})).status;
const getConnectionReference = () => getConnections(server.context).doc(orgId);
const createApiError = (status, errorCode) => ({
  status,
  body: [{ errorCode, message: 'Detail' }],
});

test('returns the JSON body without a refresh', async () => {
  expect(await queryUsers()).toHaveProperty('records');
  expect(countRefreshes()).toBe(0);
});

test('refuses an organisation that is not connected', async () => {
  await server.call(server.admin, 'disconnectCrm', {});

  await expect(queryUsers()).rejects.toMatchObject({ code: 'crm-not-connected' });
});

test.each([
  [
    createApiError(403, 'REQUEST_LIMIT_EXCEEDED'),
    { code: 'crm-limit-reached', isOutcomeUnknown: false },
  ],
  ['maintenance', { code: 'crm-unavailable', isOutcomeUnknown: true }],
  ['lost-response', { code: 'crm-unavailable', isOutcomeUnknown: true }],
  [createApiError(400, 'UNABLE_TO_LOCK_ROW'), { code: 'crm-unavailable', isOutcomeUnknown: false }],
  [
    createApiError(400, 'INVALID_FIELD'),
    { code: 'crm-refused', errorCode: 'INVALID_FIELD', salesforceMessage: 'Detail' },
  ],
])('classifies the fault %j', async (fault, expected) => {
  salesforce.failNextRequest('/query', fault);

  await expect(queryUsers()).rejects.toMatchObject(expected);
});

test('refreshes only once when the 401 repeats', async () => {
  salesforce.failNextRequest('/query', createApiError(401, 'INVALID_SESSION_ID'));
  salesforce.failNextRequest('/query', createApiError(401, 'INVALID_SESSION_ID'));

  await expect(queryUsers()).rejects.toMatchObject({ code: 'crm-unavailable' });
  expect(countRefreshes()).toBe(1);
});

test('a connection survives a restart of the stand-in', async () => {
  await startTestSalesforce(server);

  expect(await queryUsers()).toHaveProperty('records');
});

describe('with an expired session', () => {
  beforeEach(() => {
    salesforce.expireSessions();
  });

  test('20 concurrent calls share one refresh', async () => {
    await Promise.all(Array.from({ length: 20 }, queryUsers));

    expect(countRefreshes()).toBe(1);
  });

  test('stores the rotated token for the next refresh', async () => {
    await queryUsers();
    salesforce.expireSessions();

    expect(await queryUsers()).toHaveProperty('records');
  });

  test('waits for a refresh that takes 30 seconds', async () => {
    const timeout = vi.spyOn(AbortSignal, 'timeout').mockImplementation((timeoutMs) => {
      const durationMs = resolveUrl.mock.lastCall[0].endsWith('/token') ? 30_000 : 0;
      return durationMs > timeoutMs ? AbortSignal.abort() : new AbortController().signal;
    });
    onTestFinished(() => timeout.mockRestore());

    expect(await queryUsers()).toHaveProperty('records');
  });

  test('takes over an expired lease', async () => {
    await getConnectionReference().update({ leaseExpiresAt: server.clock.now - 1 });

    expect(await queryUsers()).toHaveProperty('records');
  });

  test.each([
    'maintenance',
    'lost-request',
    { status: 400, body: { error: 'rate_limit_exceeded' } },
  ])('recovers after the refresh fault %j', async (fault) => {
    salesforce.failNextRequest('/token', fault);

    await expect(queryUsers()).rejects.toMatchObject({
      code: 'crm-unavailable',
      isOutcomeUnknown: false,
    });
    expect(await queryUsers()).toHaveProperty('records');
  });

  test('needs reconnection after a lost response to a rotating refresh', async () => {
    salesforce.failNextRequest('/token', 'lost-response');

    await expect(queryUsers()).rejects.toMatchObject({ code: 'crm-unavailable' });
    await expect(queryUsers()).rejects.toMatchObject({ code: 'crm-reconnect-needed' });
  });
});

describe('after invalid_grant', () => {
  beforeEach(async () => {
    salesforce.revokeGrants();
    await expect(queryUsers()).rejects.toMatchObject({ code: 'crm-reconnect-needed' });
  });

  test('the administrator sees that reconnection is needed', async () => {
    expect(await getStatus()).toBe('reconnect-needed');
  });

  test('crmConnected stays true', async () => {
    expect((await server.getRecord('organisations', orgId)).crmConnected).toBe(true);
  });

  test('a later call sends no request', async () => {
    resolveUrl.mockClear();

    await expect(queryUsers()).rejects.toMatchObject({ code: 'crm-reconnect-needed' });
    expect(resolveUrl).not.toHaveBeenCalled();
  });
});

test.each([
  [6, false],
  [7, true],
])('after %i idle days, a scheduled refresh is %s', async (dayCount, expected) => {
  server.clock.now += dayCount * DAY_MS;
  // The schedule covers every organisation, so the other tests' connections are removed.
  const references = await getConnections(server.context).listDocuments();
  await Promise.all(references.filter(({ id }) => id !== orgId).map((other) => other.delete()));

  await maintainCrmConnections(server.context);

  expect((await getConnectionReference().get()).get('refreshedAt') === server.clock.now).toBe(
    expected,
  );
});
