import { findChromium } from '@deckroam/dev/process/prerequisites';
import { chromium } from '@playwright/test';

import type { TestBrowser } from './browser';

export async function launchChromium(): Promise<TestBrowser> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--autoplay-policy=no-user-gesture-required'],
  });
  const page = await browser.newPage();
  return {
    open: async (url) => void (await page.goto(url, { waitUntil: 'commit' })),
    evaluate: (expression) => page.evaluate(expression),
    async typeText({ x, y }, text) {
      await page.mouse.click(x, y);
      await page.keyboard.type(text);
    },
    close: () => browser.close(),
  };
}
