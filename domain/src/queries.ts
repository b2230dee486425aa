import type { CollectionName, RecordOf } from './collections';
import { canManageContent, type User } from './records/organisation';

export type QueryFilter =
  | [field: string, operator: '==' | 'array-contains', value: string | boolean]
  | [field: string, operator: 'in' | 'array-contains-any', values: string[]];

/** A Firestore query as data, so that the rules tests and the app run the same queries. */
export interface RecordQuery<Name extends CollectionName = CollectionName> {
  collection: Name;
  /** A record matches every one of these filters. */
  allOf: QueryFilter[];
  /** When present, a record also matches at least one of these filters. */
  anyOf?: QueryFilter[];
  /** The record id breaks ties, in the same direction. The default order is by id, ascending. */
  orderBy?: { field: string; direction: 'asc' | 'desc' };
}

export interface QueryPage<Name extends CollectionName> {
  limit: number;
  /** The last record of the previous page. */
  after?: RecordOf<Name>;
}

function matchOrganisation(user: User): QueryFilter {
  return ['orgId', '==', user.orgId];
}

function matchAssignment(user: User): QueryFilter[] {
  const userFilter: QueryFilter = ['assignedUserIds', 'array-contains', user.id];
  // Firestore rejects array-contains-any with an empty list.
  if (user.teamIds.length === 0) return [userFilter];
  return [userFilter, ['assignedTeamIds', 'array-contains-any', user.teamIds]];
}

export function createPresentationsQuery(user: User): RecordQuery<'presentations'> {
  if (canManageContent(user)) {
    return { collection: 'presentations', allOf: [matchOrganisation(user)] };
  }
  return {
    collection: 'presentations',
    allOf: [matchOrganisation(user), ['status', '==', 'published']],
    anyOf: matchAssignment(user),
  };
}

export function createDocumentsQuery(user: User): RecordQuery<'documents'> {
  const query: RecordQuery<'documents'> = {
    collection: 'documents',
    allOf: [matchOrganisation(user)],
  };
  return canManageContent(user) ? query : { ...query, anyOf: matchAssignment(user) };
}

export function createDraftsQuery(user: User): RecordQuery<'presentationDrafts'> {
  return {
    collection: 'presentationDrafts',
    allOf: [matchOrganisation(user), ['createdBy', '==', user.id]],
  };
}

export function createVersionsQuery(
  user: User,
  presentationId: string,
): RecordQuery<'presentationVersions'> {
  return {
    collection: 'presentationVersions',
    allOf: [matchOrganisation(user), ['presentationId', '==', presentationId]],
    orderBy: { field: 'version', direction: 'desc' },
  };
}

export function createSessionsQuery(user: User): RecordQuery<'sessions'> {
  return {
    collection: 'sessions',
    allOf: [matchOrganisation(user), ['userId', '==', user.id]],
    orderBy: { field: 'startedAt', direction: 'desc' },
  };
}

export function createEmailSendsQuery(user: User): RecordQuery<'emailSends'> {
  return {
    collection: 'emailSends',
    allOf: [matchOrganisation(user), ['ownerId', '==', user.id]],
    orderBy: { field: 'createdAt', direction: 'desc' },
  };
}

export function createScriptErrorsQuery(
  user: User,
  presentationId: string,
): RecordQuery<'scriptErrors'> {
  return {
    collection: 'scriptErrors',
    allOf: [matchOrganisation(user), ['presentationId', '==', presentationId]],
    orderBy: { field: 'occurredAt', direction: 'desc' },
  };
}

export function createConversationsQuery(user: User): RecordQuery<'conversations'> {
  return {
    collection: 'conversations',
    allOf: [matchOrganisation(user), ['memberIds', 'array-contains', user.id]],
    orderBy: { field: 'lastMessageAt', direction: 'desc' },
  };
}

/** The rules deny it until the conversation exists. A message with a null `sequence` sorts last. */
export function createMessagesQuery(user: User, conversationId: string): RecordQuery<'messages'> {
  return {
    collection: 'messages',
    allOf: [matchOrganisation(user), ['conversationId', '==', conversationId]],
    orderBy: { field: 'sequence', direction: 'desc' },
  };
}

export function createReadMarkersQuery(user: User): RecordQuery<'readMarkers'> {
  return { collection: 'readMarkers', allOf: [matchOrganisation(user), ['userId', '==', user.id]] };
}

export function createTeamsQuery(user: User): RecordQuery<'teams'> {
  return { collection: 'teams', allOf: [matchOrganisation(user)] };
}

export function createActiveUsersQuery(user: User): RecordQuery<'users'> {
  return { collection: 'users', allOf: [matchOrganisation(user), ['active', '==', true]] };
}

/** Includes invited, deactivated and deleted users: see `getUserStatus`. */
export function createUsersQuery(user: User): RecordQuery<'users'> {
  return { collection: 'users', allOf: [matchOrganisation(user)] };
}

/** Takes at most 30 addresses. */
export function createUsersByEmailQuery(user: User, emails: string[]): RecordQuery<'users'> {
  return { collection: 'users', allOf: [matchOrganisation(user), ['email', 'in', emails]] };
}

/** For administrators. */
export function createAuditEventsQuery(user: User): RecordQuery<'auditEvents'> {
  return {
    collection: 'auditEvents',
    allOf: [matchOrganisation(user)],
    orderBy: { field: 'createdAt', direction: 'desc' },
  };
}

export type DeviceFilter = 'all' | 'not-ready' | 'failed';

/** For administrators. `failed` only orders by the last failure: the caller stops at an old one. */
export function createDevicesQuery(user: User, filter: DeviceFilter): RecordQuery<'devices'> {
  const allOf = [matchOrganisation(user)];
  if (filter === 'not-ready') allOf.push(['status', '==', 'not-ready']);
  const field = filter === 'failed' ? 'lastFailureAt' : 'reportedAt';
  return { collection: 'devices', allOf, orderBy: { field, direction: 'desc' } };
}
