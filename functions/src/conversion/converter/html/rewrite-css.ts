import type { FileReferences } from './references';

const STRING = String.raw`"[^"\\\n]*(?:\\.[^"\\\n]*)*"|'[^'\\\n]*(?:\\.[^'\\\n]*)*'`;
/** Comments, namespaces and other strings match too, so that a URL inside one is skipped. */
const TOKEN_PATTERN = new RegExp(
  [
    String.raw`/\*[^]*?(?:\*/|$)`,
    String.raw`@namespace[^;]*`,
    String.raw`url\((\s*(?:${STRING})\s*|[^"'()]*)\)`,
    String.raw`@import\s*(${STRING})`,
    STRING,
  ].join('|'),
  'gi',
);

function parseUrlToken(token: string): string {
  return token
    .trim()
    .replace(/^["']|["']$/g, '')
    .replace(/\\([ "'()\\])/g, '$1');
}

/** Rewrites each url() and @import. Drops @charset, because the result is stored as UTF-8. */
export function rewriteCss(source: string, references: FileReferences): string {
  return source
    .replace(/^@charset "[^"]*";/, '')
    .replace(TOKEN_PATTERN, (match, urlToken?: string, importToken?: string) => {
      const token = urlToken ?? importToken;
      if (!token) return match;
      const url = parseUrlToken(token);
      const rewrittenUrl = references.rewriteUrl(url);
      return rewrittenUrl === url
        ? match
        : `${importToken ? '@import ' : ''}url("${rewrittenUrl}")`;
    });
}
