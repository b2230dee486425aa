import {
  getErrorCode,
  listManifestFiles,
  type Manifest,
  manifestSchema,
  type MediaFile,
} from '@deckroam/domain';

import type { FileStore } from '@/services/file-store';

import { getFileName } from './media-fetcher';

/** A directory of verified media files, each named by its hash. */
export class MediaDirectory {
  constructor(
    private readonly files: FileStore,
    readonly path: string,
  ) {}

  getPath(file: MediaFile): string {
    return `${this.path}/${getFileName(file)}`;
  }

  getUri(file: MediaFile): string {
    return this.files.getUri(this.getPath(file));
  }

  async listNames(): Promise<Set<string>> {
    return new Set(await this.files.listNames(this.path));
  }

  /** Unlike `listNames`, its cost does not grow with the directory. */
  async findMissingFiles(files: MediaFile[]): Promise<MediaFile[]> {
    const isPresent = await Promise.all(
      files.map((file) => this.files.hasFile(this.getPath(file))),
    );
    return files.filter((_, index) => !isPresent[index]);
  }

  async readManifest(file: MediaFile): Promise<Manifest> {
    return manifestSchema.parse(await this.readJson(file));
  }

  /** Deletes every file except `manifests` and the files that they list. */
  async deleteUnreferencedFiles(manifests: MediaFile[]): Promise<void> {
    const unreferencedNames = await this.listNames();
    for (const manifest of manifests) {
      for (const file of await this.listReferencedFiles(manifest)) {
        unreferencedNames.delete(getFileName(file));
      }
    }
    for (const name of unreferencedNames) await this.files.delete(`${this.path}/${name}`);
  }

  /** Returns those of `manifests` that are unreadable, or that list an absent file. */
  async findIncompleteManifests(manifests: MediaFile[]): Promise<Set<MediaFile>> {
    const names = await this.listNames();
    const incomplete = new Set<MediaFile>();
    for (const manifest of manifests) {
      const files = await this.listReferencedFiles(manifest);
      const isComplete = files.length > 0 && files.every((file) => names.has(getFileName(file)));
      if (!isComplete) incomplete.add(manifest);
    }
    return incomplete;
  }

  /** Deletes each file whose bytes no longer have the hash in its name. */
  async deleteCorruptFiles(): Promise<void> {
    for (const name of await this.listNames()) {
      const path = `${this.path}/${name}`;
      try {
        if (!name.startsWith(await this.files.calculateSha256(path))) await this.files.delete(path);
      } catch (error) {
        // A download that finishes during the check deletes the files of its previous version.
        if (getErrorCode(error) !== 'file-missing') throw error;
      }
    }
  }

  private async readJson(file: MediaFile): Promise<unknown> {
    return JSON.parse(await this.files.readText(this.getPath(file)));
  }

  private async listReferencedFiles(manifest: MediaFile): Promise<MediaFile[]> {
    try {
      // None of the files of a manifest with a newer schema has been downloaded.
      const { data } = manifestSchema.safeParse(await this.readJson(manifest));
      return data ? [manifest, ...listManifestFiles(data)] : [manifest];
    } catch (error) {
      // An unreadable manifest is deleted as unreferenced, and downloaded again.
      if (error instanceof SyntaxError || getErrorCode(error) === 'file-missing') return [];
      throw error;
    }
  }
}
