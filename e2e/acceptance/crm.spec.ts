import { closeSummary, getButton, setDeviceState } from '../support/app-driver';
import {
  listTasks,
  openContactSearch,
  openPersonalise,
  recordMeeting,
  searchContacts,
} from '../support/crm-driver';
import { expect, test } from '../support/fixtures';
import { connectSalesforce } from '../support/salesforce-driver';

const O_BRIEN_ID = '003000000000004AAA';
const PLUS_ID = '003000000000005AAA';

async function expectLoggedOnce(organisation, contactId) {
  const sessions = await organisation.listRecords('sessions');
  expect(sessions).toMatchObject([{ crmLogged: true }]);
  expect(await listTasks(sessions[0].id)).toMatchObject([
    { WhoId: contactId, Status: 'Completed' },
  ]);
}

test('acceptance 9: without a connection, Log to CRM is disabled and shows the reason', async ({
  page,
  organisation,
}) => {
  await openPersonalise(page, organisation);

  await recordMeeting(page);

  await expect(getButton(page, 'Log to CRM')).toBeDisabled();
  await expect(page.getByText(/isn’t connected to Salesforce/)).toBeVisible();
});

test('acceptance 10: Log to CRM puts a completed activity on the chosen contact', async ({
  page,
  server,
  organisation,
}) => {
  await connectSalesforce(server, organisation);
  await openPersonalise(page, organisation);
  await openContactSearch(page);
  await searchContacts(page, "O'Brien");
  await getButton(page, /^Demo O'Brien/).click();
  await expect(page.getByText('From Salesforce', { exact: true })).toBeVisible();
  await recordMeeting(page);

  await getButton(page, 'Log to CRM').click();

  await expect(page.getByText("Logged to Demo O'Brien in Salesforce.")).toBeVisible();
  await expectLoggedOnce(organisation, O_BRIEN_ID);
});

test('a double tap offline, on a contact matched after the meeting, logs once', async ({
  page,
  server,
  organisation,
}) => {
  await connectSalesforce(server, organisation);
  await openPersonalise(page, organisation);
  await page.getByLabel('Email', { exact: true }).fill('a+b@example.com');
  await recordMeeting(page);
  await expect(getButton(page, 'Log to CRM')).toBeDisabled();
  await getButton(page, /^Use Demo Plus/).click();
  await setDeviceState(page, { isAirplaneMode: true });

  await getButton(page, 'Log to CRM').dblclick();
  await expect(page.getByText(/^Queued\./)).toBeVisible();
  await closeSummary(page);
  await page.getByRole('radio', { name: 'Meetings' }).click();
  await expect(getButton(page, /Queued for CRM/)).toBeVisible();
  await setDeviceState(page, { isAirplaneMode: false });

  await expect(getButton(page, /, Logged to CRM/)).toBeVisible();
  await expectLoggedOnce(organisation, PLUS_ID);
});
