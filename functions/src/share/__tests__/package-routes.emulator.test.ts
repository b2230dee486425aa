import { randomBytes } from 'node:crypto';

import { DAY_MS, DEFAULT_LINK_LIFETIME_DAYS } from '@deckroam/domain';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { createSlide } from '../../../test-support/content';
import { shareSlides, uploadPackage } from '../../../test-support/shared-packages';
import { createSentEmail, serveWebApp } from '../../../test-support/shares';
import { createTestServer } from '../../../test-support/test-server';
import { loadManifest } from '../../media/manifests';
import { MAXIMUM_RANGE_BYTES } from '../../web/send-media-file';
import { getPackageUrl } from '../live-slides';

const VIDEO = randomBytes(MAXIMUM_RANGE_BYTES + 100);

let server, webApp, shownDocument, skippedDocument, share, packageUrl;

const loadContent = ({ content }) =>
  loadManifest(server.context, server.manager.orgId, content.manifest);

async function getUrl({ send }, document) {
  const [packageId] = Object.keys((await loadContent(document)).packages);
  return getPackageUrl(server.context, { sendId: send.id, itemIndex: 0, packageId });
}

const getStatus = async (url, headers = {}) => (await fetch(url, { headers })).status;

beforeAll(async () => {
  server = await createTestServer();
  webApp = await serveWebApp(server);
  shownDocument = await uploadPackage(server, {
    'index.html': '<h1>Shown</h1>',
    'art/café logo.svg': '<svg xmlns="http://www.w3.org/2000/svg"/>',
    'font.woff2': 'font',
    'video.mp4': VIDEO,
  });
  skippedDocument = await uploadPackage(server, { 'index.html': 'Skipped' });
});
afterAll(() => webApp.close());

beforeEach(async () => {
  const slides = [createSlide(shownDocument.id, 0), createSlide(skippedDocument.id, 0)];
  share = await shareSlides(server, slides, { skippedSlideIds: [slides[1].id] });
  packageUrl = await getUrl(share, shownDocument);
});

test.each(['index.html', 'art/café logo.svg', 'font.woff2'])(
  'sandboxes %s in an opaque origin that loads only the package',
  async (path) => {
    const { status, headers } = await fetch(packageUrl + path);

    expect(status).toBe(200);
    expect(headers.get('content-security-policy').split('; ').slice(0, 2)).toEqual([
      'sandbox allow-scripts allow-forms',
      `default-src ${packageUrl} data: blob: 'unsafe-inline' 'unsafe-eval'`,
    ]);
  },
);

test('allows an opaque origin to load a font', async () => {
  const { headers } = await fetch(`${packageUrl}font.woff2`, { headers: { Origin: 'null' } });

  expect(headers.get('access-control-allow-origin')).toBe('*');
});

test('keeps the same URL when the share token changes', async () => {
  await server.updateRecord('emailSends', share.send.id, { trackingToken: crypto.randomUUID() });

  expect(await getStatus(`${packageUrl}index.html`)).toBe(200);
});

test('does not accept the signature as a share token', async () => {
  const signature = packageUrl.split('/').at(-2);

  expect(await getStatus(`${webApp.url}/s/${share.send.id}/${signature}`)).toBe(404);
});

test('refuses the signature of another send', async () => {
  const { send } = await shareSlides(server, [createSlide(shownDocument.id, 0)]);

  expect(await getStatus(`${packageUrl.replace(share.send.id, send.id)}index.html`)).toBe(404);
});

test('refuses the signature of another package of the same item', async () => {
  const slides = [createSlide(shownDocument.id, 0), createSlide(skippedDocument.id, 0)];
  const unfilteredShare = await shareSlides(server, slides);
  const signature = (await getUrl(unfilteredShare, shownDocument)).split('/').at(-2);
  const otherUrl = await getUrl(unfilteredShare, skippedDocument);

  expect(await getStatus(otherUrl.replace(/[^/]+\/$/, `${signature}/index.html`))).toBe(404);
});

test('refuses a package that only a skipped slide uses, even with a valid signature', async () => {
  expect(await getStatus(`${await getUrl(share, skippedDocument)}index.html`)).toBe(404);
});

test.each(['missing.js', '..%2findex.html', '%E0%A4%A'])('answers 404 for %s', async (path) => {
  expect(await getStatus(packageUrl + path)).toBe(404);
});

test('serves the pages of a shared HTML5 document, but not its ZIP', async () => {
  const email = await createSentEmail(server, [{ record: shownDocument }]);
  const url = await getUrl(email, shownDocument);
  const { source } = await loadContent(shownDocument);

  expect(await (await fetch(`${url}index.html`)).text()).toContain('<h1>Shown</h1>');
  expect(await getStatus(url + source.sha256)).toBe(404);
});

test.each([
  ['revoked', () => server.updateRecord('emailSends', share.send.id, { linkRevokedAt: 1 })],
  ['expired', () => (server.clock.now += (DEFAULT_LINK_LIFETIME_DAYS + 1) * DAY_MS)],
  [
    'archived',
    () => server.updateRecord('presentations', share.presentation.id, { status: 'archived' }),
  ],
])('stops revalidating a cached file once it is %s', async (_, closeLink) => {
  const url = `${packageUrl}font.woff2`;
  const etag = (await fetch(url)).headers.get('etag');
  // Without a `Cache-Control` of the caller's, `fetch` adds `no-cache` to a conditional request.
  const headers = { 'If-None-Match': etag, 'Cache-Control': 'max-age=0' };
  expect(await getStatus(url, headers)).toBe(304);

  await closeLink();

  expect(await getStatus(url, headers)).toBe(410);
});

test('refuses the package of an archived item while another item is available', async () => {
  const items = [{ record: share.presentation }, { record: skippedDocument }];
  const email = await createSentEmail(server, items);
  await server.updateRecord('presentations', share.presentation.id, { status: 'archived' });

  expect(await getStatus(`${await getUrl(email, shownDocument)}index.html`)).toBe(410);
});

test.each([
  ['bytes=10-19', 10, 19],
  ['bytes=-5', VIDEO.length - 5, VIDEO.length - 1],
  ['bytes=0-', 0, MAXIMUM_RANGE_BYTES - 1],
])('answers the range %s with bytes %i to %i', async (range, start, end) => {
  const response = await fetch(`${packageUrl}video.mp4`, { headers: { Range: range } });

  expect(response.status).toBe(206);
  expect(response.headers.get('content-range')).toBe(`bytes ${start}-${end}/${VIDEO.length}`);
  expect(Buffer.from(await response.arrayBuffer()).equals(VIDEO.subarray(start, end + 1))).toBe(
    true,
  );
});

test('answers 416 to a range past the end', async () => {
  expect(await getStatus(`${packageUrl}video.mp4`, { Range: `bytes=${VIDEO.length}-` })).toBe(416);
});
