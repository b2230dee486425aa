import {
  canManageContent,
  type CollectionName,
  isAssignedTo,
  isConversationMember,
  type Message,
  type RecordQuery,
  type User,
} from '@deckroam/domain';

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

function isInConversation(server: FakeServer, user: User, conversationId: string): boolean {
  const conversation = server.getRecord('conversations', conversationId);
  return conversation !== null && isConversationMember(conversation, user);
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
  if (collection === 'devices') return user.role === 'admin';
  if (collection === 'presentationDrafts') return id.startsWith(`${user.id}_`);
  if (collection === 'readMarkers') return id.startsWith(`${user.id}_`);
  if (collection === 'conversations') {
    return (server.getRecord(collection, id)?.memberIds ?? id.split('_')).includes(user.id);
  }
  if (collection === 'messages') {
    if (id.startsWith(`${user.id}_`)) return true;
    const message = server.getRecord(collection, id);
    return message !== null && isInConversation(server, user, message.conversationId);
  }
  if (collection === 'auditEvents') return user.role === 'admin';
  if (canManageContent(user)) return true;

  const send = collection === 'emailSends' && server.getRecord(collection, id);
  if (send) return send.ownerId === user.id;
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

export function canQuery(server: FakeServer, claims: TokenClaims, query: RecordQuery): boolean {
  const user = findMember(server, claims);
  if (!user) return false;
  if (query.collection === 'auditEvents') return user.role === 'admin';
  if (query.collection !== 'messages') return true;
  return query.allOf.some(
    ([field, , value]) =>
      field === 'conversationId' && isInConversation(server, user, String(value)),
  );
}

export function canCreateMessage(
  server: FakeServer,
  claims: TokenClaims,
  message: Message,
): boolean {
  const user = findMember(server, claims);
  return (
    user?.id === message.senderId &&
    message.id.startsWith(`${user.id}_`) &&
    server.getRecord('messages', message.id) === null &&
    isInConversation(server, user, message.conversationId) &&
    message.sequence === null &&
    message.state === 'sent' &&
    (message.text.trim() !== '' || message.attachments.length > 0)
  );
}

export function canWrite(
  server: FakeServer,
  claims: TokenClaims,
  collection: CollectionName,
  id: string,
): boolean {
  const user = findMember(server, claims);
  if (collection === 'userActivities') return id === user?.id;
  if (collection === 'users') return user?.id === id;
  if (!user || !id.startsWith(`${user.id}_`)) return false;
  if (collection === 'crmLogRequests' && !server.getRecord('sessions', id)) return false;
  if (CREATE_ONLY_COLLECTIONS.includes(collection))
    return server.getRecord(collection, id) === null;
  if (collection === 'readMarkers' || collection === 'devices') return true;
  if (collection === 'scriptErrors') return server.getRecord(collection, id) === null;
  if (collection === 'documents') {
    return canManageContent(user) && server.getRecord(collection, id) !== null;
  }
  return collection === 'presentationDrafts' && canManageContent(user);
}
