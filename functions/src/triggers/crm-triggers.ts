import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import type { TriggerSetup } from './trigger-setup';
import {
  MAINTENANCE_FUNCTION_TIMEOUT_SECONDS,
  maintainCrmConnections,
} from '../crm/connection/maintain-connections';
import { logSessionToCrm } from '../crm/logging/log-session';
import { sweepCrmLogJobs } from '../crm/logging/sweep-log-jobs';

export function createCrmTriggers({ getContext, options, triggerOptions }: TriggerSetup) {
  return {
    maintainCrmConnections: onSchedule(
      {
        ...options,
        schedule: 'every 6 hours',
        timeoutSeconds: MAINTENANCE_FUNCTION_TIMEOUT_SECONDS,
      },
      () => maintainCrmConnections(getContext()),
    ),

    logSessionToCrm: onDocumentCreated(
      { ...triggerOptions, document: 'crmLogRequests/{sessionId}', timeoutSeconds: 120 },
      (event) => logSessionToCrm(getContext(), event.params.sessionId),
    ),

    sweepCrmLogJobs: onSchedule(
      { ...options, schedule: 'every 1 minutes', timeoutSeconds: 540 },
      () => sweepCrmLogJobs(getContext()),
    ),
  };
}
