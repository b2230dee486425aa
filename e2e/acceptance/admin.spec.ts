import { listInboxMessages } from '@deckroam/dev/mail/inbox-client';

import { getDialogButton, openAdminScreen } from '../support/admin-driver';
import { getButton, openTab, restartApp, signIn } from '../support/app-driver';
import { expect, test } from '../support/fixtures';
import { ports } from '../support/ports';

test('an invited person signs in, is promoted and is deactivated', async ({
  page,
  secondPage: inviteePage,
  organisation,
}) => {
  const email = organisation.rep.email.replace('-rep@', '-invitee@');
  await signIn(page, organisation.admin.email);
  await openAdminScreen(page, 'Users and teams');
  await getButton(page, 'Invite people').click();
  await page.getByLabel('Email addresses').fill(`Demo Invitee <${email}>;`);
  await getButton(page, 'Invite 1 person').click();
  await getButton(page, 'Done').click();
  await expect.poll(() => listInboxMessages(ports.inbox, email)).toHaveLength(1);

  await signIn(inviteePage, email);

  await page.getByRole('button', { name: email }).click();
  await getButton(page, 'Role, Sales rep').click();
  await page.getByRole('radio', { name: 'Administrator' }).click();
  await getDialogButton(page, 'Save').click();
  await expect(getButton(page, 'Role, Administrator')).toBeVisible();

  await restartApp(inviteePage);
  await openTab(inviteePage, 'Settings');
  await getButton(inviteePage, 'Audit log').click();
  await expect(inviteePage.getByText(/^Demo Admin changed the role of/)).toBeVisible();

  await getButton(page, 'Deactivate').click();
  await getDialogButton(page, 'Deactivate').click();
  await expect(inviteePage.getByText(/deactivated/i).first()).toBeVisible();
  await expect(inviteePage.getByLabel('Work email')).toBeVisible();
});
