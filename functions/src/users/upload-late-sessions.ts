import {
  AppError,
  type CallableOutput,
  canUploadLateRecords,
  type ParsedInput,
  type User,
} from '@deckroam/domain';

import { assertIdPrefix } from '../auth/authorisation';
import type { ServerContext } from '../server-context';
import { getUserReference } from './user-transactions';

/** `caller` can be deactivated. */
export function uploadLateSessions(
  { firestore, getTime }: ServerContext,
  caller: User,
  { sessions, personalisations }: ParsedInput<'uploadLateSessions'>,
): Promise<CallableOutput<'uploadLateSessions'>> {
  const uploads = [
    ...sessions.map((record) => ({ record, reference: firestore.doc(`sessions/${record.id}`) })),
    ...personalisations.map((record) => ({
      record,
      reference: firestore.doc(`personalisations/${record.id}`),
    })),
  ];

  return firestore.runTransaction(async (transaction) => {
    const user = (await transaction.get(getUserReference(firestore, caller.id))).data();
    if (!user || !canUploadLateRecords(user, getTime())) {
      throw new AppError('late-upload-expired', `user ${caller.id} can no longer upload records`);
    }
    for (const { record } of uploads) {
      if (record.userId !== user.id || record.orgId !== user.orgId) {
        throw new AppError('not-owner', `record ${record.id} does not belong to user ${user.id}`);
      }
      assertIdPrefix(user, record.id);
    }

    const snapshots = await Promise.all(uploads.map(({ reference }) => transaction.get(reference)));
    const storedPaths = new Set(
      snapshots.filter(({ exists }) => exists).map(({ ref }) => ref.path),
    );
    for (const { record, reference } of uploads) {
      if (storedPaths.has(reference.path)) continue;
      transaction.create(reference, record);
      storedPaths.add(reference.path);
    }
    return {};
  });
}
