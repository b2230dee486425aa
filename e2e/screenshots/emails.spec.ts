import { publishDeck } from '@deckroam/dev/seed/content';
import { DEMO_EMAILS } from '@deckroam/dev/seed/demo-emails';
import { seedEmail } from '@deckroam/dev/seed/emails';
import { getCollection } from '@deckroam/functions/store/records';
import type { Page } from '@playwright/test';

import { getButton, setDeviceState, signIn } from '../support/app-driver';
import { captureScreen } from '../support/capture-screen';
import { openSentEmails, sendEmail } from '../support/email-driver';
import { expect, test } from '../support/fixtures';

function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

async function captureAfterText(page: Page, text: string | RegExp, name: string): Promise<void> {
  await getText(page, text).scrollIntoViewIfNeeded();
  await captureScreen(page, `emails-${name}`);
}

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
  await captureAfterText(page, 'No emails sent yet', 'empty');

  for (const source of sources) {
    for (const email of DEMO_EMAILS.get(source.deck) ?? []) await seedEmail(server, source, email);
  }
  await expect(getText(page, 'The pilot stores')).toBeAttached();
  await captureScreen(page, 'emails-list');

  await openEmail(page, 'Your solar proposal');
  await captureAfterText(page, 'What they read', 'opened');
  await captureAfterText(page, /^Link expires/, 'contents');
  await getButton(page, 'More options').click();
  await captureAfterText(page, 'Revoke link', 'menu');
  await getButton(page, 'Revoke link').click();
  await captureAfterText(page, 'Revoke this link?', 'revoke');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();

  for (const [subject, text, name] of [
    ['Battery storage for your yard', 'Changed answers', 'answers'],
    ['The figures for your board', 'Activity', 'sent'],
    ['Solar for your warehouse', 'Activity', 'bounced'],
  ] as const) {
    await openEmail(page, subject);
    await captureAfterText(page, text, name);
    await getButton(page, 'Back').click();
  }

  const sends = await organisation.listRecords('emailSends');
  await getCollection(server.firestore, 'emailSends')
    .doc(sends.find(({ status }) => status === 'sent')?.id ?? '')
    .update({ status: 'bounced', errorCode: 'email-bounced' });
  await captureAfterText(page, /^Your email to .* bounced/, 'new-bounce');

  await setDeviceState(page, { isAirplaneMode: true });
  await openEmail(page, 'Our prices, to compare with your other quotes');
  await captureAfterText(page, /^The activity hasn’t loaded/, 'offline');
  await getButton(page, 'Email again').click();
  await sendEmail(page, { subject: 'A second look at our prices' });
  await captureAfterText(page, 'A second look at our prices', 'list-queued');
  await openEmail(page, 'A second look at our prices');
  await captureAfterText(page, /^Saved on this phone/, 'queued');
  await getButton(page, 'More options').click();
  await captureAfterText(page, 'Cancel email', 'queued-menu');
});
