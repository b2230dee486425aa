import { randomUUID } from 'node:crypto';

import { getAnswerKey } from '@deckroam/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { POLL_OPTIONS } from '../../../../player/test-support/slide-driver';
import { launchViewerBrowser } from '../../../../player/test-support/viewer-browser';
import { createReadyDocument, createSlide } from '../../../test-support/content';
import { shareSlides } from '../../../test-support/shared-packages';
import { serveWebApp } from '../../../test-support/shares';
import { createTestServer } from '../../../test-support/test-server';

const MARKUP = '</textarea></script><b id="injected">Bold</b>';
const CHOICE = { kind: 'choice', options: ['Cost', 'Speed'] };
const NUMBER = { kind: 'number', unit: 'kWh', minimum: 0, maximum: 9000 };

let server, webApp, browser, document;
beforeAll(async () => {
  server = await createTestServer();
  webApp = await serveWebApp(server);
  browser = await launchViewerBrowser();
  document = await createReadyDocument(server);
});
afterAll(async () => {
  await browser.close();
  webApp.close();
});

/** Opens a question that the meeting answered with `value`. */
async function openQuestion(fields, value) {
  const question = { prompt: 'Your view?', answerName: 'View', ...fields };
  const slide = { id: randomUUID(), title: null, notes: null, question };
  const { send, urls } = await shareSlides(server, [slide, createSlide(document.id, 0)], {
    captures: [{ key: getAnswerKey(question), value, at: 1 }],
  });
  const page = await browser.openPage(urls.viewer);
  const expectAnswers = (answers) =>
    expect
      .poll(async () => (await server.getRecord('emailActivities', send.id)).answers, POLL_OPTIONS)
      .toMatchObject(answers);
  return { page, expectAnswers };
}

test('changes a choice with the arrow keys, and stays on the slide', async () => {
  const { page, expectAnswers } = await openQuestion(CHOICE, 'Cost');

  await page.getByRole('radio', { checked: true }).press('ArrowDown');

  await expectAnswers([{ key: 'View', value: 'Speed' }]);
  expect(await page.getByRole('radio', { name: 'Speed' }).isChecked()).toBe(true);
});

test('clears a rating that is pressed again', async () => {
  const { page, expectAnswers } = await openQuestion({ kind: 'rating' }, '4');

  await page.getByRole('radio', { name: '4 out of 5', checked: true }).click();

  await expectAnswers([{ key: 'View (out of 5)', value: '' }]);
  expect(await page.getByRole('radio', { checked: true }).count()).toBe(0);
});

test('normalises a typed number', async () => {
  const { page, expectAnswers } = await openQuestion(NUMBER, '5000');

  await page.getByRole('textbox', { name: 'Your view?' }).fill(' 7,500 kWh');

  await expectAnswers([{ key: 'View (kWh)', value: '7500' }]);
});

test('explains a number out of range, and keeps the previous answer', async () => {
  const { page } = await openQuestion(NUMBER, '5000');
  const field = page.getByRole('textbox', { name: 'Your view?' });

  await field.clear();
  await field.pressSequentially('9001');
  await page.getByText('Enter a number from 0 to 9,000.').waitFor();
  await page.locator('.live-next').click();
  await page.getByRole('button', { name: 'Previous' }).click();

  expect(await field.inputValue()).toBe('5,000');
});

test('keeps markup and line breaks in a text answer as text', async () => {
  const { page } = await openQuestion({ kind: 'text' }, `${MARKUP}\nSecond line`);

  const text = await page.getByRole('textbox', { name: 'Your view?' }).inputValue();

  expect(text).toBe(`${MARKUP}\nSecond line`);
  expect(await page.locator('#injected').count()).toBe(0);
});

test('keeps markup in a prompt and an option as text', async () => {
  const { page } = await openQuestion({ ...CHOICE, prompt: MARKUP, options: [MARKUP, 'B'] }, '');

  const text = await page.getByRole('radiogroup', { name: MARKUP }).textContent();

  expect(text).toBe(`${MARKUP}B`);
  expect(await page.locator('#injected').count()).toBe(0);
});
