import { canManageContent, type CollectionName, isAssignedTo, type User } from '@deckroam/domain';

import type { TokenClaims } from '@/services/backend';

import type { FakeServer } from './fake-server';

const CREATE_ONLY_COLLECTIONS: CollectionName[] = [
  'sessions',
  'personalisations',
  'emailSends',
  'crmLogRequests',
];

/** Returns null for a deactivated user or a stale role, as `isMember` in firestore.rules denies. */
function findMember(server: FakeServer, claims: TokenClaims): User | null {
  const user = server.getRecord('users', claims.userId);
  return user?.active && user.role === claims.role ? user : null;
}

export function canRead(
  server: FakeServer,
  claims: TokenClaims,
  collection: CollectionName,
  id: string,
): boolean {
  if (collection === 'users' && id === claims.userId) return true;
  const user = findMember(server, claims);
  if (!user) return false;
  if (collection === 'presentationDrafts') return id.startsWith(`${user.id}_`);
  if (canManageContent(user)) return true;

  if (CREATE_ONLY_COLLECTIONS.includes(collection)) return id.startsWith(`${user.id}_`);
  if (collection === 'documents') {
    const document = server.getRecord(collection, id);
    return !document || isAssignedTo(document, user);
  }
  if (collection === 'presentations') {
    const presentation = server.getRecord(collection, id);
    return (
      !presentation || (presentation.status === 'published' && isAssignedTo(presentation, user))
    );
  }
  return true;
}

export function canQuery(server: FakeServer, claims: TokenClaims): boolean {
  return findMember(server, claims) !== null;
}

export function canWrite(
  server: FakeServer,
  claims: TokenClaims,
  collection: CollectionName,
  id: string,
): boolean {
  const user = findMember(server, claims);
  if (!user || !id.startsWith(`${user.id}_`)) return false;
  if (collection === 'crmLogRequests' && !server.getRecord('sessions', id)) return false;
  if (CREATE_ONLY_COLLECTIONS.includes(collection))
    return server.getRecord(collection, id) === null;
  if (collection === 'scriptErrors') return server.getRecord(collection, id) === null;
  if (collection === 'documents') {
    return canManageContent(user) && server.getRecord(collection, id) !== null;
  }
  return collection === 'presentationDrafts' && canManageContent(user);
}
