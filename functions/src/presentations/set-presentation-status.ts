import type { CallableOutput, ParsedInput, User } from '@deckroam/domain';

import { createContentTarget, recordAuditEvent } from '../audit/record-audit-event';
import { assertManager, assertOwner } from '../auth/authorisation';
import type { ServerContext } from '../server-context';
import { getCollection, incrementContentRevision } from '../store/records';

export async function setPresentationStatus(
  context: ServerContext,
  caller: User,
  { presentationId, status }: ParsedInput<'setPresentationStatus'>,
): Promise<CallableOutput<'setPresentationStatus'>> {
  assertManager(caller);
  const { firestore } = context;
  const reference = getCollection(firestore, 'presentations').doc(presentationId);
  return firestore.runTransaction(async (transaction) => {
    const previous = (await transaction.get(reference)).data();
    assertOwner(caller, previous);
    if (previous.status === status) return { presentation: previous };

    const presentation = { ...previous, status, updatedAt: context.getTime() };
    transaction.set(reference, presentation);
    incrementContentRevision(firestore, transaction, caller.orgId);
    recordAuditEvent(context, transaction, {
      actor: caller,
      action: status === 'archived' ? 'presentation-archived' : 'presentation-unarchived',
      target: createContentTarget('presentation', presentation),
    });
    return { presentation };
  });
}
