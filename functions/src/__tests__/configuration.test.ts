import { expect, test } from 'vitest';

import { parseConfiguration } from '../configuration';

const VALUES = {
  MAIL_FROM: 'Deckroam <no-reply@example.com>',
  PUBLIC_URL: 'https://share.example.com',
  SMTP_URL: 'smtps://user:password@smtp.example.com:465',
  BOUNCE_ADDRESS: 'bounces@example.com',
  IMAP_URL: 'imaps://user:password@imap.example.com:993',
  S3_ENDPOINT: 'https://s3.example.com',
  S3_REGION: 'us-east-1',
  S3_BUCKET: 'media',
  S3_ACCESS_KEY_ID: 'id',
  S3_SECRET_ACCESS_KEY: 'key',
  SIGNING_SECRET: 'x'.repeat(32),
  CRM_ENCRYPTION_SECRET: 'y'.repeat(32),
};

test('accepts a complete configuration', () => {
  expect(parseConfiguration(VALUES)).toEqual(VALUES);
});

test('ignores IMAP_URL without BOUNCE_ADDRESS', () => {
  const values = { ...VALUES, BOUNCE_ADDRESS: '', IMAP_URL: 'none' };

  expect(parseConfiguration(values)).toEqual(values);
});

test('names every missing parameter', () => {
  expect(() => parseConfiguration({ ...VALUES, SMTP_URL: '', S3_BUCKET: '' })).toThrow(
    'SMTP_URL is not set; S3_BUCKET is not set',
  );
});

test.each([
  ['SMTP_URL', 'smtp.example.com', 'must be an smtp:// or smtps:// URL'],
  ['IMAP_URL', 'imap://imap.example.com', 'must be an imaps:// URL'],
  ['S3_ENDPOINT', 'http://s3.example.com', 'must be an https:// URL'],
  ['SIGNING_SECRET', 'short', 'must have at least 32 characters'],
  ['CRM_ENCRYPTION_SECRET', 'short', 'must have at least 32 characters'],
])('refuses %s=%s', (name, value, problem) => {
  expect(() => parseConfiguration({ ...VALUES, [name]: value })).toThrow(`${name} ${problem}`);
});
