import type { Workspace } from '@/lib/workspace';

import type { WriteOperation } from './queue-item';

/** Copies a write that the server has accepted to the store that shows it. */
export async function applySentOperation(
  workspace: Workspace,
  operation: WriteOperation,
): Promise<void> {
  switch (operation.type) {
    case 'create':
      if (operation.collection === 'sessions') {
        await workspace.recorder.saveCurrentState();
        await workspace.sessions.addCreatedRecord({ ...operation.record, syncState: 'synced' });
        workspace.reports.invalidateReports();
      } else if (operation.collection === 'crmLogRequests') {
        await workspace.crmLogs.addCreatedRequest(operation.record);
      } else if (operation.collection === 'emailSends') {
        await workspace.emails.addCreatedRecord(operation.record);
      }
      return;
    case 'message':
      return workspace.chat.addSentMessage(operation.record);
    case 'set':
      return workspace.catalogue.saveDraft(operation.record);
    case 'update':
      return workspace.catalogue.updateDocument(operation.recordId, operation.fields);
    case 'delete':
      return workspace.catalogue.deleteDraft(operation.recordId);
    case 'call':
      if (operation.name === 'retryCrmLog') {
        await workspace.crmLogs.markRetried(operation.input.sessionId);
      }
  }
}
