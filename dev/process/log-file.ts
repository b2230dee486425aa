import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Creates or empties `<parentDirectory>/logs/<name>.log`, and returns its path. */
export async function createLogFile(parentDirectory: string, name: string): Promise<string> {
  const logPath = join(parentDirectory, 'logs', `${name}.log`);
  await mkdir(join(parentDirectory, 'logs'), { recursive: true });
  await writeFile(logPath, '');
  return logPath;
}
