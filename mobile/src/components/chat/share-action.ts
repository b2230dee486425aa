import type { Attachment } from '@deckroam/domain';
import { router } from 'expo-router';

import type { SheetAction } from '@/components/ui/action-sheet';
import { getItemId } from '@/lib/content/content-item';

export function createShareAction(item: Pick<Attachment, 'kind' | 'id'>): SheetAction {
  return {
    label: 'Share in chat',
    icon: 'message-square',
    onPress: () => router.push({ pathname: '/chats/share', params: { itemId: getItemId(item) } }),
  };
}
