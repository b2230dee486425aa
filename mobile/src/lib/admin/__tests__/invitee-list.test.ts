import { expect, test } from 'vitest';

import { parseInviteeList } from '../invitee-list';

test.each([
  ['commas', 'a@example.com, b@example.com,'],
  ['semicolons', 'a@example.com;b@example.com; '],
  ['new lines', '\na@example.com\r\n\r\nb@example.com\n'],
  ['spaces', '  a@example.com\u00A0 b@example.com'],
  ['tabs', 'a@example.com\tb@example.com'],
  ['a column heading', 'Email address\na@example.com\nb@example.com'],
  ['quotes', '"a@example.com","b@example.com"'],
  ['capitals and invisible characters', '\uFEFFA@Example.com\u200B, mailto:b@example.com.'],
  ['spaces around the at sign', 'a @example.com, b@ example.com'],
  ['addresses used as names', "'a@example.com' <a@example.com> <b@example.com>"],
  ['names', 'Demo Rep <a@example.com>, Demo Manager <b@example.com>'],
  ['a comma in a quoted name', '"Rep, Demo" <a@example.com>, b@example.com'],
  ['Outlook’s surname first', 'Rep, Demo <a@example.com>; b@example.com'],
  ['spreadsheet rows', 'Name\tEmail\nDemo Rep\ta@example.com\tNorth\n\tb@example.com'],
])('reads a list with %s', (_description, text) => {
  expect(parseInviteeList(text)).toEqual({
    emails: ['a@example.com', 'b@example.com'],
    invalidEntries: [],
    duplicateCount: 0,
  });
});

test('counts duplicates', () => {
  expect(parseInviteeList('a@example.com, Demo Rep <A@example.com>')).toMatchObject({
    emails: ['a@example.com'],
    duplicateCount: 1,
  });
});

test.each([
  'b.example.com',
  'b@example',
  'demo rep@example.com',
  'Demo Rep <b@>',
  'b@example.com <c@example.com>',
])('reports %j as invalid', (entry) => {
  expect(parseInviteeList(`${entry}, a@example.com`)).toMatchObject({
    emails: ['a@example.com'],
    invalidEntries: [entry],
  });
});
