import type { Express } from 'express';
import { initializeApp } from 'firebase-admin/app';
import {
  onDocumentCreated,
  onDocumentUpdated,
  onDocumentWritten,
} from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import type { Expression, SecretParam } from 'firebase-functions/params';
import { onSchedule } from 'firebase-functions/scheduler';

import { sendSignInCode } from './auth/send-sign-in-code';
import { handleCallable } from './callables/handle-callable';
import { CONVERSION_FUNCTION_TIMEOUT_SECONDS } from './conversion/conversion-jobs';
import { runConversionJob } from './conversion/run-conversion-job';
import { sweepConversionJobs } from './conversion/sweep-conversion-jobs';
import {
  MAINTENANCE_FUNCTION_TIMEOUT_SECONDS,
  maintainCrmConnections,
} from './crm/connection/maintain-connections';
import { logSessionToCrm } from './crm/logging/log-session';
import { sweepCrmLogJobs } from './crm/logging/sweep-log-jobs';
import { propagateDocumentEdit } from './documents/propagate-document-edit';
import {
  POLL_FUNCTION_TIMEOUT_SECONDS,
  pollBounceMailbox,
} from './email/bounces/poll-bounce-mailbox';
import { deliverEmail } from './email/delivery/deliver-email';
import {
  SWEEP_FUNCTION_TIMEOUT_SECONDS,
  sweepEmailDeliveries,
} from './email/delivery/sweep-email-deliveries';
import { redactIfErased, redactPersonalisationIfErased } from './erasure/redact-late-records';
import { ERASURE_FUNCTION_TIMEOUT_SECONDS, runErasureJob } from './erasure/run-erasure-job';
import { collectMedia } from './media/collection/collect-media';
import { COLLECTION_FUNCTION_TIMEOUT_SECONDS } from './media/collection/deletion-marks';
import { numberMessages } from './messages/number-messages';
import { reconcileTeam, reconcileUserTeams } from './messages/team-conversations';
import { deleteUserDevices } from './metrics/delete-user-devices';
import { runCleanupJob } from './organisations/cleanup-jobs';
import { continueRebuild } from './reports/rebuild-reports';
import { aggregateRecord } from './reports/sync-facts';
import { createServerContext, type ServerContext } from './server-context';
import type { ServerServices } from './server-services';
import { sendViewNotification } from './share/tracking/view-notification';
import { sendInvitation } from './users/send-invitation';
import { createWebApp } from './web/create-web-app';

export interface FunctionsOptions {
  /** Called once, on the first invocation: secrets have no value during deployment. */
  getServices(): ServerServices;
  /** The secrets that `getServices` reads. */
  secrets: SecretParam[];
  /** When true, the Firebase CLI does not deploy `runConversionJob`: a container runs it. */
  isConversionInContainer?: Expression<boolean>;
}

/** An entry point exports the result as `deckroam`, which names each function `deckroam-<key>`. */
export function createFunctions({
  getServices,
  secrets,
  isConversionInContainer,
}: FunctionsOptions) {
  initializeApp();
  let context: ServerContext | undefined;
  const getContext = () => (context ??= createServerContext(getServices()));
  let webApp: Express | undefined;

  const options = { secrets, memory: '512MiB' } as const;
  const triggerOptions = { ...options, retry: true };

  return {
    // One function serves every callable, so that they share warm instances.
    call: onCall(options, (request) => handleCallable(getContext(), request)),

    web: onRequest(options, (request, response) => {
      webApp ??= createWebApp(getContext());
      webApp(request, response);
    }),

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

    deliverEmail: onDocumentCreated(
      { ...triggerOptions, document: 'emailSends/{sendId}', concurrency: 8, timeoutSeconds: 120 },
      (event) => deliverEmail(getContext(), event.params.sendId),
    ),

    sweepEmailDeliveries: onSchedule(
      { ...options, schedule: 'every 1 minutes', timeoutSeconds: SWEEP_FUNCTION_TIMEOUT_SECONDS },
      () => sweepEmailDeliveries(getContext()),
    ),

    pollBounceMailbox: onSchedule(
      { ...options, schedule: 'every 2 minutes', timeoutSeconds: POLL_FUNCTION_TIMEOUT_SECONDS },
      () => pollBounceMailbox(getContext()),
    ),

    sendViewNotification: onDocumentCreated(
      { ...triggerOptions, document: 'viewNotifications/{sendId}' },
      (event) => sendViewNotification(getContext(), event.params.sendId),
    ),

    numberMessages: onDocumentCreated(
      { ...triggerOptions, document: 'messages/{messageId}' },
      ({ data }) => data && numberMessages(getContext(), data.get('conversationId')),
    ),

    reconcileUserTeams: onDocumentWritten(
      { ...triggerOptions, document: 'users/{userId}' },
      ({ params, data }) =>
        reconcileUserTeams(getContext(), params.userId, data?.before.data(), data?.after.data()),
    ),

    deleteUserDevices: onDocumentUpdated(
      { ...triggerOptions, document: 'users/{userId}' },
      ({ params, data }) =>
        data?.after.get('active') === false && deleteUserDevices(getContext(), params.userId),
    ),

    reconcileTeam: onDocumentWritten({ ...triggerOptions, document: 'teams/{teamId}' }, (event) =>
      reconcileTeam(getContext(), event.params.teamId),
    ),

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

    runConversionJob: onDocumentCreated(
      {
        ...triggerOptions,
        document: 'conversionJobs/{documentId}',
        omit: isConversionInContainer,
        // The source and the page images are temporary files, which count as memory.
        memory: '4GiB',
        cpu: 4,
        concurrency: 1,
        timeoutSeconds: CONVERSION_FUNCTION_TIMEOUT_SECONDS,
      },
      (event) => runConversionJob(getContext(), event.params.documentId),
    ),

    sweepConversionJobs: onSchedule({ ...options, schedule: 'every 5 minutes' }, () =>
      sweepConversionJobs(getContext()),
    ),

    collectMedia: onSchedule(
      {
        ...options,
        schedule: 'every 60 minutes',
        // A pass holds the hash of every file of one organisation.
        memory: '2GiB',
        timeoutSeconds: COLLECTION_FUNCTION_TIMEOUT_SECONDS,
      },
      () => collectMedia(getContext()),
    ),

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

    runErasureJob: onDocumentWritten(
      {
        ...triggerOptions,
        document: 'erasureJobs/{erasureId}',
        timeoutSeconds: ERASURE_FUNCTION_TIMEOUT_SECONDS,
      },
      (event) => runErasureJob(getContext(), event.params.erasureId),
    ),

    redactLateSession: onDocumentCreated(
      { ...triggerOptions, document: 'sessions/{sessionId}' },
      (event) => redactIfErased(getContext(), 'sessions', event.params.sessionId),
    ),

    redactLatePersonalisation: onDocumentCreated(
      { ...triggerOptions, document: 'personalisations/{personalisationId}' },
      (event) => redactPersonalisationIfErased(getContext(), event.params.personalisationId),
    ),

    propagateDocumentEdit: onDocumentUpdated(
      { ...triggerOptions, document: 'documents/{documentId}' },
      ({ data }) =>
        data && propagateDocumentEdit(getContext(), data.before.data(), data.after.data()),
    ),
  };
}
