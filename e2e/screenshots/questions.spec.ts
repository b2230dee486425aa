import {
  createRecordId,
  importFile,
  publishContent,
  publishDeck,
} from '@deckroam/dev/seed/content';
import { BATTERY_STORAGE } from '@deckroam/dev/seed/decks/battery-storage';
import { COMMERCIAL_SOLAR } from '@deckroam/dev/seed/decks/commercial-solar';

import { getButton, restartApp, signIn, swipeSlide } from '../support/app-driver';
import { captureAfterText, captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { LONG_QUESTION } from '../support/live-slide-driver';
import { createSampleDeck } from '../support/sample-deck';
import { createZipFile } from '../support/upload-driver';

test('placing text and adding a question', async ({ page, server, organisation }) => {
  test.slow();
  const { id } = await publishDeck(server, organisation.manager, {
    deck: COMMERCIAL_SOLAR,
    teamIds: [organisation.team.id],
  });
  await signIn(page, organisation.manager.email);
  await expect(getButton(page, /Ready offline$/)).toBeVisible();
  await restartApp(page, `/presentations/${id}/edit`);

  await getButton(page, /^1\. /).click();
  await getButton(page, 'Place text').click();
  const position = page.getByText(/% across/);
  const initialPosition = await position.innerText();
  await page.getByTestId('text-box').hover();
  await page.mouse.down();
  await page.mouse.move(230, 310, { steps: 10 });
  await page.mouse.up();
  await expect(position).not.toHaveText(initialPosition);
  await captureScreen(page, 'editor-text');
  await getButton(page, 'Add text').click();
  await page.getByLabel('Text', { exact: true }).fill('{Site} of ');
  await getButton(page, 'Insert Company').click();
  await expect(page.getByLabel('Text', { exact: true })).toHaveValue('{Site} of {Company}');
  await captureScreen(page, 'editor-text-unknown-field');
  await getButton(page, 'Done').click();

  await getButton(page, 'Add a question after this slide').click();
  await getButton(page, 'Add question').click();
  await captureScreen(page, 'editor-question-errors');
  await page.getByRole('radio', { name: 'Number' }).click();
  await page.getByLabel('Question', { exact: true }).fill('How large is your roof?');
  await page.getByLabel('Unit').fill('m²');
  await page.getByLabel('Answer name').fill('Roof area');
  await captureScreen(page, 'editor-question-number');
  await getButton(page, 'Add question').click();
  await expect(getButton(page, /^2\. How large/)).toBeVisible();
  await captureScreen(page, 'editor-publish-blocked');

  await getButton(page, /^3\. /).click();
  await getButton(page, 'Place text').click();
  await captureScreen(page, 'editor-text-empty');
});

test('answering questions', async ({ page, server, organisation }) => {
  test.slow();
  await publishDeck(server, organisation.manager, {
    deck: { ...BATTERY_STORAGE, personalFields: [], coverTextBoxes: undefined },
    teamIds: [organisation.team.id],
  });
  await signIn(page, organisation.rep.email);
  await getButton(page, /Ready offline$/).click();
  await getButton(page, /^Start at slide \d+: What should/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'question-thumbnails');
  await getButton(page, /^Start at slide \d+: What matters most/).click();
  await getButton(page, 'Hide tools').click();

  await page.getByRole('radio', { name: 'Backup in a power cut' }).click();
  await captureScreen(page, 'question-choice');
  await page.setViewportSize({ width: 844, height: 390 });
  await captureScreen(page, 'question-choice-landscape');
  await page.setViewportSize({ width: 390, height: 844 });

  await swipeSlide(page);
  const numberField = page.getByRole('textbox', { name: /^How much electricity/ });
  await expect(numberField).toBeInViewport({ ratio: 1 });
  await numberField.fill('50k');
  await expect(page.getByText(/^Enter a number, like/)).toBeVisible();
  await captureScreen(page, 'question-number-error');
  await numberField.fill('50,000');
  await captureScreen(page, 'question-number');

  await getButton(page, 'Next').click();
  await expect(page.getByRole('radiogroup')).toBeInViewport({ ratio: 1 });
  await page.getByRole('radio', { name: '4 out of 5' }).click();
  await captureScreen(page, 'question-rating');
  await getButton(page, 'Next').click();
  await captureScreen(page, 'question-text');
});

test('a currency question and a long question', async ({ page, server, organisation }) => {
  const prompt = 'What is your budget?';
  await publishDeck(server, organisation.manager, {
    deck: {
      ...createSampleDeck({ title: 'Needs review', pageCount: 1 }),
      questions: [
        { kind: 'number', prompt, answerName: 'Budget', unit: '£', minimum: 0, maximum: null },
        LONG_QUESTION,
      ],
    },
    teamIds: [organisation.team.id],
  });
  await signIn(page, organisation.rep.email);
  await getButton(page, /Ready offline$/).click();
  await getButton(page, `Start at slide 2: ${prompt}`).click();
  await getButton(page, 'Hide tools').click();

  await page.getByRole('textbox', { name: prompt }).fill('5000');
  await captureAfterText(page, 'Saved as £5,000', 'question-currency');
  await getButton(page, 'Next').click();
  await captureScreen(page, 'question-long');
  await page.setViewportSize({ width: 844, height: 390 });
  await captureScreen(page, 'question-long-landscape');
});

test('setting the page, entry file and key of an HTML5 slide', async ({
  page,
  server,
  organisation,
}) => {
  const { manager, team } = organisation;
  const { buffer } = await createZipFile('Calculator.zip', {
    'index.html': '<title>Savings</title>',
    'tariffs.html': '<title>Tariffs</title>',
    'calculator.js': 'capture("Opened", "Yes");',
  });
  const document = await importFile(server, manager, {
    id: createRecordId(manager),
    title: 'Calculator',
    folder: '',
    bytes: buffer,
  });
  const slides = [
    { id: 'slide', documentId: document.id, pageId: '1-0', title: null, notes: null },
  ];
  const { id } = await publishContent(server, manager, {
    presentationId: createRecordId(manager),
    teamIds: [team.id],
    content: { title: 'Calculator', tags: [], slides, personalFields: [], expiresAt: null },
  });
  await signIn(page, organisation.manager.email);
  await expect(getButton(page, /Ready offline$/)).toBeVisible();
  await restartApp(page, `/presentations/${id}/edit`);

  await getButton(page, /^1\. /).click();
  await getButton(page, 'Page and script').click();
  await page.getByRole('radio', { name: /^Tariffs/ }).click();
  await page.getByRole('radio', { name: 'calculator.js' }).click();
  await captureScreen(page, 'editor-page-and-script');
  await getButton(page, 'Done').click();
  await getButton(page, 'Edit title and notes').click();
  await page.getByLabel('Key', { exact: true }).fill('savings');
  await captureScreen(page, 'editor-slide-key');
  await getButton(page, 'Done').click();
  await getButton(page, 'Publish').click();
  await getButton(page, 'Publish now').click();

  await expect(page).toHaveURL(`/presentations/${id}`);
  expect(await organisation.listRecords('presentations')).toMatchObject([
    { slides: [{ pageIndex: 1, entryFile: 'calculator.js' }] },
  ]);
});
