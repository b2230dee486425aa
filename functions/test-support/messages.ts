import { countReceivedMessages, getReadMarkerId, type Message, type User } from '@deckroam/domain';

import { createId, type TestServer } from './test-server';
import { getCollection } from '../src/store/records';

/** Creates a message as a phone does. No trigger runs. */
export async function createMessage(server: TestServer, sender: User, conversationId: string) {
  const message: Message = {
    id: createId(sender),
    orgId: sender.orgId,
    conversationId,
    senderId: sender.id,
    text: 'Hello',
    attachmentIds: [],
    attachments: [],
    sentAt: 1,
    sequence: null,
    state: 'sent',
  };
  const reference = getCollection(server.context.firestore, 'messages').doc(message.id);
  const { writeTime } = await reference.create(message);
  return { id: message.id, createTime: writeTime.toMillis() };
}

export async function getUnreadCount(server: TestServer, user: User, conversationId: string) {
  const conversation = await server.getRecord('conversations', conversationId);
  if (!conversation) throw new Error(`conversation ${conversationId} does not exist`);
  const marker = await server.getRecord('readMarkers', getReadMarkerId(user.id, conversationId));
  return countReceivedMessages(conversation, user.id) - (marker?.readCount ?? 0);
}
