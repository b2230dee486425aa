import { randomBytes } from 'node:crypto';

import { DAY_MS } from '@deckroam/domain';
import { beforeEach, expect, test } from 'vitest';

import { completeTestUpload, createReadyDocument } from '../../../test-support/content';
import { createDevice } from '../../../test-support/device-builder';
import { createTestServer, matchFailure } from '../../../test-support/test-server';
import { collectMedia } from '../../media/collection/collect-media';
import { deleteUserDevices } from '../delete-user-devices';

let server;
beforeEach(async () => {
  server = await createTestServer();
});

const getMetrics = () => server.call(server.admin, 'getSystemMetrics', {});
const getTimeBefore = (dayCount) => server.clock.now - dayCount * DAY_MS;

/** Writes both records, as a phone does. */
async function reportDevice(user, fields = {}) {
  const device = createDevice(user, fields);
  const { firestore } = server.context;
  await firestore.doc(`devices/${device.id}`).set(device);
  await firestore
    .doc(`userActivities/${user.id}`)
    .set({ id: user.id, orgId: user.orgId, lastSyncedAt: device.lastSyncedAt });
}

function createFailure(errorCode, dayCount) {
  return { source: 'sync', errorCode, occurrenceCount: 1, lastOccurredAt: getTimeBefore(dayCount) };
}

function measureMediaStore() {
  const files = [...server.mediaStore.objects].filter(([key]) => key.startsWith('media/'));
  const sizeBytes = files.reduce((total, [, bytes]) => total + bytes.length, 0);
  return { sizeBytes, fileCount: files.length };
}

test('refuses a manager', async () => {
  await expect(server.call(server.manager, 'getSystemMetrics', {})).rejects.toMatchObject(
    matchFailure('permission-denied'),
  );
});

test('counts users, not devices, in each period', async () => {
  await reportDevice(server.admin);
  await reportDevice(server.admin);
  await reportDevice(server.manager, { reportedAt: getTimeBefore(3) });
  await reportDevice(await server.addUser({ role: 'rep' }), { reportedAt: getTimeBefore(20) });
  await reportDevice(await server.addUser({ role: 'rep' }), { reportedAt: getTimeBefore(31) });

  expect((await getMetrics()).users).toMatchObject({
    dayActiveCount: 1,
    weekActiveCount: 2,
    monthActiveCount: 3,
  });
});

test('counts invited users apart, and deactivated users not at all', async () => {
  await server.updateRecord('users', server.admin.id, { invitedAt: null });
  await server.updateRecord('users', server.manager.id, { invitedAt: server.clock.now });
  await server.addUser({ role: 'rep', active: false });

  expect((await getMetrics()).users).toMatchObject({ accountCount: 1, invitedCount: 1 });
});

test('leaves signed-out and unused devices out of readiness', async () => {
  await reportDevice(server.manager, { usedBytes: 10 });
  await reportDevice(server.manager, { status: 'not-ready', usedBytes: 5 });
  await reportDevice(server.manager, { status: 'signed-out' });
  await reportDevice(server.manager, { status: 'not-ready', reportedAt: getTimeBefore(31) });

  expect((await getMetrics()).devices).toEqual({ readyCount: 1, notReadyCount: 1, usedBytes: 15 });
});

test('counts the devices that each reason affected in the last 7 days', async () => {
  const [storageFailure, oldFailure] = [
    createFailure('storage-full', 1),
    createFailure('internal', 8),
  ];
  await reportDevice(server.manager, { failures: [storageFailure, oldFailure] });
  await reportDevice(server.admin, { failures: [storageFailure, createFailure('not-owner', 6)] });
  await reportDevice(server.admin, { failures: [oldFailure] });

  expect((await getMetrics()).failures).toEqual({
    deviceCount: 2,
    reasons: [
      { reason: 'storage', deviceCount: 2 },
      { reason: 'access', deviceCount: 1 },
    ],
  });
});

test('counts nothing of another organisation', async () => {
  const otherServer = await createTestServer();
  await createReadyDocument(otherServer);
  await reportDevice(otherServer.admin, { failures: [createFailure('internal', 0)] });

  expect(await getMetrics()).toMatchObject({
    users: { monthActiveCount: 0 },
    devices: { readyCount: 0 },
    storage: { sizeBytes: 0, fileCount: 0 },
    failures: { deviceCount: 0 },
  });
});

test('storage equals the media store when two documents share their files', async () => {
  const bytes = randomBytes(100);
  await (await completeTestUpload(server, bytes)).convert();
  await (await completeTestUpload(server, bytes)).convert();

  const { storage } = await getMetrics();

  expect(storage.sizeBytes).toBeGreaterThan(bytes.length);
  expect(storage).toEqual(measureMediaStore());
});

test('storage falls when the collector deletes files', async () => {
  const { id } = await createReadyDocument(server);
  await server.call(server.manager, 'deleteDocument', { documentId: id });

  await collectMedia(server.context);
  server.clock.now += 8 * DAY_MS;
  await collectMedia(server.context);

  expect((await getMetrics()).storage).toEqual({ sizeBytes: 0, fileCount: 0 });
});

test.each([
  ['removes a deactivated user', false, 0],
  ['keeps a user who was reactivated before the trigger ran', true, 1],
])('deleteUserDevices %s', async (_name, active, expectedCount) => {
  await reportDevice(server.manager);
  await server.updateRecord('users', server.manager.id, { active });

  await deleteUserDevices(server.context, server.manager.id);

  expect(await getMetrics()).toMatchObject({
    users: { dayActiveCount: expectedCount },
    devices: { readyCount: expectedCount },
  });
});
