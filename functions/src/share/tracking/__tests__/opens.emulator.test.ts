import { expect, test, vi } from 'vitest';

import { createShareScenario, requestAsBrowser } from '../../../../test-support/share-scenario';
import { SAME_OPEN_WINDOW_MS } from '../count-open';

test('a link visit opens the send', async () => {
  const { server, urls, getSend, getActivity } = await createShareScenario();

  const response = await requestAsBrowser(urls.viewer);

  const at = server.clock.now;
  expect(response.status).toBe(200);
  expect(await getSend()).toMatchObject({ status: 'opened', opens: 1, firstOpenedAt: at });
  expect((await getActivity()).events).toEqual([{ type: 'link-opened', at }]);
});

test.each([
  [['pixel'], 1],
  [['pixel', 'viewer'], 1],
  [['viewer', 'viewer'], 2],
  [['pixel', 'pixel'], 2],
  [['pixel', 'viewer', 'viewer'], 2],
])('the requests %j count %i', async (urlNames, expectedCount) => {
  const { urls, getSend } = await createShareScenario();

  for (const name of urlNames) await requestAsBrowser(urls[name]);

  expect((await getSend()).opens).toBe(expectedCount);
});

test('a visit over 30 minutes after the pixel is a second open', async () => {
  const { server, urls, getSend } = await createShareScenario();
  const firstOpenedAt = server.clock.now;
  await requestAsBrowser(urls.pixel);
  server.clock.now += SAME_OPEN_WINDOW_MS + 1;

  await requestAsBrowser(urls.viewer);

  expect(await getSend()).toMatchObject({ opens: 2, firstOpenedAt });
});

test('counts each of 20 concurrent visits', async () => {
  const { urls, getSend, getActivity } = await createShareScenario();

  await Promise.all(Array.from({ length: 20 }, () => requestAsBrowser(urls.viewer)));

  expect((await getSend()).opens).toBe(20);
  expect((await getActivity()).events).toHaveLength(20);
});

const GMAIL_PREFETCH =
  'Mozilla/5.0 (Windows NT 10.0; Win64; x64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/42.0.2311.135 Safari/537.36 Edge/12.246 Mozilla/5.0';

test.each([
  ['HEAD', { method: 'HEAD' }],
  ['Sec-Purpose', { headers: { 'Sec-Purpose': 'prefetch;prerender' } }],
  ['Purpose', { headers: { Purpose: 'prefetch' } }],
  ['Apple’s proxy', { headers: { 'User-Agent': 'Mozilla/5.0' } }],
  ['Gmail’s prefetch', { headers: { 'User-Agent': GMAIL_PREFETCH } }],
  ['a link scanner', { headers: { 'User-Agent': 'Barracuda Sentinel (EE)' } }],
  ['no user agent', { headers: { 'User-Agent': '' } }],
])('a request with %s counts nothing', async (_name, options) => {
  const { urls, getSend } = await createShareScenario();

  await requestAsBrowser(urls.pixel, options);
  const response = await requestAsBrowser(urls.viewer, options);

  expect(response.status).toBe(200);
  expect(await getSend()).toMatchObject({ status: 'sent', opens: 0 });
});

test.each([
  'Mozilla/5.0 (Windows NT 5.1; rv:11.0) Gecko Firefox/11.0 (via ggpht.com GoogleImageProxy)',
  'Outlook-Android/2.0',
  'Outlook-iOS/2.0',
  'Mozilla/4.0 (compatible; ms-office; MSOffice 16)',
  'Microsoft Office/16.0 (Windows NT 10.0; Microsoft Outlook 16.0.17126; Pro)',
  'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:128.0) Gecko/20100101 Thunderbird/128.3.1',
])('a pixel load by %s counts', async (userAgent) => {
  const { urls, getSend } = await createShareScenario();

  await requestAsBrowser(urls.pixel, { headers: { 'User-Agent': userAgent } });

  expect((await getSend()).opens).toBe(1);
});

test('a preview counts nothing', async () => {
  const { getPreviewUrl, getSend } = await createShareScenario();
  const previewUrl = await getPreviewUrl();

  await requestAsBrowser(`${previewUrl}/pixel.gif`);
  const response = await requestAsBrowser(previewUrl);

  expect(response.status).toBe(200);
  expect((await getSend()).opens).toBe(0);
});

test.each([
  { status: 'failed', errorCode: 'email-outcome-unknown' },
  { status: 'bounced', errorCode: 'email-bounced' },
])('an open proves the delivery of a $status send', async (fields) => {
  const { server, urls, getSend } = await createShareScenario({
    ...fields,
    errorDetail: '550',
    sentAt: null,
  });

  await requestAsBrowser(urls.viewer);

  expect(await getSend()).toMatchObject({
    status: 'opened',
    sentAt: server.clock.now,
    errorCode: null,
    errorDetail: null,
  });
});

test('serves the page when counting fails', async () => {
  const { server, urls, getSend } = await createShareScenario();
  vi.spyOn(server.context.firestore, 'batch').mockImplementationOnce(() => {
    throw new Error('Firestore is unavailable');
  });

  const response = await requestAsBrowser(urls.viewer);

  expect(response.status).toBe(200);
  expect((await getSend()).opens).toBe(0);
});

test('the pixel of a revoked link is an uncached image that counts nothing', async () => {
  const { urls, getSend } = await createShareScenario({ linkRevokedAt: 1 });

  const { headers } = await requestAsBrowser(urls.pixel);

  expect(headers.get('Content-Type')).toBe('image/gif');
  expect(headers.get('Cache-Control')).toBe('no-store');
  expect((await getSend()).opens).toBe(0);
});
