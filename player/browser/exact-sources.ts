export function encodePath(path: string): string {
  return path.split('/').map(encodeURIComponent).join('/');
}

/**
 * Returns a CSP source for each of `paths` under `directory`. A source for the directory itself
 * would let `..%2f` through in WebKit, and a file source matches only with a wildcard host.
 */
export function listExactSources(directory: URL, paths: string[]): string {
  const directoryPath = directory.pathname.replace(/[;,]/g, encodeURIComponent);
  const prefix = `${directory.protocol}//${directory.host || '*'}${directoryPath}`;
  return paths.map((path) => prefix + encodePath(path)).join(' ');
}

/** A request must pass every CSP of a page, and removing the element does not lift one. */
export function appendCsp(csp: string): void {
  const meta = document.createElement('meta');
  meta.httpEquiv = 'Content-Security-Policy';
  meta.content = csp;
  document.head.append(meta);
}
