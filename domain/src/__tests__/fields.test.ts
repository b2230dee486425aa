import { expect, test } from 'vitest';

import { emailSchema, idSchema, signInCodeSchema, titleSchema } from '../fields';

test('normalises the case and spacing of an address', () => {
  expect(emailSchema.parse('Rep@Example.com ')).toBe('rep@example.com');
});

test.each(['\u202Arep@example.com\u202C', 'rep@example.com\u200B ', 'rep\u200D@example.com'])(
  'removes the invisible characters of the pasted address %j',
  (text) => {
    expect(emailSchema.parse(text)).toBe('rep@example.com');
  },
);

test('replaces a typographic apostrophe in an address', () => {
  expect(emailSchema.parse('o’brien@example.com')).toBe("o'brien@example.com");
});

test.each(['123 456', '123-456', '１２３４５６'])('normalises the pasted code %s', (text) => {
  expect(signInCodeSchema.parse(text)).toBe('123456');
});

test.each(['12345', '1234567'])('refuses the code %s', (text) => {
  expect(signInCodeSchema.safeParse(text).success).toBe(false);
});

test.each(['', '..', 'a/b', '__name__', 'a'.repeat(129)])('refuses the id "%s"', (id) => {
  expect(idSchema.safeParse(id).success).toBe(false);
});

test('refuses a blank title', () => {
  expect(titleSchema.safeParse('  ').success).toBe(false);
});
