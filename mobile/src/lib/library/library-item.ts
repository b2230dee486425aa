import type { ErrorCode } from '@deckroam/domain';

import { isOutage } from '@/lib/backend/user-backend';
import type { DocumentSummary } from '@/lib/content/catalogue-records';
import type { UploadJob } from '@/lib/uploads/upload-job';

export interface FailedState {
  status: 'failed';
  step: 'upload' | 'conversion';
  errorCode: ErrorCode;
  converterMessage: string | null;
}

export type PendingState =
  | { status: 'uploading' }
  /** The job resumes when the phone reconnects. */
  | { status: 'paused' }
  /** The server awaits a file for which this phone has no job. */
  | { status: 'uploading-elsewhere' }
  | { status: 'converting'; convertedPageCount: number; pageCount: number }
  | FailedState;

/** The document has content, whatever its own `status`. */
export interface ReadyState {
  status: 'ready';
  document: DocumentSummary;
  /** The state of a new file for the document. Only its owner has one. */
  replacement: PendingState | null;
}

export type LibraryItemState = PendingState | ReadyState;

/** A document as the Library shows it, whether or not the server has a record of it yet. */
export interface LibraryItem {
  id: string;
  title: string;
  folder: string;
  /** Null once the file is converted. */
  fileName: string | null;
  sizeBytes: number;
  ownerId: string;
  updatedAt: number;
  state: LibraryItemState;
}

interface LibrarySources {
  documents: DocumentSummary[];
  jobs: Iterable<UploadJob>;
  /** The owner of `jobs`. */
  userId: string;
  isConnected: boolean;
}

function getUploadState(document: DocumentSummary): PendingState | null {
  switch (document.status) {
    case 'uploading':
      return { status: 'uploading-elsewhere' };
    case 'converting':
      return {
        status: 'converting',
        convertedPageCount: document.upload?.convertedPageCount ?? 0,
        pageCount: document.upload?.pageCount ?? 0,
      };
    case 'failed':
      return {
        status: 'failed',
        step: 'conversion',
        errorCode: document.errorCode ?? 'conversion-failed',
        converterMessage: document.error,
      };
    case 'ready':
      return null;
  }
}

function getDocumentState(document: DocumentSummary, userId: string): LibraryItemState {
  const uploadState = getUploadState(document);
  if (uploadState && !document.content) return uploadState;
  const replacement = document.createdBy === userId ? uploadState : null;
  return { status: 'ready', document, replacement };
}

function getJobState({ errorCode }: UploadJob, isConnected: boolean): PendingState {
  if (!isConnected && (errorCode === null || isOutage(errorCode))) return { status: 'paused' };
  if (errorCode === null) return { status: 'uploading' };
  return { status: 'failed', step: 'upload', errorCode, converterMessage: null };
}

/** Lists the newest first. A job supersedes the record of a document that has no content. */
export function listLibraryItems(sources: LibrarySources): LibraryItem[] {
  const items = new Map<string, LibraryItem>();
  for (const document of sources.documents) {
    items.set(document.id, {
      id: document.id,
      title: document.title,
      folder: document.folder,
      fileName: document.upload?.fileName ?? null,
      sizeBytes: document.sizeBytes,
      ownerId: document.createdBy,
      updatedAt: document.updatedAt,
      state: getDocumentState(document, sources.userId),
    });
  }
  for (const job of sources.jobs) {
    const jobState = getJobState(job, sources.isConnected);
    const item = items.get(job.documentId);
    if (item?.state.status === 'ready') {
      item.state.replacement = jobState;
      continue;
    }
    items.set(job.documentId, {
      id: job.documentId,
      title: job.title,
      folder: job.folder,
      fileName: job.fileName,
      sizeBytes: job.sizeBytes,
      ownerId: sources.userId,
      updatedAt: job.createdAt,
      state: jobState,
    });
  }
  return [...items.values()].sort((first, second) => second.updatedAt - first.updatedAt);
}
