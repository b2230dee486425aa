import {
  expectSlideShown,
  getButton,
  restartApp,
  setDeviceState,
  signIn,
} from '../support/app-driver';
import { expect, test } from '../support/fixtures';

test('a search for the words on a slide opens that slide, offline', async ({
  page,
  organisation,
}) => {
  await organisation.publishPresentation({ title: 'Solar pitch', pageCount: 4 });
  await signIn(page, organisation.rep.email);
  await expect(page.getByText('1 of 1 ready offline')).toBeVisible();
  await setDeviceState(page, { isAirplaneMode: true });
  await restartApp(page);

  await page.getByLabel('Search titles and slides').fill('SLÍDE 3');
  await getButton(page, /^Slide 3 of Solar pitch/).click();

  await expectSlideShown(page, 'Slide 3');
});
