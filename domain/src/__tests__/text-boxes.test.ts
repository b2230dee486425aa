import { expect, test } from 'vitest';

import { fillTemplate } from '../text-boxes';
import { layOutText } from '../text-layout';

test('braces and replacement patterns in a value stay text', () => {
  expect(fillTemplate('For {company}', { company: '{name} $&', name: 'Demo' })).toBe(
    'For {name} $&',
  );
});

test.each([{}, { company: '  ' }])('a box is hidden when its values are %j', (values) => {
  expect(fillTemplate('Prepared for {company}', values)).toBe('');
});

test('a box shows when one of its fields has a value', () => {
  expect(fillTemplate('{name} {company}', { company: 'Acme' })).toBe('Acme');
});

test('a box with no fields always shows', () => {
  expect(fillTemplate('Confidential', {})).toBe('Confidential');
});

test('a field named like an Object property is blank until it is filled in', () => {
  expect(fillTemplate('Built by {constructor}', {})).toBe('');
});

const box = { width: 0.5, height: 0.2, fontSize: 0.04 };

test('short text keeps its size', () => {
  expect(layOutText('For Acme', box, 16 / 9)).toEqual({ lines: ['For Acme'], fontSize: 0.04 });
});

test('text wraps before it shrinks', () => {
  expect(layOutText('Prepared for Example Holdings', box, 16 / 9)).toEqual({
    lines: ['Prepared for Example', 'Holdings'],
    fontSize: 0.04,
  });
});

test('a word wider than the box shrinks to fit', () => {
  const { lines, fontSize } = layOutText('W'.repeat(50), box, 16 / 9);

  expect(lines).toHaveLength(1);
  expect(fontSize * 50).toBeLessThan(box.width);
});
