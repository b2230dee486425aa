import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

export function getRepositoryPath(relativePath: string): string {
  return join(ROOT_DIRECTORY, relativePath);
}

export const TEST_RESULTS_DIRECTORY = getRepositoryPath('test-results');
