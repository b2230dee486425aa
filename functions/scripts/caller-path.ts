import { resolve } from 'node:path';

/** npm runs a script in the package root, and puts the caller's directory in INIT_CWD. */
export function resolveCallerPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}
