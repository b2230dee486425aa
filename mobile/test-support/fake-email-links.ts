import { AppError, type EmailSend, type User } from '@deckroam/domain';

import type { FakeServer } from './fake-server';

export function revokeEmailLink(server: FakeServer, user: User, sendId: string): EmailSend {
  const { userId, linkRevokedAt } = server.requireRecord('emailSends', sendId);
  if (userId !== user.id && user.role !== 'admin') {
    throw new AppError('not-owner', `userId is ${userId}`);
  }
  return server.updateRecord('emailSends', sendId, { linkRevokedAt: linkRevokedAt ?? Date.now() });
}

export function getEmailPreviewUrl(server: FakeServer, user: User, sendId: string): string {
  const { userId, linkExpiresAt } = server.requireRecord('emailSends', sendId);
  if (userId !== user.id) throw new AppError('not-owner', `userId is ${userId}`);
  if (linkExpiresAt === null) throw new AppError('not-found', `send ${sendId} has no link`);
  return `https://share.example.com/s/${sendId}/preview`;
}
