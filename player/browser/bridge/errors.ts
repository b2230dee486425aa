import { LIMITS, truncateText } from '@deckroam/domain';

import type { AppChannel } from './app-channel';

export function reportErrors(channel: AppChannel): void {
  const reportedMessages = new Set<string>();

  function reportError(text: string): void {
    const message = truncateText(text, LIMITS.scriptErrorLength);
    if (reportedMessages.has(message) || reportedMessages.size >= LIMITS.scriptErrorCount) return;
    reportedMessages.add(message);
    channel.send({ type: 'error', message });
  }

  window.addEventListener('error', ({ message, filename, lineno }) => {
    const fileName = filename.split('/').pop();
    reportError(fileName ? `${message} (${fileName}:${lineno})` : message);
  });
  window.addEventListener('unhandledrejection', ({ reason }) => {
    reportError(`Unhandled rejection: ${String(reason)}`);
  });
}
