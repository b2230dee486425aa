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

  async readManifest(file: MediaFile): Promise<Manifest> {
    return manifestSchema.parse(JSON.parse(await this.files.readText(this.getPath(file))));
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

  private async listReferencedFiles(manifest: MediaFile): Promise<MediaFile[]> {
    try {
      return [manifest, ...listManifestFiles(await this.readManifest(manifest))];
    } catch (error) {
      if (getErrorCode(error) === 'file-missing') return [];
      throw error;
    }
  }
}
