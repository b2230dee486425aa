import type { Conversation } from '@deckroam/domain';
import { type Firestore, GrpcStatus } from 'firebase-admin/firestore';

import { getCollection } from '../store/records';

/** Returns the stored conversation, which is another request's if that created the id first. */
export async function createConversationOnce(
  firestore: Firestore,
  conversation: Conversation,
): Promise<Conversation> {
  const reference = getCollection(firestore, 'conversations').doc(conversation.id);
  try {
    await reference.create(conversation);
    return conversation;
  } catch (error) {
    if ((error as { code?: GrpcStatus }).code !== GrpcStatus.ALREADY_EXISTS) throw error;
    return (await reference.get()).data() ?? conversation;
  }
}
