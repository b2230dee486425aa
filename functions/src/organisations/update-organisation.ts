import type { CallableOutput, ParsedInput, User } from '@deckroam/domain';

import { recordAuditEvent } from '../audit/record-audit-event';
import type { ServerContext } from '../server-context';
import { getCollection } from '../store/records';
import { runAsAdministrator } from '../users/user-transactions';

export function updateOrganisation(
  context: ServerContext,
  caller: User,
  input: ParsedInput<'updateOrganisation'>,
): Promise<CallableOutput<'updateOrganisation'>> {
  const reference = getCollection(context.firestore, 'organisations').doc(caller.orgId);
  return runAsAdministrator(context, caller, async (transaction) => {
    const previous = (await transaction.get(reference)).data();
    if (!previous) throw new Error(`organisation ${caller.orgId} of user ${caller.id} is missing`);
    const { name = previous.name, timeZone = previous.timeZone } = input;
    const changes = [
      name !== previous.name && `Name: ${previous.name} to ${name}`,
      timeZone !== previous.timeZone && `Time zone: ${previous.timeZone} to ${timeZone}`,
    ].filter(Boolean);
    if (changes.length === 0) return { organisation: previous };

    transaction.update(reference, { name, timeZone });
    recordAuditEvent(context, transaction, {
      actor: caller,
      action: 'organisation-updated',
      target: { kind: 'organisation', id: previous.id, name },
      detail: changes.join('. '),
    });
    return { organisation: { ...previous, name, timeZone } };
  });
}
