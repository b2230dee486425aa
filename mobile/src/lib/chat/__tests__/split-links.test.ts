import { expect, test } from 'vitest';

import { splitLinks } from '../split-links';

test('a link excludes the punctuation around it', () => {
  expect(splitLinks('See (https://example.com/a?b=1).')).toEqual([
    { text: 'See (', isLink: false },
    { text: 'https://example.com/a?b=1', isLink: true },
    { text: ').', isLink: false },
  ]);
});

test.each(['deckroam://settings', 'ftp://example.com', 'prices.zip', '<b>rep@example.com</b>'])(
  '%s stays text',
  (text) => {
    expect(splitLinks(text)).toEqual([{ text, isLink: false }]);
  },
);
