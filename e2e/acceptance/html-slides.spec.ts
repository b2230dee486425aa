import { publishSavingsReview } from '@deckroam/dev/seed/savings-review';

import {
  dragFinger,
  endPresenting,
  expectSlideShown,
  getButton,
  restartApp,
  setDeviceState,
  signIn,
  startPresenting,
} from '../support/app-driver';
import { expect, test } from '../support/fixtures';
import {
  getSlidePage,
  presentCalculator,
  publishPackage,
  waitForSlidePage,
} from '../support/html-slide-driver';

test('acceptance 5: an HTML5 slide captures budget = 5000 offline, and the summary lists it', async ({
  page,
  server,
  organisation,
}) => {
  await publishPackage(server, organisation, 'Budget check', {
    'index.html':
      '<!doctype html><button style="margin-top:40vh">Choose</button><script src="js/app.js"></script>',
    'js/app.js': 'document.querySelector("button").onclick = () => capture("budget", "5000");',
  });
  await signIn(page, organisation.rep.email);
  await expect(page.getByText('1 of 1 ready offline')).toBeVisible();
  await setDeviceState(page, { isAirplaneMode: true });
  await restartApp(page);

  await startPresenting(page, 'Budget check');
  await waitForSlidePage(page);
  await getSlidePage(page).getByRole('button', { name: 'Choose' }).click();
  await endPresenting(page);
  await getButton(page, 'Save meeting').click();

  await expect(page.getByText('Saved on phone')).toBeVisible();
  await expect(page.getByText(/^budget\s*5000$/).first()).toBeVisible();
});

test('a range slider does not turn the page, and a swipe elsewhere does', async ({
  page,
  server,
  organisation,
}) => {
  await publishSavingsReview(server, organisation.manager, [organisation.team.id]);
  await signIn(page, organisation.rep.email);
  await presentCalculator(page);
  await expect(getSlidePage(page).getByText('Prepared for Example Foods')).toBeVisible();
  const slider = getSlidePage(page).getByRole('slider', { name: 'Budget' });
  const { y = 0, height = 0 } = (await slider.boundingBox()) ?? {};

  await dragFinger(page, [0.41, 0.3, 0.2, 0.05], y + height / 2);
  await expect(slider).toHaveValue('5000');
  // Had the drag turned the page, this swipe would end on the calculator.
  await dragFinger(page, [0.2, 0.4, 0.6, 0.8], y / 2);

  await expectSlideShown(page, 'Savings review');
});

test('a script error does not stop the slide, and the owner sees it', async ({
  page,
  server,
  organisation,
}) => {
  const { id } = await publishPackage(server, organisation, 'Tariff finder', {
    'index.html': '<!doctype html><script>drawChart()</script><h1>Tariffs</h1>',
  });
  await signIn(page, organisation.manager.email);
  await startPresenting(page, 'Tariff finder');
  await expect(getSlidePage(page).getByText('Tariffs')).toBeVisible();
  await expect.poll(() => organisation.listRecords('scriptErrors')).toHaveLength(1);

  await restartApp(page, `/presentations/${id}`);
  await getButton(page, 'More options').click();
  await getButton(page, 'Slide errors').click();

  await expect(page.getByText(/drawChart is not defined/)).toBeVisible();
});
