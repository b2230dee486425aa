import { type ErrorCode, getErrorCode } from '@deckroam/domain';

import { coalesceRuns } from '@/lib/async/coalesce-runs';
import { logFailure } from '@/lib/async/log-failure';
import { isOutage } from '@/lib/backend/user-backend';
import { StoredMap } from '@/lib/storage/stored-map';
import type { UserContext } from '@/lib/user-context';

import {
  isChatOperation,
  type QueueEntry,
  type QueueItem,
  type WriteOperation,
} from './queue-item';
import { sendOperation } from './send-operation';

/** These causes concern the account, so no other item can succeed either. */
const ACCOUNT_ERROR_CODES: ErrorCode[] = [
  'unauthenticated',
  'token-missing',
  'account-deactivated',
  'account-deleted',
  'cancelled',
];

export interface WriteQueueListener {
  /** An item became pending. */
  onPending(operation: WriteOperation): void;
  /** The server holds the write. Awaited before the item leaves the queue. */
  onSent(operation: WriteOperation): Promise<void>;
}

export function sortQueueItems(items: Iterable<QueueItem>): QueueItem[] {
  return [...items].sort((first, second) => first.sequence - second.sequence);
}

/** True when the server cannot hold the email: it was never sent there, or was refused. */
export function canCancelEmail(item: QueueItem): boolean {
  return item.status === 'failed' || !item.isAttempted;
}

/** The durable list of writes that the server has not confirmed. */
export class WriteQueue {
  readonly items: StoredMap<QueueItem>;
  /** Like `flush`, for chat's items only. It can run during `flush`, and never overlaps itself. */
  readonly flushChat = coalesceRuns(() => this.sendItems(isChatOperation));
  private lastSequence = 0;

  constructor(
    private readonly context: UserContext,
    private readonly listener: WriteQueueListener,
  ) {
    this.items = new StoredMap(context.services.keyValueStore, context.getPath('queue/'));
  }

  async load(): Promise<void> {
    await this.items.load();
    this.lastSequence = sortQueueItems(this.items.listValues()).at(-1)?.sequence ?? 0;
  }

  /** Resolves once the entry is durable. */
  async add(entry: QueueEntry): Promise<void> {
    await this.items.set(entry.id, {
      ...entry,
      sequence: ++this.lastSequence,
      queuedAt: this.context.services.clock.getTime(),
      status: 'pending',
      errorCode: null,
    });
    this.listener.onPending(entry.operation);
  }

  async retry(id: string): Promise<void> {
    await this.items.update(id, (item) => item && { ...item, status: 'pending', errorCode: null });
    const item = this.items.get(id);
    if (item) this.listener.onPending(item.operation);
  }

  discard(id: string): Promise<void> {
    return this.items.delete(id);
  }

  /** Resolves to false, and changes nothing, when the server may already hold the email. */
  async cancelEmail(id: string): Promise<boolean> {
    let isCancelled = false;
    await this.items.update(id, (item) => {
      isCancelled = item !== undefined && canCancelEmail(item);
      return isCancelled ? undefined : item;
    });
    return isCancelled;
  }

  hasPendingItems(): boolean {
    return this.items.listValues().some((item) => this.isSendable(item));
  }

  /**
   * Sends chat's items and the others concurrently, each one by one until an outage or account
   * error, with which it rejects.
   */
  async flush(): Promise<void> {
    const runs = [this.sendItems((operation) => !isChatOperation(operation)), this.flushChat()];
    // Both settle first, so that the next flush cannot overlap a run that is still sending.
    await Promise.allSettled(runs);
    await Promise.all(runs);
  }

  private async sendItems(isIncluded: (operation: WriteOperation) => boolean): Promise<void> {
    for (const { id } of sortQueueItems(this.items.listValues())) {
      const item = this.items.get(id);
      if (!item || !isIncluded(item.operation) || !this.isSendable(item)) continue;
      const attemptedItem = await this.recordAttempt(item).catch(logFailure);
      if (attemptedItem) await this.sendItem(attemptedItem);
    }
  }

  /** Resolves to the item to send, or to undefined when it was cancelled first. */
  private async recordAttempt(item: QueueItem): Promise<QueueItem | undefined> {
    const { operation } = item;
    const isRevocable =
      operation.type === 'create' &&
      ['emailSends', 'crmLogRequests'].includes(operation.collection);
    if (!isRevocable || item.isAttempted) return item;
    await this.replaceUnchangedItem(item, { ...item, isAttempted: true });
    return this.items.get(item.id);
  }

  private isSendable(item: QueueItem): boolean {
    const isBlocked = item.dependsOn !== undefined && this.items.get(item.dependsOn) !== undefined;
    return item.status === 'pending' && !isBlocked && !this.followsPendingMessage(item);
  }

  private followsPendingMessage({ operation, sequence }: QueueItem): boolean {
    if (operation.type !== 'message') return false;
    return this.items
      .listValues()
      .some(
        (other) =>
          other.status === 'pending' &&
          other.sequence < sequence &&
          other.operation.type === 'message' &&
          other.operation.record.conversationId === operation.record.conversationId,
      );
  }

  private async sendItem(item: QueueItem): Promise<void> {
    try {
      await sendOperation(this.context.backend, item.operation);
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (isOutage(errorCode) || ACCOUNT_ERROR_CODES.includes(errorCode)) throw error;
      const status = errorCode === 'internal' ? 'pending' : 'failed';
      return this.replaceUnchangedItem(item, { ...item, status, errorCode });
    }
    // A storage failure leaves this item pending, and must not stop the items after it.
    await this.removeSentItem(item).catch(logFailure);
  }

  private async removeSentItem(item: QueueItem): Promise<void> {
    await this.listener.onSent(item.operation);
    await this.replaceUnchangedItem(item, undefined);
  }

  /** Leaves an item alone when a newer write replaced it during the request. */
  private replaceUnchangedItem(item: QueueItem, replacement: QueueItem | undefined) {
    return this.items.update(item.id, (current) =>
      current?.sequence === item.sequence ? replacement : current,
    );
  }
}
