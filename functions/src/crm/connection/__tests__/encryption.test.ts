import { expect, test } from 'vitest';

import { decryptJson, encryptJson } from '../encryption';

const VALUE = { token: 'abc' };
const encrypted = encryptJson('secret', 'org', VALUE);

test('decrypts with the same secret and orgId', () => {
  expect(decryptJson('secret', 'org', encrypted)).toEqual(VALUE);
});

test('uses a new IV for each encryption', () => {
  expect(encryptJson('secret', 'org', VALUE)).not.toBe(encrypted);
});

test.each([
  ['another secret', 'other', 'org', encrypted],
  ['another orgId', 'secret', 'other', encrypted],
  ['a truncated ciphertext', 'secret', 'org', encrypted.slice(0, -4)],
])('does not decrypt with %s', (_name, secret, orgId, text) => {
  expect(decryptJson(secret, orgId, text)).toBeUndefined();
});
