import {
  DAY_MS,
  type Device,
  DEVICE_IN_USE_WINDOW_MS,
  FAILURE_WINDOW_MS,
  failureReasonSchema,
  type SystemMetrics,
  type User,
} from '@deckroam/domain';
import { AggregateField, type Query } from 'firebase-admin/firestore';

import { getMediaUsage } from './media-usage';
import { assertAdministrator } from '../auth/authorisation';
import type { ServerContext } from '../server-context';

async function countRecords(query: Query): Promise<number> {
  return (await query.count().get()).data().count;
}

/** Descending, so that the device list's queries share the indexes. */
function filterSince(query: Query, field: string, startTime: number): Query {
  return query.where(field, '>=', startTime).orderBy(field, 'desc');
}

async function countUsers(
  users: Query,
  activities: Query,
  time: number,
): Promise<SystemMetrics['users']> {
  const accounts = users.where('active', '==', true);
  const countActiveUsers = (dayCount: number) =>
    countRecords(filterSince(activities, 'lastSyncedAt', time - dayCount * DAY_MS));
  const [totalCount, invitedCount, dayActiveCount, weekActiveCount, monthActiveCount] =
    await Promise.all([
      countRecords(accounts),
      countRecords(accounts.where('invitedAt', '>=', 0)),
      countActiveUsers(1),
      countActiveUsers(7),
      countActiveUsers(30),
    ]);
  const accountCount = Math.max(0, totalCount - invitedCount);
  return { accountCount, invitedCount, dayActiveCount, weekActiveCount, monthActiveCount };
}

async function countDevices(devices: Query, time: number): Promise<SystemMetrics['devices']> {
  const devicesInUse = filterSince(devices, 'reportedAt', time - DEVICE_IN_USE_WINDOW_MS);
  async function getTotals(status: Device['status']) {
    const totals = await devicesInUse
      .where('status', '==', status)
      .aggregate({ count: AggregateField.count(), usedBytes: AggregateField.sum('usedBytes') })
      .get();
    return totals.data();
  }
  const [ready, notReady] = await Promise.all([getTotals('ready'), getTotals('not-ready')]);
  return {
    readyCount: ready.count,
    notReadyCount: notReady.count,
    usedBytes: ready.usedBytes + notReady.usedBytes,
  };
}

async function countFailures(devices: Query, time: number): Promise<SystemMetrics['failures']> {
  const countFailedDevices = (field: string) =>
    countRecords(filterSince(devices, field, time - FAILURE_WINDOW_MS));
  const [deviceCount, ...reasons] = await Promise.all([
    countFailedDevices('lastFailureAt'),
    ...failureReasonSchema.options.map(async (reason) => ({
      reason,
      deviceCount: await countFailedDevices(`lastFailureTimes.${reason}`),
    })),
  ]);
  return {
    deviceCount,
    reasons: reasons
      .filter((entry) => entry.deviceCount > 0)
      .sort((first, second) => second.deviceCount - first.deviceCount),
  };
}

/** Runs aggregation queries only, which Firestore bills as one read for each 1,000 records. */
export async function getSystemMetrics(
  context: ServerContext,
  caller: User,
): Promise<SystemMetrics> {
  assertAdministrator(caller);
  const { firestore } = context;
  const measuredAt = context.getTime();
  const createQuery = (collection: string) =>
    firestore.collection(collection).where('orgId', '==', caller.orgId);

  const [users, devices, storage, failures] = await Promise.all([
    countUsers(createQuery('users'), createQuery('userActivities'), measuredAt),
    countDevices(createQuery('devices'), measuredAt),
    getMediaUsage(firestore, caller.orgId),
    countFailures(createQuery('devices'), measuredAt),
  ]);
  return { measuredAt, users, devices, storage, failures };
}
