import { type CrmContact, QUEUED_CRM_LOG_STATE, type Session } from '@deckroam/domain';

import type { WriteOperation } from '@/lib/sync/queue-item';
import type { Workspace } from '@/lib/workspace';

import { getCrmLogState, getLogItemId } from './crm-log-state';

function readLogState({ crmLogs, queue }: Workspace, session: Session) {
  const item = queue.items.get(getLogItemId(session.id));
  return getCrmLogState(session, crmLogs.findRequest(session.id), item);
}

/** Creates the Session's request, or retries the one that the server holds. */
function createOperation(
  { context, crmLogs }: Workspace,
  { id, orgId, userId }: Session,
  contact: Pick<CrmContact, 'id' | 'name'>,
): WriteOperation {
  if (crmLogs.findRequest(id)) {
    return { type: 'call', name: 'retryCrmLog', input: { sessionId: id, contact } };
  }
  const record = {
    ...QUEUED_CRM_LOG_STATE,
    id,
    orgId,
    userId,
    contactId: contact.id,
    contactName: contact.name,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    createdAt: context.services.clock.getTime(),
  };
  return { type: 'create', collection: 'crmLogRequests', record };
}

/** Resolves once the request is durable in the write queue. Repeating it adds no second one. */
export async function queueCrmLog(
  workspace: Workspace,
  session: Session,
  contact: Pick<CrmContact, 'id' | 'name'>,
): Promise<void> {
  if (!readLogState(workspace, session).canChangeContact) return;
  await workspace.queue.add({
    id: getLogItemId(session.id),
    title: `Log to CRM: ${contact.name}`,
    operation: createOperation(workspace, session, contact),
    dependsOn: session.id,
  });
}

/** Sends a failed or waiting request again, to the same contact. */
export async function retryCrmLog(workspace: Workspace, session: Session): Promise<void> {
  const item = workspace.queue.items.get(getLogItemId(session.id));
  // `crm-outcome-unknown` refuses a change of contact until the first contact has been retried.
  if (item && item.errorCode !== 'crm-outcome-unknown') return workspace.queue.retry(item.id);
  const request = workspace.crmLogs.findRequest(session.id);
  if (!request) return;
  await queueCrmLog(workspace, session, { id: request.contactId, name: request.contactName });
}

/** An existing request goes to the new contact. Resolves to false if too late. */
export async function changeMeetingContact(
  workspace: Workspace,
  session: Session,
  contact: CrmContact,
): Promise<boolean> {
  const { status, canChangeContact } = readLogState(workspace, session);
  if (!canChangeContact) return false;
  await Promise.all([
    workspace.crmContacts.addContact(contact, session.id),
    status !== 'not-logged' && queueCrmLog(workspace, session, contact),
  ]);
  return true;
}
