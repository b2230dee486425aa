import { randomBytes } from 'node:crypto';

import { listManifestFiles } from '@deckroam/domain';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createReadyDocument, publishFirstPage } from '../../../test-support/content';
import { createSentEmail, serveWebApp } from '../../../test-support/shares';
import { createTestServer } from '../../../test-support/test-server';
import { loadManifest, storeManifest } from '../../media/manifests';
import { getMediaKey } from '../../media/media-files';
import { PREVIEW_SIZE_BYTES } from '../preview-images';

const FRAME = { x: 0, y: 0, width: 0.5, height: 0.5 };
const TEXT_BOX = { ...FRAME, fontSize: 0.02, color: '#000000', alignment: 'left', isBold: false };

let server, webApp, document, documentManifest;

beforeAll(async () => {
  server = await createTestServer();
  webApp = await serveWebApp(server);
  document = await createReadyDocument(server);
  documentManifest = await loadManifest(server.context, document.orgId, document.content.manifest);
});
afterAll(() => webApp.close());

function storeImage(bytes) {
  const sha256 = randomBytes(32).toString('hex');
  server.mediaStore.objects.set(getMediaKey(document.orgId, sha256), Buffer.from(bytes));
  return { sha256, sizeBytes: bytes.length, contentType: 'image/webp' };
}

/** Each string of a slide contains its `name`. */
function createSlide(name, pageIndex, { textBoxes, ...pageFields } = {}) {
  const page = {
    ...documentManifest.pages[0],
    image: storeImage(`${name} image`),
    thumbnail: storeImage(`${name} thumbnail`),
    text: `${name} text`,
    notes: `${name} speaker notes`,
    ...pageFields,
  };
  const fields = { id: `${name}-id`, key: `${name}-key`, title: `${name} title` };
  return { ...fields, notes: page.notes, documentId: document.id, pageIndex, page, textBoxes };
}

function createQuestionSlide(answerName) {
  const question = { kind: 'text', prompt: 'Your view?', answerName };
  return { id: answerName, title: answerName, notes: '', question };
}

/** Sends three slides, of which the second is skipped, and `extraSlides`, and then the document. */
async function shareDeck({ cover = {}, item = {}, extraSlides = [] } = {}) {
  const slides = [
    createSlide('cover', 0, cover),
    createSlide('secret', 1),
    createSlide('last', 2),
    ...extraSlides,
  ];
  const manifest = { schemaVersion: 1, kind: 'presentation', slides };
  const summary = await storeManifest(server.context, document.orgId, manifest);
  const presentation = { ...(await publishFirstPage(server, document)), ...summary };
  const { send, urls } = await createSentEmail(server, [
    { record: presentation, skippedSlideIds: ['secret-id'], ...item },
    { record: document },
  ]);
  const fetchPath = (path) => fetch(urls.viewer + path);
  const getText = async (path) => (await fetchPath(path)).text();
  const getJson = async (path) => (await fetchPath(path)).json();
  const getData = async () =>
    JSON.parse(/id="viewer-data">(.*?)<\/script>/.exec(await getText(''))[1]);
  return { send, presentation, manifest, request: fetchPath, getText, getJson, getData };
}

async function readAllResponses({ getText }) {
  const paths = ['', '/0', '/1', '/2', '/0/full.webp', '/1/full.webp', '/1/thumbnail.webp'];
  const itemPaths = [0, 1].flatMap((index) => paths.map((path) => `/items/${index}/slides${path}`));
  return (await Promise.all(['', ...itemPaths].map(getText))).join('\n');
}

test('exposes nothing of a skipped slide', async () => {
  const responses = await readAllResponses(await shareDeck());
  expect(responses).toContain('last text');
  expect(responses).toContain('last image');
  expect(responses).not.toContain('secret');
});

test('exposes no speaker notes', async () => {
  expect(await readAllResponses(await shareDeck())).not.toMatch(/speaker notes|Notes \d/);
});

test('exposes no media id', async () => {
  const share = await shareDeck();
  const responses = await readAllResponses(share);
  const files = [share.manifest, documentManifest].flatMap(listManifestFiles);
  for (const { sha256 } of [...files, share.presentation.manifest]) {
    expect(responses).not.toContain(sha256);
  }
});

test.each(['/2', '/-1', '/length', '/2/full.webp', '/0/source.webp'])(
  'answers 404 to the slide path %s',
  async (path) => {
    const { request } = await shareDeck();
    expect((await request(`/items/0/slides${path}`)).status).toBe(404);
  },
);

