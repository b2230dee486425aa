import {
  AppError,
  type CallableInput,
  type Conversation,
  createEmptyConversation,
  getDirectConversationId,
  LIMITS,
  type Message,
  type User,
} from '@deckroam/domain';

import { logFailure } from '@/lib/async/log-failure';
import type { SessionRecorder } from '@/lib/sessions/session-recorder';
import type { WriteQueue } from '@/lib/sync/write-queue';
import type { UserContext } from '@/lib/user-context';

import { ConversationList } from './conversation-list';
import { MessageDrafts } from './message-drafts';
import { Outbox } from './outbox';
import { ReadMarkers } from './read-markers';
import { ThreadCache } from './thread-cache';

/** One user's conversations and messages on this phone. */
export class Chat {
  readonly conversations: ConversationList;
  readonly markers: ReadMarkers;
  readonly drafts: MessageDrafts;
  readonly outbox: Outbox;
  readonly threads: ThreadCache;

  constructor(
    private readonly context: UserContext,
    private readonly queue: WriteQueue,
  ) {
    this.outbox = new Outbox(context, queue);
    this.markers = new ReadMarkers(context, queue);
    this.drafts = new MessageDrafts(context);
    this.conversations = new ConversationList(context, {
      hasUnsentMessages: (id) =>
        this.outbox.listMessages(id).some(({ status }) => status !== 'sent'),
      onSnapshot: async () => {
        this.threads.requestUpdate();
        if (!this.conversations.state.get().hasMore) await this.deleteUnlistedData();
      },
    });
    this.threads = new ThreadCache(context, this.conversations, this.outbox);
  }

  /** The write queue must be loaded first. */
  async load(): Promise<void> {
    const isQueued = (id: string) => this.queue.items.get(id) !== undefined;
    await Promise.all([
      // The next snapshot replaces an unreadable list.
      this.conversations.state.load().catch(logFailure),
      this.markers.state.load(),
      this.outbox.unnumbered.load(),
      this.drafts.load(isQueued),
    ]);
    const isInUse = (id: string) =>
      isQueued(id) ||
      this.drafts.store.getState().has(id) ||
      this.outbox.listMessages(id).length > 0;
    await this.conversations.retainLocal(isInUse).catch(logFailure);
  }

  /** Keeps the list and its unread counts live, except while a meeting is on the screen. */
  start(recorder: SessionRecorder): void {
    let stopFunctions: (() => void)[] = [];
    const updateListeners = () => {
      if (recorder.isOpen) {
        for (const stop of stopFunctions.splice(0)) stop();
      } else if (stopFunctions.length === 0) {
        stopFunctions = [this.conversations.watcher.watch(), this.markers.watcher.watch()];
      }
    };
    recorder.screens.subscribe(updateListeners);
    updateListeners();
  }

  /** Returns the conversation's id. The server creates it with its first message. */
  openDirect(userId: string): string {
    const id = getDirectConversationId(this.getUser().id, userId);
    this.addConversation({ id, title: '', memberIds: [userId] }, { kind: 'direct', userId }).catch(
      logFailure,
    );
    return id;
  }

  /** Returns the group's id, and queues its creation. Its first message repeats that request. */
  createGroup(title: string, memberIds: string[]): string {
    const id = this.context.createRecordId();
    const input = { kind: 'group' as const, conversationId: id, title: title.trim(), memberIds };
    this.addConversation({ id, title: input.title, memberIds }, input).catch(logFailure);
    this.queue
      .add({
        id,
        title: input.title ? `New group: ${input.title}` : 'New group',
        operation: { type: 'call', name: 'ensureConversation', input },
      })
      .catch(logFailure);
    return id;
  }

  /**
   * Moves the conversation's draft to its thread synchronously, and resolves once the message is
   * durable. On rejection the draft is back in the composer. A blank draft sends nothing.
   */
  sendMessage(conversationId: string): Promise<void> {
    return this.drafts.submit(conversationId, async ({ messageId, attachments, ...draft }) => {
      const text = draft.text.trim();
      if (text.length > LIMITS.textLength || attachments.length > LIMITS.attachmentCount) {
        throw new AppError(
          'invalid-input',
          `text length ${text.length} or attachment count ${attachments.length} exceeds its limit`,
        );
      }
      const { id: senderId, orgId } = this.getUser();
      await this.outbox.add(
        {
          id: messageId,
          orgId,
          conversationId,
          senderId,
          text,
          attachmentIds: attachments.map(({ id }) => id),
          attachments,
          sequence: null,
          state: 'queued',
        },
        this.conversations.getLocal(conversationId)?.ensureInput ?? null,
      );
    });
  }

  /** Retries every refused message of the message's conversation, so that they stay in order. */
  async retryMessage(messageId: string): Promise<void> {
    const message = this.outbox.store.getState().find(({ id }) => id === messageId);
    if (!message) return;
    for (const { id, status } of this.outbox.listMessages(message.conversationId)) {
      if (status === 'failed' || id === messageId) await this.queue.retry(id);
    }
  }

  discardMessage(messageId: string): Promise<void> {
    return this.queue.discard(messageId);
  }

  /** Keeps a message in its thread from the moment that it leaves the write queue. */
  async addSentMessage(message: Message): Promise<void> {
    await this.drafts.deleteSentDraft(message.conversationId, message.id);
    await this.outbox.unnumbered.set(message.id, message);
    this.threads.requestUpdate();
  }

  /** Deletes everything but the write queue's items. */
  async clear(): Promise<void> {
    await this.conversations.clear();
    await this.markers.clear();
    await this.deleteUnlistedData();
    await this.threads.deleteUnlistedThreads();
  }

  private async deleteUnlistedData(): Promise<void> {
    const { conversations, outbox } = this;
    await this.drafts.retain((id) =>
      Boolean(conversations.getSynced(id) ?? conversations.getLocal(id)),
    );
    for (const { id, conversationId } of outbox.unnumbered.listValues()) {
      const isListed =
        conversations.getSynced(conversationId) ??
        conversations.getLocal(conversationId)?.ensureInput;
      if (!isListed) await outbox.unnumbered.delete(id);
    }
  }

  private addConversation(
    fields: Pick<Conversation, 'id' | 'title' | 'memberIds'>,
    ensureInput: CallableInput<'ensureConversation'>,
  ): Promise<void> {
    const user = this.getUser();
    const conversation = createEmptyConversation(
      {
        teamId: null,
        ...fields,
        orgId: user.orgId,
        kind: ensureInput.kind,
        memberIds: [...new Set([user.id, ...fields.memberIds])],
      },
      this.context.services.clock.getTime(),
    );
    return this.conversations.addLocal({ conversation, ensureInput });
  }

  private getUser(): User {
    return this.context.profile.getState().user;
  }
}
