import {
  AppError,
  getErrorCode,
  LIMITS,
  type MediaFile,
  type MediaRequest,
  type MediaSource,
} from '@deckroam/domain';
import DataLoader from 'dataloader';

import { runTransfer } from '@/lib/async/run-transfer';
import type { UserContext } from '@/lib/user-context';
import type { TransferOptions } from '@/services/file-store';

import { assertFreeSpace } from './free-space';

const URL_BATCH_DELAY_MS = 10;

export interface SourcedFile {
  source: MediaSource;
  file: MediaFile;
}

/** Native image and PDF views choose a decoder by file extension. */
const FILE_EXTENSIONS: Record<string, string> = {
  'application/json': '.json',
  'application/pdf': '.pdf',
  'image/webp': '.webp',
};

export function getFileName({ sha256, contentType }: MediaFile): string {
  return sha256 + (FILE_EXTENSIONS[contentType] ?? '');
}

function groupBySource(files: readonly SourcedFile[]): MediaRequest[] {
  const requests = new Map<string, MediaRequest>();
  for (const { source, file } of files) {
    const key = JSON.stringify(source);
    const request = requests.get(key) ?? { source, hashes: [] };
    request.hashes.push(file.sha256);
    requests.set(key, request);
  }
  return [...requests.values()];
}

function createMissingUrlError({ sha256 }: MediaFile): AppError {
  return new AppError('not-found', `no URL for sha256 ${sha256}`);
}

/** Fetches media files. A file appears at its path only when it is complete and verified. */
export class MediaFetcher {
  private readonly urlLoader = new DataLoader<SourcedFile, string>(
    (files) => this.signUrls(files),
    {
      cache: false,
      maxBatchSize: LIMITS.mediaUrlsPerRequest,
      batchScheduleFn: (dispatch) => setTimeout(dispatch, URL_BATCH_DELAY_MS),
    },
  );

  constructor(private readonly context: UserContext) {}

  /** Calls made together share one request. */
  getUrl(sourcedFile: SourcedFile): Promise<string> {
    return this.urlLoader.load(sourcedFile);
  }

  /** Sends one request at once, without the delay in which `getUrl` collects calls. */
  async getUrls(
    source: MediaSource,
    files: MediaFile[],
  ): Promise<{ file: MediaFile; url: string }[]> {
    const urls = await this.requestUrls(files.map((file) => ({ source, file })));
    return files.map((file) => {
      const url = urls[file.sha256];
      if (!url) throw createMissingUrlError(file);
      return { file, url };
    });
  }

  /** Asks for a new URL once if `url` has expired. */
  async fetchFile(
    sourcedFile: SourcedFile,
    url: string,
    path: string,
    options: TransferOptions,
  ): Promise<void> {
    try {
      await this.downloadVerified(sourcedFile.file, url, path, options);
    } catch (error) {
      if (getErrorCode(error) !== 'media-url-expired') throw error;
      await this.downloadVerified(sourcedFile.file, await this.getUrl(sourcedFile), path, options);
    }
  }

  /** Resolves to the path of a copy that the caller deletes, or else `deletePartialFiles` does. */
  async fetchTemporaryFile(sourcedFile: SourcedFile, options: TransferOptions): Promise<string> {
    await assertFreeSpace(this.context.services.files, sourcedFile.file.sizeBytes);
    const name = `${this.context.services.ids.createId()}-${getFileName(sourcedFile.file)}`;
    const path = this.context.getPath(`partial/${name}`);
    await this.fetchFile(sourcedFile, await this.getUrl(sourcedFile), path, options);
    return path;
  }

  /** Deletes what an earlier run of the app left half-downloaded. */
  deletePartialFiles(): Promise<void> {
    return this.context.services.files.delete(this.context.getPath('partial'));
  }

  private async downloadVerified(
    file: MediaFile,
    url: string,
    path: string,
    options: TransferOptions,
  ): Promise<void> {
    const { files, ids } = this.context.services;
    const partialPath = this.context.getPath(`partial/${ids.createId()}`);
    try {
      await runTransfer((transfer) => files.download(url, partialPath, transfer), options);
      const sha256 = await files.calculateSha256(partialPath);
      if (sha256 !== file.sha256) {
        throw new AppError('download-corrupt', `sha256 is ${sha256}; expected ${file.sha256}`);
      }
      await files.move(partialPath, path);
    } catch (error) {
      await files.delete(partialPath);
      throw error;
    }
  }

  private async signUrls(files: readonly SourcedFile[]): Promise<(string | AppError)[]> {
    const urls = await this.requestUrls(files);
    return files.map(({ file }) => urls[file.sha256] ?? createMissingUrlError(file));
  }

  private async requestUrls(files: readonly SourcedFile[]): Promise<Record<string, string>> {
    const requests = groupBySource(files);
    return (await this.context.backend.call('getMediaUrls', { requests })).urls;
  }
}
