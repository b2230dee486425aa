import { expect, test } from 'vitest';

import { listDevelopmentInputs } from '../development-inputs';

test.each([
  'dev/ports.ts',
  '/dev/preview/index.tsx',
  '/mobile/../dev/ports.ts',
  'e2e/support/fixtures.ts',
  '/node_modules/@deckroam/dev-preview/index.tsx',
])('reports %s', (path) => {
  expect(listDevelopmentInputs([path])).toEqual([path]);
});

test.each(['/mobile/src/services/device.ts', '/node_modules/expo/src/dev/menu.ts', 'device.ts'])(
  'accepts %s',
  (path) => {
    expect(listDevelopmentInputs([path])).toEqual([]);
  },
);
