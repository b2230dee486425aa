import { LIMITS } from '@deckroam/domain';
import { router, useLocalSearchParams } from 'expo-router';

import { useUser, useWorkspace } from '@/hooks/use-workspace';
import { listAvailableContent } from '@/lib/content/content-item';
import { showErrorToast } from '@/store/show-error-toast';
import { showToast } from '@/store/toast-store';

import { createAttachment, removeAttachment } from './attachments';

/** Replaces the screen with a thread, and attaches the route's `itemId`, if any, to its draft. */
export function useOpenThread(): (conversationId: string) => void {
  const { itemId } = useLocalSearchParams<{ itemId?: string }>();
  const { chat, catalogue } = useWorkspace();
  const user = useUser();

  function attachItem(conversationId: string, sharedItemId: string): void {
    const available = listAvailableContent(catalogue.state.get(), user);
    const content = available.find((item) => item.itemId === sharedItemId);
    const others = removeAttachment(chat.drafts.get(conversationId).attachments, sharedItemId);
    if (!content) {
      showToast({ tone: 'danger', message: 'That item is no longer available to share.' });
    } else if (others.length >= LIMITS.attachmentCount) {
      showToast({
        tone: 'danger',
        message: `A message can have up to ${LIMITS.attachmentCount} attachments.`,
      });
    } else {
      const attachments = [...others, createAttachment(content)];
      chat.drafts.update(conversationId, { attachments }).catch(showErrorToast);
    }
  }

  return (conversationId) => {
    if (itemId) attachItem(conversationId, itemId);
    router.replace(`/chats/${conversationId}`);
  };
}
