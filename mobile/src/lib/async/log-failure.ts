import { getErrorCode } from '@deckroam/domain';

/** The rejection handler for background work that is attempted again later. */
export function logFailure(error: unknown): void {
  // Closing a workspace cancels each of its requests.
  if (getErrorCode(error) !== 'cancelled') console.warn(error);
}
