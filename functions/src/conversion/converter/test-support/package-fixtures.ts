import { readFile } from 'node:fs/promises';

import { convertContent } from './conversion';
import { createZip } from './powerpoint-fixtures';

/** Converts a ZIP of `contentsByName`, and returns the stored files as `contents`. */
export async function convertFiles(contentsByName: Record<string, string | Buffer>) {
  const { htmlPackage, ...conversion } = await convertContent(await createZip(contentsByName));
  if (!htmlPackage) throw new Error(`the archive converted as ${conversion.kind}`);
  const entries = await Promise.all(
    htmlPackage.files.map(
      async ({ path, localPath }) => [path, await readFile(localPath, 'utf8')] as const,
    ),
  );
  return { ...conversion, ...htmlPackage, contents: Object.fromEntries(entries) };
}
