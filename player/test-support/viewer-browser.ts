import { findChromium } from '@deckroam/dev/process/prerequisites';
import {
  type BrowserContextOptions,
  chromium,
  devices,
  type Frame,
  type Page,
} from '@playwright/test';
import { onTestFinished } from 'vitest';

/** Chromium's own user agent says "HeadlessChrome", which counts as a scanner. */
const { userAgent } = devices['Desktop Chrome'];

/** Starts Chromium. Each page that it opens is closed when the current test ends. */
export async function launchViewerBrowser() {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu'],
  });
  return {
    async openPage(url: string, options?: BrowserContextOptions): Promise<Page> {
      const page = await browser.newPage({ locale: 'en-GB', userAgent, ...options });
      onTestFinished(() => page.close());
      await page.goto(url);
      return page;
    },
    close: () => browser.close(),
  };
}

/** Returns the frame of the HTML5 slide on screen, once its page has loaded. */
export async function waitForSlideFrame(page: Page): Promise<Frame> {
  const element = await page.waitForSelector('.live-html:not([aria-busy], [hidden]) iframe');
  const frame = await element.contentFrame();
  if (!frame) throw new Error('the slide’s iframe has no content frame');
  return frame;
}
