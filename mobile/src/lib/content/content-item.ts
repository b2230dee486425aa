import {
  isAssignedTo,
  type MediaFile,
  type MediaSource,
  type PersonalField,
  type User,
} from '@deckroam/domain';

import type { CatalogueRecords, DocumentSummary } from './catalogue-records';

/** Identifies one version of a presentation or document: enough to find its files. */
export interface VersionReference {
  /** Identifies the presentation or document across versions and kinds. */
  itemId: string;
  source: MediaSource;
  version: number;
  manifest: MediaFile;
}

export interface ContentVersion extends VersionReference {
  title: string;
  cover: MediaFile;
  downloadSizeBytes: number;
  /** Empty for a document. */
  personalFields: PersonalField[];
}

export interface AvailableContent extends ContentVersion {
  isAssigned: boolean;
}

export function getItemId({ kind, id }: Pick<MediaSource, 'kind' | 'id'>): string {
  return `${kind}_${id}`;
}

export function getPresentationContent(
  presentation: Omit<ContentVersion, 'itemId' | 'source'> & { id: string },
): ContentVersion {
  const { id, version, title, manifest, cover, downloadSizeBytes, personalFields } = presentation;
  const source: MediaSource = { kind: 'presentation', id, version };
  return {
    itemId: getItemId(source),
    source,
    version,
    title,
    manifest,
    cover,
    downloadSizeBytes,
    personalFields,
  };
}

/** Returns null until the document has been converted. */
export function getDocumentContent({ id, title, content }: DocumentSummary): ContentVersion | null {
  if (!content) return null;
  const { version, manifest, cover, downloadSizeBytes } = content;
  const source: MediaSource = { kind: 'document', id };
  return {
    itemId: getItemId(source),
    source,
    version,
    title,
    manifest,
    cover,
    downloadSizeBytes,
    personalFields: [],
  };
}

/** Lists the newest version of everything that may be kept on the phone, presentations first. */
export function listAvailableContent(records: CatalogueRecords, user: User): AvailableContent[] {
  const presentations = records.presentations
    .filter((presentation) => presentation.status === 'published')
    .map((presentation) => ({
      ...getPresentationContent(presentation),
      isAssigned: isAssignedTo(presentation, user),
    }));
  const documents = records.documents.flatMap((document) => {
    const content = getDocumentContent(document);
    return content ? [{ ...content, isAssigned: isAssignedTo(document, user) }] : [];
  });
  return [...presentations, ...documents];
}

/** Returns a function that indexes the available content by item id, once for the same arguments. */
export function memoiseAvailableContent() {
  let cached:
    { records: CatalogueRecords; user: User; index: Map<string, AvailableContent> } | undefined;
  return (records: CatalogueRecords, user: User) => {
    if (cached?.records !== records || cached.user !== user) {
      const contents = listAvailableContent(records, user);
      cached = { records, user, index: new Map(contents.map((item) => [item.itemId, item])) };
    }
    return cached.index;
  };
}
