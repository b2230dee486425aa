import { appendMessage, type Message } from '@deckroam/domain';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { ServerContext } from '../server-context';
import { getCollection } from '../store/records';

type MessageSnapshot = QueryDocumentSnapshot<Message, Message>;

function compareCreateTimes(first: MessageSnapshot, second: MessageSnapshot): number {
  return (
    first.createTime.seconds - second.createTime.seconds ||
    first.createTime.nanoseconds - second.createTime.nanoseconds
  );
}

/**
 * Numbers every message of the conversation whose `sequence` is null, in order of `createTime`.
 * The result is therefore the same whichever message's trigger runs first, and however often.
 */
export async function numberMessages(
  { firestore }: ServerContext,
  conversationId: string,
): Promise<void> {
  const reference = getCollection(firestore, 'conversations').doc(conversationId);
  const unnumberedQuery = getCollection(firestore, 'messages')
    .where('conversationId', '==', conversationId)
    .where('sequence', '==', null);

  await firestore.runTransaction(async (transaction) => {
    const snapshots = (await transaction.get(unnumberedQuery)).docs;
    if (snapshots.length === 0) return;
    let conversation = (await transaction.get(reference)).data();
    if (!conversation) return;

    for (const snapshot of snapshots.sort(compareCreateTimes)) {
      const sentAt = snapshot.createTime.toMillis();
      conversation = appendMessage(conversation, { ...snapshot.data(), sentAt });
      transaction.update(snapshot.ref, { sequence: conversation.messageCount, sentAt });
    }
    transaction.set(reference, conversation);
  });
}
