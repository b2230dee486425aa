import { type HtmlPackage, type MediaSource, sumFileSizes, isPagePath } from '@deckroam/domain';
import { getPackageFilePath, renderSlidePage } from '@deckroam/player';
import pLimit from 'p-limit';

import { assertFreeSpace } from '@/lib/downloads/free-space';
import type { MediaDirectory } from '@/lib/downloads/media-directory';
import type { MediaFetcher } from '@/lib/downloads/media-fetcher';
import type { UserContext } from '@/lib/user-context';

/** Written last, so an interrupted layout is never played. */
const COMPLETION_MARKER = 'complete';
const HOST_PAGE_PREFIX = 'host-';
const CONCURRENT_FILE_COUNT = 6;

export interface SourcedPackage extends HtmlPackage {
  id: string;
  /** A version that lists the package, and so authorises its files. */
  source: MediaSource;
}

export interface PackageSources {
  media: MediaDirectory;
  fetcher: MediaFetcher;
}

/** One package, laid out by path as the player needs it. */
export class PackageDirectory {
  /** The host pages that are in use. */
  private readonly hostPaths = new Set<string>();
  private readonly runExclusively = pLimit(1);

  constructor(
    private readonly context: UserContext,
    private readonly sources: PackageSources,
    private readonly path: string,
  ) {}

  /** Lays the package out unless that is done. Fetches the files that are not on the phone. */
  prepare(htmlPackage: SourcedPackage): Promise<void> {
    return this.runExclusively(async () => {
      if (!(await this.isMarkedComplete())) await this.writePackage(htmlPackage);
    });
  }

  /** As `prepare`, and also lays the package out again when a file is absent. */
  repair(htmlPackage: SourcedPackage): Promise<void> {
    return this.runExclusively(async () => {
      const isIntact = (await this.isMarkedComplete()) && (await this.hasAllFiles(htmlPackage));
      if (!isIntact) await this.writePackage(htmlPackage);
    });
  }

  /** The directory stays until the path is passed to `releaseHostPath`. */
  reserveHostPath(): string {
    const path = `${this.path}/${HOST_PAGE_PREFIX}${this.context.services.ids.createId()}.html`;
    this.hostPaths.add(path);
    return path;
  }

  releaseHostPath(path: string): Promise<void> {
    this.hostPaths.delete(path);
    return this.context.services.files.delete(path);
  }

  async deleteUnusedHostPages(): Promise<void> {
    const { files } = this.context.services;
    for (const name of await files.listNames(this.path)) {
      const path = `${this.path}/${name}`;
      if (name.startsWith(HOST_PAGE_PREFIX) && !this.hostPaths.has(path)) await files.delete(path);
    }
  }

  async deleteIfUnused(): Promise<void> {
    // Checked first, so that the caller never waits for a package that is being fetched.
    if (this.hostPaths.size === 0) await this.runExclusively(() => this.deleteFiles());
  }

  private async deleteFiles(): Promise<void> {
    await this.context.services.files.delete(`${this.path}/${COMPLETION_MARKER}`);
    await this.context.services.files.delete(this.path);
  }

  private getFilePath(path: string): string {
    return `${this.path}/${getPackageFilePath(path)}`;
  }

  private async isMarkedComplete(): Promise<boolean> {
    return (await this.context.services.files.listNames(this.path)).includes(COMPLETION_MARKER);
  }

  private async hasAllFiles({ files }: HtmlPackage): Promise<boolean> {
    const paths = files.map(({ path }) => this.getFilePath(path));
    const presentPaths = new Set<string>();
    for (const directory of new Set(paths.map((path) => path.slice(0, path.lastIndexOf('/'))))) {
      const names = await this.context.services.files.listNames(directory);
      // iOS can list a name in another Unicode normalisation form.
      for (const name of names) presentPaths.add(`${directory}/${name}`.normalize());
    }
    return paths.every((path) => presentPaths.has(path.normalize()));
  }

  private async writePackage(htmlPackage: SourcedPackage): Promise<void> {
    const { files } = this.context.services;
    await this.deleteFiles();
    await assertFreeSpace(files, sumFileSizes(htmlPackage.files.map(({ file }) => file)));
    await this.writeFiles(htmlPackage);
    await this.renderPages(htmlPackage);
    await files.writeText(`${this.path}/${COMPLETION_MARKER}`, '');
  }

  /** Starts no file after a failure, and rejects only when the running ones have ended. */
  private async writeFiles({ files, source }: SourcedPackage): Promise<void> {
    const { media, fetcher } = this.sources;
    const missingFiles = new Set(await media.findMissingFiles(files.map(({ file }) => file)));
    const entries = await Promise.all(
      files.map(async ({ path, file }) => ({
        file,
        targetPath: this.getFilePath(path),
        url: missingFiles.has(file) ? await fetcher.getUrl({ source, file }) : null,
      })),
    );
    const options = { signal: this.context.signal, onProgress: () => {} };
    const errors: unknown[] = [];
    await pLimit(CONCURRENT_FILE_COUNT).map(entries, async ({ file, targetPath, url }) => {
      if (errors.length > 0) return;
      const write = url
        ? fetcher.fetchFile({ source, file }, url, targetPath, options)
        : this.context.services.files.copy(media.getPath(file), targetPath);
      await write.catch((error: unknown) => errors.push(error));
    });
    if (errors.length > 0) throw errors[0];
  }

  private async renderPages(htmlPackage: HtmlPackage): Promise<void> {
    const { files, sandboxPolicy: policy } = this.context.services;
    const filePaths = htmlPackage.files.map(({ path }) => path);
    for (const path of filePaths.filter(isPagePath)) {
      const html = await files.readText(this.getFilePath(path));
      const page = renderSlidePage({ html, path, filePaths, policy });
      await files.writeText(this.getFilePath(path), page);
    }
  }
}
