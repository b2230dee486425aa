import type { Client, EmailItem, PersonalField, Personalisation } from '@deckroam/domain';

import type { CatalogueRecords } from '@/lib/content/catalogue-records';
import type { ContentVersion } from '@/lib/content/content-item';
import { findClientDetail, getPersonalValue } from '@/lib/personalisation/personal-values';

export interface PersonalInput extends PersonalField {
  value: string;
}

/** An EmailItem as the composer edits it. */
export interface ComposerItem {
  content: Omit<EmailItem, 'values'>;
  inputs: PersonalInput[];
  includesCaptures: boolean;
}

type ItemPersonalisation = Client & Partial<Pick<Personalisation, 'values' | 'skippedSlideIds'>>;

export function createComposerItem(
  { source, version, title, personalFields }: ContentVersion,
  { values = {}, skippedSlideIds = [], ...client }: ItemPersonalisation,
): ComposerItem {
  return {
    content: { kind: source.kind, id: source.id, version, title, skippedSlideIds, captures: [] },
    inputs: personalFields.map((field) => ({
      ...field,
      value: getPersonalValue(field, { ...client, values }),
    })),
    includesCaptures: true,
  };
}

function findPresentation(
  { kind, id }: Pick<EmailItem, 'kind' | 'id'>,
  { presentations }: CatalogueRecords,
) {
  return presentations.find((presentation) => kind === 'presentation' && presentation.id === id);
}

/**
 * Keeps the version of `item`. The phone has only the newest version's fields, so an earlier
 * version gets one input for each of its values.
 */
export function restoreComposerItem(
  { values, ...content }: EmailItem,
  catalogue: CatalogueRecords,
): ComposerItem {
  const newest = findPresentation(content, catalogue);
  const valuesByKey = new Map(Object.entries(values));
  const fields =
    newest?.version === content.version
      ? newest.personalFields
      : [...valuesByKey].map(([key, value]) => {
          const field = newest?.personalFields.find((candidate) => candidate.key === key);
          return { key, label: field?.label ?? key, required: !!field?.required && value !== '' };
        });
  const inputs = fields.map((field) => ({ ...field, value: valuesByKey.get(field.key) ?? '' }));
  return { content, inputs, includesCaptures: true };
}

/** Returns `item` with the version and title that the catalogue has now. */
export function selectNewestVersion(item: EmailItem, catalogue: CatalogueRecords): EmailItem {
  const { version, title } = findPresentation(item, catalogue) ?? item;
  return { ...item, version, title };
}

/** Lists the values of the inputs that mean the client's name, company or email. */
export function listClientValues(items: ComposerItem[]): string[] {
  return items.flatMap(({ inputs }) => inputs.filter(findClientDetail).map(({ value }) => value));
}

/**
 * Fills the inputs that mean the client's name, company or email. Where `client` lacks the detail,
 * the input keeps its value, unless that is one of `previousDetails`.
 */
export function applyClient(
  item: ComposerItem,
  client: Client,
  previousDetails: string[],
): ComposerItem {
  const inputs = item.inputs.map((input) => {
    const detail = findClientDetail(input);
    if (!detail) return input;
    const typedValue = previousDetails.includes(input.value) ? '' : input.value;
    return { ...input, value: client[detail] || typedValue };
  });
  return { ...item, inputs };
}

/** Returns why the user cannot send `content`, or undefined when they can. */
export function findUnavailableReason(
  { kind, id }: Pick<EmailItem, 'kind' | 'id'>,
  { presentations, documents }: CatalogueRecords,
): string | undefined {
  if (kind === 'document') {
    const isAvailable = documents.some((document) => document.id === id && document.content);
    return isAvailable ? undefined : 'Deleted, or no longer assigned to you.';
  }
  switch (presentations.find((presentation) => presentation.id === id)?.status) {
    case 'published':
      return undefined;
    case 'archived':
      return 'Archived, so it can’t be sent.';
    case 'expired':
      return 'Expired, so it can’t be sent.';
    case undefined:
      return 'Archived, or no longer assigned to you.';
  }
}
