import type { Conversation } from '@deckroam/domain';

import { Avatar } from '@/components/ui/avatar';
import { IconTile } from '@/components/ui/icon-tile';

export function ConversationAvatar({ kind, title }: Pick<Conversation, 'kind' | 'title'>) {
  if (kind === 'direct') return <Avatar name={title} />;
  return kind === 'team' ? <IconTile icon="briefcase" tone="success" /> : <IconTile icon="users" />;
}
