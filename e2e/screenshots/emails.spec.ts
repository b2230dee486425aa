import { publishDeck } from '@deckroam/dev/seed/content';
import { DEMO_EMAILS } from '@deckroam/dev/seed/demo-emails';
import { seedEmail } from '@deckroam/dev/seed/emails';
import { getCollection } from '@deckroam/functions/store/records';
import type { Page } from '@playwright/test';

import { getButton, setDeviceState, signIn } from '../support/app-driver';
import { captureAfterScroll, captureScreen } from '../support/capture-screen';
import { openSentEmails, sendEmail } from '../support/email-driver';
import { expect, test } from '../support/fixtures';
import { suspendQueries } from '../support/request-routes';

async function openEmail(page: Page, subject: string): Promise<void> {
  await getButton(page, new RegExp(`, ${subject},`)).click();
}

test('the Sent list and sent emails', async ({ page, server, organisation }) => {
  test.slow();
  const { manager, rep, team } = organisation;
  const sources = [];
  for (const deck of DEMO_EMAILS.keys()) {
    const presentation = await publishDeck(server, manager, { deck, teamIds: [team.id] });
    sources.push({ user: rep, presentation, deck });
  }
  await signIn(page, rep.email);
  await expect(getButton(page, /, Ready offline$/)).toHaveCount(sources.length);
  await openSentEmails(page);
  await captureAfterScroll(page, 'No emails sent yet', 'emails-empty');

  for (const source of sources) {
    for (const email of DEMO_EMAILS.get(source.deck) ?? []) await seedEmail(server, source, email);
  }
  await expect(page.getByText('The pilot stores').first()).toBeAttached();
  await captureScreen(page, 'emails-list');

  await openEmail(page, 'Your solar proposal');
  await captureAfterScroll(page, 'What they read', 'emails-opened');
  await captureAfterScroll(page, /^Link expires/, 'emails-contents');
  await getButton(page, 'More options').click();
  await captureAfterScroll(page, 'Revoke link', 'emails-menu');
  await getButton(page, 'Revoke link').click();
  await captureAfterScroll(page, 'Revoke this link?', 'emails-revoke');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();

  for (const [subject, text, name] of [
    ['Battery storage for your yard', 'Changed answers', 'answers'],
    ['The figures for your board', 'Activity', 'sent'],
    ['Solar for your warehouse', 'Activity', 'bounced'],
  ] as const) {
    await openEmail(page, subject);
    await captureAfterScroll(page, text, `emails-${name}`);
    await getButton(page, 'Back').click();
  }

  const sends = await organisation.listRecords('emailSends');
  await getCollection(server.firestore, 'emailSends')
    .doc(sends.find(({ status }) => status === 'sent')?.id ?? '')
    .update({ status: 'bounced', errorCode: 'email-bounced' });
  await captureAfterScroll(page, /^Your email to .* bounced/, 'emails-new-bounce');

  await setDeviceState(page, { isAirplaneMode: true });
  await openEmail(page, 'Our prices, to compare with your other quotes');
  await captureAfterScroll(page, /^The activity hasn’t loaded/, 'emails-offline');
  await getButton(page, 'Email again').click();
  await sendEmail(page, { subject: 'A second look at our prices' });
  await captureAfterScroll(page, 'A second look at our prices', 'emails-list-queued');
  await openEmail(page, 'A second look at our prices');
  await captureAfterScroll(page, /^Saved on this phone/, 'emails-queued');
  await getButton(page, 'More options').click();
  await captureAfterScroll(page, 'Cancel email', 'emails-queued-menu');
});

test('a Sent list that has not loaded', async ({ page, organisation }) => {
  const failQueries = await suspendQueries(page, 'emailSends');
  await signIn(page, organisation.rep.email);
  await openSentEmails(page);
  await expect(page.getByLabel('Loading emails')).toBeVisible();
  await captureScreen(page, 'emails-loading');
  failQueries();
  await captureAfterScroll(page, 'Your emails haven’t loaded', 'emails-error');
});
