import { assertFileSize, type CallableInput, getErrorCode } from '@deckroam/domain';
import { createStore } from 'zustand/vanilla';

import { coalesceRuns } from '@/lib/async/coalesce-runs';
import { logFailure } from '@/lib/async/log-failure';
import { isOutage } from '@/lib/backend/user-backend';
import type { Catalogue } from '@/lib/content/catalogue';
import { StoredMap } from '@/lib/storage/stored-map';
import type { WriteQueue } from '@/lib/sync/write-queue';
import type { UserContext } from '@/lib/user-context';
import type { PickedFile } from '@/services/device';

import { sendUpload } from './send-upload';
import type { UploadJob } from './upload-job';

export interface UploadRequest {
  file: PickedFile;
  title: string;
  folder: string;
  /** The existing document that the file is for. Omit it to create a document. */
  documentId?: string;
}

/** Sends picked files one at a time. A job and its file survive a restart of the app. */
export class UploadManager {
  /** By document id. */
  readonly jobs: StoredMap<UploadJob>;
  /** The fraction sent, by document id, for the running job. */
  readonly progress = createStore<Record<string, number>>(() => ({}));
  private readonly runJobs = coalesceRuns(() => this.runWaitingJobs().catch(logFailure));
  private activeUpload: { uploadId: string; controller: AbortController } | null = null;

  constructor(
    private readonly context: UserContext,
    private readonly catalogue: Catalogue,
    private readonly queue: WriteQueue,
  ) {
    this.jobs = new StoredMap(context.services.keyValueStore, context.getPath('uploads/'));
    context.signal.addEventListener('abort', () => this.activeUpload?.controller.abort());
  }

  /** Resolves to the document's id once the job is durable; the transfer continues afterwards. */
  async start({ file, title, folder, documentId }: UploadRequest): Promise<string> {
    assertFileSize(file.sizeBytes);
    const { files, ids, clock } = this.context.services;
    const job: UploadJob = {
      uploadId: ids.createId(),
      documentId: documentId ?? this.context.createRecordId(),
      title,
      folder,
      fileName: file.name,
      sizeBytes: file.sizeBytes,
      createdAt: clock.getTime(),
      errorCode: null,
    };
    await files.importFile(file.uri, this.getFilePath(job));
    const previousJob = this.jobs.get(job.documentId);
    await this.jobs.set(job.documentId, job);
    if (previousJob) await this.abortJob(previousJob);
    void this.runJobs();
    return job.documentId;
  }

  /** Repeats whichever step failed: the transfer, or the conversion. */
  async retry(documentId: string): Promise<void> {
    if (this.jobs.get(documentId)) {
      await this.jobs.update(documentId, (job) => job && { ...job, errorCode: null });
      return void this.runJobs();
    }
    const upload = this.findDocument(documentId)?.upload;
    if (!upload) return;
    const input = { documentId, uploadId: upload.id };
    const { document } = await this.context.backend.call('completeUpload', input);
    await this.catalogue.saveDocument(document);
  }

  /** Works offline: the server's part of the cancellation is queued. */
  async cancel(documentId: string): Promise<void> {
    const job = this.jobs.get(documentId);
    const document = this.findDocument(documentId);
    // The two differ until the server learns of a job that supersedes an earlier upload.
    const uploadIds = new Set([job?.uploadId, document?.upload?.id]);

    if (job) await this.abortJob(job);
    for (const uploadId of uploadIds) {
      if (uploadId === undefined) continue;
      await this.queueCancellation({ documentId, uploadId }, job?.title ?? document?.title);
    }
    if (document?.content) await this.catalogue.discardUpload(documentId);
    else await this.catalogue.deleteDocument(documentId);
  }

  /** Continues the jobs that an outage or a restart interrupted. */
  async resume(): Promise<void> {
    for (const job of this.jobs.listValues()) {
      if (isOutage(job.errorCode)) await this.retry(job.documentId);
    }
    await this.runJobs();
  }

  /** Deletes every job and file from the phone. The workspace must be closed. */
  async deleteAll(): Promise<void> {
    await this.jobs.clear();
    await this.context.services.files.delete(this.context.getPath('uploads'));
  }

  private async runWaitingJobs(): Promise<void> {
    const jobs = this.jobs.listValues().sort((first, second) => first.createdAt - second.createdAt);
    for (const { documentId } of jobs) {
      const job = this.jobs.get(documentId);
      if (job?.errorCode === null && !this.context.signal.aborted) await this.runJob(job);
    }
  }

  private async runJob(job: UploadJob): Promise<void> {
    const { documentId, uploadId } = job;
    const controller = new AbortController();
    this.activeUpload = { uploadId, controller };
    try {
      const document = await sendUpload(this.context, job, this.getFilePath(job), {
        signal: controller.signal,
        onProgress: (sentBytes) =>
          this.progress.setState({ [documentId]: sentBytes / job.sizeBytes }),
      });
      if (controller.signal.aborted) return;
      await this.catalogue.saveDocument(document);
      await this.deleteJob(job);
    } catch (error) {
      if (this.context.signal.aborted) return;
      // The first cancellation can have reached the server before `beginUpload` did.
      if (controller.signal.aborted)
        await this.queueCancellation({ documentId, uploadId }, job.title);
      else await this.replaceJob(job, { ...job, errorCode: getErrorCode(error) });
    } finally {
      this.activeUpload = null;
      this.progress.setState({}, true);
    }
  }

  private queueCancellation(input: CallableInput<'cancelUpload'>, title?: string): Promise<void> {
    return this.queue.add({
      id: input.uploadId,
      title: `Cancel the upload of ${title}`,
      operation: { type: 'call', name: 'cancelUpload', input },
    });
  }

  private async abortJob(job: UploadJob): Promise<void> {
    await this.deleteJob(job);
    if (this.activeUpload?.uploadId === job.uploadId) this.activeUpload.controller.abort();
  }

  private async deleteJob(job: UploadJob): Promise<void> {
    await this.replaceJob(job, undefined);
    await this.context.services.files.delete(this.getFilePath(job));
  }

  /** Has no effect once a newer job for the same document has replaced `job`. */
  private replaceJob(job: UploadJob, replacement: UploadJob | undefined): Promise<void> {
    return this.jobs.update(job.documentId, (current) =>
      current?.uploadId === job.uploadId ? replacement : current,
    );
  }

  private findDocument(documentId: string) {
    return this.catalogue.state.get().documents.find(({ id }) => id === documentId);
  }

  private getFilePath(job: UploadJob): string {
    return this.context.getPath(`uploads/${job.uploadId}`);
  }
}
