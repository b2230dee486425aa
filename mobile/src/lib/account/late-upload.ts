import { type ErrorCode, getErrorCode } from '@deckroam/domain';
import { createStore } from 'zustand/vanilla';

import { logFailure } from '@/lib/async/log-failure';
import { throwIfCancelled } from '@/lib/async/run-transfer';
import { isOutage } from '@/lib/backend/user-backend';
import type { QueueItem, WriteOperation } from '@/lib/sync/queue-item';
import { SyncScheduler } from '@/lib/sync/sync-scheduler';
import { sortQueueItems } from '@/lib/sync/write-queue';
import { createUserContext, type UserContext } from '@/lib/user-context';
import type { Workspace } from '@/lib/workspace';

/** The failures, besides an outage, that are not the server's refusal. */
const RETRYABLE_ERROR_CODES: ErrorCode[] = ['internal', 'token-missing', 'cancelled'];

/** Numbers of meetings, and of the emails and messages that were withheld. */
export interface LateUploadProgress {
  pendingCount: number;
  uploadedCount: number;
  refusedCount: number;
  withheldCount: number;
}

function isCreateOf(collection: string, operation: WriteOperation): boolean {
  return operation.type === 'create' && operation.collection === collection;
}

function createUploadInput(operation: WriteOperation) {
  if (operation.type !== 'create') return null;
  if (operation.collection === 'sessions') {
    const session = { ...operation.record, syncState: 'synced' as const };
    return { sessions: [session], personalisations: [] };
  }
  if (operation.collection !== 'personalisations') return null;
  return { sessions: [], personalisations: [operation.record] };
}

/** Uploads a deactivated user's queued meetings, and clears the content of their closed workspace. */
export class LateUpload {
  readonly progress = createStore<LateUploadProgress>(() => ({
    pendingCount: 0,
    uploadedCount: 0,
    refusedCount: 0,
    withheldCount: 0,
  }));
  private readonly controller = new AbortController();
  private readonly context: UserContext;
  private readonly refusedItemIds = new Set<string>();

  constructor(
    private readonly workspace: Workspace,
    /** Called once the content is deleted and each meeting is accepted or refused. */
    private readonly onSettled: () => Promise<void>,
  ) {
    const { services, profile } = workspace.context;
    this.context = createUserContext(services, profile.getState(), this.controller.signal);
  }

  start(): void {
    new SyncScheduler(this.context, { runPass: () => this.runPass(), onFailure: () => {} }).start();
  }

  stop(): void {
    this.controller.abort();
  }

  private async runPass(): Promise<boolean> {
    const { recorder } = this.workspace;
    // An interrupted meeting can no longer be resumed, so it ends as it was last saved.
    if (recorder.session.get()) await recorder.finish().catch(logFailure);
    await this.failQueuedMessages().catch(logFailure);
    // The content is deleted at once, however long the upload takes.
    const results = await Promise.allSettled([this.uploadItems(), this.workspace.deleteContent()]);
    for (const result of results) if (result.status === 'rejected') throw result.reason;
    if (recorder.session.get()) return false;

    throwIfCancelled(this.controller.signal);
    this.stop();
    await this.onSettled();
    return true;
  }

  /** Marks emails and messages as failed, so that a reactivation does not send them unasked. */
  private async failQueuedMessages(): Promise<void> {
    const { items } = this.workspace.queue;
    const messages = items
      .listValues()
      .filter(
        ({ operation }) => operation.type === 'message' || isCreateOf('emailSends', operation),
      );
    this.progress.setState({ withheldCount: messages.length });
    for (const item of messages) {
      await items.set(item.id, { ...item, status: 'failed', errorCode: 'account-deactivated' });
    }
  }

  /** Sends one record in each request, so that a refusal affects no other. */
  private async uploadItems(): Promise<void> {
    const items = sortQueueItems(this.workspace.queue.items.listValues()).filter(
      ({ id }) => !this.refusedItemIds.has(id),
    );
    const meetings = items.filter(({ operation }) => isCreateOf('sessions', operation));
    this.progress.setState({ pendingCount: meetings.length });
    for (const item of items) {
      const isAccepted = await this.uploadItem(item);
      if (!isCreateOf('sessions', item.operation)) continue;
      const countName = isAccepted ? 'uploadedCount' : 'refusedCount';
      this.progress.setState((progress) => ({
        pendingCount: progress.pendingCount - 1,
        [countName]: progress[countName] + 1,
      }));
    }
  }

  /** A refused item stays in the queue, and is sent if the user is reactivated. */
  private async uploadItem({ id, operation }: QueueItem): Promise<boolean> {
    const input = createUploadInput(operation);
    if (!input) return false;
    try {
      await this.context.backend.call('uploadLateSessions', input);
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (isOutage(errorCode) || RETRYABLE_ERROR_CODES.includes(errorCode)) throw error;
      this.refusedItemIds.add(id);
      return false;
    }
    await this.workspace.queue.discard(id);
    return true;
  }
}
