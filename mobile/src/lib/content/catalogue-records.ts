import type { LibraryDocument, Presentation, PresentationDraft } from '@deckroam/domain';

/** Per-slide and per-page fields are in the manifests, so the catalogue stays quick to load. */
export type PresentationSummary = Omit<Presentation, 'slides'> & { slideCount: number };
export type DocumentSummary = Omit<LibraryDocument, 'pageImageUrls'>;

export interface CatalogueRecords {
  presentations: PresentationSummary[];
  documents: DocumentSummary[];
  drafts: PresentationDraft[];
}

export function summarisePresentation({ slides, ...fields }: Presentation): PresentationSummary {
  return { ...fields, slideCount: slides.length };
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
