import { createMessagesQuery, type ErrorCode, getErrorCode, type Message } from '@deckroam/domain';
import { createStore } from 'zustand/vanilla';

import { logFailure } from '@/lib/async/log-failure';
import { QueryWatcher } from '@/lib/backend/query-watcher';
import { createFileTextStorage } from '@/lib/storage/file-text-storage';
import { StoredValue } from '@/lib/storage/stored-value';
import type { UserContext } from '@/lib/user-context';

const MESSAGE_PAGE_SIZE = 50;

export type NumberedMessage = Message & { sequence: number };

export interface ThreadState {
  /** Oldest first, with consecutive sequences. */
  history: NumberedMessage[];
  isRestored: boolean;
  isLoadingOlder: boolean;
  /** Why the last request for an older page failed, or null. */
  olderErrorCode: ErrorCode | null;
}

function toHistory(newestFirst: Message[]): NumberedMessage[] {
  return newestFirst
    .filter((message): message is NumberedMessage => message.sequence !== null)
    .reverse();
}

/** One conversation's numbered messages. Only the newest page is stored, in a file of its own. */
export class Thread {
  readonly store = createStore<ThreadState>(() => ({
    history: [],
    isRestored: false,
    isLoadingOlder: false,
    olderErrorCode: null,
  }));
  readonly watcher: QueryWatcher<'messages'>;
  /** Resolves once the stored page has been read. Never rejects. */
  readonly restoration: Promise<void>;
  /** The highest sequence that is durable. */
  savedSequence = 0;
  private readonly savedPage: StoredValue<NumberedMessage[]>;

  constructor(
    private readonly context: UserContext,
    private readonly conversationId: string,
    storageKey: string,
    private readonly onSaved: () => void,
  ) {
    const storage = createFileTextStorage(context.services);
    this.savedPage = new StoredValue<NumberedMessage[]>(storage, storageKey, []);
    this.watcher = new QueryWatcher(
      context,
      () => ({ query: this.getQuery(), limit: MESSAGE_PAGE_SIZE }),
      (page) => this.applyNewestPage(page, true),
    );
    this.restoration = this.restore();
  }

  /** Reads only the messages up to `messageCount` that the history lacks, and at most one page. */
  async fetchNewMessages(messageCount: number): Promise<void> {
    await this.restoration;
    const limit = Math.min(MESSAGE_PAGE_SIZE, messageCount - this.getLastSequence());
    if (limit <= 0) return;
    const page = await this.context.backend.queryRecords(this.getQuery(), { limit });
    await this.applyNewestPage(page, limit === MESSAGE_PAGE_SIZE);
  }

  /** Never rejects: a failure sets `olderErrorCode`. */
  async loadOlderPage(): Promise<void> {
    const [oldest] = this.store.getState().history;
    if (!oldest || oldest.sequence === 1 || this.store.getState().isLoadingOlder) return;
    this.store.setState({ isLoadingOlder: true, olderErrorCode: null });
    try {
      const page = await this.context.backend.queryRecords(this.getQuery(), {
        limit: MESSAGE_PAGE_SIZE,
        after: oldest,
      });
      const { history } = this.store.getState();
      // A newer page can have replaced the history during the request.
      if (history[0] === oldest) this.store.setState({ history: [...toHistory(page), ...history] });
    } catch (error) {
      this.store.setState({ olderErrorCode: getErrorCode(error) });
    } finally {
      this.store.setState({ isLoadingOlder: false });
    }
  }

  releaseOlderPages(): void {
    this.store.setState(({ history }) => ({
      history: history.slice(-MESSAGE_PAGE_SIZE),
      olderErrorCode: null,
    }));
  }

  private async restore(): Promise<void> {
    // The next page from the server replaces an unreadable file.
    await this.savedPage.load().catch(logFailure);
    this.store.setState({ history: this.savedPage.get(), isRestored: true });
    this.savedSequence = this.getLastSequence();
  }

  /** After a gap, a full page replaces the history, and a shorter one is ignored. */
  private async applyNewestPage(page: Message[], isFullPage: boolean): Promise<void> {
    await this.restoration;
    const lastSequence = this.getLastSequence();
    const added = toHistory(page).filter(({ sequence }) => sequence > lastSequence);
    if (added[0]?.sequence === lastSequence + 1) {
      this.store.setState(({ history }) => ({ history: [...history, ...added] }));
    } else if (added.length > 0 && isFullPage) {
      this.store.setState({ history: added });
    }

    const sequence = this.getLastSequence();
    if (sequence === this.savedSequence) return;
    await this.savedPage.set(this.store.getState().history.slice(-MESSAGE_PAGE_SIZE));
    this.savedSequence = sequence;
    this.onSaved();
  }

  private getLastSequence(): number {
    return this.store.getState().history.at(-1)?.sequence ?? 0;
  }

  private getQuery() {
    return createMessagesQuery(this.context.profile.getState().user, this.conversationId);
  }
}
