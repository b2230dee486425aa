import { z } from 'zod';

import { type ErrorCode, errorCodeSchema } from '../errors';
import { countSchema, idSchema, timestampSchema } from '../fields';
import { DAY_MS, MAXIMUM_OFFLINE_MS } from '../limits';

/** The rules deny a report whose `reportedAt` differs from the server's time by more. */
export const MAXIMUM_CLOCK_SKEW_MS = 5 * 60_000;
export const MAXIMUM_DEVICE_FAILURE_COUNT = 20;
export const MAXIMUM_DEVICE_TEXT_LENGTH = 100;
export const FAILURE_WINDOW_MS = 7 * DAY_MS;
/** A device that has not reported for longer needs a new sign-in, so no figure includes it. */
export const DEVICE_IN_USE_WINDOW_MS = MAXIMUM_OFFLINE_MS;

/** Each reason has an index on `lastFailureTimes.<reason>`. */
export const failureReasonSchema = z.enum(['storage', 'access', 'media', 'refusal', 'internal']);
export type FailureReason = z.infer<typeof failureReasonSchema>;

const FAILURE_REASONS: Partial<Record<ErrorCode, FailureReason>> = {
  'storage-full': 'storage',
  unauthenticated: 'access',
  'token-missing': 'access',
  'stale-token': 'access',
  'permission-denied': 'access',
  'account-deactivated': 'access',
  'not-owner': 'access',
  'conversation-not-member': 'access',
  'media-refused': 'media',
  'media-url-expired': 'media',
  'download-corrupt': 'media',
  internal: 'internal',
  'stored-data-newer': 'internal',
};

export function getFailureReason(errorCode: ErrorCode): FailureReason {
  return FAILURE_REASONS[errorCode] ?? 'refusal';
}

/** The occurrences of one error code from one source. It names no record and no client. */
const deviceFailureSchema = z.object({
  /** A sync pass, a download, or the kind of queue item that the server refused. */
  source: z.enum(['sync', 'download', 'meeting', 'email', 'message', 'crm-log', 'change']),
  // A newer app can report a code that this one lacks.
  errorCode: errorCodeSchema.catch('internal'),
  occurrenceCount: countSchema,
  lastOccurredAt: timestampSchema.refine((time) => !Number.isNaN(new Date(time).getTime())),
});
export type DeviceFailure = z.infer<typeof deviceFailureSchema>;

/** One user's installation of the app, as it last reported. Times follow the server's clock. */
export const deviceSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  userId: idSchema,
  model: z.string(),
  system: z.string(),
  appVersion: z.string(),
  reportedAt: timestampSchema,
  lastSyncedAt: timestampSchema.nullable(),
  status: z.enum(['ready', 'not-ready', 'signed-out']),
  assignedItemCount: countSchema,
  /** The assigned items that are installed at their newest version. */
  readyItemCount: countSchema,
  usedBytes: countSchema,
  pendingItemCount: countSchema,
  failedItemCount: countSchema,
  /** Newest first. The rules cannot check its items, and one phone must not break a whole page. */
  failures: z.array(deviceFailureSchema).catch([]),
  /** The latest time in `failures`, or 0. */
  lastFailureAt: timestampSchema,
  lastFailureTimes: z.partialRecord(failureReasonSchema, timestampSchema),
});
export type Device = z.infer<typeof deviceSchema>;

/** A user's last sync on any device, under the user's id, so that a count query counts users. */
export const userActivitySchema = z.object({
  id: idSchema,
  orgId: idSchema,
  lastSyncedAt: timestampSchema,
});

/** Returns `failures`, newest first, with the fields by which queries find them. */
export function createFailureFields(
  failures: DeviceFailure[],
): Pick<Device, 'failures' | 'lastFailureAt' | 'lastFailureTimes'> {
  const oldestFirst = [...failures].sort((a, b) => a.lastOccurredAt - b.lastOccurredAt);
  return {
    failures: [...oldestFirst].reverse(),
    lastFailureAt: oldestFirst.at(-1)?.lastOccurredAt ?? 0,
    lastFailureTimes: Object.fromEntries(
      oldestFirst.map(({ errorCode, lastOccurredAt }) => [
        getFailureReason(errorCode),
        lastOccurredAt,
      ]),
    ),
  };
}

export function isDeviceInUse({ reportedAt }: Device, time: number): boolean {
  return reportedAt >= time - DEVICE_IN_USE_WINDOW_MS;
}

export function isRecentFailure(failureTime: number, time: number): boolean {
  return failureTime >= time - FAILURE_WINDOW_MS;
}
