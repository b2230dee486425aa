import { expect, type Page } from '@playwright/test';

import { readSignInCode } from './sign-in-code';

/** The switches of the preview's simulated device. */
interface DeviceState {
  isAirplaneMode: boolean;
  isMetered: boolean;
  isStorageFull: boolean;
  hasPasscode: boolean;
}

type PreviewWindow = Window &
  typeof globalThis & { deckroamPreview: { setDeviceState(state: Partial<DeviceState>): void } };

const TOUCH_INTERVAL_SECONDS = 0.016;

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function setDeviceState(page: Page, state: Partial<DeviceState>): Promise<void> {
  await page.evaluate(
    (change) => (window as PreviewWindow).deckroamPreview.setDeviceState(change),
    state,
  );
}

/** Submits the email form, and returns the code that arrives for it. */
export async function requestCode(page: Page, email: string): Promise<string> {
  const requestedAt = Date.now();
  await page.getByLabel('Work email').fill(email);
  await getButton(page, 'Email me a code').click();
  return readSignInCode(email.trim().toLowerCase(), requestedAt);
}

/** Signs in through the screens. `deviceState` applies from before the first sync. */
export async function signIn(
  page: Page,
  email: string,
  deviceState: Partial<DeviceState> = {},
): Promise<void> {
  await page.goto('/');
  const code = await requestCode(page, email);
  await setDeviceState(page, deviceState);
  await page.getByLabel('Sign-in code').fill(code);
  await expect(page.getByRole('tab', { name: 'Presentations' })).toBeVisible();
}

/** Restarts the app at `path`, and passes the device lock. */
export async function restartApp(page: Page, path = '/'): Promise<void> {
  await page.goto(path);
  await getButton(page, 'Approve').click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Opens a presentation from the list once it has downloaded, and starts a meeting. */
export async function startPresenting(page: Page, title: string): Promise<void> {
  await getButton(page, new RegExp(`^${title},.*Ready offline$`)).click();
  await getButton(page, 'Present').click();
  await expect(getButton(page, 'End')).toBeVisible();
}

/** Drags a finger across the middle of the screen, towards the next or previous slide. */
export async function swipeSlide(page: Page) {
  const fractions = [0.8, 0.7, 0.55, 0.4, 0.2];
  await dragFinger(page, fractions, (page.viewportSize()?.height ?? 0) / 2);
}

/** Drags a finger through `fractions` of the screen's width, at `y` pixels from the top. */
export async function dragFinger(page: Page, fractions: number[], y: number): Promise<void> {
  const width = page.viewportSize()?.width ?? 0;
  const client = await page.context().newCDPSession(page);
  // Even timestamps give the swipe the same velocity however busy the machine is.
  const startSeconds = Date.now() / 1000;
  const getTimestamp = (index: number) => startSeconds + index * TOUCH_INTERVAL_SECONDS;
  for (const [index, fraction] of fractions.entries()) {
    await client.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: width * fraction, y }],
      timestamp: getTimestamp(index),
    });
  }
  await client.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
    timestamp: getTimestamp(fractions.length),
  });
  await client.detach();
}

/** Expects the slide titled `title` to be on screen, with its image decoded. */
export async function expectSlideShown(page: Page, title: string): Promise<void> {
  const image = page.getByRole('slider', { name: 'Slides' }).getByAltText(title, { exact: true });
  await expect(image).toBeInViewport({ ratio: 0.99 });
  await expect(image).toHaveJSProperty('naturalWidth', 1920);
}

/** Brings up the presenter's tools if a swipe has hidden them. */
export async function showTools(page: Page): Promise<void> {
  if (await getButton(page, 'Hide tools').isVisible()) return;
  const imageSlide = page.getByRole('slider', { name: 'Slides' });
  // A click, because Chromium takes a tap that soon follows a swipe for the end of a fling.
  await imageSlide.or(getButton(page, 'Show tools')).click();
}

/** Chooses End, and passes the closing screen. */
export async function endPresenting(page: Page): Promise<void> {
  await showTools(page);
  await getButton(page, 'End').click();
  await getButton(page, 'Continue').click();
}

export async function closeSummary(page: Page): Promise<void> {
  // The screen before the summary has a Back button too.
  await expect(getButton(page, 'Send follow-up')).toBeVisible();
  await getButton(page, 'Back').click();
}
