import { getButton, restartApp, setDeviceState, signIn } from '../support/app-driver';
import { countStoredImages, dragSlide } from '../support/editor-driver';
import { expect, test } from '../support/fixtures';

test('a rep gets a presentation that a manager makes and assigns to their team', async ({
  page,
  browser,
  organisation,
}) => {
  await organisation.importDocument({ title: 'Brochure', pageCount: 4 });
  await signIn(page, organisation.manager.email);

  await getButton(page, 'New presentation').click();
  await page.getByLabel('Title', { exact: true }).fill('Spring offer');
  await getButton(page, 'Add slides').click();
  await getButton(page, /^Brochure/).click();
  await page.getByRole('checkbox', { name: 'Page 1' }).click();
  await page.getByRole('checkbox', { name: 'Page 3' }).click();
  await getButton(page, 'Add 2 slides').click();
  await getButton(page, 'Publish').click();
  await getButton(page, 'Publish now').click();
  await page.getByRole('checkbox', { name: 'Sales, 2 people' }).click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Present')).toBeVisible();

  const repPage = await browser.newPage();
  await signIn(repPage, organisation.rep.email);
  await expect(getButton(repPage, /^Spring offer, 2 slides.*Ready offline$/)).toBeVisible();
  await repPage.close();
});

test('publishing an edit makes version 2 with the same slide ids', async ({
  page,
  organisation,
}) => {
  const { id } = await organisation.publishPresentation({ title: 'Spring offer', pageCount: 3 });
  await signIn(page, organisation.manager.email);
  await getButton(page, /^Spring offer,/).click();
  await getButton(page, 'More options').click();
  await getButton(page, 'Edit').click();

  await dragSlide(page, 2, 0);
  await page.mouse.up();
  await getButton(page, /^3\. Slide 2/).click();
  await getButton(page, 'Remove slide').click();
  await getButton(page, 'Publish').click();
  await getButton(page, 'Publish now').click();

  await expect(page).toHaveURL(`/presentations/${id}`);
  expect(await organisation.listRecords('presentations')).toMatchObject([
    { version: 2, slides: [{ id: 'slide-3' }, { id: 'slide-1' }] },
  ]);
  await expect.poll(() => organisation.listRecords('presentationDrafts')).toEqual([]);
});

test('a draft written offline survives a restart and then syncs', async ({
  page,
  organisation,
}) => {
  await signIn(page, organisation.manager.email);
  await expect(getButton(page, 'Upload a file')).toBeVisible();
  await setDeviceState(page, { isAirplaneMode: true });
  await getButton(page, 'New presentation').click();
  await page.getByLabel('Title', { exact: true }).fill('Written on the train');
  await expect(page.getByText('Saved on phone')).toBeVisible();

  await restartApp(page);
  await getButton(page, /^Drafts/).click();
  await expect(getButton(page, /^Written on the train,/)).toBeVisible();
  await setDeviceState(page, { isAirplaneMode: false });

  await expect
    .poll(() => organisation.listRecords('presentationDrafts'))
    .toMatchObject([{ title: 'Written on the train' }]);
});

test('an archived presentation leaves a rep’s phone with its files', async ({
  page,
  browser,
  organisation,
}) => {
  await organisation.publishPresentation({ title: 'Spring offer', pageCount: 2 });
  const repPage = await browser.newPage();
  await signIn(repPage, organisation.rep.email);
  await expect(getButton(repPage, /^Spring offer,.*Ready offline$/)).toBeVisible();
  expect(await countStoredImages(repPage)).toBeGreaterThan(0);

  await signIn(page, organisation.manager.email);
  await getButton(page, /^Spring offer,/).click();
  await getButton(page, 'More options').click();
  await getButton(page, 'Archive').click();
  await expect(page.getByText('Archive this presentation?')).toBeVisible();
  await getButton(page, 'Archive').click();
  await expect(getButton(page, 'Unarchive')).toBeVisible();

  await restartApp(repPage);
  await expect(repPage.getByText('No presentations assigned yet')).toBeVisible();
  await expect.poll(() => countStoredImages(repPage)).toBe(0);
  await repPage.close();
});
