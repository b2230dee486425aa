import type { EmailSend, User } from '@deckroam/domain';

import type { getShareUrls } from '../../share/share-links';
import {
  markup,
  type Markup,
  renderButton,
  renderEmailLayout,
  renderFootnote,
  renderParagraph,
} from '../email-layout';
import type { Email } from '../mailer';
import type { ApprovedItem } from './approve-item';

const LARGE_COVER_WIDTH = 512;
const SMALL_COVER_WIDTH = 88;
const PREVIEW_TEXT_LENGTH = 140;

export interface ItemCard extends Pick<ApprovedItem, 'kind' | 'title' | 'slideCount'> {
  /** A JPEG. */
  cover: Buffer | null;
}

interface ShareEmailContent {
  send: Pick<EmailSend, 'to' | 'toName' | 'subject' | 'body'>;
  sender: Pick<User, 'displayName' | 'email'>;
  organisationName: string;
  cards: ItemCard[];
  urls: ReturnType<typeof getShareUrls>;
}

/** In CSS pixels. The first item's card is large. */
export function getCoverWidth(itemIndex: number): number {
  return itemIndex === 0 ? LARGE_COVER_WIDTH : SMALL_COVER_WIDTH;
}

function getCoverId(itemIndex: number): string {
  return `cover-${itemIndex}@deckroam`;
}

function describeCard({ kind, slideCount }: ItemCard): string {
  const [label, unit] = kind === 'document' ? ['Document', 'page'] : ['Presentation', 'slide'];
  return `${label} · ${slideCount} ${unit}${slideCount === 1 ? '' : 's'}`;
}

function renderCard(card: ItemCard, itemIndex: number, url: string): Markup {
  const isLarge = itemIndex === 0;
  const width = getCoverWidth(itemIndex);
  const image = markup`<a href="${url}"><img src="cid:${getCoverId(itemIndex)}" alt="${card.title}" width="${width}" style="display:block;box-sizing:border-box;width:100%;border:1px solid rgba(128,128,128,0.2);border-radius:${isLarge ? '16px 16px 0 0' : '8px'}"></a>`;
  const imageCell = isLarge
    ? markup`<td>${image}</td></tr><tr>`
    : markup`<td width="${width}" style="padding:12px 0 12px 12px">${image}</td>`;
  return markup`<table class="surface" role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin:0 0 12px;table-layout:fixed;border-radius:16px;background:#F2F2F5"><tr>
${card.cover ? imageCell : ''}
<td style="padding:14px 16px">
<p style="margin:0 0 2px;font-size:${isLarge ? 18 : 16}px;line-height:24px;font-weight:600">${card.title}</p>
<p class="muted" style="margin:0;font-size:13px;line-height:18px;color:#5D626C">${describeCard(card)}</p>
</td></tr></table>`;
}

export function createShareEmail({
  send,
  sender,
  organisationName,
  cards,
  urls,
}: ShareEmailContent): Email {
  const body = send.body.trim();
  const action = cards.length > 1 ? `View the ${cards.length} items` : `View the ${cards[0]?.kind}`;
  const disclosure = `${sender.displayName} can see when you open this email, what you view and any answers you change.`;

  const html = renderEmailLayout({
    title: send.subject,
    brand: organisationName,
    previewText: body.slice(0, PREVIEW_TEXT_LENGTH),
    content: [
      renderParagraph(body || `${sender.displayName} has shared this with you.`),
      ...cards.map((card, itemIndex) => renderCard(card, itemIndex, urls.viewer)),
      markup`<div style="height:4px;line-height:4px">&nbsp;</div>`,
      renderButton(action, urls.viewer),
      markup`<p style="margin:0;font-size:16px;line-height:22px;font-weight:600">${sender.displayName}</p>
<p class="muted" style="margin:0 0 24px;padding:0 0 24px;border-bottom:1px solid rgba(128,128,128,0.25);font-size:14px;line-height:20px;color:#5D626C">${organisationName}</p>`,
      renderFootnote(disclosure),
      renderFootnote(
        markup`<a class="muted" href="${urls.unsubscribe}" style="color:#5D626C">Unsubscribe</a> from emails that ${organisationName} sends with Deckroam.`,
      ),
      markup`<img src="${urls.pixel}" alt="" width="1" height="1" style="display:block">`,
    ],
  });
  const paragraphs = [
    body,
    cards.map((card) => `${card.title} (${describeCard(card)})`).join('\n'),
    `${action}:\n${urls.viewer}`,
    `${sender.displayName}\n${organisationName}`,
    disclosure,
    `Unsubscribe:\n${urls.unsubscribe}`,
  ];

  return {
    to: send.to,
    toName: send.toName,
    senderName: sender.displayName,
    replyTo: { name: sender.displayName, address: sender.email },
    subject: send.subject,
    text: `${paragraphs.filter(Boolean).join('\n\n')}\n`,
    html,
    inlineImages: cards.flatMap(({ cover }, itemIndex) =>
      cover
        ? { cid: getCoverId(itemIndex), filename: `cover-${itemIndex}.jpg`, content: cover }
        : [],
    ),
    unsubscribeUrl: urls.unsubscribe,
  };
}
