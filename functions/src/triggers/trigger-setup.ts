import type { GlobalOptions } from 'firebase-functions/options';

import type { ServerContext } from '../server-context';

/** What `createFunctions` gives each feature to declare its triggers and schedules. */
export interface TriggerSetup {
  /** Call it only during an invocation: secrets have no value during deployment. */
  getContext(): ServerContext;
  /** The defaults of every function. */
  options: Pick<GlobalOptions, 'secrets' | 'memory'>;
  /** The defaults of a Firestore trigger, which is retried when it rejects. */
  triggerOptions: TriggerSetup['options'] & { retry: boolean };
}
