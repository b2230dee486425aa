import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import type { TriggerSetup } from './trigger-setup';
import {
  POLL_FUNCTION_TIMEOUT_SECONDS,
  pollBounceMailbox,
} from '../email/bounces/poll-bounce-mailbox';
import { deliverEmail } from '../email/delivery/deliver-email';
import {
  SWEEP_FUNCTION_TIMEOUT_SECONDS,
  sweepEmailDeliveries,
} from '../email/delivery/sweep-email-deliveries';
import { sendViewNotification } from '../share/tracking/view-notification';

export function createEmailTriggers({ getContext, options, triggerOptions }: TriggerSetup) {
  return {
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
  };
}
