import { UNKNOWN_CLIENT } from '@deckroam/domain';
import { expect, test } from 'vitest';

import { findClientDetail, getPersonalValues, getPlaceholderValues } from '../personal-values';
import {
  canSaveForLater,
  createFormSchema,
  listFormInputs,
  readFormValues,
} from '../personalisation-form';

const COMPANY = { key: 'company', label: 'Company', required: true };
const ROOF_AREA = { key: 'roof_area', label: 'Roof area', required: false };

function listMessages(fields, values) {
  const { error } = createFormSchema(listFormInputs(fields)).safeParse(values);
  return error?.issues.map(({ message }) => message) ?? [];
}

test.each([
  ['field', 'Client’s name', 'clientName'],
  ['customer_name', 'Prepared for', 'clientName'],
  ['field', 'Organisation', 'clientCompany'],
  ['field', 'E-mail address', 'clientEmail'],
  ['company_size', 'Company size', undefined],
  ['rep_name', 'Rep name', undefined],
])('the field with key %s and label %s means %s', (key, label, expected) => {
  expect(findClientDetail({ key, label, required: false })).toBe(expected);
});

test('asks for the company once', () => {
  expect(listFormInputs([ROOF_AREA, COMPANY]).map(({ label }) => label)).toEqual([
    'Client name',
    'Company',
    'Email',
    'Roof area',
  ]);
});

test.each([undefined, '', '  \u00a0'])('refuses %j in a required input', (clientCompany) => {
  expect(listMessages([COMPANY], { clientCompany })).toEqual([
    'Enter the company to start presenting.',
  ]);
});

test('refuses an invalid email address', () => {
  expect(listMessages([], { clientEmail: 'client@' })).toEqual([
    'Enter an email address, like name@example.com.',
  ]);
});

test('saves for later with a blank required input', () => {
  expect(canSaveForLater(listFormInputs([COMPANY]), { clientName: 'Sample Client' })).toBe(true);
});

test('trims the values and normalises the email address', () => {
  const values = {
    clientCompany: ' Example Foods ',
    clientEmail: ' Client@Example.com',
    field_roof_area: '1,200 m² ',
  };

  expect(readFormValues([COMPANY, ROOF_AREA], values)).toEqual({
    clientName: '',
    clientCompany: 'Example Foods',
    clientEmail: 'client@example.com',
    values: { company: 'Example Foods', roof_area: '1,200 m²' },
  });
});

test('a key that names a property of Object has no inherited value', () => {
  const field = { key: 'constructor', label: 'Constructor', required: false };

  expect(getPersonalValues([field], { ...UNKNOWN_CLIENT, values: {} }).constructor).toBe('');
});

test('a placeholder is the label in brackets', () => {
  expect(getPlaceholderValues([ROOF_AREA])).toEqual({ roof_area: '[Roof area]' });
});
