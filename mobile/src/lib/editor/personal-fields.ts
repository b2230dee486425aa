import {
  type DraftContent,
  foldText,
  LIMITS,
  type PersonalField,
  personalFieldSchema,
} from '@deckroam/domain';

const FALLBACK_KEY = 'field';

/** Derives a snake_case key from `label` that none of `fields` has. */
export function createFieldKey(label: string, fields: PersonalField[]): string {
  const words = foldText(label)
    .slice(0, LIMITS.fieldLabelLength)
    .match(/[a-z0-9]+/g);
  const baseKey = words?.join('_') ?? FALLBACK_KEY;
  const usedKeys = new Set(fields.map(({ key }) => key));
  let key = baseKey;
  for (let suffix = 2; usedKeys.has(key); suffix += 1) key = `${baseKey}_${suffix}`;
  return key;
}

/** Validates the form of a field whose label must differ from those of `otherFields`. */
export function createFieldFormSchema(otherFields: PersonalField[]) {
  const usedLabels = new Set(otherFields.map(({ label }) => foldText(label)));
  return personalFieldSchema
    .omit({ key: true })
    .refine(({ label }) => !usedLabels.has(foldText(label)), {
      path: ['label'],
      error: 'Another field has this label.',
    });
}

/** Replaces the field that has the same key, or appends `field`. */
export function saveField(content: DraftContent, field: PersonalField): DraftContent {
  const fields = content.personalFields;
  const personalFields = fields.some(({ key }) => key === field.key)
    ? fields.map((other) => (other.key === field.key ? field : other))
    : [...fields, field];
  return { ...content, personalFields };
}

export function removeField(content: DraftContent, fieldKey: string): DraftContent {
  const personalFields = content.personalFields.filter(({ key }) => key !== fieldKey);
  return { ...content, personalFields };
}
