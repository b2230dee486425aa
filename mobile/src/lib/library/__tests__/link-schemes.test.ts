import { expect, test } from 'vitest';

import { isLinkAllowed } from '../link-schemes';

test.each(['https://example.com', 'HTTP://example.com', 'mailto:a@example.com'])(
  'allows %s',
  (url) => expect(isLinkAllowed(url)).toBe(true),
);

test.each(['deckroam://upload', 'file:///a.pdf', 'javascript:0//https://', 'tel:123', ''])(
  'refuses "%s"',
  (url) => expect(isLinkAllowed(url)).toBe(false),
);
