import { getErrorCode } from '@deckroam/domain';

import type { UserBackend } from '@/lib/backend/user-backend';

import type { WriteOperation } from './queue-item';

async function sendOnce(backend: UserBackend, operation: WriteOperation): Promise<void> {
  switch (operation.type) {
    case 'create':
      return backend.setRecord(operation.collection, { ...operation.record, syncState: 'synced' });
    case 'set':
      return backend.setRecord(operation.collection, operation.record);
    case 'delete':
      return backend.deleteRecord(operation.collection, operation.recordId);
    case 'call':
      await backend.call(operation.name, operation.input);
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
  try {
    await sendOnce(backend, operation);
  } catch (error) {
    if (getErrorCode(error) !== 'permission-denied') throw error;
    const { wasTokenStale } = await backend.verifyUser();
    if (operation.type === 'create') {
      if (await backend.getRecord(operation.collection, operation.record.id)) return;
    }
    if (!wasTokenStale) throw error;
    await sendOnce(backend, operation);
  }
}
