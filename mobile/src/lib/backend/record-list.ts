import type { CollectionName, RecordOf, RecordQuery, User } from '@deckroam/domain';
import { type InfiniteData, infiniteQueryOptions, type QueryKey } from '@tanstack/react-query';

import type { UserContext } from '@/lib/user-context';

import { keepSubscribed } from './keep-subscribed';
import type { QueryCache } from './query-cache';
import { QueryWatcher } from './query-watcher';

export const LIST_PAGE_SIZE = 50;

/** Each created record saves the whole list, so an unbounded page makes a long flush quadratic. */
const MAXIMUM_FIRST_PAGE_SIZE = 2 * LIST_PAGE_SIZE;

type Pages<Item> = InfiniteData<Item[], Item | null>;

/** Splits `records` into at most `maxPageCount` pages, and drops the rest. */
function createPages<Item>(records: Item[], maxPageCount: number): Pages<Item> {
  const pageCount = Math.min(maxPageCount, Math.ceil(records.length / LIST_PAGE_SIZE));
  const offsets = Array.from({ length: pageCount || 1 }, (_, index) => index * LIST_PAGE_SIZE);
  return {
    pages: offsets.map((offset) => records.slice(offset, offset + LIST_PAGE_SIZE)),
    pageParams: offsets.map((offset) => records[offset - 1] ?? null),
  };
}

/** Past `MAXIMUM_FIRST_PAGE_SIZE` it drops the oldest records, which the next page reads again. */
function prependRecord<Item>({ pages, pageParams }: Pages<Item>, record: Item): Pages<Item> {
  const [firstPage = [], ...laterPages] = pages;
  return firstPage.length < MAXIMUM_FIRST_PAGE_SIZE
    ? { pages: [[record, ...firstPage], ...laterPages], pageParams }
    : createPages([record, ...pages.flat()], pages.length);
}

/** The result of a newest-first query: paged, readable offline, and live while it is watched. */
export class RecordList<Name extends CollectionName> {
  /** Created while the list is watched, and in no snapshot yet: a listener can lag a write. */
  private readonly unreportedIds = new Set<string>();
  private readonly watcher: QueryWatcher<Name>;

  constructor(
    private readonly context: UserContext,
    private readonly queryCache: QueryCache,
    private readonly queryKey: QueryKey,
    private readonly createQuery: (user: User) => RecordQuery<Name>,
  ) {
    this.watcher = new QueryWatcher(
      context,
      () => ({ query: this.getQuery(), limit: LIST_PAGE_SIZE }),
      (records) => this.applyFirstPage(records),
    );
  }

  createOptions() {
    return infiniteQueryOptions({
      queryKey: this.queryKey,
      queryFn: ({ pageParam }) =>
        this.context.backend.queryRecords(this.getQuery(), {
          limit: LIST_PAGE_SIZE,
          after: (pageParam as RecordOf<Name> | null) ?? undefined,
        }),
      initialPageParam: null as RecordOf<Name> | null,
      getNextPageParam: (page) => (page.length >= LIST_PAGE_SIZE ? page.at(-1) : null),
    });
  }

  listRecords(): RecordOf<Name>[] {
    return this.getPages()?.pages.flat() ?? [];
  }

  /** Calls `listener` after each change to the loaded records, until the workspace closes. */
  subscribe(listener: () => void): void {
    let pages = this.getPages();
    const unsubscribe = this.queryCache.client.getQueryCache().subscribe(({ type }) => {
      if (type.startsWith('observer') || this.getPages() === pages) return;
      pages = this.getPages();
      listener();
    });
    this.context.signal.addEventListener('abort', unsubscribe);
  }

  /** Reads the list once on a new phone, so that it is there offline before it is first opened. */
  async prefetch(): Promise<void> {
    if (this.getUpdateTime() > 0) return;
    await this.queryCache.client.prefetchInfiniteQuery({ ...this.createOptions(), staleTime: 0 });
  }

