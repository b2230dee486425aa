import { UNKNOWN_CLIENT } from '@deckroam/domain';
import { expect, test } from 'vitest';

import { listRecentClients, searchByClient } from '../clients';

const CAFE = { clientName: 'Sample Client', clientCompany: 'Café Example', clientEmail: null };
const STORES = {
  clientName: '',
  clientCompany: 'Example Stores',
  clientEmail: 'buyer@example.com',
};

test.each([
  ['CAFE', [CAFE]],
  ['café sam', [CAFE]],
  ['buyer@example.com', [STORES]],
  ['example', [CAFE, STORES]],
  ['?', []],
  [' ', [CAFE, STORES, UNKNOWN_CLIENT]],
])('searches by client for "%s"', (query, expected) => {
  expect(searchByClient([CAFE, STORES, UNKNOWN_CLIENT], query)).toEqual(expected);
});

test('lists the newest details of each client once', () => {
  const olderRecords = [
    { ...STORES, clientCompany: 'Old name' },
    { ...CAFE, clientCompany: 'cafe example' },
  ];

  expect(listRecentClients([CAFE, UNKNOWN_CLIENT, STORES, ...olderRecords])).toEqual([
    CAFE,
    STORES,
  ]);
});

test('keeps namesakes whose email addresses differ', () => {
  expect(listRecentClients([STORES, { ...STORES, clientEmail: 'b@example.com' }])).toHaveLength(2);
});
