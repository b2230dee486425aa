import { LIMITS } from '@deckroam/domain';
import { describe, expect, test, vi } from 'vitest';

import { createShareScenario, requestAsBrowser } from '../../../../test-support/share-scenario';
import { MailError } from '../../../email/mailer';
import { BATCHES_PER_RATE_WINDOW, RATE_WINDOW_MS, READING_BURST_MS } from '../record-viewer-events';
import { MAXIMUM_BODY_SIZE_BYTES } from '../tracking-routes';
import { sendViewNotification } from '../view-notification';

const READ = { type: 'read', itemIndex: 0, slideId: 'welcome', ms: 1000 };
const ANSWER = { type: 'answer', itemIndex: 0, key: 'Budget', value: '8000' };

test('totals reading time by slide, with titles from the manifest', async () => {
  const { postEvents, getActivity } = await createShareScenario();

  await postEvents([READ, { ...READ, itemIndex: 1, slideId: '1-1' }]);
  const response = await postEvents([{ ...READ, title: 'Other' }]);

  expect(response.status).toBe(204);
  expect((await getActivity()).slideViews).toEqual([
    { itemIndex: 0, slideId: 'welcome', title: 'Welcome', ms: 2000 },
    { itemIndex: 1, slideId: '1-1', title: 'Page 2', ms: 1000 },
  ]);
});

test('applies a batch once, also when its retry is concurrent', async () => {
  const { postEvents, getActivity } = await createShareScenario();

  await Promise.all([1, 2, 3].map(() => postEvents([READ], { batchId: 'a' })));

  expect((await getActivity()).slideViews[0].ms).toBe(1000);
});

test.each([
  ['a skipped slide', { ...READ, slideId: 'skipped' }],
  ['an unknown slide', { ...READ, slideId: 'other' }],
  ['an unknown item', { ...READ, itemIndex: 2 }],
  ['a negative time', { ...READ, ms: -1 }],
  ['an answer to a PDF', { ...ANSWER, itemIndex: 1 }],
])('refuses a batch with %s', async (_name, event) => {
  const { postEvents, getActivity } = await createShareScenario();

  const response = await postEvents([READ, event]);

  expect(response.status).toBe(400);
  expect((await getActivity()).slideViews).toEqual([]);
});

test.each([
  [400, undefined],
  [400, '{'],
  [413, ' '.repeat(MAXIMUM_BODY_SIZE_BYTES + 1)],
])('answers %i to unusable body %#', async (expectedStatus, body) => {
  const { urls } = await createShareScenario();

  const response = await requestAsBrowser(`${urls.viewer}/events`, { method: 'POST', body });

  expect(response.status).toBe(expectedStatus);
});

test('an older batch that arrives after the closing request changes nothing', async () => {
  const { urls, postEvents, getActivity } = await createShareScenario();
  const body = JSON.stringify([
    { batchId: 'old', events: [ANSWER] },
    { batchId: 'new', events: [{ ...ANSWER, value: '9000' }] },
  ]);

  await requestAsBrowser(`${urls.viewer}/events`, { method: 'POST', body });
  await postEvents([ANSWER], { batchId: 'old' });

  expect((await getActivity()).answers).toMatchObject([{ value: '9000' }]);
});

test('stores an answer from a browser that isbot lists', async () => {
  const { urls, getActivity } = await createShareScenario();
  const body = JSON.stringify([{ batchId: 'a', events: [ANSWER] }]);
  const headers = { 'User-Agent': 'Mozilla/5.0 HeadlessChrome/120.0.0.0' };

  await requestAsBrowser(`${urls.viewer}/events`, { method: 'POST', body, headers });

  expect((await getActivity()).answers).toMatchObject([{ value: '8000' }]);
});

test('ignores only the events of a withdrawn item', async () => {
  const { server, presentation, postEvents, getActivity } = await createShareScenario();
  await server.updateRecord('presentations', presentation.id, { status: 'archived' });

  await postEvents([READ, { ...READ, itemIndex: 1, slideId: '1-0' }]);

  expect((await getActivity()).slideViews).toMatchObject([{ itemIndex: 1 }]);
});

test('refuses the events of a revoked link', async () => {
  const { postEvents } = await createShareScenario({ linkRevokedAt: 1 });

  expect((await postEvents([READ])).status).toBe(410);
});

test('stores nothing from a preview', async () => {
  const { postEvents, getActivity, getPreviewUrl } = await createShareScenario();

  const response = await postEvents([READ, ANSWER], { viewerUrl: await getPreviewUrl() });

  expect(response.status).toBe(204);
  expect(await getActivity()).toMatchObject({ slideViews: [], answers: [], events: [] });
});

