import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('mobile/src', import.meta.url)) } },
  test: {
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: [
            '{domain,player,functions,dev,scripts}/**/*.test.ts',
            'mobile/src/lib/**/*.test.ts',
          ],
          exclude: ['**/node_modules/**', '**/*.{emulator,install,s3,webkit}.test.ts'],
          testTimeout: 60_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'emulator',
          include: ['{functions,dev}/**/*.emulator.test.ts'],
          setupFiles: ['functions/test-support/check-indexes.ts'],
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'install',
          include: ['functions/**/*.install.test.ts'],
          testTimeout: 60_000,
          hookTimeout: 600_000,
        },
      },
      {
        extends: true,
        test: { name: 's3', include: ['functions/**/*.s3.test.ts'], testTimeout: 60_000 },
      },
      {
        extends: true,
        test: { name: 'webkit', include: ['player/**/*.webkit.test.ts'], testTimeout: 60_000 },
      },
    ],
  },
});
