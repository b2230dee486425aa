import { expect, test } from 'vitest';

import { listFolders, resolveFolderName } from '../folders';

test('counts the documents of each folder, in name order', () => {
  const items = ['Pricing', '', 'brochures', 'Pricing'].map((folder) => ({ folder }));

  expect(listFolders(items)).toEqual([
    { name: 'brochures', documentCount: 1 },
    { name: 'Pricing', documentCount: 2 },
  ]);
});

test('resolves a name to the existing folder that differs only in case', () => {
  expect(resolveFolderName('pricing', ['Brochures', 'Pricing'])).toBe('Pricing');
});

test('keeps a name that matches no folder', () => {
  expect(resolveFolderName('Legal', ['Pricing'])).toBe('Legal');
});
