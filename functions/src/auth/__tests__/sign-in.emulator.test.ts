import {
  LATE_UPLOAD_PERIOD_MS,
  SIGN_IN_CODE_LIFETIME_MS,
  SIGN_IN_RESEND_INTERVAL_MS,
} from '@deckroam/domain';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { createEmail, createTestServer, matchFailure } from '../../../test-support/test-server';
import { MailError } from '../../email/mailer';
import { sendSignInCode } from '../send-sign-in-code';
import { SIGN_IN_LIMITS } from '../sign-in-limits';
import {
  getClientUsageReference,
  getSignInRequests,
  getSignInStateReference,
} from '../sign-in-records';

let server;
let email;
beforeEach(async () => {
  server = await createTestServer();
  email = server.manager.email;
});

async function listRequestIds() {
  const requests = await getSignInRequests(server.context).where('email', '==', email).get();
  return requests.docs.map((request) => request.id);
}

/** Requests a code and runs the trigger. Returns the last code that was emailed. */
async function requestCode() {
  await server.call(null, 'requestSignInCode', { email });
  for (const requestId of await listRequestIds()) await sendSignInCode(server.context, requestId);
  return server.mailer.sentEmails.at(-1)?.subject.slice(0, 6);
}

/** Deactivates the manager `elapsedMs` ago, and returns their address. */
async function deactivateManager(elapsedMs, fields = {}) {
  const deactivatedAt = server.clock.now - elapsedMs;
  await server.updateRecord('users', server.manager.id, {
    active: false,
    deactivatedAt,
    ...fields,
  });
  return server.manager.email;
}

function verifyCode(code) {
  return server.call(null, 'verifySignInCode', { email, code });
}

function getFailureCode(promise) {
  return promise.then(
    () => null,
    (error) => error.details.code,
  );
}

/** Requests a code and spends all of its guesses. Returns the code and each failure. */
async function exhaustCode() {
  const code = await requestCode();
  const failures = [];
  for (let count = 0; count < SIGN_IN_LIMITS.wrongGuessesPerCode; count++) {
    failures.push(await getFailureCode(verifyCode(code === '000000' ? '111111' : '000000')));
  }
  return { code, failures };
}

describe('a code', () => {
  test('signs the user in', async () => {
    const credentials = await verifyCode(await requestCode());

    expect(credentials).toMatchObject({ user: server.manager, organisation: server.organisation });
  });

  test('is accepted with spaces, for an address in capitals', async () => {
    const code = await requestCode();

    const { user } = await server.call(null, 'verifySignInCode', {
      email: `${email.toUpperCase()} `,
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    });

    expect(user.id).toBe(server.manager.id);
  });

  test('is not stored in plain text', async () => {
    const code = await requestCode();

    const state = await getSignInStateReference(server.context, email).get();
    expect(JSON.stringify(state.data())).not.toMatch(new RegExp(`\\b${code}\\b`));
  });

  test('works once when submitted concurrently', async () => {
    const code = await requestCode();

    const failures = await Promise.all([code, code, code].map(verifyCode).map(getFailureCode));

    expect(failures.sort()).toEqual([null, 'sign-in-code-invalid', 'sign-in-code-invalid']);
  });

  test.each([
    [SIGN_IN_CODE_LIFETIME_MS - 1, null],
    [SIGN_IN_CODE_LIFETIME_MS, 'sign-in-code-invalid'],
  ])('after %i ms has the failure %s', async (elapsedMs, expected) => {
    const code = await requestCode();
    server.clock.now += elapsedMs;

    expect(await getFailureCode(verifyCode(code))).toBe(expected);
  });

  test('stops working when a new one is requested', async () => {
    const code = await requestCode();
    server.clock.now += SIGN_IN_RESEND_INTERVAL_MS;
    await server.call(null, 'requestSignInCode', { email });

    await expect(verifyCode(code)).rejects.toMatchObject(matchFailure('sign-in-code-invalid'));
  });

  test('stops working when the late upload period of its user ends', async () => {
    await deactivateManager(LATE_UPLOAD_PERIOD_MS);
    const code = await requestCode();
    server.clock.now += 1;

    await expect(verifyCode(code)).rejects.toMatchObject(matchFailure('sign-in-code-invalid'));
  });

  test('stops working after too many wrong guesses', async () => {
    const { code } = await exhaustCode();

    await expect(verifyCode(code)).rejects.toMatchObject(matchFailure('sign-in-guess-limit'));
  });

  test('is emailed once when the trigger runs twice', async () => {
    await server.call(null, 'requestSignInCode', { email });
    const [requestId] = await listRequestIds();

    await sendSignInCode(server.context, requestId);
    await sendSignInCode(server.context, requestId);

    expect(server.mailer.sentEmails).toHaveLength(1);
  });
});

