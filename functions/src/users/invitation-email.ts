import type { Organisation, Role, User } from '@deckroam/domain';

import {
  markup,
  renderEmailLayout,
  renderFootnote,
  renderHeading,
  renderParagraph,
} from '../email/email-layout';
import type { Email } from '../email/mailer';

const ROLE_SUMMARIES: Record<Role, string> = {
  rep: 'You can present to clients with or without a connection, and follow up by email.',
  manager: 'As a manager, you can publish presentations for your teams and see what works.',
  admin: 'As an administrator, you can manage people and teams, and publish presentations.',
};

const FOOTNOTE =
  'If you weren’t expecting this, you can ignore it. Nobody can sign in as you without a code sent to this address.';

function renderStep(step: string, index: number) {
  return markup`<tr>
<td class="accent" width="28" valign="top" style="padding:8px 0;font-size:16px;line-height:24px;font-weight:700;color:#4350B8">${index + 1}</td>
<td style="padding:8px 0;font-size:16px;line-height:24px;overflow-wrap:anywhere">${step}</td>
</tr>`;
}

export function createInvitationEmail(
  user: User,
  inviter: User,
  organisation: Organisation,
): Email {
  const heading = `Join ${organisation.name} on Deckroam`;
  const introduction = `${inviter.displayName} has invited you. ${ROLE_SUMMARIES[user.role]}`;
  const steps = [
    'Install Deckroam on your phone and open it.',
    `Sign in as ${user.email}`,
    'Enter the code that we email you. There’s no password.',
  ];
  const numberedSteps = steps.map((step, index) => `${index + 1}. ${step}`).join('\n');
  return {
    to: user.email,
    replyTo: inviter.active ? { name: inviter.displayName, address: inviter.email } : undefined,
    subject: heading,
    text: [heading, introduction, numberedSteps, FOOTNOTE].join('\n\n'),
    html: renderEmailLayout({
      title: heading,
      previewText: introduction,
      content: [
        renderHeading(heading),
        renderParagraph(introduction),
        markup`<div class="surface" style="margin:0 0 32px;padding:12px 20px;border-radius:16px;background:#F2F2F5">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0">${steps.map(renderStep)}</table>
</div>`,
        renderFootnote(FOOTNOTE),
      ],
    }),
  };
}
