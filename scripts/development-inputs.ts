import { posix } from 'node:path';

/**
 * Returns the paths that belong to `dev/` or `e2e/`. Paths are relative to the repository root,
 * with or without a leading slash.
 */
export function listDevelopmentInputs(inputPaths: string[]): string[] {
  return inputPaths.filter((path) =>
    /^\/(node_modules\/@deckroam\/(dev-[^/]+|dev|e2e)|dev|e2e)\//.test(posix.join('/', path)),
  );
}
