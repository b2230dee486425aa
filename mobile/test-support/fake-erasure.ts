import {
  AppError,
  type CallableOutput,
  type Erasure,
  type ParsedInput,
  type Session,
  UNKNOWN_CLIENT,
  type User,
} from '@deckroam/domain';

import type { FakeServer } from './fake-server';

// These cover Sessions only. The emulator tests cover the other records.

const erasuresByServer = new WeakMap<FakeServer, Erasure[]>();

function listSessions(server: FakeServer, user: User): Session[] {
  if (user.role !== 'admin') throw new AppError('permission-denied', `role is ${user.role}`);
  return server.listRecords('sessions').sort((first, second) => second.startedAt - first.startedAt);
}

export function previewErasure(
  server: FakeServer,
  user: User,
  address: string,
): CallableOutput<'previewErasure'> {
  const sessions = listSessions(server, user).filter(({ clientEmail }) => clientEmail === address);
  return {
    counts: { sessions: sessions.length, emailSends: 0, personalisations: 0, crmLogRequests: 0 },
    isLowerBound: false,
  };
}

export function eraseMeeting(server: FakeServer, user: User, sessionId: string): void {
  const { erasureRevision = 0 } = server.requireRecord('organisations', user.orgId);
  server.updateRecord('organisations', user.orgId, { erasureRevision: erasureRevision + 1 });
  const fields = { ...UNKNOWN_CLIENT, contactRef: null, notes: '', erasedAt: Date.now() };
  server.updateRecord('sessions', sessionId, fields);
}

export function eraseClient(
  server: FakeServer,
  user: User,
  { address, requestId }: ParsedInput<'eraseClient'>,
): Erasure {
  const { counts } = previewErasure(server, user, address);
  for (const { id, clientEmail } of listSessions(server, user)) {
    if (clientEmail === address) eraseMeeting(server, user, id);
  }
  const time = Date.now();
  const erasure = { requestId, requestedBy: user.id, requestedAt: time, completedAt: time, counts };
  erasuresByServer.set(server, [erasure, ...listErasures(server)]);
  return erasure;
}

export function listErasures(server: FakeServer): Erasure[] {
  return erasuresByServer.get(server) ?? [];
}

export function listMeetings(
  server: FakeServer,
  user: User,
  { userId }: ParsedInput<'listMeetings'>,
): Session[] {
  return listSessions(server, user).filter((session) => !userId || session.userId === userId);
}
