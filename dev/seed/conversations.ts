import {
  appendMessage,
  type Attachment,
  type CallableInput,
  createJoinMarker,
  DAY_MS,
  type Message,
  type User,
} from '@deckroam/domain';
import { ensureConversation } from '@deckroam/functions/messages/ensure-conversation';
import type { ServerContext } from '@deckroam/functions/server-context';
import { getCollection } from '@deckroam/functions/store/records';

import { createRecordId } from './content';

const MINUTE_MS = 60_000;

export interface MessageSeed {
  sender: User;
  daysAgo?: number;
  minutesAgo: number;
  text: string;
  attachments?: Attachment[];
  /** Nobody has read this message. Only the last messages of a conversation can be unread. */
  isUnread?: boolean;
}

/** Creates a conversation of `creator`'s whose `messages`, oldest first, are already numbered. */
export async function seedConversation(
  context: ServerContext,
  creator: User,
  input: CallableInput<'ensureConversation'>,
  messages: MessageSeed[],
): Promise<void> {
  const { firestore } = context;
  const { id } = (await ensureConversation(context, creator, input)).conversation;
  const reference = getCollection(firestore, 'conversations').doc(id);

  await firestore.runTransaction(async (transaction) => {
    let conversation = (await transaction.get(reference)).data();
    if (!conversation) throw new Error(`conversation ${id} does not exist`);
    let readConversation = conversation;

    for (const { sender, daysAgo = 0, minutesAgo, text, attachments = [], isUnread } of messages) {
      const message: Message = {
        id: createRecordId(sender),
        orgId: sender.orgId,
        conversationId: id,
        senderId: sender.id,
        text,
        attachmentIds: attachments.map((attachment) => attachment.id),
        attachments,
        sentAt: context.getTime() - daysAgo * DAY_MS - minutesAgo * MINUTE_MS,
        sequence: conversation.messageCount + 1,
        state: 'sent',
      };
      transaction.create(getCollection(firestore, 'messages').doc(message.id), message);
      conversation = appendMessage(conversation, message);
      if (!isUnread) readConversation = conversation;
    }

    transaction.set(reference, conversation);
    for (const userId of conversation.memberIds) {
      const marker = createJoinMarker(readConversation, userId);
      transaction.set(getCollection(firestore, 'readMarkers').doc(marker.id), marker);
    }
  });
}
