import escapeHtml from 'escape-html';

import { type IconName, renderIcon } from './icons';
import { createMailtoUrl, renderDocument } from './render-document';
import { NOTICE_STYLE } from '../../dist/viewer-assets';

export type NoticeKind =
  'unknown' | 'expired' | 'revoked' | 'withdrawn' | 'unsubscribe' | 'unsubscribed' | 'error';

export interface NoticeOptions {
  kind: NoticeKind;
  senderName?: string;
  senderEmail?: string;
  organisationName?: string;
  /** The URL that the `unsubscribe` page posts its form to. */
  formAction?: string;
}

export interface NoticeText {
  icon: IconName;
  title: string;
  message: string;
}

function describeNotice({
  kind,
  senderName = 'the sender',
  organisationName = 'this company',
}: NoticeOptions): NoticeText {
  switch (kind) {
    case 'unknown':
      return {
        icon: 'help',
        title: 'We can’t find this link',
        message: 'Check that you have the whole address, or open it again from your email.',
      };
    case 'expired':
      return {
        icon: 'clock',
        title: 'This link has expired',
        message: `Links work for a limited time. Ask ${senderName} for a new one.`,
      };
    case 'revoked':
      return {
        icon: 'lock',
        title: 'This link has been turned off',
        message: `If you still need what was shared, ask ${senderName} for a new link.`,
      };
    case 'withdrawn':
      return {
        icon: 'archive',
        title: 'This content is no longer available',
        message: `It has been withdrawn since it was sent. Ask ${senderName} for the latest version.`,
      };
    case 'unsubscribe':
      return {
        icon: 'mail',
        title: 'Stop these emails?',
        message: `Nobody at ${organisationName} will be able to email you presentations or documents through Deckroam.`,
      };
    case 'unsubscribed':
      return {
        icon: 'check',
        title: 'You’re unsubscribed',
        message: `You won’t get more emails from ${organisationName} through Deckroam. You can close this page.`,
      };
    case 'error':
      return {
        icon: 'alert',
        title: 'Something went wrong',
        message: 'We couldn’t open this page. Wait a moment, then try again.',
      };
  }
}

function renderAction({ kind, senderName, senderEmail, formAction = '' }: NoticeOptions): string {
  if (kind === 'unsubscribe') {
    return `<form method="post" action="${escapeHtml(formAction)}"><button class="button">Unsubscribe</button></form>`;
  }
  if (kind === 'error') return '<a class="button" href="">Try again</a>';
  if (kind === 'unsubscribed' || !senderEmail) return '';
  const label = escapeHtml(`Email ${senderName ?? senderEmail}`);
  return `<a class="button" href="${createMailtoUrl(senderEmail)}">${renderIcon('mail')}${label}</a>`;
}

/** The page has no script and loads nothing. */
function renderPage({ icon, title, message }: NoticeText, actionHtml: string, footer = 'Deckroam') {
  return renderDocument({
    title,
    style: NOTICE_STYLE,
    cspDirectives: ['img-src data:', "form-action 'self'"],
    bodyHtml: `<main><div class="notice-icon">${renderIcon(icon)}</div>
<h1>${escapeHtml(title)}</h1><p>${escapeHtml(message)}</p>${actionHtml}</main>
<footer>${escapeHtml(footer)}</footer>`,
  });
}

/** Returns a page with one message for the client. */
export function renderNoticePage(options: NoticeOptions): string {
  return renderPage(describeNotice(options), renderAction(options), options.organisationName);
}

/** Returns a page with one message for a user of the app, and a link to `appUrl`. */
export function renderAppNoticePage(text: NoticeText, appUrl: string): string {
  return renderPage(text, `<a class="button" href="${escapeHtml(appUrl)}">Back to Deckroam</a>`);
}
