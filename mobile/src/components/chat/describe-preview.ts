import type { Tone } from '@/constants/theme';
import type { ConversationRow } from '@/lib/chat/conversation-rows';

import { getUserName } from './describe-conversation';
import type { UsersById } from './use-users-by-id';

export interface Preview {
  /** Precedes `text`, in the colour of `tone`. */
  prefix: string;
  tone: Tone;
  text: string;
}

/** A failure takes precedence over a draft, and a draft over the newest message. */
export function describePreview(
  { conversation, newestMessage, draft }: ConversationRow,
  userId: string,
  usersById: UsersById,
): Preview {
  if (draft && newestMessage?.status !== 'failed') {
    const text = draft.text.trim() || (draft.attachments[0]?.title ?? '');
    return { prefix: 'Draft: ', tone: 'accent', text };
  }
  if (!newestMessage) return { prefix: '', tone: 'neutral', text: 'No messages yet' };

  const { status, senderId, preview: text } = newestMessage;
  if (status === 'failed') return { prefix: 'Not sent: ', tone: 'danger', text };
  if (status === 'queued') return { prefix: 'Queued: ', tone: 'warning', text };
  if (senderId === userId) return { prefix: 'You: ', tone: 'neutral', text };
  const prefix = conversation.kind === 'direct' ? '' : `${getUserName(usersById, senderId)}: `;
  return { prefix, tone: 'neutral', text };
}
