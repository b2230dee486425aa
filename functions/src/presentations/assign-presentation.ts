import { isDeepStrictEqual } from 'node:util';

import type { CallableOutput, ParsedInput, User } from '@deckroam/domain';

import {
  createContentTarget,
  describeAssignment,
  recordAuditEvent,
} from '../audit/record-audit-event';
import { assertManager, assertSameOrganisation } from '../auth/authorisation';
import type { ServerContext } from '../server-context';
import { getCollection, incrementContentRevision } from '../store/records';
import { validateAssignment } from '../users/validate-assignment';

/** Replaces the assignment. Any manager of the organisation may, not only the owner. */
export async function assignPresentation(
  context: ServerContext,
  caller: User,
  input: ParsedInput<'assignPresentation'>,
): Promise<CallableOutput<'assignPresentation'>> {
  assertManager(caller);
  const { firestore } = context;
  const assignment = await validateAssignment(firestore, caller.orgId, input);

  const reference = getCollection(firestore, 'presentations').doc(input.presentationId);
  return firestore.runTransaction(async (transaction) => {
    const previous = (await transaction.get(reference)).data();
    assertSameOrganisation(caller, previous);
    const assigned = { ...previous, ...assignment };
    if (isDeepStrictEqual(assigned, previous)) return { presentation: previous };

    const presentation = { ...assigned, updatedAt: context.getTime() };
    transaction.set(reference, presentation);
    incrementContentRevision(firestore, transaction, caller.orgId);
    recordAuditEvent(context, transaction, {
      actor: caller,
      action: 'presentation-assigned',
      target: createContentTarget('presentation', presentation),
      detail: describeAssignment(assignment),
    });
    return { presentation };
  });
}
