import { randomUUID } from 'node:crypto';

import {
  createFailureFields,
  type Device,
  type DeviceFailure,
  HOUR_MS,
  type User,
} from '@deckroam/domain';
import type { ServerContext } from '@deckroam/functions/server-context';
import { getCollection } from '@deckroam/functions/store/records';

const ASSIGNED_ITEM_COUNT = 8;
const ITEM_SIZE_BYTES = 450_000;

interface DeviceSeed extends Pick<Device, 'model' | 'system' | 'status' | 'readyItemCount'> {
  hoursAgo: number;
  failedItemCount?: number;
  failures?: (Omit<DeviceFailure, 'lastOccurredAt'> & { hoursAgo: number })[];
}

const DEVICES: DeviceSeed[] = [
  { model: 'iPhone 16', system: 'iOS 26.1', status: 'ready', readyItemCount: 8, hoursAgo: 0.2 },
  {
    model: 'Pixel 9',
    system: 'Android 16',
    status: 'not-ready',
    readyItemCount: 5,
    hoursAgo: 3,
    failedItemCount: 1,
    failures: [
      { source: 'download', errorCode: 'storage-full', occurrenceCount: 6, hoursAgo: 3 },
      { source: 'message', errorCode: 'conversation-not-member', occurrenceCount: 1, hoursAgo: 27 },
    ],
  },
  {
    model: 'iPad Air',
    system: 'iPadOS 26.1',
    status: 'ready',
    readyItemCount: 8,
    hoursAgo: 50,
    failures: [
      { source: 'download', errorCode: 'download-corrupt', occurrenceCount: 1, hoursAgo: 52 },
    ],
  },
  { model: 'iPhone 15', system: 'iOS 18.6', status: 'ready', readyItemCount: 8, hoursAgo: 220 },
  {
    model: 'Pixel 7',
    system: 'Android 15',
    status: 'signed-out',
    readyItemCount: 8,
    hoursAgo: 400,
  },
  { model: 'iPhone SE', system: 'iOS 17.7', status: 'not-ready', readyItemCount: 2, hoursAgo: 990 },
];

/** Gives `users` the sample devices in turn. */
export async function seedDevices(context: ServerContext, users: User[]): Promise<void> {
  const { firestore } = context;
  const getTimeBefore = (hourCount: number) => context.getTime() - Math.round(hourCount * HOUR_MS);

  // Oldest first, so that each user's activity ends at their newest sync.
  for (const [index, { hoursAgo, failures = [], ...fields }] of [...DEVICES.entries()].reverse()) {
    const user = users[index % users.length];
    if (!user) throw new Error('users is empty');
    const { id: userId, orgId } = user;
    const lastSyncedAt = getTimeBefore(hoursAgo);
    const device: Device = {
      id: `${userId}_${randomUUID()}`,
      orgId,
      userId,
      appVersion: '1.0.0',
      reportedAt: lastSyncedAt,
      lastSyncedAt,
      assignedItemCount: ASSIGNED_ITEM_COUNT,
      usedBytes: fields.readyItemCount * ITEM_SIZE_BYTES,
      pendingItemCount: 0,
      failedItemCount: 0,
      ...fields,
      ...createFailureFields(
        failures.map(({ hoursAgo: failureHoursAgo, ...failure }) => ({
          ...failure,
          lastOccurredAt: getTimeBefore(failureHoursAgo),
        })),
      ),
    };
    await getCollection(firestore, 'devices').doc(device.id).set(device);
    await getCollection(firestore, 'userActivities')
      .doc(userId)
      .set({ id: userId, orgId, lastSyncedAt });
  }
}
