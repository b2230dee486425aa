import { onDocumentCreated, onDocumentUpdated } from 'firebase-functions/firestore';

import type { TriggerSetup } from './trigger-setup';
import { sendSignInCode } from '../auth/send-sign-in-code';
import { deleteUserDevices } from '../metrics/delete-user-devices';
import { runCleanupJob } from '../organisations/cleanup-jobs';
import { sendInvitation } from '../users/send-invitation';

export function createAccountTriggers({ getContext, triggerOptions }: TriggerSetup) {
  return {
    sendSignInCode: onDocumentCreated(
      { ...triggerOptions, document: 'signInRequests/{requestId}' },
      (event) => sendSignInCode(getContext(), event.params.requestId),
    ),

    sendInvitation: onDocumentCreated(
      { ...triggerOptions, document: 'invitationEmails/{emailId}', concurrency: 8 },
      (event) => sendInvitation(getContext(), event.params.emailId),
    ),

    runCleanupJob: onDocumentCreated(
      { ...triggerOptions, document: 'cleanupJobs/{jobId}', timeoutSeconds: 540 },
      (event) => runCleanupJob(getContext(), event.params.jobId),
    ),

    deleteUserDevices: onDocumentUpdated(
      { ...triggerOptions, document: 'users/{userId}' },
      ({ params, data }) =>
        data?.after.get('active') === false && deleteUserDevices(getContext(), params.userId),
    ),
  };
}
