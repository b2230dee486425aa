import {
  type CollectionName,
  type ErrorCode,
  getErrorCode,
  type RecordOf,
  type RecordQuery,
} from '@deckroam/domain';
import { createStore } from 'zustand/vanilla';

import type { UserContext } from '@/lib/user-context';

import { keepSubscribed } from './keep-subscribed';

/** A query's shared listener, with the cause of its last refusal. */
export class QueryWatcher<Name extends CollectionName> {
  readonly store = createStore<{ errorCode: ErrorCode | null }>(() => ({ errorCode: null }));
  private watcherCount = 0;
  private stopListener: (() => void) | undefined;

  constructor(
    private readonly context: UserContext,
    private readonly getRequest: () => { query: RecordQuery<Name>; limit: number },
    private readonly onSnapshot: (records: RecordOf<Name>[]) => Promise<void>,
  ) {}

  get isWatched(): boolean {
    return this.watcherCount > 0;
  }

  /** Listens until the returned function is called. */
  watch(): () => void {
    this.watcherCount += 1;
    if (this.watcherCount === 1) this.restart();
    return () => {
      this.watcherCount -= 1;
      if (this.watcherCount === 0) this.restart();
    };
  }

  /** Replaces the listener now, with the current request. */
  restart(): void {
    this.stopListener?.();
    this.store.setState({ errorCode: null });
    this.stopListener = this.isWatched ? this.startListener() : undefined;
  }

  private startListener(): () => void {
    const { query, limit } = this.getRequest();
    return keepSubscribed<RecordOf<Name>[]>(
      this.context,
      (onChange, onError) =>
        this.context.backend.watchQuery(query, limit, onChange, (error) => {
          this.store.setState({ errorCode: getErrorCode(error) });
          onError(error);
        }),
      (records) => {
        this.store.setState({ errorCode: null });
        return this.onSnapshot(records);
      },
    );
  }
}
