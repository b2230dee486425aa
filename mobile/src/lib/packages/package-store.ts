import { getErrorCode, type MediaFile } from '@deckroam/domain';
import { renderHostPage, renderSlidePage, type SlideState } from '@deckroam/player';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { logFailure } from '@/lib/async/log-failure';
import type { VersionReference } from '@/lib/content/content-item';
import type { UserContext } from '@/lib/user-context';

import { PackageDirectory, type PackageSources, type SourcedPackage } from './package-directory';

const PLAYER_HASH_LENGTH = 8;

export interface HostPage {
  /** Resolves to the page's path once it and its package are on disk. */
  written: Promise<string>;
  /** Deletes the page, which holds personal values. Never rejects. */
  close(): Promise<void>;
}

/** The playable copies of HTML5 packages. Versions that share a package share its directory. */
export class PackageStore {
  private readonly directories = new Map<string, PackageDirectory>();
  private readonly path: string;
  private playerHash: string | undefined;

  constructor(
    private readonly context: UserContext,
    private readonly sources: PackageSources,
  ) {
    this.path = context.getPath('packages');
  }

  /** Makes each package of a downloaded version complete, so that its slides open at once. */
  async installPackages({ manifest, source }: VersionReference): Promise<void> {
    const { packages = {} } = await this.sources.media.readManifest(manifest);
    for (const [id, htmlPackage] of Object.entries(packages)) {
      await this.getDirectory(this.getName(id)).repair({ ...htmlPackage, id, source });
    }
  }

  /** Writes the page that plays one slide. Needs a connection only for files that are absent. */
  openHostPage(htmlPackage: SourcedPackage, state: SlideState): HostPage {
    const { files, sandboxPolicy: policy } = this.context.services;
    const directory = this.getDirectory(this.getName(htmlPackage.id));
    const path = directory.reserveHostPath();
    const filePaths = htmlPackage.files.map((file) => file.path);
    const written = directory.prepare(htmlPackage).then(async () => {
      await files.writeText(path, renderHostPage({ filePaths, state, policy }));
      return path;
    });
    return {
      written,
      close: async () => {
        await Promise.allSettled([written]);
        await directory.releaseHostPath(path).catch(logFailure);
      },
    };
  }

  /** Deletes the host pages that a killed app left behind. */
  async deleteUnusedHostPages(): Promise<void> {
    for (const name of await this.listNames()) {
      await this.getDirectory(name).deleteUnusedHostPages();
    }
  }

  /** Deletes every package that is neither playing nor listed in `manifests`. */
  async deleteUnreferencedPackages(manifests: MediaFile[]): Promise<void> {
    const unreferencedNames = new Set(await this.listNames());
    for (const manifest of manifests) {
      if (unreferencedNames.size === 0) return;
      for (const id of await this.listPackageIds(manifest)) {
        unreferencedNames.delete(this.getName(id));
      }
    }
    for (const name of unreferencedNames) await this.getDirectory(name).deleteIfUnused();
  }

  private async listPackageIds(manifest: MediaFile): Promise<string[]> {
    try {
      return Object.keys((await this.sources.media.readManifest(manifest)).packages ?? {});
    } catch (error) {
      // A queued download has no manifest yet. A package deleted in error is laid out again.
      if (getErrorCode(error) !== 'file-missing') logFailure(error);
      return [];
    }
  }

  private listNames(): Promise<string[]> {
    return this.context.services.files.listNames(this.path);
  }

  /** A laid-out page contains the bridge, so an app with another bridge needs another directory. */
  private getName(packageId: string): string {
    const { sandboxPolicy: policy } = this.context.services;
    this.playerHash ??= bytesToHex(
      sha256(utf8ToBytes(renderSlidePage({ html: '', path: '', filePaths: [], policy }))),
    ).slice(0, PLAYER_HASH_LENGTH);
    return `${packageId}-${this.playerHash}`;
  }

  private getDirectory(name: string): PackageDirectory {
    const directory =
      this.directories.get(name) ??
      new PackageDirectory(this.context, this.sources, `${this.path}/${name}`);
    this.directories.set(name, directory);
    return directory;
  }
}
