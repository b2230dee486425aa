import {
  type CallableInput,
  type ErrorCode,
  getMessagePreview,
  type Message,
} from '@deckroam/domain';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { StoredMap } from '@/lib/storage/stored-map';
import type { QueueItem } from '@/lib/sync/queue-item';
import { sortQueueItems, type WriteQueue } from '@/lib/sync/write-queue';
import type { UserContext } from '@/lib/user-context';

export interface ChatMessage extends Message {
  status: 'queued' | 'sent' | 'failed';
  /** The cause of the last unsuccessful attempt. */
  errorCode: ErrorCode | null;
}

export function toSentMessage(message: Message): ChatMessage {
  return { ...message, state: 'sent', status: 'sent', errorCode: null };
}

function listQueuedMessages(items: QueueItem[]): ChatMessage[] {
  return sortQueueItems(items).flatMap(({ operation, status, errorCode }) =>
    operation.type === 'message'
      ? { ...operation.record, status: status === 'failed' ? 'failed' : 'queued', errorCode }
      : [],
  );
}

/**
 * The user's messages that no thread's history holds yet. Each is in memory, then in the write
 * queue, then in `unnumbered`, and enters each stage before it leaves the previous one.
 */
export class Outbox {
  /** Every stage, oldest first. */
  readonly store = createStore<ChatMessage[]>(() => []);
  /** On the server, but not yet read back with a `sequence`. */
  readonly unnumbered: StoredMap<Message>;
  private readonly unsaved = new Map<string, ChatMessage>();

  constructor(
    private readonly context: UserContext,
    private readonly queue: WriteQueue,
  ) {
    const { services, getPath } = context;
    this.unnumbered = new StoredMap(services.keyValueStore, getPath('chat/unnumbered/'));
    this.unnumbered.store.subscribe(() => this.updateStore());
    queue.items.store.subscribe(({ changes }) => {
      const items = changes.map(({ value, previousValue }) => value ?? previousValue);
      if (items.some((item) => item?.operation.type === 'message')) this.updateStore();
    });
  }

  listMessages(conversationId: string): ChatMessage[] {
    return this.store.getState().filter((message) => message.conversationId === conversationId);
  }

  /** Lists the message synchronously, and resolves once it is durable. */
  async add(
    message: Omit<Message, 'sentAt'>,
    ensureInput: CallableInput<'ensureConversation'> | null,
  ): Promise<void> {
    const currentTime = this.context.services.clock.getTime();
    // Strictly increasing, so that it orders the stages even when the clock moves back.
    const sentAt = Math.max(currentTime, (this.store.getState().at(-1)?.sentAt ?? 0) + 1);
    const record = { ...message, sentAt };
    this.unsaved.set(record.id, { ...record, status: 'queued', errorCode: null });
    this.updateStore();
    try {
      await this.queue.add({
        id: record.id,
        title: `Message: ${getMessagePreview(record)}`,
        operation: { type: 'message', record, ensureInput },
      });
    } finally {
      this.unsaved.delete(record.id);
      this.updateStore();
    }
  }

  private updateStore(): void {
    const stages = [
      ...this.unsaved.values(),
      ...listQueuedMessages(this.queue.items.listValues()),
      ...this.unnumbered.listValues().map(toSentMessage),
    ];
    const messages = [...new Map(stages.map((message) => [message.id, message])).values()];
    messages.sort((first, second) => first.sentAt - second.sentAt);
    // A message that only moves to its next stage causes no notification.
    this.store.setState(replaceEqualDeep(this.store.getState(), messages), true);
  }
}
