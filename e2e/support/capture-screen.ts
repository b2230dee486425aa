import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { saveScreenshot } from './fixtures';

/** Longer than every transition in the app. */
const TRANSITION_MS = 400;
const RELAYOUT_MS = 250;
const TOAST_MS = 4000;
const CAPTURE_TIMEOUT_MS = 30_000;
const COLOR_SCHEMES = ['dark', 'light'] as const;
const PHONE = { width: 390, height: 844 };
/** The tablet is last, because content that fits its height loses its scroll offset. */
const SIZES = {
  phone: PHONE,
  small: { width: 360, height: 740 },
  tablet: { width: 820, height: 1180 },
};

/** Findings that only react-native-web's markup causes, for props that are right on a phone. */
const WEB_ARTEFACTS = [
  // iOS and Android announce a selected button, and React Native has no aria-pressed.
  /^aria-allowed-attr:.*not allowed: aria-selected="\w+" <button/s,
  // A native scroll view needs no focusable child: screen readers and keyboards scroll it.
  /^scrollable-region-focusable:.*<div class="css-/s,
];

/** Whether `SCREENSHOT_VARIANTS`, such as `small,tablet,light`, has this size or colour scheme. */
function isVariantSelected(variant: string): boolean {
  return process.env.SCREENSHOT_VARIANTS?.split(',').includes(variant) ?? true;
}

async function runInColorSchemes(
  page: Page,
  operation: (colorScheme: string) => Promise<void>,
): Promise<void> {
  for (const colorScheme of COLOR_SCHEMES.filter(isVariantSelected)) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(RELAYOUT_MS);
    await operation(colorScheme);
  }
}

function saveColorSchemes(page: Page, path: string): Promise<void> {
  return runInColorSchemes(page, (colorScheme) => saveScreenshot(page, `${path}-${colorScheme}`));
}

async function saveSizes(page: Page, name: string): Promise<void> {
  for (const [size, viewport] of Object.entries(SIZES)) {
    if (!isVariantSelected(size)) continue;
    await page.setViewportSize(viewport);
    await saveColorSchemes(page, `${size}/${name}`);
  }
  await page.setViewportSize(PHONE);
}

async function expectAccessible(page: Page, name: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    // Frames hold uploaded slides, whose markup is their author's.
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
    )
    .filter((finding) => !WEB_ARTEFACTS.some((pattern) => pattern.test(finding)));
  expect.soft(findings, `Serious accessibility findings on ${name}`).toEqual([]);
}

/** Keeps toasts on screen for a whole capture: a later timer of `TOAST_MS` or more never fires. */
export async function keepToastsVisible(page: Page): Promise<void> {
  await page.evaluate((toastMs) => {
    const startTimer = window.setTimeout;
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs = 0, ...args: unknown[]) =>
        delayMs >= toastMs ? 0 : startTimer(handler, delayMs, ...args),
    });
  }, TOAST_MS);
}

/**
 * Checks the page with axe, and writes `screenshots/<size>/<name>-<light|dark>.png` for the sizes
 * `phone`, `small` and `tablet`. A page at any other viewport, such as landscape, keeps it and is
 * written to `screenshots/custom/`.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  test.setTimeout(test.info().timeout + CAPTURE_TIMEOUT_MS);
  await page.waitForTimeout(TRANSITION_MS);
  if (page.viewportSize()?.width === PHONE.width) await saveSizes(page, name);
  else await saveColorSchemes(page, `custom/${name}`);
  await runInColorSchemes(page, (colorScheme) => expectAccessible(page, `${name}-${colorScheme}`));
}

/** Waits until `text` is visible, then calls `captureScreen`. */
export async function captureAfterText(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

/** Scrolls `text` into view, then calls `captureScreen`. */
export async function captureAfterScroll(page: Page, text: string | RegExp, name: string) {
  await page.getByText(text).filter({ visible: true }).first().scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}
