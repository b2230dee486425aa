import { getInitials } from '@deckroam/domain';
import escapeHtml from 'escape-html';

import { PACKAGE_ROUTE_PATH } from '../live-slides';
import { serialiseValue } from '../markup';
import { type IconName, renderIcon } from './icons';
import { getImageUrl, getSlideUrl, VIEWER_DATA_ID, type ViewerData } from './protocol';
import { createMailtoUrl, renderDocument } from './render-document';
import { VIEWER_SCRIPT, VIEWER_STYLE } from '../../dist/viewer-assets';

interface ViewerPageOptions extends ViewerData {
  publicUrl: string;
  organisationName: string;
  subject: string;
  /** Absent when the sender can no longer be contacted. */
  replyAddress?: string;
}

function renderIconButton(id: string, icon: IconName, label: string): string {
  return `<button id="${id}" class="icon-button" aria-label="${label}" title="${label}">${renderIcon(icon)}</button>`;
}

function renderHeader({ senderName, organisationName, items }: ViewerPageOptions): string {
  return `<header><span class="avatar" aria-hidden="true">${escapeHtml(getInitials(senderName))}</span>
<div><h1 id="title" dir="auto">${escapeHtml(items[0].title)}</h1>
<p><bdi>${escapeHtml(senderName)}</bdi> · <bdi>${escapeHtml(organisationName)}</bdi></p></div></header>`;
}

function renderItemSwitcher({ items }: ViewerPageOptions): string {
  const buttons = items.map(
    ({ title, slideCount, noun }) =>
      `<button><span dir="auto">${escapeHtml(title)}</span> <small>${slideCount} ${noun.toLowerCase()}${slideCount === 1 ? '' : 's'}</small></button>`,
  );
  return `<nav id="items" aria-label="Shared with you"${items.length > 1 ? '' : ' hidden'}>${buttons.join('')}</nav>`;
}

function renderNoScript({ viewerUrl, items: [{ itemIndex, firstSlide }] }: ViewerPageOptions) {
  const imageUrl = getImageUrl(getSlideUrl(viewerUrl, itemIndex, 0), 'preview');
  const image = `<img src="${escapeHtml(imageUrl)}" alt="${escapeHtml(firstSlide.title)}">`;
  return `<noscript><div class="no-script">${firstSlide.size ? image : ''}<p>Turn on JavaScript to see the rest.</p></div></noscript>`;
}

function renderControls(): string {
  return `<nav id="controls" aria-label="Controls" hidden><div class="control-group">
${renderIconButton('previous', 'previous', 'Previous')}
<form id="counter"><input id="slide-number" inputmode="numeric" enterkeyhint="go" autocomplete="off" maxlength="3"><span id="slide-count"></span></form>
${renderIconButton('next', 'next', 'Next')}</div><div class="control-group">
${renderIconButton('toggle-thumbnails', 'grid', 'Thumbnails')}
${renderIconButton('toggle-zoom', 'zoom', 'Zoom')}
${renderIconButton('toggle-full-screen', 'maximise', 'Full screen')}</div></nav>`;
}

function renderFooter({ senderName, replyAddress, subject }: ViewerPageOptions): string {
  const name = escapeHtml(senderName);
  const replyLink =
    replyAddress &&
    `<a id="reply" class="button" href="${createMailtoUrl(replyAddress, `Re: ${subject}`)}">${renderIcon('mail')}<span>Reply to ${name}</span></a>`;
  return `<footer>${replyLink ?? ''}<p id="disclosure">${renderIcon('eye')}<span>Your viewing is shared with ${name}.</span></p></footer>`;
}

const PREVIEW_BANNER = `<aside id="banner" aria-label="Preview"><strong>Preview.</strong> Nothing here is counted or saved.</aside>`;

/** Its size depends on the number of items, and not on their length. */
export function renderViewerPage(options: ViewerPageOptions): string {
  const { viewerUrl, isPreview, senderName, items, publicUrl, organisationName } = options;
  const data: ViewerData = { viewerUrl, isPreview, senderName, items };
  return renderDocument({
    title: `${items[0].title} · ${organisationName}`,
    style: VIEWER_STYLE,
    cspDirectives: [
      `script-src ${VIEWER_SCRIPT.cspSource}`,
      "img-src 'self' data:",
      "connect-src 'self'",
      `frame-src ${publicUrl}${PACKAGE_ROUTE_PATH}`,
      "form-action 'none'",
    ],
    bodyHtml: `${isPreview ? PREVIEW_BANNER : ''}${renderHeader(options)}${renderItemSwitcher(options)}
<main>${renderNoScript(options)}<div id="track" role="group" aria-labelledby="title" tabindex="0"></div>
<p id="answer-status" role="status"></p><p id="announcement" class="visually-hidden" aria-live="polite"></p></main>
${renderControls()}<nav id="thumbnails" aria-label="Thumbnails" hidden></nav>${renderFooter(options)}
<script type="application/json" id="${VIEWER_DATA_ID}">${serialiseValue(data)}</script>
<script>${VIEWER_SCRIPT.text}</script>`,
  });
}
