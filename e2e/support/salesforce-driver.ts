import { getOrigin } from '@deckroam/dev/http-server';
import { connectOrganisation } from '@deckroam/dev/salesforce/connect-organisation';
import { DEMO_APP } from '@deckroam/dev/salesforce/demo-app';
import type { ServerContext } from '@deckroam/functions/server-context';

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
