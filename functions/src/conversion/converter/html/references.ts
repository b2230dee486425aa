import { getRelativeUrl, type PackageDirectory, type UrlTarget } from './package-directory';

/** A literal URL that a script requests. */
const SCRIPT_URL_PATTERN =
  /(?:\bfetch\(|\bnew (?:WebSocket|EventSource)\(|\.open\(\s*["']\w+["']\s*,)\s*(["'`])([^"'`\s$]+)\1\s*[,)]/g;

/** Resolves the URLs of one file, and records what they refer to. */
export class FileReferences {
  readonly resources: UrlTarget[] = [];
  /** The targets of navigations. */
  readonly links: UrlTarget[] = [];
  /** Sentences for the manager. */
  readonly problems: string[] = [];

  constructor(
    readonly directory: PackageDirectory,
    readonly path: string,
    private readonly basePath = path,
  ) {}

  resolveUrl(url: string): UrlTarget {
    return this.directory.resolveUrl(url, this.basePath);
  }

  /** Returns a relative URL with the file's exact name, or `url` if it names no package file. */
  rewriteUrl(url: string, role: 'resources' | 'links' = 'resources'): string {
    const target = this.resolveUrl(url);
    this[role].push(target);
    return target.kind === 'file' ? getRelativeUrl(this.path, target.path) + target.suffix : url;
  }

  recordScriptUrls(source: string): void {
    for (const [, , url = ''] of source.matchAll(SCRIPT_URL_PATTERN)) {
      this.resources.push(this.resolveUrl(url));
    }
  }
}
