import { expect, test } from 'vitest';

import { recipientSchema } from '../recipient';

const getMessage = (text) => recipientSchema.safeParse(text).error?.issues[0].message;

test.each([
  'client@example.com',
  '  Client@Example.com\n',
  '\u200Bclient@example.com\u00A0',
  '\u202Aclient@\u200Dexample.com\u202C',
  'client @ example.com',
  'client@example.com, ',
  'client@example.com;',
  '<client@example.com>',
  'mailto:client@example.com',
  'MAILTO:client%40example.com?subject=Hello',
  'client@example.com <client@example.com>',
  "'client@example.com' <mailto:client@example.com>",
])('reads the address in %j', (text) => {
  expect(recipientSchema.parse(text)).toEqual({ address: 'client@example.com', name: '' });
});

test.each([
  ['Sample Client <client@example.com>', 'Sample Client'],
  ['Sample Client< client@example.com >,', 'Sample Client'],
  ['"Client, Sample" <client@example.com>', 'Client, Sample'],
  ['Client, Sample <client@example.com>', 'Client, Sample'],
  ['“Sample Client” <client@example.com>', 'Sample Client'],
  ['"Sample \\"S\\" Client" <client@example.com>', 'Sample "S" Client'],
  ['"Buyer @ Example" <client@example.com>', 'Buyer @ Example'],
  ['Sample\r\nBcc: Client <client@example.com>', 'Sample Bcc: Client'],
])('reads the name in %j', (text, name) => {
  expect(recipientSchema.parse(text)).toEqual({ address: 'client@example.com', name });
});

test.each([
  'a@example.com, b@example.com',
  'a@example.com;b@example.com',
  'a@example.com\nb@example.com',
  'A <a@example.com>, B <b@example.com>',
  '"A" <a@example.com>, "B" <b@example.com>',
  'A <a@example.com>, b@example.com',
  'mailto:a@example.com,b@example.com',
])('asks for one address in place of %j', (text) => {
  expect(getMessage(text)).toMatch(/^Enter one address/);
});

test.each(['', 'client', 'client@example', 'a@@example.com', 'Client <>', 'a b@example.com'])(
  'refuses %j',
  (text) => {
    expect(getMessage(text)).toMatch(/^Enter an email address/);
  },
);

test('refuses text that is too long to be a recipient', () => {
  expect(getMessage('@ '.repeat(100_000))).toMatch(/too long/);
});
