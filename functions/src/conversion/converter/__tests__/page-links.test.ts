import { degrees, PDFString } from 'pdf-lib';
import { expect, test } from 'vitest';

import { convertContent } from '../test-support/conversion';
import { addAnnotation, addUrlLink, createPdf } from '../test-support/pdf-fixtures';

const EXAMPLE_URL = 'https://example.com/';

/** Returns the first page's links in a file of two pages. */
async function convertLinks(drawPage) {
  return (await convertContent(await createPdf(drawPage, () => {}))).pages[0].links;
}

async function convertUrls(urls) {
  const links = await convertLinks((page) => urls.forEach((url) => addUrlLink(page, url)));
  return links.map((link) => link.target.url);
}

test.each([
  [0, { x: 0.1, y: 0.1, width: 0.2, height: 0.15 }],
  [90, { x: 0.75, y: 0.1, width: 0.15, height: 0.2 }],
  [180, { x: 0.7, y: 0.75, width: 0.2, height: 0.15 }],
  [270, { x: 0.1, y: 0.7, width: 0.15, height: 0.2 }],
])('positions a link on a page rotated by %i degrees', async (rotation, expectedBounds) => {
  const links = await convertLinks((page) => {
    addUrlLink(page, EXAMPLE_URL, [80, 300, 240, 360]);
    page.setRotation(degrees(rotation));
  });

  expect(links).toEqual([{ ...expectedBounds, target: { url: EXAMPLE_URL } }]);
});

test('positions a link relative to the crop box', async () => {
  const links = await convertLinks((page) => {
    addUrlLink(page, EXAMPLE_URL, [200, 150, 300, 250]);
    page.setCropBox(100, 100, 400, 200);
  });

  expect(links).toMatchObject([{ x: 0.25, y: 0.25, width: 0.25, height: 0.5 }]);
});

test('clips a link to the page', async () => {
  const links = await convertLinks((page) => addUrlLink(page, EXAMPLE_URL, [600, -50, 900, 100]));

  expect(links).toMatchObject([{ x: 0.75, y: 0.75, width: 0.25, height: 0.25 }]);
});

test('omits a link outside the page', async () => {
  expect(await convertLinks((page) => addUrlLink(page, EXAMPLE_URL, [900, 0, 950, 50]))).toEqual(
    [],
  );
});

test('keeps http, https, mailto and tel links', async () => {
  const urls = ['http://example.com/a?b=c', EXAMPLE_URL, 'mailto:rep@example.com', 'tel:+15550100'];

  expect(await convertUrls(urls)).toEqual(urls);
});

test('omits links with any other scheme, and links to files', async () => {
  const urls = ['javascript:void 0', 'file:///notes.txt', 'data:text/html,x', 'report.pdf', ''];

  expect(await convertUrls(urls)).toEqual([]);
});

test('adds https to a web address without a scheme', async () => {
  expect(await convertUrls(['www.example.com', 'example.com/pricing'])).toEqual([
    'https://www.example.com/',
    'https://example.com/pricing',
  ]);
});

test.each([
  ['a destination', (destination) => ({ Dest: destination })],
  ['a GoTo action', (destination) => ({ A: { S: 'GoTo', D: destination } })],
])('resolves %s to a page index', async (_name, createFields) => {
  const links = await convertLinks((page) => {
    const fields = createFields([page.doc.getPage(1).ref, 'Fit']);
    addAnnotation(page, { Subtype: 'Link', Rect: [0, 0, 50, 50], ...fields });
  });

  expect(links).toMatchObject([{ target: { pageIndex: 1 } }]);
});

test.each([
  ['a page of another file', { A: { S: 'GoToR', F: PDFString.of('other.pdf'), D: [1, 'Fit'] } }],
  ['a page that does not exist', { Dest: [7, 'Fit'] }],
])('omits a link to %s', async (_name, fields) => {
  const links = await convertLinks((page) =>
    addAnnotation(page, { Subtype: 'Link', Rect: [0, 0, 50, 50], ...fields }),
  );

  expect(links).toEqual([]);
});
