import type { ComposerItem } from './composer-item';

interface MessageContext {
  items: ComposerItem[];
  clientName: string;
  senderName: string;
  isFollowUp: boolean;
}

export function createDefaultMessage({
  items,
  clientName,
  senderName,
  isFollowUp,
}: MessageContext) {
  const [first, ...others] = items;
  const title = first?.content.title ?? '';
  const topic = others.length > 0 ? `${title} and ${others.length} more` : title;
  const introduction = isFollowUp
    ? 'Thank you for your time. Here is what we looked at together.'
    : 'Here is something I thought you’d find useful.';
  return {
    subject: isFollowUp && topic ? `Following up: ${topic}` : topic,
    body: [
      clientName ? `Hello ${clientName},` : 'Hello,',
      `${introduction} Just reply if you have any questions.`,
      senderName,
    ].join('\n\n'),
  };
}
