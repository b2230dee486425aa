import {
  type CallableName,
  type CallableOutput,
  callables,
  type ErrorCode,
  getErrorCode,
  type ParsedInput,
} from '@deckroam/domain';
import {
  type CallableRequest,
  type FunctionsErrorCode,
  HttpsError,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { HANDLERS } from './handlers';
import { parseInput } from './parse-input';
import type { ServerContext } from '../server-context';

/** Every other error code has the status `failed-precondition`. */
const STATUSES: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  internal: 'internal',
  unavailable: 'unavailable',
  timeout: 'deadline-exceeded',
  'invalid-input': 'invalid-argument',
  'not-found': 'not-found',
  unauthenticated: 'unauthenticated',
  'stale-token': 'permission-denied',
  'account-deactivated': 'permission-denied',
  'account-deleted': 'permission-denied',
  'permission-denied': 'permission-denied',
  'not-owner': 'permission-denied',
  'sign-in-guess-limit': 'resource-exhausted',
  'sign-in-request-limit': 'resource-exhausted',
  'sign-in-locked': 'resource-exhausted',
};

const callSchema = z.object({
  name: z.enum(Object.keys(callables) as CallableName[]),
  input: z.unknown(),
});

function runHandler<Name extends CallableName>(
  context: ServerContext,
  request: CallableRequest,
  { name, input }: { name: Name; input: unknown },
): Promise<CallableOutput<Name>> {
  const parsedInput = parseInput(callables[name].input, input) as ParsedInput<Name>;
  return HANDLERS[name](context, request, parsedInput);
}

/** Validates, authenticates and runs a call. A failure sends the client only its error code. */
export async function handleCallable(
  context: ServerContext,
  request: CallableRequest,
): Promise<unknown> {
  try {
    return await runHandler(context, request, parseInput(callSchema, request.data));
  } catch (error) {
    const code = getErrorCode(error);
    const log = code === 'internal' ? logger.error : logger.info;
    log(`${request.data?.name} failed with code ${code}`, error);
    throw new HttpsError(STATUSES[code] ?? 'failed-precondition', code, { code });
  }
}