test('interaction with a prefetched page counts one open', async () => {
  const { postEvents, getSend } = await createShareScenario();

  await postEvents([READ]);
  await postEvents([READ]);

  expect(await getSend()).toMatchObject({ status: 'opened', opens: 1 });
});

test('reading time beyond one burst grows only with the clock', async () => {
  const { server, postEvents, getActivity } = await createShareScenario();
  const events = Array(100).fill({ ...READ, ms: 60_000 });

  await postEvents(events);
  server.clock.now += 2000;
  await postEvents(events);

  expect((await getActivity()).slideViews[0].ms).toBe(READING_BURST_MS + 2000);
});

test('refuses batches past the rate limit until the next window', async () => {
  const { server, postEvents } = await createShareScenario();
  for (let count = 0; count < BATCHES_PER_RATE_WINDOW; count++) await postEvents([READ]);

  const refusal = await postEvents([READ]);
  server.clock.now += RATE_WINDOW_MS;

  expect([refusal.status, refusal.headers.get('Retry-After')]).toEqual([429, '60']);
  expect((await postEvents([READ])).status).toBe(204);
});

test('stores markup and line breaks in an answer as text', async () => {
  const { server, postEvents, getActivity } = await createShareScenario();
  const value = '<b>8000</b>\r\nor more';

  await postEvents([{ ...ANSWER, value }]);

  const answer = { itemIndex: 0, key: 'Budget', value, at: server.clock.now };
  expect(await getActivity()).toMatchObject({
    answers: [answer],
    events: [{ ...answer, type: 'answer-changed' }],
  });
});

test('the meeting’s answer is no change', async () => {
  const { postEvents, getActivity } = await createShareScenario();

  await postEvents([{ ...ANSWER, key: ' Budget ', value: '5000' }]);

  expect(await getActivity()).toMatchObject({ answers: [], events: [] });
});

test('truncates an answer to the capture limits', async () => {
  const { postEvents, getActivity } = await createShareScenario();

  await postEvents([{ ...ANSWER, key: 'k'.repeat(100), value: 'v'.repeat(2000) }]);

  expect((await getActivity()).answers).toMatchObject([
    { key: 'k'.repeat(LIMITS.captureKeyLength), value: 'v'.repeat(LIMITS.captureValueLength) },
  ]);
});

describe('the view notification', () => {
  async function createViewedShare(fields = {}) {
    const { server, send, postEvents } = await createShareScenario({
      notifiesOnView: true,
      ...fields,
    });
    await postEvents([READ]);
    const runTrigger = () => sendViewNotification(server.context, send.id);
    return { server, postEvents, runTrigger, sentEmails: server.mailer.sentEmails };
  }

  function failNextEmail(server, failure) {
    const error = new MailError(failure, null, new Error('connection closed'));
    vi.spyOn(server.mailer, 'send').mockRejectedValueOnce(error);
  }

  test('is sent once, despite repeated triggers and more interaction', async () => {
    const { server, postEvents, runTrigger, sentEmails } = await createViewedShare();

    await Promise.all([runTrigger(), runTrigger()]);
    await postEvents([READ]);
    await runTrigger();

    expect(sentEmails).toMatchObject([{ to: server.manager.email }]);
  });

  test('is not sent when it is turned off', async () => {
    const { runTrigger, sentEmails } = await createViewedShare({ notifiesOnView: false });

    await runTrigger();

    expect(sentEmails).toEqual([]);
  });

  test('is not sent for a visit without interaction', async () => {
    const { server, send, urls } = await createShareScenario({ notifiesOnView: true });

    await requestAsBrowser(urls.viewer);
    await sendViewNotification(server.context, send.id);

    expect(server.mailer.sentEmails).toEqual([]);
  });

  test('is retried after a temporary failure', async () => {
    const { server, runTrigger, sentEmails } = await createViewedShare();
    failNextEmail(server, 'temporary');

    await expect(runTrigger()).rejects.toThrow(MailError);
    await runTrigger();

    expect(sentEmails).toHaveLength(1);
  });

  test('is not repeated after an unknown outcome', async () => {
    const { server, runTrigger, sentEmails } = await createViewedShare();
    failNextEmail(server, 'unknown');

    await runTrigger();
    await runTrigger();

    expect(sentEmails).toEqual([]);
  });

  test('keeps markup and line breaks as text', async () => {
    const fields = { toName: '<i>Demo</i>\r\nClient', subject: '<script>' };
    const { runTrigger, sentEmails } = await createViewedShare(fields);

    await runTrigger();

    expect(sentEmails[0].subject).toBe('<i>Demo</i> Client is reading what you sent');
    expect(sentEmails[0].html).not.toMatch(/<i>|<script>/);
  });
});
