import { fillTemplate } from '@deckroam/domain';
import { expect, test } from 'vitest';

import {
  createTextBox,
  formatTemplate,
  moveTextBox,
  parseTemplate,
  resizeTextBox,
} from '../text-boxes';

const company = { key: 'company', label: 'Company', required: false };

test('a template follows its field through a change of label', () => {
  const template = parseTemplate('For {COMPANY}', [company]);

  expect(formatTemplate(template, [{ ...company, label: 'Client' }])).toBe('For {Client}');
  expect(fillTemplate(template, { company: 'Acme' })).toBe('For Acme');
});

test('a label with braces can be inserted', () => {
  const fields = [{ ...company, label: 'Size {kW}' }];

  expect(parseTemplate(formatTemplate('{company}', fields), fields)).toBe('{company}');
});

test('a moved box stays on the page', () => {
  expect(moveTextBox(createTextBox([], []), 5, -5)).toMatchObject({ x: 0.44, y: 0 });
});

test('a resized box stays on the page and above the minimum size', () => {
  expect(resizeTextBox(createTextBox([], []), 5, -5)).toMatchObject({ width: 0.94, height: 0.04 });
});
