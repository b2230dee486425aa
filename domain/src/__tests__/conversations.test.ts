import { expect, test } from 'vitest';

import {
  getDirectConversationId,
  getMessagePreview,
  getTeamConversationId,
  mergeGroupMembers,
} from '../conversations';
import { idSchema } from '../fields';
import { LIMITS } from '../limits';

const UUID = '00000000-0000-4000-8000-000000000000';
const attachments = [{ kind: 'document', id: 'a', title: 'Price list' }];

test('both users compute the same direct conversation id', () => {
  expect(getDirectConversationId('a', 'b')).toBe(getDirectConversationId('b', 'a'));
});

test('pairs whose ids concatenate alike have different direct conversation ids', () => {
  expect(getDirectConversationId('a-b', 'c')).not.toBe(getDirectConversationId('a', 'b-c'));
});

test.each([getDirectConversationId(UUID, UUID), getTeamConversationId(UUID)])(
  '%s is a valid id',
  (id) => {
    expect(idSchema.safeParse(id).success).toBe(true);
  },
);

test('a preview is the text on one line', () => {
  expect(getMessagePreview({ text: ' One\n\ntwo ', attachments })).toBe('One two');
});

test('a preview names the attachment of a message without text', () => {
  expect(getMessagePreview({ text: ' ', attachments })).toBe('Price list');
});

test('a long preview is truncated between code points', () => {
  const preview = getMessagePreview({ text: '🌞'.repeat(500), attachments: [] });

  expect(preview).toBe(`${'🌞'.repeat(LIMITS.messagePreviewLength - 1)}…`);
});

test('a full group accepts only its existing members', () => {
  const memberIds = Array.from({ length: LIMITS.groupMemberCount }, (_, index) => `user-${index}`);

  expect(mergeGroupMembers(memberIds, ['user-0'])).toEqual(memberIds);
  expect(() => mergeGroupMembers(memberIds, ['other'])).toThrow(
    expect.objectContaining({ code: 'conversation-full' }),
  );
});
