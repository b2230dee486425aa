import { randomUUID } from 'node:crypto';

import { createFailureFields, type Device, type User } from '@deckroam/domain';

/** A ready device that synced at `reportedAt`, which defaults to now. */
export function createDevice(user: User, fields: Partial<Device> = {}): Device {
  const { reportedAt = Date.now(), failures = [] } = fields;
  return {
    id: `${user.id}_${randomUUID()}`,
    orgId: user.orgId,
    userId: user.id,
    model: 'Test Phone',
    system: 'Test OS 1',
    appVersion: '1.0.0',
    reportedAt,
    lastSyncedAt: reportedAt,
    status: 'ready',
    assignedItemCount: 1,
    readyItemCount: 1,
    usedBytes: 100,
    pendingItemCount: 0,
    failedItemCount: 0,
    ...createFailureFields(failures),
    ...fields,
  };
}
