import { mkdir, truncate } from 'node:fs/promises';
import { join } from 'node:path';

import { LIMITS } from '@deckroam/domain';
import { expect, onTestFinished, test, vi } from 'vitest';

import { convertDocument } from '../convert-document';
import { convertContent, createRequest } from '../test-support/conversion';
import {
  createEncryptedPdf,
  createPdf,
  createTextPdf,
  drawUnembeddedText,
} from '../test-support/pdf-fixtures';
import { createZip } from '../test-support/powerpoint-fixtures';

const PAGE_TEXTS = ['One', 'Two', 'Three', 'Four', 'Five', 'Six'];

/** Returns the live set of worker threads that start during the current test. */
function trackRunningWorkers() {
  const workers = new Set();
  function addWorker(worker) {
    workers.add(worker);
    worker.on('exit', () => workers.delete(worker));
  }
  process.on('worker', addWorker);
  onTestFinished(() => process.off('worker', addWorker));
  return workers;
}

test('identifies a PDF by its content', async () => {
  expect(await convertContent(await createTextPdf('One'))).toMatchObject({
    kind: 'pdf',
    contentType: 'application/pdf',
    warnings: [],
  });
});

test('returns the pages in order', async () => {
  const { pages } = await convertContent(await createTextPdf(...PAGE_TEXTS));

  expect(pages.map((page) => page.text)).toEqual(PAGE_TEXTS);
});

test('reports progress on opening and after each page', async () => {
  const request = await createRequest(await createTextPdf('One', 'Two'));
  const onProgress = vi.fn();

  await convertDocument({ ...request, onProgress });

  expect(onProgress.mock.calls).toEqual([
    [0, 2],
    [1, 2],
    [2, 2],
  ]);
});

test('accepts 1,024 bytes before the PDF signature', async () => {
  const content = Buffer.concat([Buffer.alloc(1024, 'x'), await createTextPdf('One')]);

  expect((await convertContent(content)).pages).toMatchObject([{ text: 'One' }]);
});

test('opens a file that has only an owner password', async () => {
  expect((await convertContent(await createEncryptedPdf(''))).pages).toHaveLength(1);
});

test('warns of a font that is not embedded', async () => {
  const pdf = await createPdf((page) => drawUnembeddedText(page, 'あ', 'Japan1', 'UniJIS-UCS2-H'));

  expect((await convertContent(pdf)).warnings).toEqual([expect.stringContaining('MissingFont')]);
});

test('repairs a wrong cross-reference offset, with a warning', async () => {
  const source = (await createTextPdf('One')).toString('latin1');
  const content = Buffer.from(source.replace(/startxref\n\d+/, 'startxref\n20'), 'latin1');

  expect(await convertContent(content)).toMatchObject({
    pages: [{ text: 'One' }],
    warnings: [expect.stringContaining('repaired')],
  });
});

test.each([
  ['an empty file', 'file-empty', () => ''],
  ['a PDF without pages', 'file-empty', () => createPdf()],
  ['a text file', 'file-unsupported', () => 'Meeting notes'],
  ['a ZIP that contains a PDF', 'file-index-missing', () => createZip({ 'deck.pdf': '%PDF-1.7' })],
  ['a user password', 'file-password-protected', () => createEncryptedPdf('secret')],
  ['a signature without a body', 'file-damaged', () => '%PDF-1.7\nnot a PDF'],
  ['half of a PDF', 'file-damaged', async () => (await createTextPdf('One')).subarray(0, 500)],
  [
    'a PDF without its end',
    'file-damaged',
    async () => (await createTextPdf('One')).subarray(0, -20),
  ],
  [
    'too many pages',
    'file-too-many-pages',
    () => createTextPdf(...Array(LIMITS.pageCount + 1).fill('')),
  ],
])('rejects %s with %s', async (_name, code, createContent) => {
  await expect(convertContent(await createContent())).rejects.toMatchObject({ code });
});

test('rejects a truncated PPT with a message that names the damage', async () => {
  const oleSignature = Buffer.from('d0cf11e0a1b11ae1', 'hex');

  await expect(convertContent(oleSignature)).rejects.toMatchObject({
    code: 'file-damaged',
    message: 'the OLE container is truncated or corrupt',
  });
});

test('rejects a page that cannot be loaded with file-damaged', async () => {
  const pdf = await createPdf(
    () => {},
    (page) => page.doc.context.assign(page.ref, page.doc.context.obj(0)),
  );

  await expect(convertContent(pdf)).rejects.toMatchObject({ code: 'file-damaged' });
});

test('rejects a file over the size limit with file-too-large', async () => {
  const request = await createRequest(await createTextPdf('One'));
  await truncate(request.inputPath, LIMITS.fileSizeBytes + 1);

  await expect(convertDocument(request)).rejects.toMatchObject({ code: 'file-too-large' });
});

test('rejects a failed write with conversion-failed', async () => {
  const request = await createRequest(await createTextPdf('One'));
  await mkdir(join(request.outputDirectory, 'page-001.webp'), { recursive: true });

  await expect(convertDocument(request)).rejects.toMatchObject({ code: 'conversion-failed' });
});

test('rejects an already aborted signal with conversion-timeout', async () => {
  const request = await createRequest(await createTextPdf('One'));

  const conversion = convertDocument({ ...request, signal: AbortSignal.abort() });

  await expect(conversion).rejects.toMatchObject({ code: 'conversion-timeout' });
});

test('stops every worker when the signal aborts', async () => {
  const workers = trackRunningWorkers();
  const request = await createRequest(await createTextPdf(...PAGE_TEXTS));
  const controller = new AbortController();

  const conversion = convertDocument({
    ...request,
    signal: controller.signal,
    onProgress: (convertedPageCount) => convertedPageCount === 1 && controller.abort(),
  });

  await expect(conversion).rejects.toMatchObject({ code: 'conversion-timeout' });
  expect(workers.size).toBe(0);
});

test('stops every worker when one exits early', async () => {
  const workers = trackRunningWorkers();
  const request = await createRequest(await createTextPdf(...PAGE_TEXTS));

  const conversion = convertDocument({
    ...request,
    onProgress: (convertedPageCount) => convertedPageCount === 0 && [...workers][0].terminate(),
  });

  await expect(conversion).rejects.toMatchObject({ code: 'conversion-failed' });
  expect(workers.size).toBe(0);
});

test('stops every worker after a successful conversion', async () => {
  const workers = trackRunningWorkers();

  await convertContent(await createTextPdf(...PAGE_TEXTS));

  expect(workers.size).toBe(0);
});
