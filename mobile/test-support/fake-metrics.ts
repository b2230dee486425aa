import {
  AppError,
  type CollectionName,
  MAXIMUM_CLOCK_SKEW_MS,
  parseRecord,
  type SystemMetrics,
  type User,
} from '@deckroam/domain';

import type { FakeServer } from './fake-server';

/** The condition on `reportedAt` in firestore.rules. */
export function hasValidReportTime(collection: CollectionName, record: unknown): boolean {
  if (collection !== 'devices') return true;
  return Math.abs(parseRecord(collection, record).reportedAt - Date.now()) <= MAXIMUM_CLOCK_SKEW_MS;
}

/** Counts every record, whatever its age. */
export function getSystemMetrics(server: FakeServer, caller: User): SystemMetrics {
  if (caller.role !== 'admin') throw new AppError('permission-denied', `role is ${caller.role}`);
  const devices = server.listRecords('devices');
  const activeCount = server.listRecords('userActivities').length;
  const failedDevices = devices.filter(({ lastFailureAt }) => lastFailureAt > 0);
  return {
    measuredAt: Date.now(),
    users: {
      accountCount: server.listRecords('users').length,
      invitedCount: 0,
      dayActiveCount: activeCount,
      weekActiveCount: activeCount,
      monthActiveCount: activeCount,
    },
    devices: {
      readyCount: devices.filter(({ status }) => status === 'ready').length,
      notReadyCount: devices.filter(({ status }) => status === 'not-ready').length,
      usedBytes: devices.reduce((total, { usedBytes }) => total + usedBytes, 0),
    },
    storage: { sizeBytes: 0, fileCount: 0 },
    failures: { deviceCount: failedDevices.length, reasons: [] },
  };
}
