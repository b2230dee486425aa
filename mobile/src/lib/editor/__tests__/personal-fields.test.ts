import { expect, test } from 'vitest';

import { createFieldFormSchema, createFieldKey } from '../personal-fields';

const FIELDS = [{ key: 'company', label: 'Société', required: false }];

test.each([
  ['Client name', 'client_name'],
  [' Coût (£/m²) ', 'cout_m2'],
  ['会社名', 'field'],
  ['Company', 'company_2'],
])('the label %j gets the key %s', (label, expected) => {
  expect(createFieldKey(label, FIELDS)).toBe(expected);
});

test.each([
  ['societe ', 'Another field has this label.'],
  [' ', 'Enter a label.'],
])('the label %j is refused with: %s', (label, expected) => {
  const { error } = createFieldFormSchema(FIELDS).safeParse({ label, required: false });

  expect(error.issues[0].message).toBe(expected);
});
