import { z } from 'zod';

import { administrationCallables } from './administration-callables';
import { authCallables } from './auth-callables';
import { conversationCallables } from './conversation-callables';
import { crmCallables } from './crm-callables';
import { documentCallables } from './document-callables';
import { emailCallables } from './email-callables';
import { erasureCallables } from './erasure';
import { emptySchema, timestampSchema } from './fields';
import { mediaCallables } from './media-callables';
import { presentationCallables } from './presentation-callables';
import { reportCallables } from './reports';
import { systemMetricsSchema } from './system-metrics';

/**
 * The input and output of every callable function. A failure is an `HttpsError` whose `details`
 * is `{ code: ErrorCode }`. Except for sign-in, repeating a call has no further effect.
 */
export const callables = {
  ...administrationCallables,
  ...authCallables,
  ...conversationCallables,
  ...crmCallables,
  ...documentCallables,
  ...emailCallables,
  ...erasureCallables,
  ...mediaCallables,
  ...presentationCallables,
  ...reportCallables,

  /** For administrators. */
  getSystemMetrics: { input: emptySchema, output: systemMetricsSchema },

  getServerTime: { input: emptySchema, output: z.object({ time: timestampSchema }) },
};

export type CallableName = keyof typeof callables;

/** The input as a client sends it. */
export type CallableInput<Name extends CallableName> = z.input<(typeof callables)[Name]['input']>;

/** The input after validation and normalisation. */
export type ParsedInput<Name extends CallableName> = z.output<(typeof callables)[Name]['input']>;

export type CallableOutput<Name extends CallableName> = z.output<
  (typeof callables)[Name]['output']
>;
