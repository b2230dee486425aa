import { BLOCKED_CLIENT_ID } from '@deckroam/dev/salesforce/demo-app';
import { requestSalesforce } from '@deckroam/functions/crm/salesforce-client';

import { getButton, openTab, setDeviceState, signIn } from '../support/app-driver';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import {
  connectSalesforce,
  revokeSalesforceGrant,
  submitConnectionForm,
} from '../support/salesforce-driver';

test('connecting Salesforce', async ({ page, organisation }) => {
  await signIn(page, organisation.admin.email);
  await setDeviceState(page, { isAirplaneMode: true });
  await openTab(page, 'Settings');
  await getButton(page, 'Salesforce').click();
  await expect(page.getByText('Can’t check the connection')).toBeVisible();
  await captureScreen(page, 'salesforce-unreachable');

  await setDeviceState(page, { isAirplaneMode: false });
  await expect(getButton(page, 'Connect')).toBeVisible();
  await captureScreen(page, 'salesforce-setup');

  await page.getByRole('radio', { name: 'My Domain' }).click();
  await getButton(page, 'Connect').click();
  await page.getByText('Your External Client App').hover();
  await page.mouse.wheel(0, 1000);
  await captureScreen(page, 'salesforce-invalid');

  await page.getByLabel('Salesforce address').fill('example.lightning.force.com/lightning');
  const blockedTab = await submitConnectionForm(page, { clientId: BLOCKED_CLIENT_ID });
  await captureScreen(blockedTab, 'salesforce-callback-blocked');
  await blockedTab.close();
  await captureScreen(page, 'salesforce-waiting');

  const connectedTab = await submitConnectionForm(page);
  await captureScreen(connectedTab, 'salesforce-callback-connected');
  await connectedTab.close();
  await expect(getButton(page, 'Disconnect')).toBeVisible();
  await captureScreen(page, 'salesforce-connected');
  await getButton(page, 'Disconnect').click();
  await captureScreen(page, 'salesforce-disconnect');
});

test('a revoked Salesforce connection', async ({ page, server, organisation }) => {
  await connectSalesforce(server, organisation);
  await revokeSalesforceGrant(organisation);
  const request = requestSalesforce(server, organisation.id, { method: 'GET', path: '/query' });
  await expect(request).rejects.toMatchObject({ code: 'crm-reconnect-needed' });

  await signIn(page, organisation.admin.email);
  await openTab(page, 'Settings');
  await getButton(page, 'Salesforce, Reconnect needed').scrollIntoViewIfNeeded();
  await captureScreen(page, 'salesforce-settings-row');
  await getButton(page, 'Salesforce, Reconnect needed').click();
  await captureScreen(page, 'salesforce-reconnect-needed');
  await getButton(page, 'Reconnect').click();
  await setDeviceState(page, { isAirplaneMode: true });
  await captureScreen(page, 'salesforce-reconnect-offline');
});
