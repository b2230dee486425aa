import type { ErrorCode } from '@deckroam/domain';

import type { ContentVersion } from '@/lib/content/content-item';

/** A version whose files are all on the phone. */
export interface InstalledVersion extends ContentVersion {
  /** The manifest's path, relative to the app's files. */
  localPath: string;
  downloadedAt: number;
  /** A check found a file missing. The version is downloaded again. */
  isDamaged: boolean;
}

export type WaitingState = 'queued' | 'waiting-for-connection' | 'waiting-for-wifi';

/** The state of a download that has not finished. */
export type DownloadActivity =
  | { state: WaitingState }
  | { state: 'downloading'; progress: number }
  | { state: 'failed'; errorCode: ErrorCode; missingBytes: number | null };

/** An upper bound: versions that share a file store it once. */
export function sumDownloadSizes(versions: InstalledVersion[]): number {
  return versions.reduce((total, { downloadSizeBytes }) => total + downloadSizeBytes, 0);
}
