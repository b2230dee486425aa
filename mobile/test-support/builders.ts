import { randomUUID } from 'node:crypto';

import type {
  Assignment,
  DraftContent,
  LibraryDocument,
  Presentation,
  Team,
  User,
} from '@deckroam/domain';

import { completeConversion, createUntitledDocument, publishVersion } from './fake-content';
import { type FakeServer, ORGANISATION_ID } from './fake-server';

/** Adds an active rep, unless `fields` says otherwise. */
export function addUser(server: FakeServer, fields: Partial<User> = {}): User {
  const id = fields.id ?? `user-${server.listRecords('users').length + 1}`;
  return server.setRecord('users', {
    id,
    orgId: ORGANISATION_ID,
    email: `${id}@example.com`,
    displayName: 'Demo User',
    role: 'rep',
    teamIds: [],
    active: true,
    invitedAt: null,
    deactivatedAt: null,
    deletedAt: null,
    ...fields,
  });
}

export function addTeam(server: FakeServer, name = 'Demo Team'): Team {
  return server.setRecord('teams', { id: randomUUID(), orgId: ORGANISATION_ID, name });
}

/** Adds a converted document. */
export function addDocument(
  server: FakeServer,
  owner: User,
  { pageCount, ...fields }: Partial<LibraryDocument> & { pageCount?: number } = {},
): LibraryDocument {
  const document = server.setRecord('documents', {
    ...createUntitledDocument(owner, `${owner.id}_${randomUUID()}`),
    title: 'Demo Document',
    sizeBytes: 1024,
    ...fields,
  });
  return completeConversion(server, document.id, pageCount);
}

/** Returns content with one slide for each page of `documents`: "slide-1", "slide-2" and so on. */
export function createDraftContent(
  documents: LibraryDocument[],
  fields: Partial<DraftContent> = {},
): DraftContent {
  const slides = documents
    .flatMap(
      ({ id, content }) => content?.pageIds.map((pageId) => ({ documentId: id, pageId })) ?? [],
    )
    .map((page, index) => ({ ...page, id: `slide-${index + 1}`, title: null, notes: null }));
  return {
    title: 'Demo Presentation',
    tags: [],
    personalFields: [],
    expiresAt: null,
    slides,
    ...fields,
  };
}

/** Publishes a new presentation, or the next version of `presentationId`. */
export function publishPresentation(
  server: FakeServer,
  owner: User,
  content: DraftContent,
  presentationId = `${owner.id}_${randomUUID()}`,
): Presentation {
  return publishVersion(server, owner, { presentationId, requestId: randomUUID(), content });
}

/** Replaces the whole assignment. */
export function assignPresentation(
  server: FakeServer,
  presentationId: string,
  { assignedTeamIds = [], assignedUserIds = [] }: Partial<Assignment>,
): Presentation {
  return server.updateRecord('presentations', presentationId, { assignedTeamIds, assignedUserIds });
}
