import escapeHtml from 'escape-html';

import type { InboxMessage } from './inbox-message';

const STYLES = `
  :root {
    color-scheme: light dark;
    --surface: light-dark(#f2f2f5, #1c1d21);
    --muted: light-dark(#5d626c, #a9adb6);
    --accent: light-dark(#4350b8, #a9b2f7);
  }
  * { box-sizing: border-box; margin: 0; overflow-wrap: anywhere; }
  body {
    display: grid; grid-template: minmax(0, 1fr) / 360px minmax(0, 1fr); height: 100vh;
    font: 15px/22px Inter, system-ui, sans-serif;
    color: light-dark(#111216, #ecedf0); background: light-dark(#fff, #0a0a0c);
  }
  nav { overflow-y: auto; padding: 24px 12px; border-right: 1px solid var(--surface); }
  h1 { padding: 0 12px 16px; font-size: 28px; line-height: 34px; }
  h2 { font-size: 22px; line-height: 34px; }
  nav a { display: grid; padding: 12px; border-radius: 16px; color: inherit; text-decoration: none; }
  nav a:hover, nav a[aria-current='true'] { background: var(--surface); }
  nav a[aria-current='true'] strong { color: var(--accent); }
  small, p { color: var(--muted); font-size: 13px; }
  main { display: flex; flex-direction: column; padding: 24px; }
  iframe, pre { flex: 1; width: 100%; margin-top: 16px; border-radius: 16px; }
  iframe { border: 1px solid var(--surface); background: #fff; color-scheme: light; }
  pre { overflow: auto; padding: 24px; font: inherit; white-space: pre-wrap; background: var(--surface); }
  @media (max-width: 720px) { body { grid-template: 35vh minmax(0, 1fr) / minmax(0, 1fr); } }
`;

const REFRESH_SCRIPT = `
  setInterval(async () => {
    const response = await fetch('/newest-id');
    if ((await response.text()) !== document.body.dataset.newestId) location.assign('/');
  }, 1000);
`;

function formatDelivery({ recipients, receivedAt }: InboxMessage): string {
  const time = new Date(receivedAt).toLocaleTimeString('en-GB');
  return escapeHtml(`To ${recipients.join(', ')} · ${time}`);
}

function renderListItem(message: InboxMessage, isSelected: boolean): string {
  return `<a href="/?message=${message.id}" aria-current="${isSelected}">
    <strong>${escapeHtml(message.subject)}</strong><small>${formatDelivery(message)}</small>
  </a>`;
}

/** Links open in a new tab, because the client's viewer refuses to be framed. */
function renderHtmlFrame(html: string): string {
  const source = escapeHtml(`<base target="_blank">${html}`);
  return `<iframe title="Message" sandbox="allow-popups allow-popups-to-escape-sandbox" srcdoc="${source}"></iframe>`;
}

function renderMessage(message: InboxMessage | undefined): string {
  if (!message) return '<h2>No mail yet</h2><p>Sign-in codes appear here as they arrive.</p>';
  const body =
    message.html === null
      ? `<pre>${escapeHtml(message.text)}</pre>`
      : renderHtmlFrame(message.html);
  return `<h2>${escapeHtml(message.subject)}</h2>
    <p>From ${escapeHtml(message.from)} · ${formatDelivery(message)}</p>${body}`;
}

export function renderInboxPage(
  messages: InboxMessage[],
  selectedMessage: InboxMessage | undefined,
): string {
  const listItems = messages.map((message) => renderListItem(message, message === selectedMessage));
  return `<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Deckroam inbox</title>
  <style>${STYLES}</style>
</head>
<body data-newest-id="${messages[0]?.id ?? ''}">
  <nav><h1>Inbox</h1>${listItems.join('')}</nav>
  <main>${renderMessage(selectedMessage)}</main>
  <script>${REFRESH_SCRIPT}</script>
</body>
</html>`;
}
