import { getButton, openTab, requestCode, setDeviceState, signIn } from '../support/app-driver';
import { deactivateUser, queueMeeting } from '../support/device-driver';
import { expect, test } from '../support/fixtures';

test('a deactivated phone uploads its queued meeting', async ({ page, server, organisation }) => {
  await organisation.publishPresentation({ title: 'Solar', pageCount: 3 });
  await signIn(page, organisation.rep.email);
  await queueMeeting(page, 'Solar');
  await deactivateUser(server, organisation.rep.id);

  await setDeviceState(page, { isAirplaneMode: false });

  await expect(
    page.getByText('1 meeting from this phone reached your organisation.'),
  ).toBeVisible();
  expect(await organisation.listRecords('sessions')).toMatchObject([
    { userId: organisation.rep.id, presentationTitle: 'Solar' },
  ]);
});

test('a signed-out phone uploads its queued meeting after a code', async ({
  page,
  server,
  organisation,
}) => {
  await organisation.publishPresentation({ title: 'Solar', pageCount: 3 });
  await signIn(page, organisation.rep.email);
  await queueMeeting(page, 'Solar');
  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await page
    .getByRole('button', { name: /^Sign out/ })
    .last()
    .click();
  await deactivateUser(server, organisation.rep.id);
  await setDeviceState(page, { isAirplaneMode: false });

  const code = await requestCode(page, organisation.rep.email);
  await page.getByLabel('Sign-in code').fill(code);

  await expect(
    page.getByText('1 meeting from this phone reached your organisation.'),
  ).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});
