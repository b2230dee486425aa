import { getOrigin } from '@deckroam/dev/http-server';
import { connectOrganisation } from '@deckroam/dev/salesforce/connect-organisation';
import { DEMO_APP } from '@deckroam/dev/salesforce/demo-app';
import type { ServerContext } from '@deckroam/functions/server-context';
import { expect, type Page } from '@playwright/test';

import { getButton } from './app-driver';
import { ports } from './ports';
import type { TestOrganisation } from './test-organisation';

export const SALESFORCE_ORIGIN = getOrigin(ports.salesforce);

/** Connects without the app. The organisation's id is the client id, which isolates its grant. */
export function connectSalesforce(server: ServerContext, organisation: TestOrganisation) {
  return connectOrganisation(server, organisation.admin, {
    ...DEMO_APP,
    clientId: organisation.id,
  });
}

/** Revokes the grant of `connectSalesforce`. Deckroam notices at its next request. */
export async function revokeSalesforceGrant(organisation: TestOrganisation): Promise<void> {
  await fetch(`${SALESFORCE_ORIGIN}/apps/${organisation.id}/revoke`, { method: 'POST' });
}

/** Submits the Salesforce screen and then the stand-in's consent page, whose tab it returns. */
export async function submitConnectionForm(
  page: Page,
  { clientId = DEMO_APP.clientId, clientSecret = DEMO_APP.clientSecret, decision = 'Allow' } = {},
): Promise<Page> {
  await page.getByLabel('Consumer key').fill(clientId);
  await page.getByLabel('Consumer secret').fill(clientSecret);
  const [browserTab] = await Promise.all([
    page.context().waitForEvent('page'),
    getButton(page, 'Connect').click(),
  ]);
  await getButton(browserTab, decision).click();
  await expect(browserTab.getByRole('link', { name: 'Back to Deckroam' })).toBeVisible();
  return browserTab;
}
