import { type CrmLogRequest, QUEUED_CRM_LOG_STATE } from '@deckroam/domain';

import { createSession } from './session-builder';
import { connectTestSalesforce } from './test-salesforce';
import { createTestServer } from './test-server';
import { getLogJobs } from '../src/crm/logging/log-jobs';
import { logSessionToCrm } from '../src/crm/logging/log-session';
import { sweepCrmLogJobs } from '../src/crm/logging/sweep-log-jobs';

export const CONTACT = { id: '003000000000001AAA', name: 'Sample Client' };
export const OTHER_CONTACT = { id: '003000000000002AAA', name: 'Sample Buyer' };

/** A connected organisation whose rep has a Salesforce user, a Session and a queued request. */
export async function createCrmLogScenario() {
  const server = await createTestServer();
  const { context, clock } = server;
  // The tests of a file share a database, and a sweep covers every organisation.
  await context.firestore.recursiveDelete(getLogJobs(context.firestore));

  const salesforce = await connectTestSalesforce(server);
  const rep = await server.addUser({ role: 'rep', displayName: 'Demo Rep' });
  const salesforceUser = {
    Id: '005000000000099AAA',
    Email: rep.email,
    Username: `${rep.email}.sales`,
    IsActive: true,
    UserType: 'Standard',
  };
  salesforce.data.records.User.push(salesforceUser);

  const session = createSession(rep);
  const sessionId = session.id;
  const request: CrmLogRequest = {
    id: sessionId,
    orgId: rep.orgId,
    userId: rep.id,
    contactId: CONTACT.id,
    contactName: CONTACT.name,
    timeZone: 'Europe/London',
    createdAt: clock.now,
    ...QUEUED_CRM_LOG_STATE,
  };
  await context.firestore.doc(`sessions/${sessionId}`).create(session);
  await context.firestore.doc(`crmLogRequests/${sessionId}`).create(request);

  return {
    server,
    salesforce,
    salesforceUser,
    rep,
    sessionId,
    tasks: salesforce.data.records.Task,
    runTrigger: () => logSessionToCrm(context, sessionId),
    sweepAfter(delayMs: number) {
      clock.now += delayMs;
      return sweepCrmLogJobs(context);
    },
    retryLog: async (contact?: typeof CONTACT) =>
      (await server.call(rep, 'retryCrmLog', { sessionId, contact })).request,
    getRequest: () => server.getRecord('crmLogRequests', sessionId),
    getSession: () => server.getRecord('sessions', sessionId),
  };
}
