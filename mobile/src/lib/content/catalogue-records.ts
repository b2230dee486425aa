import {
  canManageContent,
  isExpired,
  type User,
  type LibraryDocument,
  type Presentation,
  type PresentationDraft,
} from '@deckroam/domain';

/** Only the phone has `expired`: the server stores such a presentation as `published`. */
export type PresentationStatus = Presentation['status'] | 'expired';

/** Per-slide and per-page fields are in the manifests, so the catalogue stays quick to load. */
export type PresentationSummary = Omit<Presentation, 'slides' | 'status'> & {
  slideCount: number;
  status: PresentationStatus;
};
export type DocumentSummary = Omit<LibraryDocument, 'pageImageUrls'>;

export interface CatalogueRecords {
  presentations: PresentationSummary[];
  documents: DocumentSummary[];
  drafts: PresentationDraft[];
}

export function summarisePresentation({ slides, ...fields }: Presentation): PresentationSummary {
  return { ...fields, slideCount: slides.length };
}

export function getStatusAtTime(
  presentation: PresentationSummary,
  time: number,
): PresentationStatus {
  if (presentation.status === 'archived') return 'archived';
  return isExpired(presentation, time) ? 'expired' : 'published';
}

/** A rep's catalogue holds an expired presentation, which only managers may see. */
export function selectVisiblePresentations(
  presentations: PresentationSummary[],
  user: User,
): PresentationSummary[] {
  if (canManageContent(user)) return presentations;
  return presentations.filter(({ status }) => status === 'published');
}

export function summariseDocument({ pageImageUrls, ...fields }: LibraryDocument): DocumentSummary {
  return fields;
}

export function removeRecord<Item extends { id: string }>(records: Item[], id: string): Item[] {
  return records.filter((record) => record.id !== id);
}

export function upsertRecord<Item extends { id: string }>(records: Item[], record: Item): Item[] {
  return [...removeRecord(records, record.id), record];
}

export function updateRecord<Item extends { id: string }>(
  records: Item[],
  id: string,
  fields: Partial<Item>,
): Item[] {
  return records.map((record) => (record.id === id ? { ...record, ...fields } : record));
}
