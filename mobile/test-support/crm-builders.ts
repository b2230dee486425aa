import { type FakeServer, ORGANISATION_ID } from './fake-server';

export function connectCrm(server: FakeServer, domainName = 'example'): void {
  server.updateRecord('organisations', ORGANISATION_ID, {
    crmConnected: true,
    crmInstanceUrl: `https://${domainName}.my.salesforce.com`,
  });
}

/** Does what the server does once Salesforce has the Task. */
export function completeCrmLog(server: FakeServer, sessionId: string): void {
  server.updateRecord('sessions', sessionId, { crmLogged: true });
  server.updateRecord('crmLogRequests', sessionId, { status: 'logged', taskId: 'task' });
}
