import { AppError, type EmailSend, type User } from '@deckroam/domain';

import type { FakeServer } from './fake-server';

export function revokeEmailLink(server: FakeServer, user: User, sendId: string): EmailSend {
  const { ownerId, linkRevokedAt } = server.requireRecord('emailSends', sendId);
  if (ownerId !== user.id && user.role !== 'admin') {
    throw new AppError('not-owner', `ownerId is ${ownerId}`);
  }
  return server.updateRecord('emailSends', sendId, { linkRevokedAt: linkRevokedAt ?? Date.now() });
}

export function getEmailPreviewUrl(server: FakeServer, user: User, sendId: string): string {
  const { ownerId, linkExpiresAt } = server.requireRecord('emailSends', sendId);
  if (ownerId !== user.id) throw new AppError('not-owner', `ownerId is ${ownerId}`);
  if (linkExpiresAt === null) throw new AppError('not-found', `send ${sendId} has no link`);
  return `https://share.example.com/s/${sendId}/preview`;
}
