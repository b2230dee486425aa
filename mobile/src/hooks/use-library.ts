import { useStore } from 'zustand';

import { type ContentVersion, getDocumentContent, getItemId } from '@/lib/content/content-item';
import { type DocumentUsage, listDocumentUsages } from '@/lib/library/document-usages';
import { listFolders } from '@/lib/library/folders';
import { type LibraryItem, listLibraryItems } from '@/lib/library/library-item';

import { useDocuments, useDrafts, usePresentations } from './use-catalogue';
import { useInstalledVersion } from './use-download';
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

/** Lists the library's folders together with `extraNames`. */
export function useFolderNames(extraNames: string[] = []): string[] {
  const items = [...useLibraryItems(), ...extraNames.map((folder) => ({ folder }))];
  return listFolders(items).map(({ name }) => name);
}

export function useDocumentUsages(documentId: string): DocumentUsage[] {
  return listDocumentUsages(documentId, { presentations: usePresentations(), drafts: useDrafts() });
}

/** Returns the installed version of the document if there is one, and otherwise the newest. */
export function useReadableContent(documentId: string): ContentVersion | null {
  const document = useDocuments().find(({ id }) => id === documentId);
  const installed = useInstalledVersion(getItemId({ kind: 'document', id: documentId }));
  return document ? (installed ?? getDocumentContent(document)) : null;
}
