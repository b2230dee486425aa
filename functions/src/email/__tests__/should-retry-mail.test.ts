import { DAY_MS } from '@deckroam/domain';
import { expect, test } from 'vitest';

import { MailError } from '../mailer';
import { shouldRetryMail } from '../should-retry-mail';

const createMailError = (failure) => new MailError(failure, null, new Error('send failed'));

test.each([
  [DAY_MS - 1, true],
  [DAY_MS, false],
])('a temporary failure after %i ms gives %s', (elapsedMs, expected) => {
  expect(shouldRetryMail(createMailError('temporary'), 500, 500 + elapsedMs)).toBe(expected);
});

test.each(['bounced', 'refused', 'unknown'])('does not retry the failure %s', (failure) => {
  expect(shouldRetryMail(createMailError(failure), 0, 0)).toBe(false);
});

test('does not retry an error that is not a MailError', () => {
  expect(shouldRetryMail(new Error('rendering failed'), 0, 0)).toBe(false);
});
