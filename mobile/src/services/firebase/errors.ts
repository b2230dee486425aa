import { AppError, errorCodeSchema, type ErrorCode } from '@deckroam/domain';
import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';
import { z } from 'zod';

/** The Auth and Firestore codes that are a definite refusal. Every other code is transient. */
const REFUSAL_CODES: Record<string, ErrorCode> = {
  'auth/custom-token-mismatch': 'unauthenticated',
  'auth/invalid-credential': 'unauthenticated',
  'auth/invalid-custom-token': 'unauthenticated',
  'auth/invalid-refresh-token': 'unauthenticated',
  'auth/invalid-user-token': 'unauthenticated',
  'auth/user-disabled': 'unauthenticated',
  'auth/user-not-found': 'unauthenticated',
  'auth/user-token-expired': 'unauthenticated',
  unauthenticated: 'unauthenticated',
  'permission-denied': 'permission-denied',
  'invalid-argument': 'invalid-input',
  // The Lite SDK reports every HTTP 400 with this code, INVALID_ARGUMENT included.
  'failed-precondition': 'invalid-input',
};

const callableDetailsSchema = z.object({ code: z.string() });

function classifyCallableError(error: FunctionsError): ErrorCode {
  const details = callableDetailsSchema.safeParse(error.details);
  // Without details, the answer came from a proxy or the platform, not from the handler.
  if (!details.success) return 'unavailable';
  return errorCodeSchema.catch('internal').parse(details.data.code);
}

function classifyError(error: unknown): ErrorCode {
  if (error instanceof FunctionsError) return classifyCallableError(error);
  if (error instanceof FirebaseError) return REFUSAL_CODES[error.code] ?? 'unavailable';
  return error instanceof z.ZodError ? 'internal' : 'unavailable';
}

export function convertBackendError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  return new AppError(classifyError(error), `Backend request failed: ${String(error)}`, {
    cause: error,
  });
}
