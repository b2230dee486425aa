import { publishSavingsReview } from '@deckroam/dev/seed/savings-review';
import { DAY_MS } from '@deckroam/domain';
import { getCollection } from '@deckroam/functions/store/records';

import { getButton, restartApp, setDeviceState, signIn } from '../support/app-driver';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { presentCalculator } from '../support/html-slide-driver';

const MESSAGES = [
  'Uncaught ReferenceError: drawChart is not defined (calculator.js:42)',
  'goto: no slide in this meeting has the id or key "pricing"',
  'Unhandled rejection: RangeError: No tariff is listed for [hidden]',
];

test('the savings calculator', async ({ page, server, organisation }) => {
  await publishSavingsReview(server, organisation.manager, [organisation.team.id]);
  await signIn(page, organisation.rep.email);
  await presentCalculator(page);
  await captureScreen(page, 'calculator-portrait');

  await page.setViewportSize({ width: 844, height: 390 });
  await captureScreen(page, 'calculator-landscape');
});

test('slide errors, and a slide that is not downloaded', async ({ page, server, organisation }) => {
  const { manager, rep } = organisation;
  const { id } = await publishSavingsReview(server, manager, []);
  await signIn(page, manager.email);
  await expect(getButton(page, /^Savings review/)).toBeVisible();
  await restartApp(page, `/presentations/${id}/errors`);
  await expect(page.getByText('No errors reported')).toBeVisible();
  await captureScreen(page, 'slide-errors-empty');

  for (const [index, message] of [...MESSAGES, ...MESSAGES.slice(0, 1)].entries()) {
    const recordId = `${rep.id}_${index}`;
    await getCollection(server.firestore, 'scriptErrors')
      .doc(recordId)
      .create({
        id: recordId,
        orgId: organisation.id,
        userId: rep.id,
        sessionId: recordId,
        presentationId: id,
        presentationVersion: 1,
        slideId: 'slide-2',
        slideTitle: 'Your savings',
        message,
        occurredAt: Date.now() - index * DAY_MS,
      });
  }
  await restartApp(page, `/presentations/${id}/errors`);
  await expect(page.getByText('2 meetings')).toBeVisible();
  await captureScreen(page, 'slide-errors');

  await setDeviceState(page, { isAirplaneMode: true });
  await restartApp(page, `/presentations/${id}/slides`);
  await getButton(page, 'Go to slide 2: Your savings').click();
  await expect(page.getByText(/Connect to play it/)).toBeVisible();
  await captureScreen(page, 'html-slide-offline');
});
