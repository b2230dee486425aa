import { SIGN_IN_CODE_LIFETIME_MS } from '@deckroam/domain';

import {
  markup,
  renderEmailLayout,
  renderFootnote,
  renderHeading,
  renderParagraph,
} from './email-layout';
import type { Email } from './mailer';

const INSTRUCTION = 'Enter this code in the Deckroam app to sign in.';
const EXPIRY = `It works once and expires in ${SIGN_IN_CODE_LIFETIME_MS / 60_000} minutes.`;
const WARNING =
  'Never share this code. If you didn’t ask for it, you can ignore this email: nobody can sign in without it.';

function renderHtml(code: string): string {
  return renderEmailLayout({
    title: 'Your Deckroam sign-in code',
    content: [
      renderHeading('Your sign-in code'),
      renderParagraph(INSTRUCTION),
      markup`<p class="surface" style="margin:0 0 16px;padding:24px 0 24px 8px;border-radius:16px;background:#F2F2F5;font-size:36px;line-height:44px;font-weight:700;letter-spacing:8px;text-align:center">${code}</p>`,
      markup`<p style="margin:0 0 32px;font-size:14px;line-height:20px">${EXPIRY}</p>`,
      renderFootnote(WARNING),
    ],
  });
}

export function createSignInEmail(to: string, code: string): Email {
  return {
    to,
    subject: `${code} is your Deckroam sign-in code`,
    text: `${INSTRUCTION}\n\n${code}\n\n${EXPIRY}\n\n${WARNING}\n`,
    html: renderHtml(code),
  };
}