describe('after a mail failure', () => {
  /** Requests a code, and returns a function that runs its trigger. The first email fails. */
  async function prepareFailure(failure) {
    const error = new MailError(failure, null, new Error('the mail server failed'));
    vi.spyOn(server.mailer, 'send').mockRejectedValueOnce(error);
    await server.call(null, 'requestSignInCode', { email });
    const [requestId] = await listRequestIds();
    return () => sendSignInCode(server.context, requestId);
  }

  test('that is temporary, the retried trigger emails a working code', async () => {
    const runTrigger = await prepareFailure('temporary');

    await expect(runTrigger()).rejects.toThrow(MailError);
    await runTrigger();

    const code = server.mailer.sentEmails[0].subject.slice(0, 6);
    expect(await getFailureCode(verifyCode(code))).toBeNull();
  });

  test('that is temporary, retries end when the request expires', async () => {
    const runTrigger = await prepareFailure('temporary');
    await expect(runTrigger()).rejects.toThrow(MailError);
    server.clock.now += SIGN_IN_CODE_LIFETIME_MS;

    await runTrigger();

    expect(server.mailer.sentEmails).toEqual([]);
    expect(await listRequestIds()).toEqual([]);
  });

  test.each(['bounced', 'refused', 'unknown'])('of kind %s, nothing is retried', async (kind) => {
    const runTrigger = await prepareFailure(kind);

    await runTrigger();

    expect(await listRequestIds()).toEqual([]);
  });
});

describe('a request', () => {
  test('repeated within the resend interval succeeds without a second email', async () => {
    await requestCode();
    await requestCode();

    expect(server.mailer.sentEmails).toHaveLength(1);
  });

  test.each([
    ['used', async () => verifyCode(await requestCode())],
    ['exhausted', exhaustCode],
  ])('replaces a code that is %s without waiting', async (_state, invalidateCode) => {
    await invalidateCode();

    expect(await getFailureCode(verifyCode(await requestCode()))).toBeNull();
  });

  test('does not reveal a mail server failure', async () => {
    const send = vi.spyOn(server.mailer, 'send').mockRejectedValue(new Error('ECONNREFUSED'));

    await requestCode();

    expect(send).toHaveBeenCalledOnce();
  });

  test('counts against the last forwarded IP address, whatever the client prepends', async () => {
    const { count, windowMs } = SIGN_IN_LIMITS.requestsPerClient;
    const windowIndex = Math.floor(server.clock.now / windowMs);
    await requestCode();
    await getClientUsageReference(server.context, '192.0.2.1', windowIndex).update({
      requestCount: count,
    });

    const requestFrom = (forwardedFor) =>
      getFailureCode(server.call(null, 'requestSignInCode', { email }, forwardedFor));

    expect(await requestFrom('192.0.2.2, 192.0.2.1')).toBe('sign-in-request-limit');
    expect(await requestFrom('192.0.2.2')).toBeNull();
  });
});

describe('the token of a deactivated user', () => {
  async function signInAfterDeactivation() {
    await deactivateManager(0);
    const { customToken } = await verifyCode(await requestCode());
    const { uid, claims } = JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url'));
    return { id: uid, ...claims };
  }

  test('uploads late records', async () => {
    const input = { sessions: [], personalisations: [] };

    expect(await server.call(await signInAfterDeactivation(), 'uploadLateSessions', input)).toEqual(
      {},
    );
  });

  // The callable and rules tests refuse these claims everywhere else.
  test('has only the claims of any other token', async () => {
    const { id, orgId, role } = server.manager;

    expect(await signInAfterDeactivation()).toEqual({ id, orgId, role });
  });

  test('cannot be exchanged', async () => {
    const caller = await signInAfterDeactivation();

    expect(await getFailureCode(server.call(caller, 'exchangeToken', {}))).toBe(
      'account-deactivated',
    );
  });
});

describe.each([
  ['an active', async () => server.manager.email, 1],
  ['an unknown', async () => createEmail(), 0],
  ['a recently deactivated', () => deactivateManager(0), 1],
  ['an expired deactivated', () => deactivateManager(LATE_UPLOAD_PERIOD_MS + 1), 0],
  ['an invited and deactivated', () => deactivateManager(0, { invitedAt: 1 }), 0],
])('%s address', (_kind, getEmail, expectedEmailCount) => {
  beforeEach(async () => {
    email = await getEmail();
  });

  test(`receives ${expectedEmailCount} emails`, async () => {
    await requestCode();

    expect(server.mailer.sentEmails).toHaveLength(expectedEmailCount);
  });

  test('gets the same answers to wrong guesses', async () => {
    const { failures } = await exhaustCode();

    expect(new Set(failures)).toEqual(new Set(['sign-in-code-invalid']));
    expect(await getFailureCode(verifyCode('123456'))).toBe('sign-in-guess-limit');
  });

  test('is limited in its requests until the window has passed', async () => {
    const { count, windowMs } = SIGN_IN_LIMITS.requestsPerEmail;
    for (let index = 0; index < count; index++) {
      await requestCode();
      server.clock.now += SIGN_IN_RESEND_INTERVAL_MS;
    }

    expect(await getFailureCode(requestCode())).toBe('sign-in-request-limit');
    server.clock.now += windowMs;
    expect(await getFailureCode(requestCode())).toBeNull();
  });

  test('is locked for an hour by wrong guesses across codes', async () => {
    await exhaustCode();
    await exhaustCode();

    expect(await getFailureCode(requestCode())).toBe('sign-in-locked');
    server.clock.now += SIGN_IN_LIMITS.hourlyWrongGuesses.windowMs;
    expect(await getFailureCode(requestCode())).toBeNull();
  });
});

test('wrong guesses spread over several hours reach the daily limit', async () => {
  const { dailyWrongGuesses, hourlyWrongGuesses, wrongGuessesPerCode } = SIGN_IN_LIMITS;
  for (let count = 0; count < dailyWrongGuesses.count; count += wrongGuessesPerCode) {
    await exhaustCode();
    server.clock.now += hourlyWrongGuesses.windowMs;
  }

  await expect(requestCode()).rejects.toMatchObject(matchFailure('sign-in-locked'));
});
