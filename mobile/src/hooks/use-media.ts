import type { Manifest, MediaFile } from '@deckroam/domain';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { MEDIA_QUERY_SCOPE } from '@/lib/backend/query-cache';
import type { ContentVersion } from '@/lib/content/content-item';

import { useWorkspace } from './use-workspace';

/** A file's content never changes, and an unused result is released soon. */
const MEDIA_QUERY_OPTIONS = { staleTime: Infinity, gcTime: 60_000, structuralSharing: false };

function useIsInstalled(content: ContentVersion | null): boolean {
  return useStore(
    useWorkspace().downloads.installed.store,
    (installed) => !!content && installed.get(content.itemId)?.version === content.version,
  );
}

/** Returns a local URI for a file of `content`: at once if installed, otherwise once fetched. */
export function useMediaUri(
  content: ContentVersion | null,
  file: MediaFile | undefined,
): string | undefined {
  const { downloads, previews } = useWorkspace();
  const isInstalled = useIsInstalled(content);
  const preview = useQuery({
    ...MEDIA_QUERY_OPTIONS,
    queryKey: [MEDIA_QUERY_SCOPE, 'uri', content?.itemId, file?.sha256],
    queryFn:
      content && file && !isInstalled
        ? async () => (await previews.loadFile({ source: content.source, file })).getUri(file)
        : skipToken,
  });
  return isInstalled && file ? downloads.directory.getUri(file) : preview.data;
}

/** Reads the manifest of `content`, from the installed files if there are any. */
export function useManifest(content: ContentVersion | null): UseQueryResult<Manifest> {
  const workspace = useWorkspace();
  return useQuery({
    ...MEDIA_QUERY_OPTIONS,
    queryKey: [MEDIA_QUERY_SCOPE, 'manifest', content?.manifest.sha256],
    queryFn: content ? () => workspace.loadManifest(content) : skipToken,
  });
}

/** Reads a manifest that is known to be on the phone, such as that of the running Session. */
export function useStoredManifest(file: MediaFile): UseQueryResult<Manifest> {
  const { directory } = useWorkspace().downloads;
  return useQuery({
    ...MEDIA_QUERY_OPTIONS,
    queryKey: [MEDIA_QUERY_SCOPE, 'manifest', file.sha256],
    queryFn: () => directory.readManifest(file),
  });
}
