import { listManifestFiles, type MediaFile, sumFileSizes } from '@deckroam/domain';
import pLimit from 'p-limit';

import type { ContentVersion } from '@/lib/content/content-item';
import type { FileStore } from '@/services/file-store';

import { assertFreeSpace } from './free-space';
import type { MediaDirectory } from './media-directory';
import type { MediaFetcher } from './media-fetcher';

const CONCURRENT_TRANSFER_COUNT = 6;

/** URLs are signed for this many files at a time, so that few expire on a slow connection. */
const URL_BATCH_SIZE = 100;

export interface DownloadJob {
  content: ContentVersion;
  files: FileStore;
  directory: MediaDirectory;
  fetcher: MediaFetcher;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Downloads the files of `job.content` that the directory lacks. Verified files stay on failure. */
export async function downloadVersion(job: DownloadJob): Promise<void> {
  const { content, directory } = job;
  await downloadMissingFiles({ ...job, onProgress: () => {} }, [content.manifest]);
  const manifest = await directory.readManifest(content.manifest);
  await downloadMissingFiles(job, listManifestFiles(manifest));
}

async function downloadMissingFiles(job: DownloadJob, files: MediaFile[]): Promise<void> {
  const missingFiles = await job.directory.findMissingFiles(files);
  if (missingFiles.length === 0) return;
  const totalBytes = sumFileSizes(missingFiles);
  await assertFreeSpace(job.files, totalBytes);

  let receivedBytes = 0;
  const addProgress = (byteCount: number) => {
    receivedBytes += byteCount;
    job.onProgress(receivedBytes / totalBytes);
  };
  for (let offset = 0; offset < missingFiles.length; offset += URL_BATCH_SIZE) {
    await downloadBatch(job, missingFiles.slice(offset, offset + URL_BATCH_SIZE), addProgress);
  }
}

/** Starts no transfer after a failure, and rejects only when the running ones have ended. */
async function downloadBatch(
  { content: { source }, directory, fetcher, signal }: DownloadJob,
  batch: MediaFile[],
  addProgress: (byteCount: number) => void,
): Promise<void> {
  const transfers = await fetcher.getUrls(source, batch);
  const errors: unknown[] = [];
  await pLimit(CONCURRENT_TRANSFER_COUNT).map(transfers, async ({ file, url }) => {
    if (errors.length > 0) return;
    let reportedBytes = 0;
    const onProgress = (transferredBytes: number) => {
      addProgress(transferredBytes - reportedBytes);
      reportedBytes = transferredBytes;
    };
    try {
      await fetcher.fetchFile({ source, file }, url, directory.getPath(file), {
        signal,
        onProgress,
      });
      onProgress(file.sizeBytes);
    } catch (error) {
      errors.push(error);
    }
  });
  if (errors.length > 0) throw errors[0];
}
