import { connectToBackend } from '@deckroam/dev/backend/connect-to-backend';
import { getRepositoryPath } from '@deckroam/dev/paths';
import type { ServerContext } from '@deckroam/functions/server-context';
import { test as baseTest, type BrowserContext, type Page } from '@playwright/test';

import { ports } from './ports';
import { createTestOrganisation, type TestOrganisation } from './test-organisation';

export { expect } from '@playwright/test';

interface TestFixtures {
  organisation: TestOrganisation;
  /** Another person's phone, which shares no storage with `page`. */
  secondPage: Page;
}

/** Against a running `npm run dev`, Metro's hot reload would restart the app during a test. */
async function blockHotReload(context: BrowserContext): Promise<void> {
  await context.routeWebSocket(/\/(hot|message)\b/, () => {});
}

export const test = baseTest.extend<TestFixtures, { server: ServerContext }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => provide(await connectToBackend(ports)),
    { scope: 'worker' },
  ],
  context: async ({ context }, provide) => {
    await blockHotReload(context);
    await provide(context);
  },
  secondPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await blockHotReload(context);
    await provide(await context.newPage());
    await context.close();
  },
  organisation: async ({ server }, provide) => provide(await createTestOrganisation(server)),
});

/** Writes `screenshots/<name>.png`. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  const path = getRepositoryPath(`screenshots/${name}.png`);
  await page.screenshot({ path, animations: 'disabled' });
}
