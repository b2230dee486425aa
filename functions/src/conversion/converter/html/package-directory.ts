import { isUtf8 } from 'node:buffer';
import { readFile, stat, writeFile } from 'node:fs/promises';
import { join, posix } from 'node:path';

import { AppError, foldPath, PACKAGE_INDEX_PATH } from '@deckroam/domain';
import { decode } from 'whatwg-encoding';

const MAXIMUM_BUFFERED_SIZE_BYTES = 32 * 2 ** 20;
/** Stands for the package's root when a URL is resolved. It is never requested. */
const ROOT_URL = 'https://package.invalid/';

/** `suffix` is the query and fragment. `inert` is a fragment, or a scheme such as `data:`. */
export type UrlTarget =
  | { kind: 'file'; path: string; suffix: string }
  | { kind: 'missing'; path: string }
  | { kind: 'remote'; url: string }
  | { kind: 'inert' };

export const isScriptPath = (path: string) => /\.[cm]?js$/i.test(path);
export const isStylesheetPath = (path: string) => /\.css$/i.test(path);

export function encodePath(path: string): string {
  // Parentheses and apostrophes would end a CSS url().
  return path
    .split('/')
    .map(encodeURIComponent)
    .join('/')
    .replace(/['()]/g, (character) => `%${character.charCodeAt(0).toString(16)}`);
}

function decodePath(encodedPath: string): string {
  try {
    return decodeURIComponent(encodedPath);
  } catch {
    // A bare % is part of the name.
    return decodeURIComponent(encodedPath.replace(/%(?![2-7][0-9a-f])/gi, '%25'));
  }
}

export function getRelativeUrl(fromPath: string, toPath: string): string {
  return encodePath(posix.relative(`/${posix.dirname(fromPath)}`, `/${toPath}`));
}

/** Returns the package path against which a page with `<base href>` resolves its URLs. */
export function resolveBasePath(href: string, pagePath: string): string {
  const url = URL.parse(href, ROOT_URL + encodePath(pagePath));
  return url?.href.startsWith(ROOT_URL) ? decodePath(url.pathname.slice(1)) : pagePath;
}

export function guessEncoding(bytes: Buffer): string {
  return isUtf8(bytes) ? 'UTF-8' : 'windows-1252';
}

/** The extracted files of a package. Only paths that it lists are ever read. */
export class PackageDirectory {
  private readonly pathsByKey: Map<string, string>;

  constructor(
    private readonly directory: string,
    paths: string[],
  ) {
    this.pathsByKey = new Map(paths.map((path) => [foldPath(path), path]));
  }

  listPaths(): string[] {
    return [...this.pathsByKey.values()];
  }

  /** Ignores letter case and Unicode normalisation. */
  findPath(path: string): string | undefined {
    return this.pathsByKey.get(foldPath(path));
  }

  getLocalPath(path: string): string {
    return join(this.directory, path);
  }

  async getSizeBytes(path: string): Promise<number> {
    return (await stat(this.getLocalPath(path))).size;
  }

  async readBytes(path: string): Promise<Buffer> {
    const sizeBytes = await this.getSizeBytes(path);
    if (sizeBytes > MAXIMUM_BUFFERED_SIZE_BYTES) {
      throw new AppError(
        'file-too-complex',
        `the size of ${path} is ${sizeBytes}, over the limit of ${MAXIMUM_BUFFERED_SIZE_BYTES}`,
      );
    }
    return readFile(this.getLocalPath(path));
  }

  async readText(path: string): Promise<string> {
    const bytes = await this.readBytes(path);
    return decode(bytes, guessEncoding(bytes));
  }

  /** Creates or replaces a file in an existing directory. Returns its path as stored. */
  async writeText(path: string, text: string): Promise<string> {
    const storedPath = this.findPath(path) ?? path;
    await writeFile(this.getLocalPath(storedPath), text);
    this.pathsByKey.set(foldPath(storedPath), storedPath);
    return storedPath;
  }

  resolveUrl(rawUrl: string, fromPath: string): UrlTarget {
    const text = rawUrl.trim();
    const url = /^(#|$)/.test(text) ? null : URL.parse(text, ROOT_URL + encodePath(fromPath));
    if (!url) return { kind: 'inert' };
    if (/^(file|[a-z]):$/.test(url.protocol)) return { kind: 'missing', path: text };
    if (!url.href.startsWith(ROOT_URL)) {
      return /^(http|ws)s?:$/.test(url.protocol)
        ? { kind: 'remote', url: url.href }
        : { kind: 'inert' };
    }

    const requestedPath = decodePath(url.pathname.slice(1));
    const segments = requestedPath.split('/').filter(Boolean);
    // A build for a site's subdirectory prefixes its root-absolute URLs with that directory.
    const maximumPrefixLength = text.startsWith('/') ? Math.max(0, segments.length - 1) : 0;
    for (let prefixLength = 0; prefixLength <= maximumPrefixLength; prefixLength++) {
      const candidate = segments.slice(prefixLength).join('/');
      const path =
        this.findPath(candidate) ?? this.findPath(posix.join(candidate, PACKAGE_INDEX_PATH));
      if (path) return { kind: 'file', path, suffix: url.search + url.hash };
    }
    return { kind: 'missing', path: requestedPath };
  }
}
