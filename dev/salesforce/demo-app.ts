import type { CrmAppSettings } from '@deckroam/domain';

import { getOrigin } from '../http-server';

/** The stand-in accepts any `clientId`, but only this `clientSecret`. */
export const DEMO_APP: CrmAppSettings = {
  clientId: 'demo-key',
  clientSecret: 'demo-secret',
  environment: 'production',
  myDomain: '',
};

/** The `clientId` that the stand-in treats as an app of another Salesforce organisation. */
export const BLOCKED_CLIENT_ID = 'blocked-key';

export const DEMO_INSTANCE_URL = 'https://example.my.salesforce.com';

export const DEMO_USERNAME = 'integration@example.com';

/** Returns a `resolveSalesforceUrl` that sends every request to the stand-in on `port`. */
export function createStandInResolver(port: number): (url: string) => string {
  return (url) => {
    const { pathname, search } = new URL(url);
    return `${getOrigin(port)}${pathname}${search}`;
  };
}
