import { randomUUID } from 'node:crypto';

import { describe, expect, test, vi } from 'vitest';

import { listAuditEvents } from '../../../test-support/administration';
import { createShareScenario, requestAsBrowser } from '../../../test-support/share-scenario';
import { createSentEmail } from '../../../test-support/shares';
import { createTestServer, matchFailure } from '../../../test-support/test-server';
import { getSuppressionReference } from '../../email/suppressions';
import { PREVIEW_LIFETIME_MS } from '../preview-tokens';
import { resolveShare } from '../resolve-share';
import { getShareLinks } from '../share-links';

async function expectNotice(url, expectedStatus, expectedTitle) {
  const { status, text } = await requestAsBrowser(url);
  expect(status).toBe(expectedStatus);
  expect(text).toContain(expectedTitle);
}

const expectUnknown = (url) => expectNotice(url, 404, 'find this link');

test('the page sets no cookie, sends no referrer and is not indexed or cached', async () => {
  const { urls } = await createShareScenario();

  const { headers } = await requestAsBrowser(urls.viewer);

  expect(headers.has('Set-Cookie')).toBe(false);
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
    'x-robots-tag': 'noindex, nofollow',
  });
});

test.each(['/', '/s/a/b', '/s/a%2Fb/c', '/s/__a__/b', '/s/%E0/b'])(
  '%s is unknown',
  async (path) => {
    const { server } = await createShareScenario();

    await expectUnknown(server.context.publicUrl + path);
  },
);

test('a wrong token is unknown', async () => {
  const { send, urls } = await createShareScenario();

  await expectUnknown(urls.viewer.replace(send.trackingToken, randomUUID()));
});

test('a send whose content was not approved is unknown', async () => {
  const { server, send, urls } = await createShareScenario();
  await getShareLinks(server.context.firestore).doc(send.id).delete();

  await expectUnknown(urls.viewer);
});

test('a send with a copied token does not affect the original', async () => {
  const { server, document, send, getSend } = await createShareScenario();
  const { trackingToken } = send;
  const copy = await createSentEmail(server, [{ record: document }], { trackingToken });

  await requestAsBrowser(copy.urls.viewer);

  expect((await getSend()).opens).toBe(0);
});

test('a link expires', async () => {
  const { server, send, urls } = await createShareScenario();
  server.clock.now = send.linkExpiresAt;

  await expectNotice(urls.viewer, 410, 'has expired');
});

test.each([{ status: 'archived' }, { expiresAt: 1 }])(
  'a presentation with %j is unavailable',
  async (fields) => {
    const { server, send, presentation } = await createShareScenario();
    await server.updateRecord('presentations', presentation.id, fields);

    const share = await resolveShare(server.context, send.id, send.trackingToken);

    expect(share.availableItemIndexes).toEqual([1]);
  },
);

test('a link without an available item is withdrawn', async () => {
  const { server, presentation, document, urls } = await createShareScenario();
  await server.updateRecord('presentations', presentation.id, { status: 'archived' });
  await server.call(server.manager, 'deleteDocument', { documentId: document.id });

  await expectNotice(urls.viewer, 410, 'no longer available');
});

test('the link of a deactivated sender works', async () => {
  const { server, urls } = await createShareScenario();
  await server.updateRecord('users', server.manager.id, { active: false });

  expect((await requestAsBrowser(urls.viewer)).status).toBe(200);
});

test('an unexpected error gets the error page', async () => {
  const { server, urls } = await createShareScenario();
  vi.spyOn(server.context.firestore, 'getAll').mockRejectedValueOnce(new Error('unavailable'));

  await expectNotice(urls.viewer, 500, 'Something went wrong');
});

