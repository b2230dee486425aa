import { LIMITS } from '@deckroam/domain';
import { concatTransformationMatrix, popGraphicsState, pushGraphicsState } from 'pdf-lib';
import { expect, test } from 'vitest';

import { convertContent } from '../test-support/conversion';
import { createPdf, drawUnembeddedText } from '../test-support/pdf-fixtures';

async function convertPage(drawPage) {
  return (await convertContent(await createPdf(drawPage))).pages[0];
}

/** Each line is [text, size, y, x]. */
function convertLines(...lines) {
  return convertPage((page) => {
    for (const [text, size, y, x = 50] of lines) page.drawText(text, { size, x, y });
  });
}

test('extracts one line of text for each line on the page', async () => {
  const { text } = await convertLines(['Café prices', 20, 300], ['From €5', 20, 270]);

  expect(text).toBe('Café prices\nFrom €5');
});

test('separates text boxes that are level with each other', async () => {
  const { text } = await convertLines(['Before', 20, 300], ['After', 20, 300, 500]);

  expect(text).toBe('Before\nAfter');
});

test('joins a word that is hyphenated at a line break', async () => {
  const { text } = await convertLines(['A short presen-', 20, 300], ['tation', 20, 276]);

  expect(text).toBe('A short presentation');
});

test('extracts CJK text', async () => {
  const { text } = await convertPage((page) =>
    drawUnembeddedText(page, 'あいう', 'Japan1', 'UniJIS-UCS2-H'),
  );

  expect(text).toBe('あいう');
});

test('omits text that is cropped out of the page', async () => {
  const { text } = await convertPage((page) => {
    page.drawText('Visible', { x: 50, y: 300 });
    page.drawText('Internal note', { x: 50, y: 50 });
    page.setCropBox(0, 200, 800, 200);
  });

  expect(text).toBe('Visible');
});

test('takes the largest text as the title', async () => {
  const { title } = await convertLines(
    ['Part one', 12, 370],
    ['Pricing', 40, 300],
    ['Body', 20, 200],
  );

  expect(title).toBe('Pricing');
});

test('measures text after its transformation', async () => {
  const { title } = await convertPage((page) => {
    page.drawText('Body', { x: 50, y: 100, size: 20 });
    page.pushOperators(pushGraphicsState(), concatTransformationMatrix(40, 0, 0, 40, 50, 300));
    page.drawText('Pricing', { size: 1 });
    page.pushOperators(popGraphicsState());
  });

  expect(title).toBe('Pricing');
});

test('joins the lines of a wrapped title', async () => {
  const { title } = await convertLines(['Our plan for', 40, 300], ['2030', 40, 252]);

  expect(title).toBe('Our plan for 2030');
});

test('leaves distant text of the same size out of the title', async () => {
  const { title } = await convertLines(['Pricing', 40, 340], ['Contact us', 40, 50]);

  expect(title).toBe('Pricing');
});

test.each(['3 steps', '2030 roadmap'])('takes the heading %s as the title', async (heading) => {
  const { title } = await convertLines([heading, 40, 340], ['Body', 20, 150]);

  expect(title).toBe(heading);
});

test.each(['42%', '4 yr', '20 ms', '$3.5bn'])(
  'does not take the figure %s as the title',
  async (figure) => {
    const { title } = await convertLines(['Growth', 30, 340], [figure, 120, 150]);

    expect(title).toBe('Growth');
  },
);

test('takes the first line as the title of a page of body text', async () => {
  const lines = ['First', 'Second', 'Third', 'Fourth'];

  const { title } = await convertLines(...lines.map((line, index) => [line, 12, 300 - 14 * index]));

  expect(title).toBe('First');
});

test('truncates the title to the limit', async () => {
  const { title } = await convertLines(['ab'.repeat(LIMITS.titleLength), 4, 300]);

  expect(title).toHaveLength(LIMITS.titleLength);
});

test('gives a blank page no title and no text', async () => {
  expect(await convertLines()).toMatchObject({ title: '', text: '' });
});
