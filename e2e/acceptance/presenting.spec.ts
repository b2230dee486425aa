import {
  closeSummary,
  endPresenting,
  expectSlideShown,
  getButton,
  restartApp,
  setDeviceState,
  signIn,
  startPresenting,
  swipeSlide,
} from '../support/app-driver';
import { expect, test } from '../support/fixtures';

const TITLE = 'Solar pitch';

test('acceptance 4: a downloaded presentation plays in airplane mode and saves a local Session', async ({
  page,
  organisation,
}) => {
  await organisation.publishPresentation({ title: TITLE, pageCount: 7 });
  await signIn(page, organisation.rep.email);
  await expect(page.getByText('1 of 1 ready offline')).toBeVisible();
  await setDeviceState(page, { isAirplaneMode: true });
  await restartApp(page);

  await startPresenting(page, TITLE);
  await expectSlideShown(page, 'Slide 1');
  for (let slideNumber = 2; slideNumber <= 7; slideNumber++) {
    await swipeSlide(page);
    await expectSlideShown(page, `Slide ${slideNumber}`);
  }
  await endPresenting(page);
  await page.getByRole('radio', { name: 'Positive' }).click();
  await page.getByLabel('Notes', { exact: true }).fill('Wants a quote by Friday.');
  await getButton(page, 'Save meeting').click();

  await expect(page.getByText('7/7')).toBeVisible();
  await expect(page.getByText('Saved on phone')).toBeVisible();
  expect(await organisation.listRecords('sessions')).toEqual([]);

  await setDeviceState(page, { isAirplaneMode: false });
  await expect(page.getByText('Saved on phone')).toBeHidden();
  expect(await organisation.listRecords('sessions')).toMatchObject([
    { outcome: 'positive', notes: 'Wants a quote by Friday.', syncState: 'synced' },
  ]);
});

test('acceptance 12: a version published mid-meeting applies to the next meeting', async ({
  page,
  organisation,
}) => {
  const { id } = await organisation.publishPresentation({ title: TITLE, pageCount: 4 });
  await signIn(page, organisation.rep.email);
  await startPresenting(page, TITLE);

  await organisation.publishPresentation({
    title: 'Solar pitch 2027',
    pageCount: 2,
    presentationId: id,
  });
  await setDeviceState(page, { isAirplaneMode: true });
  await setDeviceState(page, { isAirplaneMode: false });
  // The detail screen, hidden beneath the slides, shows the installed version.
  await expect(page.getByText(/2 slides · Version 2/)).toBeAttached();
  for (const slideNumber of [2, 3, 4]) {
    await swipeSlide(page);
    await expectSlideShown(page, `Slide ${slideNumber}`);
  }
  await endPresenting(page);
  await getButton(page, 'Save meeting').click();
  await closeSummary(page);

  await startPresenting(page, 'Solar pitch 2027');
  await expect(page.getByText('1 / 2')).toBeVisible();
  await endPresenting(page);
  await getButton(page, 'Save meeting').click();

  await expect
    .poll(async () => {
      const sessions = await organisation.listRecords('sessions');
      sessions.sort((first, second) => first.startedAt - second.startedAt);
      return sessions.map((session) => session.presentationVersion);
    })
    .toEqual([1, 2]);
});

test('resumes a meeting at its slide after the app is killed', async ({ page, organisation }) => {
  await organisation.publishPresentation({ title: TITLE, pageCount: 3 });
  await signIn(page, organisation.rep.email);
  await startPresenting(page, TITLE);
  await swipeSlide(page);
  await expectSlideShown(page, 'Slide 2');

  await restartApp(page);
  await getButton(page, 'Resume').click();

  await expectSlideShown(page, 'Slide 2');
});

test('keeps the slide when the phone is turned', async ({ page, organisation }) => {
  await organisation.publishPresentation({ title: TITLE, pageCount: 3 });
  await signIn(page, organisation.rep.email);
  await startPresenting(page, TITLE);
  await swipeSlide(page);

  await page.setViewportSize({ width: 844, height: 390 });

  await expectSlideShown(page, 'Slide 2');
});

test('asks for free space, and downloads after Retry', async ({ page, organisation }) => {
  await organisation.publishPresentation({ title: TITLE, pageCount: 2 });
  await signIn(page, organisation.rep.email, { isStorageFull: true });
  await expect(page.getByText(/isn’t enough space on this phone/)).toBeVisible();

  await setDeviceState(page, { isStorageFull: false });
  await getButton(page, 'Retry').click();

  await expect(page.getByText('1 of 1 ready offline')).toBeVisible();
});
