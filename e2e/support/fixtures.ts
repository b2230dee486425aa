import { connectToBackend } from '@deckroam/dev/backend/connect-to-backend';
import { getRepositoryPath } from '@deckroam/dev/paths';
import type { ServerContext } from '@deckroam/functions/server-context';
import { test as baseTest, type Page } from '@playwright/test';

import { ports } from './ports';
import { createTestOrganisation, type TestOrganisation } from './test-organisation';

export { expect } from '@playwright/test';

export const test = baseTest.extend<{ organisation: TestOrganisation }, { server: ServerContext }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => provide(await connectToBackend(ports)),
    { scope: 'worker' },
  ],
  // Against a running `npm run dev`, Metro's hot reload would restart the app during a test.
  context: async ({ context }, provide) => {
    await context.routeWebSocket(/\/(hot|message)\b/, () => {});
    await provide(context);
  },
  organisation: async ({ server }, provide) => provide(await createTestOrganisation(server)),
});

/** Writes `screenshots/<name>.png`. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  const path = getRepositoryPath(`screenshots/${name}.png`);
  await page.screenshot({ path, animations: 'disabled' });
}
