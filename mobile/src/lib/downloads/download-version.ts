import { listManifestFiles, type MediaFile, sumFileSizes } from '@deckroam/domain';
import pLimit from 'p-limit';

import type { ContentVersion } from '@/lib/content/content-item';
import type { FileStore } from '@/services/file-store';

import { assertFreeSpace } from './free-space';
import type { MediaDirectory } from './media-directory';
import { getFileName, type MediaFetcher } from './media-fetcher';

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
  const presentNames = await directory.listNames();
  const isMissing = (file: MediaFile) => !presentNames.has(getFileName(file));

  await downloadFiles({ ...job, onProgress: () => {} }, [content.manifest].filter(isMissing));
  const manifest = await directory.readManifest(content.manifest);
  await downloadFiles(job, listManifestFiles(manifest).filter(isMissing));
}

async function downloadFiles(job: DownloadJob, missingFiles: MediaFile[]): Promise<void> {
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
  const transfers = await Promise.all(
    batch.map(async (file) => ({ file, url: await fetcher.getUrl({ source, file }) })),
  );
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
