import { AppError, CRM_LOGIN_URLS, type CrmConnection, type User } from '@deckroam/domain';

import type { FakeServer } from './fake-server';

export const AUTHORISATION_URL = 'https://login.salesforce.com/services/oauth2/authorize';

function assertAdministrator({ role }: User): void {
  if (role !== 'admin') throw new AppError('permission-denied', `role is ${role}`);
}

export function beginCrmConnection(user: User) {
  assertAdministrator(user);
  return { authorisationUrl: AUTHORISATION_URL };
}

/** A test connects by setting the organisation's `crmConnected`. */
export function getCrmConnection(server: FakeServer, user: User): CrmConnection {
  assertAdministrator(user);
  const callbackUrl = 'https://share.example.com/salesforce/callback';
  if (!server.requireRecord('organisations', user.orgId).crmConnected) {
    return { status: 'disconnected', account: null, callbackUrl };
  }
  const account = {
    instanceUrl: 'https://example.my.salesforce.com',
    username: 'integration@example.com',
    clientId: 'demo-key',
    loginUrl: CRM_LOGIN_URLS.production,
    connectedAt: 1,
  };
  return { status: 'connected', account, callbackUrl };
}

export function disconnectCrm(server: FakeServer, user: User): CrmConnection {
  assertAdministrator(user);
  server.updateRecord('organisations', user.orgId, { crmConnected: false, crmInstanceUrl: null });
  return getCrmConnection(server, user);
}
