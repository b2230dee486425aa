import { describe, expect, it } from 'vitest';

import { parseSlideMessage } from '../bridge';
import { LIMITS } from '../limits';
import { EMPTY_WEB_STORAGE } from '../web-storage';

const createStorageMessage = (value) => ({
  type: 'storage',
  storage: { ...EMPTY_WEB_STORAGE, local: [['', value]] },
});

describe('parseSlideMessage', () => {
  it('returns a valid message without its unknown fields', () => {
    const data = JSON.stringify({ type: 'capture', key: 'budget', value: '5000', at: 1 });
    expect(parseSlideMessage(data)).toEqual({ type: 'capture', key: 'budget', value: '5000' });
  });

  it('accepts a full storage of characters that JSON escapes', () => {
    const message = createStorageMessage('\0'.repeat(LIMITS.webStorageLength));
    expect(parseSlideMessage(JSON.stringify(message))).toEqual(message);
  });

  it('returns null for text that is not JSON', () => {
    expect(parseSlideMessage('next')).toBeNull();
  });

  it.each([
    ['null', null],
    ['an unknown type', { type: 'openUrl' }],
    ['a value that is not a string', { type: 'capture', key: 'budget', value: {} }],
    ['an empty key', { type: 'capture', key: '', value: '1' }],
    ['a long value', { type: 'capture', key: 'budget', value: 'x'.repeat(5_000) }],
    ['a goto without a target', { type: 'goto' }],
    ['storage past the limit', createStorageMessage('x'.repeat(LIMITS.webStorageLength + 1))],
    ['an oversized message', { type: 'next', padding: 'x'.repeat(2_000_000) }],
  ])('returns null for %s', (_, message) => {
    expect(parseSlideMessage(JSON.stringify(message))).toBeNull();
  });
});
