import {
  closeSummary,
  endPresenting,
  getButton,
  restartApp,
  setDeviceState,
} from '../support/app-driver';
import { expect, test } from '../support/fixtures';
import {
  openPersonalPresentation,
  pickContact,
  REQUIRED_MESSAGE,
} from '../support/personalise-driver';

test('acceptance 6: a blank required field blocks Present and is highlighted', async ({
  page,
  organisation,
}) => {
  await openPersonalPresentation(page, organisation);
  const company = page.getByLabel('Company (required)');

  await getButton(page, 'Present').click();

  await expect(company).toHaveAttribute('aria-invalid', 'true');
  await expect(page.getByText(REQUIRED_MESSAGE)).toBeVisible();
  await company.fill('   ');
  await getButton(page, 'Save and present').click();
  await expect(page.getByText(REQUIRED_MESSAGE)).toBeVisible();
  await expect(getButton(page, 'End')).toBeHidden();

  await company.fill('Example Foods');
  await getButton(page, 'Save and present').click();
  await expect(page.getByRole('slider', { name: 'Slides' })).toContainText(
    'Prepared for Example Foods',
  );

  await endPresenting(page);
  await getButton(page, 'Save meeting').click();
  await closeSummary(page);
  await getButton(page, /^Solar pitch,/).click();
  await getButton(page, 'Present').click();
  await expect(company).toHaveValue('');
});

test('a meeting that is prepared offline survives a restart, syncs, and is found by client', async ({
  page,
  organisation,
}) => {
  await openPersonalPresentation(page, organisation);
  await getButton(page, 'Personalise').click();
  await pickContact(page, 'Sample Client');
  await page.getByRole('checkbox', { name: /^Show slide 2/ }).click();
  await getButton(page, 'Save for later').click();
  await getButton(page, 'Present').click();
  await page
    .getByLabel('Who is this meeting with?')
    .getByRole('button', { name: /^Sample Client/ })
    .click();
  await expect(page.getByText('1 / 2')).toBeVisible();

  await restartApp(page);
  await getButton(page, 'Resume').click();
  await expect(page.getByText('1 / 2')).toBeVisible();
  await expect(page.getByRole('slider', { name: 'Slides' })).toContainText(
    'Prepared for Example Foods',
  );
  await endPresenting(page);
  await getButton(page, 'Save meeting').click();
  await expect(page.getByText(/^Example Foods · /)).toBeVisible();
  await closeSummary(page);
  await page.getByRole('radio', { name: 'Meetings' }).click();
  await page.getByLabel('Search by client').fill('FOODS');
  await expect(getButton(page, /^Sample Client.*Saved on phone$/)).toBeVisible();

  await setDeviceState(page, { isAirplaneMode: false });
  const expected = { clientEmail: 'client@example.com', skippedSlideIds: ['slide-2'] };
  await expect.poll(() => organisation.listRecords('personalisations')).toMatchObject([expected]);
  expect(await organisation.listRecords('sessions')).toMatchObject([
    { ...expected, slideCount: 2 },
  ]);
});
