import { SIGN_IN_CODE_LIFETIME_MS } from '@deckroam/domain';

import type { Email } from './mailer';

const INSTRUCTION = 'Enter this code in the Deckroam app to sign in.';
const EXPIRY = `It works once and expires in ${SIGN_IN_CODE_LIFETIME_MS / 60_000} minutes.`;
const WARNING =
  'Never share this code. If you didn’t ask for it, you can ignore this email: nobody can sign in without it.';

/** Mail clients need tables and inline styles. Those that support dark mode apply the style sheet. */
function renderHtml(code: string): string {
  return `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Your Deckroam sign-in code</title>
<style>
@media (prefers-color-scheme: dark) {
  .page { background: #0A0A0C !important; color: #ECEDF0 !important; }
  .code { background: #1C1D21 !important; }
  .brand { color: #A9B2F7 !important; }
  .muted { color: #A9ADB6 !important; }
}
</style>
</head>
<body class="page" style="margin:0;background:#FFFFFF;color:#111216">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;font-family:-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
<tr><td style="padding:40px 24px">
<p class="brand" style="margin:0 0 32px;font-size:16px;line-height:22px;font-weight:700;color:#4350B8">Deckroam</p>
<h1 style="margin:0 0 8px;font-size:28px;line-height:34px">Your sign-in code</h1>
<p style="margin:0 0 24px;font-size:16px;line-height:22px">${INSTRUCTION}</p>
<p class="code" style="margin:0 0 16px;padding:24px 0 24px 8px;border-radius:16px;background:#F2F2F5;font-size:36px;line-height:44px;font-weight:700;letter-spacing:8px;text-align:center">${code}</p>
<p style="margin:0 0 32px;font-size:14px;line-height:20px">${EXPIRY}</p>
<p class="muted" style="margin:0;font-size:13px;line-height:18px;color:#5D626C">${WARNING}</p>
</td></tr>
</table>
</body>
</html>
`;
}

export function createSignInEmail(to: string, code: string): Email {
  return {
    to,
    subject: `${code} is your Deckroam sign-in code`,
    text: `${INSTRUCTION}\n\n${code}\n\n${EXPIRY}\n\n${WARNING}\n`,
    html: renderHtml(code),
  };
}
