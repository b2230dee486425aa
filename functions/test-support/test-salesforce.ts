import { connectOrganisation } from '@deckroam/dev/salesforce/connect-organisation';
import { createStandInResolver } from '@deckroam/dev/salesforce/demo-app';
import {
  type SalesforceServer,
  startSalesforceServer,
} from '@deckroam/dev/salesforce/salesforce-server';
import { onTestFinished } from 'vitest';

import type { TestServer } from './test-server';

/** Points `server` at a new stand-in, which stops with the test. Call it in a test or `beforeEach`. */
export async function startTestSalesforce(server: TestServer): Promise<SalesforceServer> {
  const salesforce = await startSalesforceServer(0);
  onTestFinished(salesforce.stop);
  server.context.resolveSalesforceUrl = createStandInResolver(salesforce.port);
  return salesforce;
}

/** Like `startTestSalesforce`, and connects the organisation of `server`. */
export async function connectTestSalesforce(server: TestServer): Promise<SalesforceServer> {
  const salesforce = await startTestSalesforce(server);
  await connectOrganisation(server.context, server.admin);
  return salesforce;
}
