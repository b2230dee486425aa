import { getButton, requestCode, setDeviceState, signIn } from '../support/app-driver';
import { expect, test } from '../support/fixtures';

test('signs in with a mixed-case address and a pasted code', async ({ page, organisation }) => {
  await page.goto('/');
  const code = await requestCode(page, `${organisation.rep.email.toUpperCase()} `);

  await page.getByLabel('Sign-in code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page.getByText('No presentations assigned yet')).toBeVisible();
});

test('refuses a wrong code', async ({ page, organisation }) => {
  await page.goto('/');
  const code = await requestCode(page, organisation.rep.email);

  await page.getByLabel('Sign-in code').fill(code === '000000' ? '111111' : '000000');

  await expect(page.getByText(/That code is wrong or has expired/)).toBeVisible();
});

test('offers Retry when the backend is unreachable', async ({ page, organisation }) => {
  await page.goto('/');
  await page.getByLabel('Work email').fill(organisation.rep.email);
  await setDeviceState(page, { isAirplaneMode: true });
  await getButton(page, 'Email me a code').click();
  await expect(page.getByText(/can’t be reached/)).toBeVisible();

  await setDeviceState(page, { isAirplaneMode: false });
  await getButton(page, 'Retry').click();

  await expect(page.getByText('Check your email')).toBeVisible();
});

test('stays locked when the device prompt is cancelled', async ({ page, organisation }) => {
  await signIn(page, organisation.rep.email);
  await page.reload();

  await getButton(page, 'Cancel').click();

  await expect(getButton(page, 'Unlock')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});