test('serves the pages of a document', async () => {
  const { getJson, getText } = await shareDeck();
  const summaries = await getJson('/items/1/slides');
  expect(summaries.map(({ title }) => title)).toEqual(['Welcome', 'Page 2']);
  expect(await getText('/items/1/slides/1/preview.webp')).toMatch(/^image 1 /);
});

test('omits an archived item, and refuses its images', async () => {
  const { presentation, request, getData } = await shareDeck();
  await server.updateRecord('presentations', presentation.id, { status: 'archived' });
  expect((await getData()).items.map(({ itemIndex }) => itemIndex)).toEqual([1]);
  expect((await request('/items/0/slides/0/full.webp')).status).toBe(410);
});

test('refuses images once the link is revoked', async () => {
  const { send, request } = await shareDeck();
  await server.updateRecord('emailSends', send.id, { linkRevokedAt: server.clock.now });
  expect((await request('/items/0/slides/0/preview.webp')).status).toBe(410);
});

test('lets no shared cache keep an image', async () => {
  const { headers } = await (await shareDeck()).request('/items/0/slides/0/preview.webp');
  expect(headers.get('cache-control')).toMatch(/^private,/);
});

test('forbids framing of the viewer', async () => {
  const { headers } = await (await shareDeck()).request('');
  expect(headers.get('content-security-policy')).toContain("frame-ancestors 'none'");
});

test('keeps only links with an allowed scheme or to a shown slide', async () => {
  const allowedTargets = ['https://example.com/', 'mailto:a@example.com', 'tel:123'].map((url) => ({
    url,
  }));
  const targets = [
    ...allowedTargets,
    { url: 'javascript:alert(1)' },
    { pageIndex: 1 },
    { pageIndex: 2 },
  ];
  const { getJson } = await shareDeck({
    cover: { links: targets.map((target) => ({ ...FRAME, target })) },
  });
  const { links } = await getJson('/items/0/slides/0');
  expect(links.map(({ target }) => target)).toEqual([...allowedTargets, { slideIndex: 1 }]);
});

test('fills text boxes, and omits one whose value is blank', async () => {
  const textBoxes = ['For {company}', 'Roof: {roof}'].map((template) => ({
    ...TEXT_BOX,
    template,
  }));
  const { getJson } = await shareDeck({
    cover: { textBoxes },
    item: { values: { company: 'Example' } },
  });
  expect((await getJson('/items/0/slides/0')).textBoxes).toMatchObject([{ text: 'For Example' }]);
});

test('holds no personal values without an HTML5 slide', async () => {
  const { getData } = await shareDeck({ item: { values: { margin: '12%' } } });
  expect((await getData()).items[0].values).toEqual({});
});

test('holds only the answers of shown questions without an HTML5 slide', async () => {
  const captures = ['Goal', 'Skipped', 'Calculator'].map((key) => ({ key, value: '1', at: 1 }));
  const { getData } = await shareDeck({
    item: { captures, skippedSlideIds: ['Skipped'] },
    extraSlides: ['Goal', 'Skipped'].map(createQuestionSlide),
  });
  expect((await getData()).items[0].answers).toEqual([{ key: 'Goal', value: '1' }]);
});

test("overlays the meeting's answers with the client's changes to that item", async () => {
  const createAnswer = (key, value) => ({ key, value, at: 1 });
  const captures = [createAnswer('Goal', 'Savings'), createAnswer('Usage', '10')];
  const { send, getData } = await shareDeck({
    item: { captures },
    extraSlides: ['Goal', 'Usage'].map(createQuestionSlide),
  });
  await server.updateRecord('emailActivities', send.id, {
    answers: [
      { ...createAnswer('Usage', '20'), itemIndex: 0 },
      { ...createAnswer('Goal', 'Backup'), itemIndex: 1 },
    ],
  });
  expect((await getData()).items[0].answers).toEqual([
    { key: 'Goal', value: 'Savings' },
    { key: 'Usage', value: '20' },
  ]);
});

test('reduces a large image to a preview within the byte budget', async () => {
  const raw = { width: 1920, height: 1080, channels: 3 };
  const noise = await sharp(randomBytes(1920 * 1080 * 3), { raw })
    .webp({ effort: 0 })
    .toBuffer();
  const { request } = await shareDeck({ cover: { image: storeImage(noise) } });
  const preview = Buffer.from(
    await (await request('/items/0/slides/0/preview.webp')).arrayBuffer(),
  );
  expect(noise.length).toBeGreaterThan(PREVIEW_SIZE_BYTES);
  expect(preview.length).toBeLessThanOrEqual(PREVIEW_SIZE_BYTES);
  const { width, height } = await sharp(preview).metadata();
  expect(width / height).toBeCloseTo(16 / 9);
});
