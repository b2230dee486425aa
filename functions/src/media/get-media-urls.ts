import {
  type CallableOutput,
  canManageContent,
  getVersionId,
  isAssignedTo,
  isExpired,
  listManifestFiles,
  type MediaSource,
  type ParsedInput,
  type User,
} from '@deckroam/domain';
import pLimit from 'p-limit';

import type { ServerContext } from '../server-context';
import { loadManifest, MANIFEST_READ_CONCURRENCY, type ManifestSummary } from './manifests';
import { getMediaKey } from './media-files';
import { getOrganisationRecords } from '../store/records';

/** Returns the content of each source, in order: undefined where `caller` cannot read it. */
async function getReadableContents(
  { firestore, getTime }: ServerContext,
  caller: User,
  sources: MediaSource[],
): Promise<(ManifestSummary | undefined)[]> {
  const documentIds = sources.filter((source) => source.kind === 'document').map(({ id }) => id);
  const versionSources = sources.filter((source) => source.kind === 'presentation');
  const presentationIds = versionSources.map(({ id }) => id);
  const versionIds = versionSources.map(({ id, version }) => getVersionId(id, version));
  const [documents, presentations, versions] = await Promise.all([
    getOrganisationRecords(firestore, 'documents', caller.orgId, documentIds),
    getOrganisationRecords(firestore, 'presentations', caller.orgId, presentationIds),
    getOrganisationRecords(firestore, 'presentationVersions', caller.orgId, versionIds),
  ]);

  const isManager = canManageContent(caller);
  return sources.map((source) => {
    if (source.kind === 'document') {
      const document = documents.get(source.id);
      if (!document?.content) return undefined;
      return isManager || isAssignedTo(document, caller) ? document.content : undefined;
    }
    const presentation = presentations.get(source.id);
    const canPresent =
      presentation?.status === 'published' &&
      // An earlier version can hold slides that were withdrawn.
      presentation.version === source.version &&
      isAssignedTo(presentation, caller) &&
      !isExpired(presentation, getTime());
    if (!isManager && !canPresent) return undefined;
    return versions.get(getVersionId(source.id, source.version));
  });
}

async function selectListedHashes(
  context: ServerContext,
  orgId: string,
  content: ManifestSummary,
  hashes: string[],
): Promise<string[]> {
  const listedHashes = new Set([content.manifest.sha256, content.cover.sha256]);
  if (hashes.some((hash) => !listedHashes.has(hash))) {
    const manifest = await loadManifest(context, orgId, content.manifest);
    for (const file of listManifestFiles(manifest)) listedHashes.add(file.sha256);
  }
  return hashes.filter((hash) => listedHashes.has(hash));
}

export async function getMediaUrls(
  context: ServerContext,
  caller: User,
  { requests }: ParsedInput<'getMediaUrls'>,
): Promise<CallableOutput<'getMediaUrls'>> {
  const sources = requests.map((request) => request.source);
  const contents = await getReadableContents(context, caller, sources);
  const hashLists = await pLimit(MANIFEST_READ_CONCURRENCY).map(requests, ({ hashes }, index) => {
    const content = contents[index];
    return content ? selectListedHashes(context, caller.orgId, content, hashes) : [];
  });

  const entries = await Promise.all(
    [...new Set(hashLists.flat())].map(async (hash) => {
      const url = await context.mediaStore.getUrl(getMediaKey(caller.orgId, hash));
      return [hash, url] as const;
    }),
  );
  return { urls: Object.fromEntries(entries) };
}