describe('revokeEmailLink', () => {
  const listRevocationEvents = async (server) =>
    (await listAuditEvents(server)).filter(({ action }) => action === 'link-revoked');

  test.each(['manager', 'admin'])('stops the link for the %s', async (callerName) => {
    const { server, send, urls } = await createShareScenario();

    await server.call(server[callerName], 'revokeEmailLink', { sendId: send.id });

    await expectNotice(urls.viewer, 410, 'turned off');
  });

  test('records one audit event when an administrator repeats it', async () => {
    const { server, send } = await createShareScenario();

    await server.call(server.admin, 'revokeEmailLink', { sendId: send.id });
    await server.call(server.admin, 'revokeEmailLink', { sendId: send.id });

    expect(await listRevocationEvents(server)).toMatchObject([
      { actorId: server.admin.id, target: { kind: 'link', id: send.id, name: '' } },
    ]);
  });

  test('records no audit event for the link’s owner', async () => {
    const { server, send } = await createShareScenario();

    await server.call(server.manager, 'revokeEmailLink', { sendId: send.id });

    expect(await listRevocationEvents(server)).toEqual([]);
  });

  test('keeps the first time when it is repeated', async () => {
    const { server, send } = await createShareScenario({ linkRevokedAt: 1 });

    const { emailSend } = await server.call(server.manager, 'revokeEmailLink', { sendId: send.id });

    expect(emailSend.linkRevokedAt).toBe(1);
  });

  test('refuses a manager who is not the sender', async () => {
    const { server, send } = await createShareScenario();
    const caller = await server.addUser({ role: 'manager' });

    const call = server.call(caller, 'revokeEmailLink', { sendId: send.id });

    await expect(call).rejects.toMatchObject(matchFailure('not-owner'));
  });

  test('refuses the administrator of another organisation', async () => {
    const { server, send } = await createShareScenario();
    const { admin } = await createTestServer();

    const call = server.call(admin, 'revokeEmailLink', { sendId: send.id });

    await expect(call).rejects.toMatchObject(matchFailure('not-found'));
  });
});

describe('a preview', () => {
  test('is only for the sender', async () => {
    const { server, send } = await createShareScenario();

    const call = server.call(server.admin, 'getEmailPreviewUrl', { sendId: send.id });

    await expect(call).rejects.toMatchObject(matchFailure('not-owner'));
  });

  test('does not reveal the tracking token', async () => {
    const { send, getPreviewUrl } = await createShareScenario();
    const url = await getPreviewUrl();

    const { text } = await requestAsBrowser(url);

    expect(url + text).not.toContain(send.trackingToken);
  });

  test('expires', async () => {
    const { server, getPreviewUrl } = await createShareScenario();
    const url = await getPreviewUrl();
    server.clock.now += PREVIEW_LIFETIME_MS;

    await expectNotice(url, 410, 'has expired');
  });

  test('opens no other send', async () => {
    const { server, document, send, getPreviewUrl } = await createShareScenario();
    const other = await createSentEmail(server, [{ record: document }]);

    await expectUnknown((await getPreviewUrl()).replace(send.id, other.send.id));
  });
});

describe('unsubscribing', () => {
  const ONE_CLICK = { method: 'POST', body: new URLSearchParams('List-Unsubscribe=One-Click') };

  async function isSuppressed({ context }, { orgId, to }) {
    return (await getSuppressionReference(context.firestore, orgId, to).get()).exists;
  }

  test('a GET only shows the form', async () => {
    const { server, send, urls } = await createShareScenario();

    await expectNotice(urls.unsubscribe, 200, `method="post" action="${urls.unsubscribe}"`);

    expect(await isSuppressed(server, send)).toBe(false);
  });

  test.each([{}, { linkExpiresAt: 1 }, { linkRevokedAt: 1 }])(
    'a POST suppresses the address of a send with %j',
    async (fields) => {
      const { server, send, urls } = await createShareScenario(fields);

      const { text } = await requestAsBrowser(urls.unsubscribe, ONE_CLICK);

      expect(text).toContain('You’re unsubscribed');
      expect(await isSuppressed(server, send)).toBe(true);
    },
  );

  test('a repeated POST records one event', async () => {
    const { urls, getActivity } = await createShareScenario();

    await requestAsBrowser(urls.unsubscribe, ONE_CLICK);
    await requestAsBrowser(urls.unsubscribe, ONE_CLICK);

    expect((await getActivity()).events).toMatchObject([{ type: 'unsubscribed' }]);
  });

  test('a preview token suppresses nothing', async () => {
    const { server, send, getPreviewUrl } = await createShareScenario();

    const { status } = await requestAsBrowser(`${await getPreviewUrl()}/unsubscribe`, ONE_CLICK);

    expect(status).toBe(404);
    expect(await isSuppressed(server, send)).toBe(false);
  });
});
