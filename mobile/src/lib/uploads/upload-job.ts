import type { ErrorCode } from '@deckroam/domain';

/** A file that this phone has not finished sending. */
export interface UploadJob {
  uploadId: string;
  documentId: string;
  title: string;
  folder: string;
  fileName: string;
  sizeBytes: number;
  createdAt: number;
  /** Why the last attempt failed. Null while the job is waiting or running. */
  errorCode: ErrorCode | null;
}
