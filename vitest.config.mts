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
          include: ['{domain,functions,dev,scripts}/**/*.test.ts', 'mobile/src/lib/**/*.test.ts'],
          exclude: ['**/node_modules/**', '**/*.{emulator,s3}.test.ts'],
          testTimeout: 60_000,
        },
      },
    ],
  },
});
