import { isDeepStrictEqual } from 'node:util';

import { AppError, type CallableOutput, type ParsedInput, type User } from '@deckroam/domain';

import {
  createContentTarget,
  describeAssignment,
  recordAuditEvent,
} from '../audit/record-audit-event';
import { assertManager, assertSameOrganisation } from '../auth/authorisation';
import type { ServerContext } from '../server-context';
import { readDocument, writeDocument } from './document-records';
import { validateAssignment } from '../users/validate-assignment';

/** Replaces the assignment. Any manager of the organisation may, not only the owner. */
export async function assignDocument(
  context: ServerContext,
  caller: User,
  input: ParsedInput<'assignDocument'>,
): Promise<CallableOutput<'assignDocument'>> {
  assertManager(caller);
  const { firestore } = context;
  const assignment = await validateAssignment(firestore, caller.orgId, input);

  return firestore.runTransaction(async (transaction) => {
    const previous = await readDocument(firestore, transaction, input.documentId);
    assertSameOrganisation(caller, previous);
    if (!previous.content) {
      throw new AppError('document-not-ready', `document ${previous.id} has no content`);
    }
    const assigned = { ...previous, ...assignment };
    if (isDeepStrictEqual(assigned, previous)) return { document: previous };
    recordAuditEvent(context, transaction, {
      actor: caller,
      action: 'document-assigned',
      target: createContentTarget('document', previous),
      detail: describeAssignment(assignment),
    });
    return { document: writeDocument(context, transaction, assigned) };
  });
}
