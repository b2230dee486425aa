import {
  AppError,
  type CrmContact,
  type CrmLogRequest,
  foldText,
  LIMITS,
  type ParsedInput,
  QUEUED_CRM_LOG_STATE,
  type User,
} from '@deckroam/domain';

import type { FakeServer } from './fake-server';

export const CRM_CONTACTS: CrmContact[] = [
  {
    id: '003000000000001AAA',
    name: 'Sample Client',
    company: 'Example Foods',
    email: 'client@example.com',
  },
  {
    id: '003000000000002AAA',
    name: 'Sample Buyer',
    company: 'Example Stores',
    email: 'buyer@example.com',
  },
  { id: '003000000000004AAA', name: "Demo O'Brien", company: 'Example Logistics', email: null },
  {
    id: '003000000000005AAA',
    name: 'Demo Plus',
    company: 'Example Stores',
    email: 'a+b@example.com',
  },
];

function listContacts(server: FakeServer, user: User): CrmContact[] {
  if (!server.requireRecord('organisations', user.orgId).crmConnected) {
    throw new AppError('crm-not-connected', `orgId ${user.orgId} has no connection`);
  }
  return CRM_CONTACTS;
}

export function searchCrmContacts(server: FakeServer, user: User, query: string): CrmContact[] {
  if (query.length < LIMITS.crmSearchMinimumLength) return [];
  return listContacts(server, user).filter(({ name, company, email }) =>
    foldText(`${name} ${company} ${email ?? ''}`).includes(foldText(query)),
  );
}

export function findCrmContactsByEmail(
  server: FakeServer,
  user: User,
  email: string,
): CrmContact[] {
  return listContacts(server, user).filter((contact) => contact.email === email);
}

/** The request stays `queued` until the test changes it. */
export function retryCrmLog(
  server: FakeServer,
  user: User,
  { sessionId, contact }: ParsedInput<'retryCrmLog'>,
): CrmLogRequest {
  const request = server.requireRecord('crmLogRequests', sessionId);
  if (request.userId !== user.id) throw new AppError('not-owner', `userId is ${request.userId}`);
  if (request.status === 'logged') return request;
  return server.updateRecord('crmLogRequests', sessionId, {
    ...QUEUED_CRM_LOG_STATE,
    ...(contact && { contactId: contact.id, contactName: contact.name }),
  });
}