  /** Replaces every loaded page with the server's first page. */
  async reload(): Promise<void> {
    const records = await this.context.backend.queryRecords(this.getQuery(), {
      limit: LIST_PAGE_SIZE,
    });
    await this.cancelFetch();
    this.setPages(createPages(records, 1));
  }

  /** Keeps a record listed from the moment that it leaves the write queue. Durable on resolving. */
  async addCreatedRecord(record: RecordOf<Name>): Promise<void> {
    await this.cancelFetch();
    // A listed copy came from the server, so it is at least as new.
    if (!this.listRecords().some(({ id }) => id === record.id)) {
      if (this.watcher.isWatched) this.unreportedIds.add(record.id);
      const pages = this.getPages() ?? createPages<RecordOf<Name>>([], 1);
      // The time stays 0 until the server has been read, so that `prefetch` still reads it.
      this.setPages(prependRecord(pages, record), this.getUpdateTime());
      // Not awaited, so that the save below is the one that `setPages` has requested.
      void this.queryCache.client.invalidateQueries({
        queryKey: this.queryKey,
        refetchType: 'none',
      });
    }
    await this.queryCache.saveQuery(this.queryKey);
  }

  /** Keeps the first page live until the returned function is called. Callers share a listener. */
  watch(): () => void {
    const stopWatching = this.watcher.watch();
    return () => {
      stopWatching();
      if (!this.watcher.isWatched) this.unreportedIds.clear();
    };
  }

  /** Keeps one loaded record live, on any page, until the returned function is called. */
  watchRecord(id: string): () => void {
    const { collection } = this.getQuery();
    return keepSubscribed<RecordOf<Name> | null>(
      this.context,
      (onChange, onError) => this.context.backend.watchRecord(collection, id, onChange, onError),
      async (record) => {
        if (record) await this.updateRecord(id, record);
      },
    );
  }

  /** Applies a change that the server has made to a loaded record. */
  async updateRecord(id: string, fields: Partial<RecordOf<Name>>): Promise<void> {
    await this.cancelFetch();
    const list = this.getPages();
    if (!list) return;
    const pages = list.pages.map((page) =>
      page.map((listed) => (listed.id === id ? { ...listed, ...fields } : listed)),
    );
    this.setPages({ ...list, pages }, this.getUpdateTime());
  }

  private async applyFirstPage(firstPage: RecordOf<Name>[]): Promise<void> {
    await this.cancelFetch();
    if (this.context.signal.aborted) return;
    for (const { id } of firstPage) this.unreportedIds.delete(id);
    const loaded = this.listRecords();
    const unreported = loaded.filter(({ id }) => this.unreportedIds.has(id));
    // The older records stay only if they continue the page, so that the list never has a gap.
    const lastIndex = loaded.findIndex(({ id }) => id === firstPage[LIST_PAGE_SIZE - 1]?.id);
    const older = lastIndex === -1 ? [] : loaded.slice(lastIndex + 1);
    const pageCount = this.getPages()?.pages.length ?? 1;
    this.setPages(createPages([...unreported, ...firstPage, ...older], pageCount));
  }

  /** A fetch that started before a change would replace the list with an older state. */
  private cancelFetch(): Promise<void> {
    return this.queryCache.client.cancelQueries({ queryKey: this.queryKey });
  }

  private getQuery(): RecordQuery<Name> {
    return this.createQuery(this.context.profile.getState().user);
  }

  private getUpdateTime(): number {
    return this.queryCache.client.getQueryState(this.queryKey)?.dataUpdatedAt ?? 0;
  }

  private getPages(): Pages<RecordOf<Name>> | undefined {
    return this.queryCache.client.getQueryData<Pages<RecordOf<Name>>>(this.queryKey);
  }

  private setPages(pages: Pages<RecordOf<Name>>, updatedAt?: number): void {
    this.queryCache.client.setQueryData(this.queryKey, pages, { updatedAt });
  }
}
