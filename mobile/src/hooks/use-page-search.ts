import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useStore } from 'zustand';

import { UNPERSISTED_QUERY_SCOPE } from '@/lib/backend/query-cache';
import type { ContentVersion } from '@/lib/content/content-item';
import { type PageHit, searchPages } from '@/lib/search/page-index';

import { useWorkspace } from './use-workspace';

/** A single letter starts a word on nearly every page. A single ideograph is a word. */
const SEARCHABLE_QUERY = /\S\S|[\u3040-\u9fff]/;

export interface PageSearch {
  hits: PageHit[];
  isLoading: boolean;
  /** The number of items whose pages could not be searched, because they are not on the phone. */
  skippedCount: number;
}

function useIndexedItems(contents: ContentVersion[]) {
  const { pageIndex } = useWorkspace();
  const isFocused = useIsFocused();
  const query = useQuery({
    queryKey: [
      UNPERSISTED_QUERY_SCOPE,
      'page-index',
      contents.map(({ manifest, title }) => manifest.sha256 + title).join(),
    ],
    queryFn: ({ signal }) => pageIndex.loadItems(contents, signal),
    enabled: contents.length > 0,
    // Leaving the screen aborts the reads, so that they do not slow the next screen.
    subscribed: isFocused,
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });
  // The previous result can hold an item that has since been withdrawn or filtered out.
  const itemIds = new Set(contents.map(({ itemId }) => itemId));
  const items = (query.data ?? []).filter(({ content }) => itemIds.has(content.itemId));
  return { items, isLoading: query.isFetching };
}

/** Searches the words on each page. Downloaded items never wait for those that need the network. */
export function usePageSearch(contents: ContentVersion[], query: string): PageSearch {
  const { downloads, context, preferences } = useWorkspace();
  const isActive = SEARCHABLE_QUERY.test(query);
  const installed = useStore(downloads.installed.store, (view) => (isActive ? view : null));
  const { isConnected, isMetered } = useStore(context.network);
  const { downloadsOnMobileData } = useStore(preferences.store);
  const canFetch = isConnected && (!isMetered || downloadsOnMobileData);
  const searched = isActive ? contents : [];

  const stored = useIndexedItems(
    searched.flatMap(({ itemId, title }) => {
      const version = installed?.get(itemId);
      return version ? [{ ...version, title }] : [];
    }),
  );
  const remote = useIndexedItems(
    canFetch ? searched.filter(({ itemId }) => !installed?.has(itemId)) : [],
  );

  const items = [...stored.items, ...remote.items];
  const isLoading = stored.isLoading || remote.isLoading;
  return {
    hits: searchPages(items, query),
    isLoading,
    skippedCount: isLoading ? 0 : searched.length - items.length,
  };
}
