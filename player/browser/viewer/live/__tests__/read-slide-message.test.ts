import { EMPTY_WEB_STORAGE, LIMITS, parseSlideMessage } from '@deckroam/domain';
import { expect, test } from 'vitest';

import { readSlideMessage } from '../read-slide-message';

const createStorageMessage = (local) => ({
  type: 'storage',
  storage: { ...EMPTY_WEB_STORAGE, local },
});

test.each([
  { type: 'ready' },
  { type: 'next', extra: true },
  { type: 'previous' },
  { type: 'capture', key: 'budget', value: '5000' },
  { type: 'goto', target: 'summary' },
  { type: 'swipe', direction: 'previous' },
  createStorageMessage([['step', '2']]),
])('reads $type as the app does', (message) => {
  const data = JSON.stringify(message);

  expect(readSlideMessage(data)).toEqual(parseSlideMessage(data));
});

test.each([
  ['null', null],
  ['an unknown type', { type: 'open', url: 'https://example.com' }],
  ['a capture of an object', { type: 'capture', key: 'budget', value: {} }],
  ['goto without a target', { type: 'goto' }],
  ['a swipe upwards', { type: 'swipe', direction: 'up' }],
  ['absent storage', { type: 'storage' }],
  ['storage of a number', createStorageMessage([['step', 2]])],
  ['storage past the limit', createStorageMessage([['a', 'b'.repeat(LIMITS.webStorageLength)]])],
])('rejects %s', (_, message) => {
  expect(readSlideMessage(JSON.stringify(message))).toBeNull();
});

test('rejects text that is not JSON', () => {
  expect(readSlideMessage('{')).toBeNull();
});
