import {
  endPresenting,
  getButton,
  restartApp,
  setDeviceState,
  signIn,
  startPresenting,
  swipeSlide,
} from '../support/app-driver';
import { expect, test } from '../support/fixtures';
import { createPdfFile } from '../support/sample-deck';
import { uploadFile } from '../support/upload-driver';

const PAGE_COUNT = 3;

test('an uploaded file is published, presented offline, and its meeting syncs once', async ({
  page,
  browser,
  organisation,
}) => {
  await signIn(page, organisation.manager.email);
  await uploadFile(page, await createPdfFile({ title: 'Pitch', pageCount: PAGE_COUNT }));
  await getButton(page, 'Make a presentation').click({ timeout: 120_000 });
  await getButton(page, 'Publish').click();
  await getButton(page, 'Publish now').click();
  await page.getByRole('checkbox', { name: 'Sales, 2 people' }).click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Present')).toBeVisible();

  const repPage = await browser.newPage();
  await signIn(repPage, organisation.rep.email);
  await expect(repPage.getByText('1 of 1 ready offline')).toBeVisible();
  await setDeviceState(repPage, { isAirplaneMode: true });
  await restartApp(repPage);
  await startPresenting(repPage, 'Pitch');
  for (let slideNumber = 2; slideNumber <= PAGE_COUNT; slideNumber++) {
    await swipeSlide(repPage);
    await expect(repPage.getByRole('slider')).toHaveAttribute('aria-valuenow', `${slideNumber}`);
  }
  await endPresenting(repPage);
  await getButton(repPage, 'Save meeting').click();
  await expect(repPage.getByText('Saved on phone')).toBeVisible();
  await setDeviceState(repPage, { isAirplaneMode: false });

  await expect(repPage.getByText('Saved on phone')).toBeHidden();
  expect(await organisation.listRecords('sessions')).toHaveLength(1);
  await repPage.close();
});
