import { type Client, foldText, type PersonalField, type Personalisation } from '@deckroam/domain';

/** Each pattern matches a folded key or label without spaces and punctuation. */
const CLIENT_DETAIL_PATTERNS: [keyof Client, RegExp][] = [
  ['clientName', /^((client|customer|contact|prospect)(s?(full)?name)?|(full)?name)$/],
  ['clientCompany', /^((client|customer)s?)?(company|organi[sz]ation|business)(s?name)?$/],
  ['clientEmail', /^((client|customer|contact)s?)?email(address)?$/],
];

function matchClientDetail(text: string): keyof Client | undefined {
  const compactText = foldText(text).replace(/[\s_'’-]/g, '');
  return CLIENT_DETAIL_PATTERNS.find(([, pattern]) => pattern.test(compactText))?.[0];
}

/** Returns the client's detail that the label or key of `field` means, if any. */
export function findClientDetail(field: PersonalField): keyof Client | undefined {
  return matchClientDetail(field.label) ?? matchClientDetail(field.key);
}

type ValueSource = Client & Pick<Personalisation, 'values'>;

export function getPersonalValue(field: PersonalField, source: ValueSource): string {
  const detail = findClientDetail(field);
  if (detail) return source[detail] ?? '';
  // A key such as "constructor" must not read the prototype.
  return new Map(Object.entries(source.values)).get(field.key) ?? '';
}

/** Returns one value for each of `fields`, by key. */
export function getPersonalValues(
  fields: PersonalField[],
  source: ValueSource,
): Record<string, string> {
  return Object.fromEntries(fields.map((field) => [field.key, getPersonalValue(field, source)]));
}

/** Returns each field's label in brackets, for slides that are shown outside a meeting. */
export function getPlaceholderValues(fields: PersonalField[]): Record<string, string> {
  return Object.fromEntries(fields.map(({ key, label }) => [key, `[${label}]`]));
}

/** Lists the required fields that `source` leaves blank. */
export function listMissingFields(
  fields: PersonalField[],
  source: ValueSource | null,
): PersonalField[] {
  return fields.filter(
    (field) => field.required && (!source || getPersonalValue(field, source).trim() === ''),
  );
}
