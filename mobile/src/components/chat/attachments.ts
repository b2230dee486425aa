import type { Attachment } from '@deckroam/domain';

import { type ContentVersion, getItemId } from '@/lib/content/content-item';

export function createAttachment({ source, title }: ContentVersion): Attachment {
  return {
    kind: source.kind === 'presentation' ? 'presentation' : 'document',
    id: source.id,
    title,
  };
}

export function removeAttachment(attachments: Attachment[], itemId: string): Attachment[] {
  return attachments.filter((attachment) => getItemId(attachment) !== itemId);
}
