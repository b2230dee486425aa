import type { Assignment, AuditEvent, AuditTarget, User } from '@deckroam/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../server-context';
import { getCollection } from '../store/records';

export interface NewAuditEvent extends Pick<AuditEvent, 'action' | 'target' | 'detailUserId'> {
  actor: Pick<User, 'id' | 'orgId' | 'displayName'>;
  detail?: string;
}

/** Only writes. Call it in the transaction of the change, and only when something changes. */
export function recordAuditEvent(
  { firestore, getTime }: Pick<ServerContext, 'firestore' | 'getTime'>,
  transaction: Transaction,
  { actor, detail = '', ...fields }: NewAuditEvent,
): void {
  const reference = getCollection(firestore, 'auditEvents').doc();
  transaction.create(reference, {
    ...fields,
    id: reference.id,
    orgId: actor.orgId,
    actorId: actor.id,
    actorName: actor.displayName,
    detail,
    createdAt: getTime(),
  });
}

/** The address identifies an invited user, who has not chosen a name yet. */
export function createUserTarget({ id, displayName, email, invitedAt }: User): AuditTarget {
  return { kind: 'user', id, name: invitedAt === null ? displayName : email };
}

export function createContentTarget(
  kind: 'presentation' | 'document',
  { id, title }: { id: string; title: string },
): AuditTarget {
  return { kind, id, name: title };
}

export function describeAssignment({ assignedTeamIds, assignedUserIds }: Assignment): string {
  const [teamCount, userCount] = [assignedTeamIds.length, assignedUserIds.length];
  const parts = [
    teamCount > 0 && `${teamCount} ${teamCount === 1 ? 'team' : 'teams'}`,
    userCount > 0 && `${userCount} ${userCount === 1 ? 'person' : 'people'}`,
  ];
  return `To ${parts.filter(Boolean).join(' and ') || 'nobody'}`;
}
