import type { CrmAppSettings, User } from '@deckroam/domain';
import { beginCrmConnection } from '@deckroam/functions/crm/connection/authorisations';
import { completeConnection } from '@deckroam/functions/crm/connection/complete-connection';
import type { ServerContext } from '@deckroam/functions/server-context';

import { DEMO_APP } from './demo-app';

/** Submits the stand-in's consent page, and returns the callback URL that it redirects to. */
export async function submitConsent(authorisationUrl: string, decision: 'allow' | 'deny') {
  const response = await fetch(authorisationUrl, {
    method: 'POST',
    body: new URLSearchParams({ decision }),
    redirect: 'manual',
  });
  return new URL(response.headers.get('location') ?? '');
}

/** Connects the organisation of `admin` to the stand-in through the production OAuth flow. */
export async function connectOrganisation(
  context: ServerContext,
  admin: User,
  settings: CrmAppSettings = DEMO_APP,
): Promise<void> {
  const { authorisationUrl } = await beginCrmConnection(context, admin, settings);
  const callbackUrl = await submitConsent(authorisationUrl, 'allow');
  const outcome = await completeConnection(context, callbackUrl.searchParams);
  if (outcome !== 'connected') throw new Error(`the OAuth flow ended with outcome ${outcome}`);
}
