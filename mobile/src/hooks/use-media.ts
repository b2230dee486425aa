import type { Manifest, MediaFile } from '@deckroam/domain';
import { queryOptions, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { UNPERSISTED_QUERY_SCOPE } from '@/lib/backend/query-cache';
import type { VersionReference } from '@/lib/content/content-item';
import type { Workspace } from '@/lib/workspace';

import { useWorkspace } from './use-workspace';

/** A file's content never changes, and an unused result is released soon. */
export const MEDIA_QUERY_OPTIONS = {
  staleTime: Infinity,
  gcTime: 60_000,
  structuralSharing: false,
};

function useIsStored(content: VersionReference | null): boolean {
  const workspace = useWorkspace();
  const isStored = () => content !== null && workspace.isStored(content);
  // The answer depends on both stores.
  useStore(workspace.recorder.session.store, isStored);
  return useStore(workspace.downloads.installed.store, isStored);
}

/** Returns a local URI for a file of `content`: at once if stored, otherwise once fetched. */
export function useMediaUri(
  content: VersionReference | null,
  file: MediaFile | undefined,
): string | undefined {
  const { downloads, previews } = useWorkspace();
  const isStored = useIsStored(content);
  const preview = useQuery({
    ...MEDIA_QUERY_OPTIONS,
    queryKey: [UNPERSISTED_QUERY_SCOPE, 'uri', content?.itemId, file?.sha256],
    queryFn:
      content && file && !isStored
        ? async () => (await previews.loadFile({ source: content.source, file })).getUri(file)
        : skipToken,
  });
  return isStored && file ? downloads.directory.getUri(file) : preview.data;
}

export function createManifestOptions(workspace: Workspace, content: VersionReference | null) {
  return queryOptions({
    ...MEDIA_QUERY_OPTIONS,
    queryKey: [UNPERSISTED_QUERY_SCOPE, 'manifest', content?.manifest.sha256],
    queryFn: content ? () => workspace.loadManifest(content) : skipToken,
  });
}

/** Reads the manifest of `content`, from the stored files if there are any. */
export function useManifest(content: VersionReference | null): UseQueryResult<Manifest> {
  return useQuery(createManifestOptions(useWorkspace(), content));
}
