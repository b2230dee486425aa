import { getButton, openTab, restartApp, setDeviceState, signIn } from '../support/app-driver';
import { expect, test } from '../support/fixtures';

test('a manager renames a document offline, assigns it and deletes it', async ({
  page,
  organisation,
}) => {
  const listDocuments = () => organisation.listRecords('documents');
  await organisation.importDocument({ title: 'Price list', pageCount: 2 });
  await signIn(page, organisation.manager.email);
  await openTab(page, 'Library');
  await getButton(page, /^Price list, PDF/).click();

  await setDeviceState(page, { isAirplaneMode: true });
  await getButton(page, 'More options').click();
  await getButton(page, 'Rename').click();
  await page.getByLabel('Title', { exact: true }).fill('Prices');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Your changes are waiting to sync.')).toBeVisible();
  await setDeviceState(page, { isAirplaneMode: false });
  await expect.poll(listDocuments).toMatchObject([{ title: 'Prices' }]);

  await getButton(page, 'Assigned to, Nobody').click();
  await page.getByRole('checkbox', { name: new RegExp(`^${organisation.team.name}`) }).click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Assigned to, 1 team')).toBeVisible();

  await getButton(page, 'More options').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete document').click();
  await expect(page.getByText('No documents yet')).toBeVisible();
  expect(await listDocuments()).toEqual([]);
});

test('a rep gets only the assigned document, and reads it offline', async ({
  page,
  organisation,
}) => {
  await organisation.importDocument({ title: 'Board deck', pageCount: 1 });
  const { id } = await organisation.importDocument({ title: 'Price list', pageCount: 6 });
  await organisation.assignDocument(id);
  await signIn(page, organisation.rep.email);
  await openTab(page, 'Library');
  await expect(page.getByText('Board deck')).toBeHidden();
  await getButton(page, /^Price list, PDF/).click();
  await expect(page.getByRole('switch', { name: 'Keep offline, Ready offline' })).toBeChecked();

  await setDeviceState(page, { isAirplaneMode: true });
  await restartApp(page, `/documents/${id}/read?pageIndex=2`);

  // Metro bundles PDF.js on its first use.
  await expect(page.getByRole('img', { name: 'PDF page 3' })).toBeInViewport({ timeout: 90_000 });
});
