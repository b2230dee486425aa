import escapeHtml from 'escape-html';

import { renderSecurityTags } from '../markup';

interface DocumentOptions {
  title: string;
  style: { text: string; cspSource: string };
  /** What the page may load besides `style`. Only a header can set `frame-ancestors`. */
  cspDirectives: string[];
  bodyHtml: string;
}

export function renderDocument({ title, style, cspDirectives, bodyHtml }: DocumentOptions): string {
  const csp = [
    "default-src 'none'",
    "base-uri 'none'",
    `style-src ${style.cspSource}`,
    ...cspDirectives,
  ].join('; ');
  return `<!doctype html><html lang="en-GB"><head>${renderSecurityTags(csp)}
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
<meta name="referrer" content="no-referrer"><meta name="robots" content="noindex, nofollow">
<link rel="icon" href="data:,"><title>${escapeHtml(title)}</title><style>${style.text}</style>
</head><body>${bodyHtml}</body></html>`;
}

/** Returns a `mailto:` URL that is safe in an attribute, and to which `address` can add no header. */
export function createMailtoUrl(address: string, subject?: string): string {
  const query = subject === undefined ? '' : `?subject=${encodeURIComponent(subject)}`;
  return escapeHtml(`mailto:${address.split('@').map(encodeURIComponent).join('@')}${query}`);
}
