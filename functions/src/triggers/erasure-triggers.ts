import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';

import type { TriggerSetup } from './trigger-setup';
import { redactIfErased, redactPersonalisationIfErased } from '../erasure/redact-late-records';
import { ERASURE_FUNCTION_TIMEOUT_SECONDS, runErasureJob } from '../erasure/run-erasure-job';

export function createErasureTriggers({ getContext, triggerOptions }: TriggerSetup) {
  return {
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
  };
}
