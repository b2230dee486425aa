import { useStore } from 'zustand';

import { type LibraryItem, listLibraryItems } from '@/lib/library/library-item';

import { useDocuments } from './use-catalogue';
import { useIsConnected, useUser, useWorkspace } from './use-workspace';

export function useLibraryItems(): LibraryItem[] {
  const documents = useDocuments();
  const jobs = useStore(useWorkspace().uploads.jobs.store);
  const userId = useUser().id;
  const isConnected = useIsConnected();
  return listLibraryItems({ documents, jobs: jobs.values(), userId, isConnected });
}

/** Separate from the items, so that progress re-renders only one row. */
export function useSentFraction(documentId: string): number {
  return useStore(useWorkspace().uploads.progress, (fractions) => fractions[documentId] ?? 0);
}
