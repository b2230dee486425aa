import { keepPreviousData, useQuery } from '@tanstack/react-query';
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

function useIndexedItems(contents: ContentVersion[], isEnabled: boolean) {
  const { pageIndex } = useWorkspace();
  const query = useQuery({
    queryKey: [
      UNPERSISTED_QUERY_SCOPE,
      'page-index',
      isEnabled,
      contents.map(({ manifest, title }) => manifest.sha256 + title).join(),
    ],
    queryFn: () => (isEnabled ? pageIndex.loadItems(contents) : []),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });
  // The previous result can hold an item that has since been withdrawn or filtered out.
  const itemIds = new Set(contents.map(({ itemId }) => itemId));
  const items = (query.data ?? []).filter(({ content }) => itemIds.has(content.itemId));
  return { items, isLoading: isEnabled && query.isFetching };
}

/** Searches the words on each page. Downloaded items never wait for those that need the network. */
export function usePageSearch(contents: ContentVersion[], query: string): PageSearch {
  const { downloads, context, preferences } = useWorkspace();
  const installed = useStore(downloads.installed.store);
  const { isConnected, isMetered } = useStore(context.network);
  const { downloadsOnMobileData } = useStore(preferences.store);
  const isActive = SEARCHABLE_QUERY.test(query);
  const canFetch = isConnected && (!isMetered || downloadsOnMobileData);

  const stored = useIndexedItems(
    contents.flatMap(({ itemId, title }) => {
      const version = installed.get(itemId);
      return version ? [{ ...version, title }] : [];
    }),
    isActive,
  );
  const remote = useIndexedItems(
    contents.filter(({ itemId }) => !installed.has(itemId)),
    isActive && canFetch,
  );
  if (!isActive) return { hits: [], isLoading: false, skippedCount: 0 };

  const items = [...stored.items, ...remote.items];
  const isLoading = stored.isLoading || remote.isLoading;
  return {
    hits: searchPages(items, query),
    isLoading,
    skippedCount: isLoading ? 0 : contents.length - items.length,
  };
}
