// The bridge imports this, so it stays apart from the schemas and their library.

/** The converter and the player must agree on this, so that every page gets its CSP. */
export function isPagePath(path: string): boolean {
  return /\.html?$/i.test(path);
}
