import type { MediaSource } from '@deckroam/domain';
import pLimit from 'p-limit';

import { getItemId } from '@/lib/content/content-item';
import type { UserContext } from '@/lib/user-context';

import { MediaDirectory } from './media-directory';
import { getFileName, type MediaFetcher, type SourcedFile } from './media-fetcher';

const CONCURRENT_TRANSFER_COUNT = 6;

interface ItemPreviews {
  directory: MediaDirectory;
  storedNames: Promise<Set<string>>;
  requests: Map<string, Promise<void>>;
}

/** Covers, thumbnails and manifests of content that is not installed, fetched as they are shown. */
export class PreviewCache {
  private readonly items = new Map<string, ItemPreviews>();
  private readonly limitTransfers = pLimit(CONCURRENT_TRANSFER_COUNT);

  constructor(
    private readonly context: UserContext,
    private readonly fetcher: MediaFetcher,
  ) {}

  /** Resolves to the directory that holds the file, fetching the file first if necessary. */
  async loadFile(sourcedFile: SourcedFile): Promise<MediaDirectory> {
    const previews = this.getItemPreviews(sourcedFile.source);
    const name = getFileName(sourcedFile.file);
    if ((await previews.storedNames).has(name)) return previews.directory;

    const request = previews.requests.get(name) ?? this.fetchFile(sourcedFile, previews.directory);
    previews.requests.set(name, request);
    try {
      await request;
    } catch (error) {
      previews.requests.delete(name);
      throw error;
    }
    return previews.directory;
  }

  /** Deletes the previews of every item that is not in `itemIds`. */
  async retainItems(itemIds: Set<string>): Promise<void> {
    const { files } = this.context.services;
    for (const itemId of await files.listNames(this.context.getPath('previews'))) {
      if (itemIds.has(itemId)) continue;
      this.items.delete(itemId);
      await files.delete(this.context.getPath(`previews/${itemId}`));
    }
  }

  private getItemPreviews(source: MediaSource): ItemPreviews {
    const itemId = getItemId(source);
    let previews = this.items.get(itemId);
    if (!previews) {
      const path = this.context.getPath(`previews/${itemId}`);
      const directory = new MediaDirectory(this.context.services.files, path);
      previews = { directory, storedNames: directory.listNames(), requests: new Map() };
      this.items.set(itemId, previews);
    }
    return previews;
  }

  private async fetchFile(sourcedFile: SourcedFile, directory: MediaDirectory): Promise<void> {
    const url = await this.fetcher.getUrl(sourcedFile);
    const options = { signal: this.context.signal, onProgress: () => {} };
    await this.limitTransfers(() =>
      this.fetcher.fetchFile(sourcedFile, url, directory.getPath(sourcedFile.file), options),
    );
  }
}
