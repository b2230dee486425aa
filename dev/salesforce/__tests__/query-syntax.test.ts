import { expect, test } from 'vitest';

import { createOrgData } from '../org-data';
import { runSearch } from '../parameterized-search';
import { runQuery } from '../soql';

function queryContacts(filter) {
  return runQuery(createOrgData(), `SELECT Name FROM Contact WHERE ${filter}`).records;
}

test.each([
  ['an unescaped quote', "LastName = 'O'Brien'"],
  ['an unescaped backslash', String.raw`LastName = 'a\z'`],
  ['a LIKE escape after =', String.raw`Email = 'site\_manager@example.com'`],
  ['a raw line break', "LastName = 'a\nb'"],
])('SOQL refuses %s', (_, filter) => {
  expect(() => queryContacts(filter)).toThrow(
    expect.objectContaining({ errorCode: 'MALFORMED_QUERY' }),
  );
});

test('an unescaped underscore is a wildcard after LIKE', () => {
  expect(queryContacts("LastName LIKE 'B_yer'")).toMatchObject([{ Name: 'Sample Buyer' }]);
});

test.each([
  ['a*', 'INVALID_SEARCH'],
  ["O'Brien", 'MALFORMED_SEARCH'],
  ['Demo and', 'MALFORMED_SEARCH'],
])('a search for %s fails with %s', (q, errorCode) => {
  const body = { q, fields: ['Id'], sobjects: [{ name: 'Contact' }] };

  expect(() => runSearch(createOrgData(), body)).toThrow(expect.objectContaining({ errorCode }));
});
