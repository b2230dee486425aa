import { publishDeck } from '@deckroam/dev/seed/content';
import { DEMO_EMAILS } from '@deckroam/dev/seed/demo-emails';
import { seedEmail } from '@deckroam/dev/seed/emails';
import type { Session, User } from '@deckroam/domain';
import type { ServerContext } from '@deckroam/functions/server-context';
import type { Page } from '@playwright/test';

import { createSession } from '../../functions/test-support/session-builder';
import { getButton, openTab, setDeviceState, signIn } from '../support/app-driver';
import { failNextCall } from '../support/callable-routes';
import { captureAfterScroll, captureScreen } from '../support/capture-screen';
import { openSentEmails } from '../support/email-driver';
import { expect, test } from '../support/fixtures';

const ADDRESS = 'client@example.com';
const CLIENT = {
  clientName: 'Sample Client',
  clientCompany: 'Example Foods',
  clientEmail: ADDRESS,
};
const VISITOR = { clientName: 'Sample Visitor', clientCompany: 'Example Logistics' };
const JOB_TIMEOUT_MS = 90_000;

async function addMeeting(server: ServerContext, user: User, fields: Partial<Session>) {
  const session = createSession(user, { startedAt: Date.now() - 3_600_000, ...fields });
  await server.firestore.collection('sessions').doc(session.id).create(session);
  return session;
}

async function findRecords(page: Page, address: string): Promise<void> {
  await page.getByLabel('Client’s email address').fill(address);
  await getButton(page, 'Find records').click();
}

test('an administrator erases an address and a meeting', async ({ page, server, organisation }) => {
  test.slow();
  const { admin, manager, rep, team } = organisation;
  const [deck, emails] = [...DEMO_EMAILS][0] ?? [];
  if (!deck || !emails?.[0]) throw new Error('DEMO_EMAILS is empty');
  const presentation = await publishDeck(server, manager, { deck, teamIds: [team.id] });
  await seedEmail(server, { user: admin, presentation, deck }, { ...emails[0], to: ADDRESS });
  for (const fields of [CLIENT, CLIENT, VISITOR, {}]) await addMeeting(server, rep, fields);
  await signIn(page, admin.email);
  await openTab(page, 'Settings');
  await getButton(page, 'Erase client data').click();
  await captureAfterScroll(page, 'What happens', 'erasure-start');

  await findRecords(page, 'client');
  await captureAfterScroll(page, /^Enter an email address/, 'erasure-invalid');
  await failNextCall(page, 'previewErasure');
  await findRecords(page, 'nobody@example.com');
  await captureAfterScroll(page, /can’t be reached/, 'erasure-error');
  await getButton(page, 'Find records').click();
  await captureAfterScroll(page, /^Nothing matches/, 'erasure-no-match');
  await findRecords(page, 'Sample Client <Client@Example.com>');
  await captureAfterScroll(page, /^This includes/, 'erasure-preview');
  await setDeviceState(page, { isAirplaneMode: true });
  await captureAfterScroll(page, /^You’re offline/, 'erasure-offline');
  await setDeviceState(page, { isAirplaneMode: false });
  await getButton(page, 'Erase…').click();
  await captureAfterScroll(page, 'Erase this client’s data?', 'erasure-confirm');
  await getButton(page, 'Erase for good').click();
  await captureAfterScroll(page, /^Erasing…|^Done/, 'erasure-running');
  await expect(page.getByText('Done. Erased 2 meetings, 1 email.')).toBeVisible({
    timeout: JOB_TIMEOUT_MS,
  });
  await captureScreen(page, 'erasure-done');

  await addMeeting(server, rep, CLIENT);
  await expect
    .poll(async () => JSON.stringify(await organisation.listRecords('sessions')), {
      timeout: JOB_TIMEOUT_MS,
    })
    .not.toContain(ADDRESS);

  await getButton(page, /^No address/).click();
  await captureAfterScroll(page, 'Unnamed client', 'erasure-meetings');
  await getButton(page, /^Sample Visitor/).click();
  await captureAfterScroll(page, 'Erase this meeting’s client data?', 'erasure-meeting-confirm');
  await getButton(page, 'Erase for good').click();
  await expect(page.getByText(/Sample Visitor/)).toHaveCount(0);
  await getButton(page, 'All reps').click();
  await page.getByRole('dialog').getByText(manager.displayName).click();
  await captureAfterScroll(page, /^Try another rep/, 'erasure-meetings-empty');

  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await openSentEmails(page);
  await expect(getButton(page, /^Client data erased/)).toBeVisible();
  await captureScreen(page, 'erasure-sent-list');
  await getButton(page, /^Client data erased/).click();
  await captureAfterScroll(page, /^This email’s recipient/, 'erasure-email');
});

test('a rep erases their own meeting', async ({ page, server, organisation }) => {
  const { rep } = organisation;
  for (const fields of [CLIENT, VISITOR]) await addMeeting(server, rep, fields);
  await signIn(page, rep.email);
  await page.getByRole('radio', { name: 'Meetings' }).click();
  await getButton(page, /^Sample Visitor/).click();
  await getButton(page, 'More options').click();
  await captureAfterScroll(page, 'Erase client data', 'erasure-menu');
  await getButton(page, 'Erase client data').click();
  await getButton(page, 'Erase for good').click();
  await captureAfterScroll(
    page,
    /^The client’s details, answers and notes were/,
    'erasure-summary',
  );
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Client data erased/)).toBeVisible();
  await captureScreen(page, 'erasure-meeting-list');
});
