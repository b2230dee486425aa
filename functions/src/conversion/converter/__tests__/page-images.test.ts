import { readFile } from 'node:fs/promises';

import { degrees, PDFName, rgb } from 'pdf-lib';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { convertContent, countDarkPixels, readPixel } from '../test-support/conversion';
import {
  addAnnotation,
  createPdf,
  createTextPdf,
  drawUnembeddedText,
} from '../test-support/pdf-fixtures';

const RED = [expect.closeTo(255, -1), expect.closeTo(0, -1), expect.closeTo(0, -1)];

function drawRedTopLeftCorner(page) {
  page.drawRectangle({ x: 0, y: 300, width: 100, height: 100, color: rgb(1, 0, 0) });
}

test.each([
  ['landscape', [960, 540], [1920, 1080], [400, 225]],
  ['portrait', [600, 800], [1440, 1920], [300, 400]],
  ['tiny', [4, 3], [1920, 1440], [400, 300]],
  ['very wide', [14400, 3], [1920, 1], [400, 1]],
])('scales a %s page to 1920 px and 400 px', async (_name, pageSize, imageSize, thumbnailSize) => {
  const { pages } = await convertContent(await createPdf((page) => page.setSize(...pageSize)));

  const image = await sharp(pages[0].imagePath).metadata();
  const thumbnail = await sharp(pages[0].thumbnailPath).metadata();
  expect(image).toMatchObject({ format: 'webp', width: imageSize[0], height: imageSize[1] });
  expect([thumbnail.width, thumbnail.height]).toEqual(thumbnailSize);
});

test('reports the size of each page in a mixed-size file', async () => {
  const pdf = await createPdf(
    (page) => page.setSize(800, 400),
    (page) => page.setSize(400, 800),
  );

  const { pages } = await convertContent(pdf);

  expect(pages).toMatchObject([
    { width: 1920, height: 960 },
    { width: 960, height: 1920 },
  ]);
});

test('draws colours on a white background', async () => {
  const { pages } = await convertContent(await createPdf(drawRedTopLeftCorner));

  expect(await readPixel(pages[0].imagePath, 0.05, 0.05)).toEqual(RED);
  expect(await readPixel(pages[0].imagePath, 0.5, 0.5)).toEqual([255, 255, 255]);
});

test('applies the page rotation', async () => {
  const pdf = await createPdf((page) => {
    drawRedTopLeftCorner(page);
    page.setRotation(degrees(90));
  });

  const { pages } = await convertContent(pdf);

  expect(pages[0]).toMatchObject({ width: 960, height: 1920 });
  expect(await readPixel(pages[0].imagePath, 0.95, 0.05)).toEqual(RED);
});

test('draws annotations', async () => {
  const pdf = await createPdf((page) =>
    addAnnotation(page, { Subtype: 'Square', Rect: [300, 100, 500, 300], IC: [1, 0, 0] }),
  );

  const { pages } = await convertContent(pdf);

  expect(await readPixel(pages[0].imagePath, 0.5, 0.5)).toEqual(RED);
});

test.each([
  ['with', () => {}],
  ['without', (widget) => widget.dict.delete(PDFName.of('AP'))],
])('draws the value of a form field %s an appearance stream', async (_name, editWidget) => {
  const pdf = await createPdf((page) => {
    const form = page.doc.getForm();
    const field = form.createTextField('company');
    field.setText('Example Ltd');
    field.addToPage(page, { x: 50, y: 200, width: 400, height: 60, borderWidth: 0 });
    editWidget(field.acroField.getWidgets()[0]);
    // Keeps pdf-lib from generating the appearance again on save.
    form.updateFieldAppearances = () => {};
  });

  const { pages } = await convertContent(pdf);

  expect(await countDarkPixels(pages[0].imagePath)).toBeGreaterThan(1000);
});

test.each([
  ['あいう', 'Japan1', 'UniJIS-UCS2-H'],
  ['한국어', 'Korea1', 'UniKS-UCS2-H'],
  ['简体字', 'GB1', 'UniGB-UCS2-H'],
  ['繁體字', 'CNS1', 'UniCNS-UCS2-H'],
])('draws %s in a font that is not embedded', async (text, ordering, cmap) => {
  const pdf = await createPdf((page) => drawUnembeddedText(page, text, ordering, cmap));

  const { pages } = await convertContent(pdf);

  expect(await countDarkPixels(pages[0].imagePath)).toBeGreaterThan(5000);
});

test('writes the same bytes for an unchanged page in an edited file', async () => {
  const original = await convertContent(await createTextPdf('Pricing'));
  const edited = await convertContent(await createTextPdf('Cover', 'Agenda', 'Pricing'));

  for (const key of ['imagePath', 'thumbnailPath']) {
    expect(await readFile(edited.pages[2][key])).toEqual(await readFile(original.pages[0][key]));
  }
});
