import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';

import { convertContent, createTestDirectory, readPixel } from '../test-support/conversion';
import {
  convertWithDefaultProfile,
  createPptx,
  editZip,
} from '../test-support/powerpoint-fixtures';

const createPng = (background) =>
  sharp({ create: { width: 64, height: 64, channels: 3, background } })
    .png()
    .toBuffer();
const LINKED_IMAGE = await createPng('red');
const EMBEDDED_IMAGE = { data: `image/png;base64,${(await createPng('blue')).toString('base64')}` };

const drawPicture = (slide) => slide.addImage({ ...EMBEDDED_IMAGE, x: 0, y: 0, w: 10, h: 5.6 });
const drawBackground = (slide) => (slide.background = EMBEDDED_IMAGE);
const linkImage = (source) => source.replace(/r:embed="[^"]*"/, 'r:link="rId99"');
const linkObject = (source) =>
  source.replace(
    /<p:pic>.*<\/p:pic>/s,
    `<p:graphicFrame><p:xfrm><a:off x="0" y="0"/><a:ext cx="9000000" cy="5000000"/></p:xfrm>
    <a:graphic><a:graphicData uri="http://schemas.openxmlformats.org/presentationml/2006/ole">
    <p:oleObj r:id="rId99" progId="Excel.Sheet.12"><p:link updateAutomatic="1"/>$&</p:oleObj>
    </a:graphicData></a:graphic></p:graphicFrame>`,
  );

/** Offers the red image as a local file and from a loopback server that records its requests. */
async function serveLinkedImage() {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(request.method);
    response.setHeader('Content-Type', 'image/png').end(LINKED_IMAGE);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  const path = join(await createTestDirectory(), 'linked.png');
  await writeFile(path, LINKED_IMAGE);
  const urls = [pathToFileURL(path).href, `http://127.0.0.1:${server.address().port}/linked.png`];
  return { urls, requests };
}

/** Builds one slide for each URL, with relationship rId99 pointing at it. */
async function createLinkedPptx(urls, drawSlide, editSlide, relationshipType) {
  const type = `http://schemas.openxmlformats.org/officeDocument/2006/relationships/${relationshipType}`;
  const edits = urls.flatMap((url, index) => [
    [`ppt/slides/slide${index + 1}.xml`, editSlide],
    [
      `ppt/slides/_rels/slide${index + 1}.xml.rels`,
      (source) =>
        source.replace(
          '</Relationships>',
          `<Relationship Id="rId99" Type="${type}" Target="${url}" TargetMode="External"/>$&`,
        ),
    ],
  ]);
  return editZip(await createPptx(...urls.map(() => drawSlide)), Object.fromEntries(edits));
}

async function createPptxWithSvg([fileUrl]) {
  return editZip(await createPptx(drawPicture), {
    'ppt/slides/_rels/slide1.xml.rels': (source) => source.replace(/media\/[^"]*/, 'media/a.svg'),
    'ppt/media/a.svg': () =>
      `<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg" width="100" height="100"
        xmlns:xlink="http://www.w3.org/1999/xlink">
        <image width="100" height="100" xlink:href="${fileUrl}"/></svg>`,
  });
}

/** Converts `content`, and returns what it loaded from the linked locations. */
async function findLoadedContent(convert, requests) {
  requests.length = 0;
  const { pages } = await convert();
  const pixels = await Promise.all(pages.map((page) => readPixel(page.imagePath, 0.5, 0.5)));
  return {
    hasRequest: requests.length > 0,
    hasLocalFile: pixels.slice(0, 1).some(([red, green]) => red > 200 && green < 60),
  };
}

const LOADS_BOTH = { hasRequest: true, hasLocalFile: true };
const createPptxWithPicture = (urls) => createLinkedPptx(urls, drawPicture, linkImage, 'image');

test.each([
  ['a linked picture in a PPTX', createPptxWithPicture, LOADS_BOTH],
  [
    'a linked picture in a PPT',
    async (urls) => convertWithDefaultProfile(await createPptxWithPicture(urls), 'ppt'),
    LOADS_BOTH,
  ],
  [
    'a linked background',
    (urls) => createLinkedPptx(urls, drawBackground, linkImage, 'image'),
    LOADS_BOTH,
  ],
  [
    'a background that is declared as a hyperlink',
    (urls) => createLinkedPptx(urls, drawBackground, linkImage, 'hyperlink'),
    LOADS_BOTH,
  ],
  [
    'a linked object',
    (urls) => createLinkedPptx(urls, drawPicture, linkObject, 'oleObject'),
    { hasRequest: true },
  ],
  ['a file that an SVG image names', createPptxWithSvg, { hasLocalFile: true }],
])('does not load %s, which default LibreOffice loads', async (_name, createFile, control) => {
  const { urls, requests } = await serveLinkedImage();
  const content = await createFile(urls);

  const unguarded = await findLoadedContent(
    async () => convertContent(await convertWithDefaultProfile(content, 'pdf')),
    requests,
  );
  const guarded = await findLoadedContent(() => convertContent(content), requests);

  expect(unguarded).toMatchObject(control);
  expect(guarded).toEqual({ hasRequest: false, hasLocalFile: false });
});
