import {
  appendMessage,
  type Attachment,
  type CallableInput,
  createJoinMarker,
  DAY_MS,
  getTeamConversationId,
  type Message,
  MINUTE_MS,
  type User,
} from '@deckroam/domain';
import { ensureConversation } from '@deckroam/functions/messages/ensure-conversation';
import { reconcileTeam } from '@deckroam/functions/messages/team-conversations';
import type { ServerContext } from '@deckroam/functions/server-context';
import { getCollection } from '@deckroam/functions/store/records';

import { createRecordId } from './content';

export interface MessageSeed {
  sender: User;
  daysAgo?: number;
  minutesAgo: number;
  text: string;
  attachments?: Attachment[];
  /** Nobody has read this message. Only the last messages of a conversation can be unread. */
  isUnread?: boolean;
}

/** Appends `messages`, oldest first, already numbered. */
async function seedMessages(
  context: ServerContext,
  id: string,
  messages: MessageSeed[],
): Promise<void> {
  const { firestore } = context;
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

/** Creates a direct or group conversation of `creator`'s. */
export async function seedConversation(
  context: ServerContext,
  creator: User,
  input: CallableInput<'ensureConversation'>,
  messages: MessageSeed[],
): Promise<void> {
  const { conversation } = await ensureConversation(context, creator, input);
  await seedMessages(context, conversation.id, messages);
}

export async function seedTeamConversation(
  context: ServerContext,
  teamId: string,
  messages: MessageSeed[],
): Promise<void> {
  await reconcileTeam(context, teamId);
  await seedMessages(context, getTeamConversationId(teamId), messages);
}
