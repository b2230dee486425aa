import { getDialogButton, openAdminScreen, openPerson } from '../support/admin-driver';
import { getButton, restartApp, setDeviceState, signIn } from '../support/app-driver';
import { captureAfterText, captureScreen, keepToastsVisible } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { suspendQueries } from '../support/request-routes';

test('people and teams of the seed', async ({ page }) => {
  await signIn(page, 'admin@example.com');
  await openAdminScreen(page, 'Users and teams');
  await expect(getButton(page, 'Invite people')).toBeVisible();
  await captureScreen(page, 'admin-people');
  await openPerson(page, 'Demo Manager');
  await captureScreen(page, 'admin-person');
  await getButton(page, /^Role,/).click();
  await captureScreen(page, 'admin-role');
  await getButton(page, 'Close').click();
  await getButton(page, /^Teams,/).click();
  await expect(page.getByRole('checkbox', { name: /^North/ })).toBeVisible();
  await captureScreen(page, 'admin-person-teams');
  await getButton(page, 'Close').click();
  await getButton(page, /^Transfer content/).click();
  await page.getByRole('radio', { name: 'Demo Admin' }).click();
  await captureScreen(page, 'admin-transfer');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await page.getByText('Teams', { exact: true }).click();
  await captureScreen(page, 'admin-teams');
  await getButton(page, /^North,/).click();
  await captureScreen(page, 'admin-team');
  await getButton(page, 'More options').click();
  await page.getByText('Delete team').click();
  await expect(page.getByText('Delete North?')).toBeVisible();
  await captureScreen(page, 'admin-team-delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Audit log').click();
  await expect(page.getByText(/ published /).first()).toBeVisible();
  await captureScreen(page, 'admin-audit-log');
});

test('inviting and deactivating in a new organisation', async ({ page, organisation }) => {
  const email = organisation.rep.email.replace('-rep@', '-invitee@');
  await signIn(page, organisation.admin.email);
  await openAdminScreen(page, 'Users and teams');
  await getButton(page, 'Invited 0').click();
  await captureScreen(page, 'admin-people-empty');

  await getButton(page, 'Invite people').click();
  await page
    .getByLabel('Email addresses')
    .fill(`${email}; ${organisation.rep.email}\nrep@example.com, sales.example.com, ${email}`);
  await expect(page.getByText('isn’t an email address')).toBeVisible();
  await captureScreen(page, 'admin-invite');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'admin-invite-unsaved');
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Invite 3 people').click();
  await expect(page.getByText('1 person invited')).toBeVisible();
  await captureScreen(page, 'admin-invite-results');
  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: email }).click();
  await captureScreen(page, 'admin-person-invited');
  await getButton(page, 'Back').click();

  await getButton(page, 'All').click();
  await openPerson(page, organisation.rep.displayName);
  await getButton(page, 'Deactivate').click();
  await captureScreen(page, 'admin-deactivate');
  await getDialogButton(page, 'Deactivate').click();
  await expect(getButton(page, 'Reactivate')).toBeVisible();
  await captureScreen(page, 'admin-person-deactivated');
  await getButton(page, 'Back').click();

  await setDeviceState(page, { isAirplaneMode: true });
  await captureScreen(page, 'admin-people-offline');
  await openPerson(page, organisation.admin.displayName);
  await captureScreen(page, 'admin-person-last-administrator');
});

test('setting up a new organisation', async ({ page, organisation }) => {
  await signIn(page, organisation.admin.email);
  await openAdminScreen(page, 'Audit log');
  await expect(page.getByText('Nothing recorded yet')).toBeVisible();
  await captureScreen(page, 'admin-audit-log-empty');
  await getButton(page, 'Back').click();

  await getButton(page, 'Name and time zone').click();
  await getButton(page, /^Time zone/).click();
  await page.getByRole('radio', { name: 'Accra' }).click();
  await captureScreen(page, 'admin-time-zone');
  await getButton(page, 'Use Accra').click();
  await expect(getButton(page, /^Time zone.*Accra/)).toBeVisible();
  await captureScreen(page, 'admin-organisation');
  await getButton(page, 'Back').click();

  await getButton(page, 'Users and teams').click();
  await page.getByText('Teams', { exact: true }).click();
  await getButton(page, 'New team').click();
  await page.getByLabel('Team name').fill('Key accounts');
  await captureScreen(page, 'admin-team-new');
  await getButton(page, 'Create team').click();
  await expect(getButton(page, 'Add members')).toBeVisible();
  await captureScreen(page, 'admin-team-empty');
  await getButton(page, 'Add members').click();
  await page.getByRole('checkbox', { name: organisation.rep.email }).click();
  await captureScreen(page, 'admin-team-members');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Edit members')).toBeVisible();
});

test('transferring one presentation', async ({ page, organisation }) => {
  await organisation.publishPresentation({ title: 'Service plans', pageCount: 2 });
  await signIn(page, organisation.admin.email);
  await getButton(page, /^Service plans,/).click();
  await getButton(page, 'More options').click();
  await page.getByText('Transfer ownership').click();
  await page.getByRole('radio', { name: 'Demo Admin' }).click();
  await captureScreen(page, 'admin-transfer-item');
  await keepToastsVisible(page);
  await getButton(page, 'Transfer to Demo Admin').click();
  await expect(page.getByText('Demo Admin now owns this presentation')).toBeVisible();
  await captureScreen(page, 'admin-transferred');
});

test('people who have not loaded', async ({ page, organisation }) => {
  const failQueries = await suspendQueries(page, 'users');
  await signIn(page, organisation.admin.email);
  await openAdminScreen(page, 'Users and teams');
  await expect(page.getByLabel('Loading people and teams')).toBeVisible();
  await captureScreen(page, 'admin-people-loading');
  failQueries();
  await expect(page.getByText('Can’t load people and teams')).toBeVisible();
  await captureScreen(page, 'admin-people-error');
});

test('an audit log that has not loaded', async ({ page, organisation }) => {
  const failQueries = await suspendQueries(page, 'auditEvents');
  await signIn(page, organisation.admin.email);
  await openAdminScreen(page, 'Audit log');
  await expect(page.getByLabel('Loading the audit log')).toBeVisible();
  await captureScreen(page, 'admin-audit-log-loading');
  failQueries();
  await captureAfterText(page, 'Can’t load the audit log', 'admin-audit-log-error');
});

test('a rep’s link to an administrator’s screen', async ({ page, organisation }) => {
  await signIn(page, organisation.rep.email);
  await restartApp(page, '/people');
  await captureAfterText(page, 'For administrators only', 'admin-not-allowed');
});
