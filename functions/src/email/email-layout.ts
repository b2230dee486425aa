import escapeHtml from 'escape-html';

/** Markup that is safe to embed. Only `markup` and `renderLines` create it. */
export interface Markup {
  readonly source: string;
}

type Interpolation = string | number | Markup | Markup[];

function renderInterpolation(value: Interpolation): string {
  if (Array.isArray(value)) return value.map(({ source }) => source).join('\n');
  return typeof value === 'object' ? value.source : escapeHtml(String(value));
}

/** A template tag that escapes every interpolated string. */
export function markup(strings: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return { source: String.raw({ raw: strings }, ...values.map(renderInterpolation)) };
}

/** Escapes `text` and keeps its line breaks. */
function renderLines(text: string): Markup {
  return { source: escapeHtml(text).replace(/\r\n?|\n/g, '<br>') };
}

export function renderHeading(text: string): Markup {
  return markup`<h1 style="margin:0 0 8px;font-size:28px;line-height:34px">${text}</h1>`;
}

export function renderParagraph(text: string): Markup {
  return markup`<p style="margin:0 0 24px;font-size:16px;line-height:24px">${renderLines(text)}</p>`;
}

export function renderFootnote(content: string | Markup): Markup {
  return markup`<p class="muted" style="margin:0 0 8px;font-size:13px;line-height:18px;color:#5D626C">${content}</p>`;
}

export function renderButton(label: string, url: string): Markup {
  return markup`<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin:0 0 32px"><tr>
<td class="button" align="center" style="border-radius:14px;background:#4350B8;mso-padding-alt:15px 24px">
<a class="button" href="${url}" style="display:block;padding:15px 24px;border-radius:14px;font-size:16px;line-height:22px;font-weight:600;color:#FFFFFF;text-decoration:none">${label}</a>
</td></tr></table>`;
}

interface EmailLayout {
  title: string;
  /** The name above the content. */
  brand?: string;
  /** What an inbox shows after the subject. */
  previewText?: string;
  content: Markup[];
}

/**
 * Mail clients need tables and inline styles. Those that support dark mode apply the style sheet,
 * whose classes `surface`, `accent` and `muted` the content can use.
 */
export function renderEmailLayout({
  title,
  brand = 'Deckroam',
  previewText = '',
  content,
}: EmailLayout): string {
  return markup`<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${title}</title>
<style>
@media (prefers-color-scheme: dark) {
  .page { background: #0A0A0C !important; color: #ECEDF0 !important; }
  .surface { background: #1C1D21 !important; }
  .accent { color: #A9B2F7 !important; }
  .muted { color: #A9ADB6 !important; }
  .button { background: #A9B2F7 !important; color: #111216 !important; }
}
</style>
</head>
<body class="page" style="margin:0;background:#FFFFFF;color:#111216">
<div style="display:none;max-height:0;overflow:hidden">${previewText}</div>
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:560px;table-layout:fixed;font-family:-apple-system,'Segoe UI',Roboto,Inter,Helvetica,Arial,sans-serif">
<tr><td style="padding:40px 24px;overflow-wrap:break-word">
<p class="accent" style="margin:0 0 24px;font-size:16px;line-height:22px;font-weight:700;color:#4350B8">${brand}</p>
${content}
</td></tr>
</table>
</body>
</html>
`.source;
}
