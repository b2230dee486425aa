import { z } from 'zod';

import { countSchema, idSchema, timestampSchema } from '../fields';

/** Only the server writes it. */
export const conversationSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  kind: z.enum(['direct', 'group', 'team']),
  /** A team's or group's name. The empty string means that the members' names stand for it. */
  title: z.string(),
  teamId: idSchema.nullable(),
  memberIds: z.array(idSchema),
  /** The creation time until there is a message. */
  lastMessageAt: timestampSchema,
  lastMessage: z.object({ id: idSchema, senderId: idSchema, preview: z.string() }).nullable(),
  /** Equals the highest `sequence` of its messages. */
  messageCount: countSchema,
  /** By sender id. */
  sentCounts: z.record(idSchema, countSchema),
});
export type Conversation = z.infer<typeof conversationSchema>;

/** Names an item and grants no access to it. */
const attachmentSchema = z.object({
  kind: z.enum(['presentation', 'document']),
  id: idSchema,
  title: z.string(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

export const messageSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  conversationId: idSchema,
  senderId: idSchema,
  text: z.string(),
  /** The ids of `attachments`. */
  attachmentIds: z.array(idSchema),
  attachments: z.array(attachmentSchema).catch([]),
  /** The phone's clock until the server replaces it, together with `sequence`. */
  sentAt: timestampSchema,
  /** The position in the conversation from 1, in order of arrival. The phone creates it as null. */
  sequence: z.number().int().positive().nullable(),
  /** `queued` in the write queue; always `sent` in Firestore. */
  state: z.enum(['queued', 'sent']),
});
export type Message = z.infer<typeof messageSchema>;

/**
 * Its id is `getReadMarkerId(userId, conversationId)`. No client but its user's reads or writes it.
 * The server sets it when the user joins a conversation that has messages.
 */
export const readMarkerSchema = z.object({
  id: z.string(),
  orgId: idSchema,
  userId: idSchema,
  conversationId: idSchema,
  /** The value of `countReceivedMessages` when the user last read the conversation. */
  readCount: countSchema,
});
export type ReadMarker = z.infer<typeof readMarkerSchema>;

export function getReadMarkerId(userId: string, conversationId: string): string {
  return `${userId}_${conversationId}`;
}

export function countReceivedMessages(conversation: Conversation, userId: string): number {
  return conversation.messageCount - (conversation.sentCounts[userId] ?? 0);
}
