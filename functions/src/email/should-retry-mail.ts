import { DAY_MS } from '@deckroam/domain';

import { MailError } from './mailer';

const RETRY_PERIOD_MS = DAY_MS;

/** True when `error` is a temporary `MailError` and `time` is within a day of `requestedAt`. */
export function shouldRetryMail(error: unknown, requestedAt: number, time: number): boolean {
  const isTemporary = error instanceof MailError && error.failure === 'temporary';
  return isTemporary && time - requestedAt < RETRY_PERIOD_MS;
}
