import { onDocumentWritten } from 'firebase-functions/firestore';

import type { TriggerSetup } from './trigger-setup';
import { continueRebuild } from '../reports/rebuild-reports';
import { aggregateRecord } from '../reports/sync-facts';

export function createReportTriggers({ getContext, triggerOptions }: TriggerSetup) {
  return {
    aggregateSession: onDocumentWritten(
      { ...triggerOptions, document: 'sessions/{sessionId}' },
      ({ params, data }) =>
        aggregateRecord(getContext(), 'sessions', params.sessionId, {
          before: data?.before.data(),
          after: data?.after.data(),
        }),
    ),

    aggregateEmailSend: onDocumentWritten(
      { ...triggerOptions, document: 'emailSends/{sendId}' },
      ({ params, data }) =>
        aggregateRecord(getContext(), 'emailSends', params.sendId, {
          before: data?.before.data(),
          after: data?.after.data(),
        }),
    ),

    continueReportRebuild: onDocumentWritten(
      { ...triggerOptions, document: 'reportRebuilds/{orgId}', timeoutSeconds: 300 },
      (event) => continueRebuild(getContext(), event.params.orgId),
    ),
  };
}
