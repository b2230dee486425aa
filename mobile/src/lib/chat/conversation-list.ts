import {
  type CallableInput,
  type Conversation,
  createConversationsQuery,
  createEmptyConversation,
} from '@deckroam/domain';
import { createStore } from 'zustand/vanilla';

import { QueryWatcher } from '@/lib/backend/query-watcher';
import { createFileTextStorage } from '@/lib/storage/file-text-storage';
import { StoredValue } from '@/lib/storage/stored-value';
import type { UserContext } from '@/lib/user-context';

export const CONVERSATION_PAGE_SIZE = 50;

export interface LocalConversation {
  conversation: Conversation;
  /** Creates it on the server. Null when it has left the server's list, with unsent messages. */
  ensureInput: CallableInput<'ensureConversation'> | null;
}

export interface ConversationListState {
  /** Most recently active first. Null until the first snapshot on this phone. */
  synced: Conversation[] | null;
  hasMore: boolean;
  /** The conversations that `synced` lacks. */
  local: LocalConversation[];
}

const INITIAL_STATE: ConversationListState = { synced: null, hasMore: false, local: [] };

interface ConversationListListener {
  hasUnsentMessages(conversationId: string): boolean;
  onSnapshot(): Promise<void>;
}

/**
 * The user's conversations. Any of them can move to the top or be removed, so one listener covers
 * all that are loaded, and paging doubles its limit.
 */
export class ConversationList {
  readonly state: StoredValue<ConversationListState>;
  readonly paging = createStore(() => ({ isLoadingMore: false }));
  readonly watcher: QueryWatcher<'conversations'>;
  private limit = CONVERSATION_PAGE_SIZE;

  constructor(
    context: UserContext,
    private readonly listener: ConversationListListener,
  ) {
    const storage = createFileTextStorage(context.services);
    this.state = new StoredValue(storage, context.getPath('chat/conversations'), INITIAL_STATE);
    this.watcher = new QueryWatcher(
      context,
      () => ({
        query: createConversationsQuery(context.profile.getState().user),
        limit: this.limit,
      }),
      (conversations) => this.applySnapshot(conversations),
    );
  }

  listSynced(): Conversation[] {
    return this.state.get().synced ?? [];
  }

  getSynced(conversationId: string): Conversation | undefined {
    return this.listSynced().find(({ id }) => id === conversationId);
  }

  getLocal(conversationId: string): LocalConversation | undefined {
    return this.state.get().local.find(({ conversation }) => conversation.id === conversationId);
  }

  loadMore(): void {
    if (!this.state.get().hasMore || this.paging.getState().isLoadingMore) return;
    this.limit = 2 * this.listSynced().length;
    this.paging.setState({ isLoadingMore: true });
    this.watcher.restart();
  }

  /** Loads another page if the conversation can be on one. A group created here cannot. */
  loadMoreToFind(conversationId: string): void {
    const isLocalGroup = this.getLocal(conversationId)?.ensureInput?.kind === 'group';
    if (!this.getSynced(conversationId) && !isLocalGroup) this.loadMore();
  }

  /** Lists the conversation synchronously, and resolves once it is durable. */
  async addLocal(entry: LocalConversation): Promise<void> {
    const { id } = entry.conversation;
    if (this.getSynced(id) || this.getLocal(id)) return;
    const state = this.state.get();
    await this.state.set({ ...state, local: [...state.local, entry] });
  }

  async retainLocal(isRetained: (conversationId: string) => boolean): Promise<void> {
    const state = this.state.get();
    const local = state.local.filter(({ conversation }) => isRetained(conversation.id));
    if (local.length < state.local.length) await this.state.set({ ...state, local });
  }

  clear(): Promise<void> {
    return this.state.set(INITIAL_STATE);
  }

  private async applySnapshot(synced: Conversation[]): Promise<void> {
    const syncedIds = new Set(synced.map(({ id }) => id));
    const withUnsentMessages = this.listSynced()
      .filter(({ id }) => this.listener.hasUnsentMessages(id))
      .map((conversation) => ({
        conversation: createEmptyConversation(conversation, conversation.lastMessageAt),
        ensureInput: null,
      }));
    const local = [...this.state.get().local, ...withUnsentMessages].filter(
      ({ conversation }) => !syncedIds.has(conversation.id),
    );
    const saving = this.state.set({ synced, hasMore: synced.length >= this.limit, local });
    this.paging.setState({ isLoadingMore: false });
    await Promise.all([saving, this.listener.onSnapshot()]);
  }
}
