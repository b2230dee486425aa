import {
  type DeviceFailure,
  type ErrorCode,
  isRecentFailure,
  MAXIMUM_DEVICE_FAILURE_COUNT,
} from '@deckroam/domain';

import { isOutage } from '@/lib/backend/user-backend';
import { isChatOperation, type WriteOperation } from '@/lib/sync/queue-item';

export type FailureCause = Pick<DeviceFailure, 'source' | 'errorCode'>;

const CREATE_SOURCES = {
  sessions: 'meeting',
  personalisations: 'meeting',
  emailSends: 'email',
  crmLogRequests: 'crm-log',
} as const;

export function getFailureSource(operation: WriteOperation): DeviceFailure['source'] {
  if (operation.type === 'create') return CREATE_SOURCES[operation.collection];
  return isChatOperation(operation) ? 'message' : 'change';
}

/** Being offline is normal, and a cancellation is the user's choice. */
export function isReportableError(errorCode: ErrorCode): boolean {
  return !isOutage(errorCode) && errorCode !== 'cancelled';
}

/** Returns `failures`, newest first, with one more occurrence of `cause`. */
export function addFailure(
  failures: DeviceFailure[],
  cause: FailureCause,
  time: number,
): DeviceFailure[] {
  const recentFailures = pruneFailures(failures, time);
  const previous = recentFailures.find(
    ({ source, errorCode }) => source === cause.source && errorCode === cause.errorCode,
  );
  return [
    { ...cause, occurrenceCount: (previous?.occurrenceCount ?? 0) + 1, lastOccurredAt: time },
    ...recentFailures.filter((failure) => failure !== previous),
  ].slice(0, MAXIMUM_DEVICE_FAILURE_COUNT);
}

/** Drops expired failures. One that is later than `time`, after a clock change, moves to `time`. */
export function pruneFailures(failures: DeviceFailure[], time: number): DeviceFailure[] {
  return failures
    .filter(({ lastOccurredAt }) => isRecentFailure(lastOccurredAt, time))
    .map((failure) => ({ ...failure, lastOccurredAt: Math.min(failure.lastOccurredAt, time) }));
}
