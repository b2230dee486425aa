import { type Conversation, getErrorCode, type Message } from '@deckroam/domain';

import { coalesceRuns } from '@/lib/async/coalesce-runs';
import { logFailure } from '@/lib/async/log-failure';
import { isOutage } from '@/lib/backend/user-backend';
import type { UserContext } from '@/lib/user-context';

import { CONVERSATION_PAGE_SIZE, type ConversationList } from './conversation-list';
import type { Outbox } from './outbox';
import { Thread } from './thread';

/** After this time, a sent message that the history lacks is read by id. */
export const NUMBERING_TIMEOUT_MS = 60_000;

/** Keeps the newest page of each recent conversation on the phone, and of no unlisted one. */
export class ThreadCache {
  private readonly threads = new Map<string, Thread>();
  private readonly directory: string;
  private readonly runUpdate = coalesceRuns(() => this.update());

  constructor(
    private readonly context: UserContext,
    private readonly conversations: ConversationList,
    private readonly outbox: Outbox,
  ) {
    this.directory = context.getPath('chat/threads');
  }

  getThread(conversationId: string): Thread {
    const thread =
      this.threads.get(conversationId) ??
      new Thread(this.context, conversationId, `${this.directory}/${conversationId}`, () =>
        this.requestUpdate(),
      );
    this.threads.set(conversationId, thread);
    return thread;
  }

  /** The next snapshot or sync pass repeats an update that fails. */
  requestUpdate(): void {
    this.runUpdate().catch(logFailure);
  }

  async deleteUnlistedThreads(): Promise<void> {
    const { files, keyValueStore } = this.context.services;
    for (const id of await files.listNames(this.directory)) {
      if (this.conversations.getSynced(id)) continue;
      this.threads.delete(id);
      await keyValueStore.removeItem(`${this.directory}/${id}`);
      await files.delete(`${this.directory}/${id}`);
    }
  }

  private async update(): Promise<void> {
    await this.deleteUnlistedThreads();
    for (const conversation of this.conversations.listSynced().slice(0, CONVERSATION_PAGE_SIZE)) {
      if (!this.conversations.watcher.isWatched || this.context.signal.aborted) return;
      await this.updateThread(conversation).catch((error: unknown) => {
        if (isOutage(getErrorCode(error))) throw error;
        logFailure(error);
      });
    }
  }

  private async updateThread({ id, messageCount }: Conversation): Promise<void> {
    const thread = this.getThread(id);
    if (!thread.watcher.isWatched) await thread.fetchNewMessages(messageCount);
    for (const message of this.outbox.unnumbered.listValues()) {
      if (message.conversationId !== id) continue;
      const sequence = await this.findSequence(thread, message);
      // Until the conversation counts the message, its row takes the preview from the outbox.
      if (sequence !== null && sequence <= Math.min(thread.savedSequence, messageCount)) {
        await this.outbox.unnumbered.delete(message.id);
      }
    }
  }

  /** More than a page of newer messages can have kept `message` out of the history. */
  private async findSequence(thread: Thread, message: Message): Promise<number | null> {
    const { backend, services } = this.context;
    const numbered = thread.store.getState().history.find(({ id }) => id === message.id);
    if (numbered) return numbered.sequence;
    if (Math.abs(services.clock.getTime() - message.sentAt) < NUMBERING_TIMEOUT_MS) return null;
    return (await backend.getRecord('messages', message.id))?.sequence ?? null;
  }
}
