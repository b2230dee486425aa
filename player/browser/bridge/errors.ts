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
    // An engine hides the message and location of most errors on a file URL.
    const scriptUrl = filename || document.currentScript?.getAttribute('src') || location.pathname;
    const fileName = scriptUrl.split('/').pop();
    reportError(`${message} (${fileName}${lineno ? `:${lineno}` : ''})`);
  });
  window.addEventListener('unhandledrejection', ({ reason }) => {
    reportError(`Unhandled rejection: ${String(reason)}`);
  });
}
