const ALLOWED_SCHEMES = /^(https?:\/\/|mailto:)/i;

/** A file can link to any scheme, including ones that act in this app or another. */
export function isLinkAllowed(url: string): boolean {
  return ALLOWED_SCHEMES.test(url);
}
