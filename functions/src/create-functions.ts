import type { Express } from 'express';
import { initializeApp } from 'firebase-admin/app';
import { onCall, onRequest } from 'firebase-functions/https';
import type { Expression, SecretParam } from 'firebase-functions/params';

import { handleCallable } from './callables/handle-callable';
import { createServerContext, type ServerContext } from './server-context';
import type { ServerServices } from './server-services';
import { createAccountTriggers } from './triggers/account-triggers';
import { createContentTriggers } from './triggers/content-triggers';
import { createCrmTriggers } from './triggers/crm-triggers';
import { createEmailTriggers } from './triggers/email-triggers';
import { createErasureTriggers } from './triggers/erasure-triggers';
import { createMessageTriggers } from './triggers/message-triggers';
import { createReportTriggers } from './triggers/report-triggers';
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
  const setup = { getContext, options, triggerOptions: { ...options, retry: true } };

  return {
    // One function serves every callable, so that they share warm instances.
    call: onCall(options, (request) => handleCallable(getContext(), request)),

    web: onRequest(options, (request, response) => {
      webApp ??= createWebApp(getContext());
      webApp(request, response);
    }),

    ...createAccountTriggers(setup),
    ...createContentTriggers(setup, isConversionInContainer),
    ...createCrmTriggers(setup),
    ...createEmailTriggers(setup),
    ...createErasureTriggers(setup),
    ...createMessageTriggers(setup),
    ...createReportTriggers(setup),
  };
}
