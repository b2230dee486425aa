import fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseSlideMessage } from '../bridge';
import { LIMITS } from '../limits';

const createText = (maxLength, minLength = 0) =>
  fc.string({ unit: 'binary', minLength, maxLength });
const createMessage = (type, fields = {}) =>
  fc.record({ type: fc.constant(type), ...fields }, { noNullPrototype: true });
const entries = fc.array(fc.tuple(createText(10), createText(10)), { maxLength: 3 });

const validMessage = fc.oneof(
  ...['ready', 'next', 'previous'].map((type) => createMessage(type)),
  createMessage('capture', {
    key: createText(LIMITS.captureKeyLength, 1),
    value: createText(LIMITS.captureValueLength),
  }),
  createMessage('goto', { target: createText(100, 1) }),
  createMessage('swipe', { direction: fc.constantFrom('next', 'previous') }),
  createMessage('storage', {
    storage: fc.record({ local: entries, session: entries, cookies: entries }),
  }),
  createMessage('error', { message: createText(LIMITS.scriptErrorLength) }),
);

test('parses every valid message unchanged', () => {
  fc.assert(
    fc.property(validMessage, (message) => {
      expect(parseSlideMessage(JSON.stringify(message))).toEqual(message);
    }),
  );
});

test('drops every undeclared field', () => {
  fc.assert(
    fc.property(validMessage, fc.jsonValue(), (message, extra) => {
      expect(parseSlideMessage(JSON.stringify({ ...message, extra }))).toEqual(message);
    }),
  );
});

test('returns null for every truncated message', () => {
  fc.assert(
    fc.property(validMessage, fc.nat(), (message, index) => {
      const json = JSON.stringify(message);
      expect(parseSlideMessage(json.slice(0, index % json.length))).toBeNull();
    }),
  );
});

test('returns null when any field has the wrong type', () => {
  const invalidValue = fc.oneof(fc.integer(), fc.boolean(), fc.constant(null), fc.constant([]));
  fc.assert(
    fc.property(validMessage, fc.nat(), invalidValue, (message, index, value) => {
      const keys = Object.keys(message);
      const json = JSON.stringify({ ...message, [keys[index % keys.length]]: value });
      expect(parseSlideMessage(json)).toBeNull();
    }),
  );
});
