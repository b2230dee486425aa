import { AppError, getErrorCode, type ReadMarker } from '@deckroam/domain';

import type { UserBackend } from '@/lib/backend/user-backend';

import { isVisibleToUser, type WriteOperation } from './queue-item';

async function advanceMarker(backend: UserBackend, marker: ReadMarker): Promise<void> {
  const stored = await backend.getRecord('readMarkers', marker.id);
  if (marker.readCount > (stored?.readCount ?? 0)) await backend.setRecord('readMarkers', marker);
}

async function sendOnce(backend: UserBackend, operation: WriteOperation): Promise<void> {
  switch (operation.type) {
    case 'create':
      return operation.collection === 'sessions'
        ? backend.setRecord(operation.collection, { ...operation.record, syncState: 'synced' })
        : backend.setRecord(operation.collection, operation.record);
    case 'set':
    case 'report':
      return backend.setRecord(operation.collection, operation.record);
    case 'update':
      return backend.updateRecord(operation.collection, operation.recordId, operation.fields);
    case 'delete':
      return backend.deleteRecord(operation.collection, operation.recordId);
    case 'message':
      return backend.setRecord('messages', { ...operation.record, state: 'sent' });
    case 'marker':
      return advanceMarker(backend, operation.record);
    case 'call':
      await backend.call(operation.name, operation.input);
  }
}

/** Resolves to false when the rules deny the write. */
async function trySend(backend: UserBackend, operation: WriteOperation): Promise<boolean> {
  try {
    await sendOnce(backend, operation);
    return true;
  } catch (error) {
    if (getErrorCode(error) === 'permission-denied') return false;
    throw error;
  }
}

/**
 * Resolves once the server holds the write. The rules also answer `permission-denied` to a
 * deactivated user, a stale role and the repeat of a committed create, so this rejects with that
 * code only after excluding all three.
 */
export async function sendOperation(
  backend: UserBackend,
  operation: WriteOperation,
): Promise<void> {
  if (operation.type === 'message' && operation.ensureInput) {
    await backend.call('ensureConversation', operation.ensureInput);
  }
  if (await trySend(backend, operation)) return;
  await backend.verifyUser();
  // Even if the token is current: a concurrent request can have exchanged it since the denial.
  if (await trySend(backend, operation)) return;
  if (!isVisibleToUser(operation)) return;
  if (operation.type === 'message') {
    if (await backend.getRecord('messages', operation.record.id)) return;
    throw new AppError(
      'conversation-not-member',
      `message ${operation.record.id} was denied twice`,
    );
  }
  if (operation.type === 'create') {
    if (await backend.getRecord(operation.collection, operation.record.id)) return;
  }
  throw new AppError('permission-denied', `the ${operation.type} operation was denied twice`);
}
