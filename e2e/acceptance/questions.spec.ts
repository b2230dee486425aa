import {
  endPresenting,
  getButton,
  signIn,
  startPresenting,
  swipeSlide,
} from '../support/app-driver';
import { expect, test } from '../support/fixtures';

test('a rep sees the text and answers the question that a manager adds', async ({
  page,
  browser,
  organisation,
}) => {
  const { id } = await organisation.publishPresentation({ title: 'Spring offer', pageCount: 1 });
  await signIn(page, organisation.manager.email);
  await getButton(page, /^Spring offer,/).click();
  await getButton(page, 'More options').click();
  await getButton(page, 'Edit').click();

  await getButton(page, /^1\. /).click();
  await getButton(page, 'Place text').click();
  await getButton(page, 'Add text').click();
  await page.getByLabel('Text', { exact: true }).fill('Valid until May');
  await getButton(page, 'Done').click();
  await getButton(page, 'Add a question').click();
  await page.getByRole('radio', { name: 'Number' }).click();
  await page.getByLabel('Question', { exact: true }).fill('What do you spend?');
  await page.getByLabel('Unit').fill('£');
  await page.getByLabel('Answer name').fill('Spend');
  await getButton(page, 'Add question').click();
  await getButton(page, 'Publish').click();
  await getButton(page, 'Publish now').click();
  await expect(page).toHaveURL(`/presentations/${id}`);

  const repPage = await browser.newPage();
  await signIn(repPage, organisation.rep.email);
  await startPresenting(repPage, 'Spring offer');
  await expect(
    repPage.getByRole('slider', { name: 'Slides' }).getByText('Valid until May'),
  ).toBeVisible();
  await swipeSlide(repPage);
  await repPage.getByRole('textbox', { name: 'What do you spend?' }).fill(' 5,000 ');
  await endPresenting(repPage);
  await repPage.getByRole('radio', { name: 'Positive' }).click();
  await getButton(repPage, 'Save meeting').click();

  await expect(repPage.getByText('Spend (£)')).toBeVisible();
  await expect(repPage.getByText('5000', { exact: true })).toBeVisible();
  await repPage.close();
});
