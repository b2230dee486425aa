import { LIMITS } from '@deckroam/domain';
import { beforeEach, expect, test, vi } from 'vitest';

import { SlideCaptures } from '../slide-captures';

let runtime, itemDefaults, captures;
beforeEach(() => {
  const answers = new Map([['budget', '5000']]);
  runtime = {
    getAnswers: () => Array.from(answers, ([key, value]) => ({ key, value })),
    capture: vi.fn((key, value) => answers.set(key, value)),
  };
  itemDefaults = new Map();
  captures = new SlideCaptures(runtime, itemDefaults);
});

test('neither reports a default nor lets it replace the meeting’s answer', () => {
  captures.recordCapture('budget', '100');

  expect(runtime.capture).not.toHaveBeenCalled();
  expect(captures.listCaptures()).toEqual([{ key: 'budget', value: '5000' }]);
});

test('shares the default of an unanswered key with the item’s other slides', () => {
  captures.recordCapture('years', '10');

  expect(new SlideCaptures(runtime, itemDefaults).listCaptures()).toContainEqual({
    key: 'years',
    value: '10',
  });
});

test('reports only the changed field when a script captures all of them after input', () => {
  captures.recordCapture('budget', '100');
  captures.recordCapture('years', '10');
  captures.handleInput();

  captures.recordCapture('budget', '100');
  captures.recordCapture('years', '11');

  expect(runtime.capture.mock.calls).toEqual([['years', '11']]);
});

test('reports a change back to the default', () => {
  captures.recordCapture('years', '10');
  captures.handleInput();

  captures.recordCapture('years', '11');
  captures.recordCapture('years', '10');

  expect(runtime.capture).toHaveBeenLastCalledWith('years', '10');
});

test('does not report a value that equals the meeting’s answer', () => {
  captures.handleInput();

  captures.recordCapture('budget', '5000');

  expect(runtime.capture).not.toHaveBeenCalled();
});

test('does not report the defaults of a page that a click opened', () => {
  captures.handleInput();
  captures.handlePageLoad();

  captures.recordCapture('budget', '100');

  expect(runtime.capture).not.toHaveBeenCalled();
});

test('truncates a value to the limit', () => {
  captures.handleInput();

  captures.recordCapture('note', 'a'.repeat(LIMITS.captureValueLength + 1));

  expect(runtime.capture).toHaveBeenCalledWith('note', 'a'.repeat(LIMITS.captureValueLength));
});

test('refuses new keys past the limit', () => {
  captures.handleInput();

  for (let index = 0; index < 2 * LIMITS.captureCount; index++) {
    captures.recordCapture(`key ${index}`, 'value');
  }

  expect(runtime.getAnswers()).toHaveLength(LIMITS.captureCount);
});
