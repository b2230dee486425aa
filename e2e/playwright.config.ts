import { getOrigin } from '@deckroam/dev/http-server';
import { findChromium } from '@deckroam/dev/process/prerequisites';
import { defineConfig } from '@playwright/test';

import { ports } from './support/ports';

export default defineConfig({
  outputDir: `../test-results/playwright-${ports.preview}`,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: getOrigin(ports.preview),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    // The server counts no open from a user agent that says HeadlessChrome.
    userAgent:
      'Mozilla/5.0 (X11; Linux x86_64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Safari/537.36',
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    trace: { mode: 'retain-on-failure', screenshots: false },
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--no-first-run',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
      ],
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'acceptance' },
    { name: 'benchmarks', testDir: 'benchmarks', use: { trace: 'off' } },
    { name: 'screenshots', testDir: 'screenshots', use: { deviceScaleFactor: 2 } },
  ],
});
