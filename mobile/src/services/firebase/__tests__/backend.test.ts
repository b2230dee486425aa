import { createSessionsQuery, HOUR_MS } from '@deckroam/domain';
import { deleteApp, getApps } from 'firebase/app';

import { createAuthPersistence } from '../auth-persistence';
import { createFirebaseBackend } from '../backend';
import { createFirebaseClients } from '../clients';

// These tests run the real SDKs, and replace only `fetch`. Auth captures it during import.
jest.mock('firebase/auth', () => {
  globalThis.fetch = jest.fn();
  return jest.requireActual('firebase/auth');
});

// Auth leaves its request timer running when a connection fails.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

const TEAM = { id: 'team-1', orgId: 'org-1', name: 'North' };
const UPLOAD_KEY = { documentId: 'document-1', uploadId: 'upload-1' };

let storedValues;
let answerAuthRequest;
let answerDataRequest;

function createIdToken() {
  const issuedAt = Math.floor(Date.now() / 1000);
  const times = { auth_time: issuedAt, iat: issuedAt, exp: issuedAt + 3600 };
  const claims = { ...times, orgId: 'org-1', role: 'rep' };
  return `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;
}

function acceptAuthRequest() {
  const users = [{ localId: 'user-1' }];
  const refreshFields = {
    access_token: createIdToken(),
    refresh_token: 'refresh',
    expires_in: '3600',
  };
  return Response.json({
    idToken: createIdToken(),
    refreshToken: 'refresh',
    users,
    ...refreshFields,
  });
}

function failConnection() {
  throw new TypeError('Network request failed');
}

function answerWithHtml(status) {
  return () => new Response('<html>Join this network</html>', { status });
}

function answerWithError(status, error) {
  return () => Response.json({ error }, { status });
}

async function deleteApps() {
  await Promise.all(getApps().map(deleteApp));
}

async function startBackend() {
  await deleteApps();
  const persistence = createAuthPersistence({
    getItem: async (key) => storedValues.get(key) ?? null,
    setItem: async (key, value) => void storedValues.set(key, value),
    removeItem: async (key) => void storedValues.delete(key),
  });
  const options = { projectId: 'demo-test', apiKey: 'key' };
  return createFirebaseBackend(createFirebaseClients(options, persistence));
}

async function startSignedInBackend() {
  const backend = await startBackend();
  await backend.signIn('custom-token');
  return backend;
}

function expireIdToken() {
  jest.setSystemTime(Date.now() + 2 * HOUR_MS);
}

beforeEach(() => {
  storedValues = new Map();
  answerAuthRequest = acceptAuthRequest;
  answerDataRequest = jest.fn(() => Response.json({ result: {} }));
  fetch.mockImplementation(async (url, init) =>
    /identitytoolkit|securetoken/.test(url) ? answerAuthRequest() : answerDataRequest(url, init),
  );
});

afterEach(deleteApps);

describe('auth', () => {
  test('restores the claims from the secure store while offline', async () => {
    await startSignedInBackend();
    answerAuthRequest = failConnection;

    const backend = await startBackend();

    expect(await backend.getClaims()).toEqual({ userId: 'user-1', orgId: 'org-1', role: 'rep' });
  });

  test('signs out while offline', async () => {
    const backend = await startSignedInBackend();
    answerAuthRequest = failConnection;

    await backend.signOut();

    expect(await backend.getClaims()).toBeNull();
    expect(storedValues.size).toBe(0);
  });

  test.each([
    ['unavailable', 'a connection failure', failConnection],
    ['unavailable', 'a captive portal', answerWithHtml(200)],
    ['unavailable', 'an exhausted quota', answerWithError(400, { message: 'QUOTA_EXCEEDED' })],
    ['unauthenticated', 'a bad token', answerWithError(400, { message: 'INVALID_CUSTOM_TOKEN' })],
  ])('sign-in reports %s for %s', async (code, _cause, answer) => {
    const backend = await startBackend();
    answerAuthRequest = answer;

    await expect(backend.signIn('custom-token')).rejects.toMatchObject({ code });
  });
});

describe.each([
  ['a callable', (backend) => backend.call('cancelUpload', UPLOAD_KEY)],
  ['a write', (backend) => backend.setRecord('teams', TEAM)],
])('%s', (_kind, sendRequest) => {
  test('carries the token of a stored user that is still loading', async () => {
    await startSignedInBackend();

    await sendRequest(await startBackend());

    const [, { headers }] = answerDataRequest.mock.calls[0];
    expect(headers.Authorization).toMatch(/^Bearer header\./);
  });

  test('is refused when no user is signed in', async () => {
    const backend = await startBackend();

    await expect(sendRequest(backend)).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('is not sent when the token cannot be refreshed', async () => {
    const backend = await startSignedInBackend();
    expireIdToken();
    answerAuthRequest = failConnection;

    await expect(sendRequest(backend)).rejects.toMatchObject({ code: 'unavailable' });
    expect(answerDataRequest).not.toHaveBeenCalled();
  });

  test('reports unauthenticated when the refresh token has expired', async () => {
    const backend = await startSignedInBackend();
    expireIdToken();
    answerAuthRequest = answerWithError(400, { message: 'TOKEN_EXPIRED' });

    await expect(sendRequest(backend)).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test.each([
    ['a connection failure', failConnection],
    ['a captive portal', answerWithHtml(200)],
    ['a proxy that answers 403', answerWithHtml(403)],
    ['a server error', answerWithError(500, { status: 'INTERNAL' })],
    ['an exhausted quota', answerWithError(429, { status: 'RESOURCE_EXHAUSTED' })],
  ])('reports unavailable for %s', async (_cause, answer) => {
    const backend = await startSignedInBackend();
    answerDataRequest = answer;

    await expect(sendRequest(backend)).rejects.toMatchObject({ code: 'unavailable' });
  });
});

describe('call', () => {
  test('requests a sign-in code without a user', async () => {
    const backend = await startBackend();

    await backend.call('requestSignInCode', { email: 'rep@example.com' });

    const [url, { body }] = answerDataRequest.mock.calls[0];
    expect(url).toMatch(/\/deckroam-call$/);
    expect(JSON.parse(body).data.name).toBe('requestSignInCode');
  });

  test.each([
    ['not-owner', 'not-owner'],
    ['code-of-a-newer-server', 'internal'],
  ])('reports the details code %s as %s', async (serverCode, code) => {
    const backend = await startSignedInBackend();
    answerDataRequest = answerWithError(403, { details: { code: serverCode } });

    await expect(backend.call('cancelUpload', UPLOAD_KEY)).rejects.toMatchObject({ code });
  });

  test('rejects an output that does not match its schema', async () => {
    const backend = await startSignedInBackend();

    await expect(backend.call('exchangeToken', {})).rejects.toMatchObject({ code: 'internal' });
  });
});

describe('records', () => {
  test.each([
    [403, 'permission-denied'],
    [401, 'unauthenticated'],
    [400, 'invalid-input'],
  ])('reports status %i of a write as %s', async (status, code) => {
    const backend = await startSignedInBackend();
    answerDataRequest = answerWithError(status, { message: 'Refused' });

    await expect(backend.setRecord('teams', TEAM)).rejects.toMatchObject({ code });
  });

  test('repeats a write with a new token after status 401', async () => {
    const backend = await startSignedInBackend();
    answerDataRequest.mockImplementationOnce(answerWithError(401, { message: 'Expired' }));

    await backend.setRecord('teams', TEAM);

    expect(answerDataRequest).toHaveBeenCalledTimes(2);
  });

  test('rejects a query while offline instead of resolving empty', async () => {
    const backend = await startSignedInBackend();
    answerDataRequest = failConnection;

    const result = backend.queryRecords({ collection: 'teams', allOf: [] }, { limit: 10 });

    await expect(result).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('continues an ordered query after the last record and its id', async () => {
    const backend = await startSignedInBackend();
    answerDataRequest.mockReturnValue(Response.json([]));

    await backend.queryRecords(createSessionsQuery({ id: 'user-1', orgId: 'org-1' }), {
      limit: 10,
      after: { id: 'session-1', startedAt: 5 },
    });

    expect(JSON.parse(answerDataRequest.mock.calls[0][1].body).structuredQuery).toMatchObject({
      orderBy: [
        { field: { fieldPath: 'startedAt' }, direction: 'DESCENDING' },
        { field: { fieldPath: '__name__' }, direction: 'DESCENDING' },
      ],
      startAt: {
        before: false,
        values: [{ integerValue: '5' }, { referenceValue: expect.stringMatching(/session-1$/) }],
      },
      limit: 10,
    });
  });
});
