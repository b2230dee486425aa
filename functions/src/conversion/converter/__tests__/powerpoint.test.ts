import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { afterEach, expect, test, vi } from 'vitest';

import { convertDocument } from '../convert-document';
import { convertContent, createRequest, createTestDirectory } from '../test-support/conversion';
import {
  convertWithDefaultProfile,
  createOleContainer,
  createPptx,
  createZip,
  editZip,
} from '../test-support/powerpoint-fixtures';

afterEach(() => vi.unstubAllEnvs());

function drawSlide(text, { hidden = false, hyperlink = undefined } = {}) {
  return (slide) => {
    slide.addText([{ text, options: { hyperlink } }], { x: 1, y: 1, w: 5, h: 1 });
    slide.addNotes(`Notes for ${text}`).hidden = hidden;
  };
}

/** Replaces soffice with a shell script, and returns the directory that holds it. */
async function stubSoffice(script) {
  const directory = await createTestDirectory();
  const path = join(directory, 'soffice');
  await writeFile(path, `#!/bin/sh\ncd '${directory}'\n${script}`, { mode: 0o755 });
  vi.stubEnv('SOFFICE_PATH', path);
  return directory;
}

const convertOneSlide = async () => convertContent(await createPptx(drawSlide('One')));

test('keeps notes with their slides when slides are hidden and reordered', async () => {
  const pptx = await editZip(
    await createPptx(drawSlide('One'), drawSlide('Two', { hidden: true }), drawSlide('Three')),
    {
      'ppt/presentation.xml': (source) =>
        source.replace(/(<p:sldId [^>]*>)(<p:sldId [^>]*>)(<p:sldId [^>]*>)/, '$2$3$1'),
    },
  );

  expect((await convertContent(pptx)).pages).toMatchObject([
    { text: 'Three', notes: 'Notes for Three' },
    { text: 'One', notes: 'Notes for One' },
  ]);
});

test('keeps web links and links between slides', async () => {
  const pptx = await createPptx(
    drawSlide('Site', { hyperlink: { url: 'https://example.com/prices' } }),
    drawSlide('Hidden', { hidden: true }),
    drawSlide('Skip', { hyperlink: { slide: 4 } }),
    drawSlide('Target'),
    drawSlide('End'),
  );

  const { pages } = await convertContent(pptx);

  expect(pages.flatMap((page) => page.links.map((link) => link.target))).toEqual([
    { url: 'https://example.com/prices' },
    { pageIndex: 2 },
  ]);
});

test('identifies a PPSX by its content', async () => {
  const ppsx = await editZip(await createPptx(drawSlide('One')), {
    '[Content_Types].xml': (source) => source.replace('presentation.main', 'slideshow.main'),
  });

  expect(await convertContent(ppsx)).toMatchObject({
    kind: 'ppt',
    contentType: 'application/vnd.openxmlformats-officedocument.presentationml.slideshow',
    pages: [{ text: 'One' }],
  });
});

test('converts a PPT without its hidden slides', async () => {
  const pptx = await createPptx(drawSlide('One', { hidden: true }), drawSlide('Two'));

  expect(await convertContent(await convertWithDefaultProfile(pptx, 'ppt'))).toMatchObject({
    contentType: 'application/vnd.ms-powerpoint',
    pages: [{ text: 'Two' }],
  });
});

const WORD_CONTENT_TYPES = `<Types><Override PartName="/word/document.xml"
  ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/></Types>`;
const ENCRYPTED_CURRENT_USER = Buffer.from('0000f60f2000000014000000dfc4d1f3', 'hex');

test.each([
  ['an encrypted PPTX', 'file-password-protected', () => createOleContainer('EncryptedPackage')],
  [
    'an encrypted PPT',
    'file-password-protected',
    () => createOleContainer('Current User', ENCRYPTED_CURRENT_USER),
  ],
  ['a DOCX', 'file-unsupported', () => createZip({ '[Content_Types].xml': WORD_CONTENT_TYPES })],
  ['an XLS', 'file-unsupported', () => createOleContainer('Workbook')],
  ['only hidden slides', 'file-empty', () => createPptx(drawSlide('One', { hidden: true }))],
  ['half of a PPTX', 'file-damaged', async () => (await createPptx()).subarray(0, 5000)],
  ['a PPT without slides', 'file-damaged', () => createOleContainer('PowerPoint Document')],
  [
    'invalid relationships',
    'file-damaged',
    async () => editZip(await createPptx(drawSlide('One')), { '_rels/.rels': () => '<a' }),
  ],
  [
    'an oversized XML part',
    'file-too-complex',
    () => createZip({ '[Content_Types].xml': Buffer.alloc(33 * 2 ** 20) }),
  ],
])('rejects %s with %s', async (_name, code, createContent) => {
  await expect(convertContent(await createContent())).rejects.toMatchObject({ code });
});

test('rejects with conversion-unavailable when LibreOffice is absent', async () => {
  vi.stubEnv('SOFFICE_PATH', join(await createTestDirectory(), 'soffice'));

  await expect(convertOneSlide()).rejects.toMatchObject({ code: 'conversion-unavailable' });
});

test('reports the message of a LibreOffice crash', async () => {
  await stubSoffice('echo "Fatal exception" >&2; exit 134');

  await expect(convertOneSlide()).rejects.toMatchObject({
    code: 'conversion-failed',
    message: 'LibreOffice exited with 134: Fatal exception',
  });
});

test('passes no secret to LibreOffice', async () => {
  vi.stubEnv('SMTP_URL', 'secret');
  const directory = await stubSoffice('env > environment');

  await convertOneSlide().catch(() => {});

  expect(await readFile(join(directory, 'environment'), 'utf8')).not.toContain('SMTP_URL');
});

test('ends the child processes of LibreOffice when the signal aborts', async () => {
  // The child inherits stderr, so the conversion cannot settle while it runs.
  const directory = await stubSoffice('sleep 100 &\ntouch started\nwait');
  const request = await createRequest(await createPptx(drawSlide('One')));
  const controller = new AbortController();

  const conversion = convertDocument({ ...request, signal: controller.signal });
  await vi.waitUntil(() => existsSync(join(directory, 'started')), 30_000);
  controller.abort();

  await expect(conversion).rejects.toMatchObject({ code: 'conversion-timeout' });
});
