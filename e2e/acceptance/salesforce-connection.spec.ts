import { getButton, openTab, signIn } from '../support/app-driver';
import { expect, test } from '../support/fixtures';
import { submitConnectionForm } from '../support/salesforce-driver';

test('an administrator connects Salesforce and disconnects it', async ({ page, organisation }) => {
  await signIn(page, organisation.admin.email);
  await openTab(page, 'Settings');
  await getButton(page, 'Salesforce, Not connected').click();

  await test.step('the app shows the connection that the browser completes', async () => {
    const browserTab = await submitConnectionForm(page);

    await expect(browserTab.getByRole('heading')).toHaveText('Salesforce is connected');
    await browserTab.close();
    await expect(page.getByText('integration@example.com')).toBeVisible();
  });

  await test.step('Disconnect asks first, then shows the set-up again', async () => {
    await getButton(page, 'Disconnect').click();
    await page
      .getByLabel('Disconnect Salesforce?')
      .getByRole('button', { name: 'Disconnect' })
      .click();

    await expect(page.getByLabel('Consumer secret')).toHaveValue('');
  });
});
