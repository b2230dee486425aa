import {
  type CallableOutput,
  type Erasure,
  ERASURE_LIST_LENGTH,
  erasureSchema,
  type ParsedInput,
  type User,
} from '@deckroam/domain';

import { getErasureJobs, getErasures } from './erasure-records';
import { countRecords } from './linked-records';
import { recordAuditEvent } from '../audit/record-audit-event';
import { assertAdministrator } from '../auth/authorisation';
import { encryptJson } from '../crm/connection/encryption';
import { getSuppressionReference, getSuppressions, hashAddress } from '../email/suppressions';
import type { ServerContext } from '../server-context';

export async function eraseClient(
  context: ServerContext,
  caller: User,
  { address, requestId }: ParsedInput<'eraseClient'>,
): Promise<CallableOutput<'eraseClient'>> {
  assertAdministrator(caller);
  const { firestore } = context;
  const { orgId } = caller;
  const addressHash = hashAddress(context, orgId, address);
  const reference = getErasures(firestore).doc(addressHash);

  return firestore.runTransaction(async (transaction) => {
    const previous = (await transaction.get(reference)).data();
    if (previous?.requestId === requestId) return { erasure: erasureSchema.parse(previous) };

    const suppressionSnapshot = await transaction.get(
      getSuppressionReference(firestore, orgId, address),
    );
    const suppression = suppressionSnapshot.data();
    if (suppression) {
      transaction.set(getSuppressions(firestore).doc(addressHash), suppression);
      transaction.delete(suppressionSnapshot.ref);
    }

    const erasure: Erasure = {
      requestId,
      requestedBy: caller.id,
      requestedAt: context.getTime(),
      completedAt: null,
      counts: previous?.completedAt === null ? previous.counts : countRecords([]),
    };
    transaction.set(reference, { ...erasure, orgId });
    transaction.set(getErasureJobs(firestore).doc(addressHash), {
      encryptedAddress: encryptJson(context.crmEncryptionSecret, orgId, { address }),
      sourceIndex: 0,
      afterId: null,
    });
    recordAuditEvent(context, transaction, {
      actor: caller,
      action: 'client-erased',
      target: { kind: 'organisation', id: orgId, name: '' },
    });
    return { erasure };
  });
}

export async function listErasures(
  { firestore }: ServerContext,
  caller: User,
): Promise<CallableOutput<'listErasures'>> {
  assertAdministrator(caller);
  const { docs } = await getErasures(firestore)
    .where('orgId', '==', caller.orgId)
    .orderBy('requestedAt', 'desc')
    .limit(ERASURE_LIST_LENGTH)
    .get();
  return { erasures: docs.map((snapshot) => erasureSchema.parse(snapshot.data())) };
}
