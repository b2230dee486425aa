import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { listPackageEntries } from '@deckroam/domain';

import { readZipEntries, throwZipError } from '../zip-archive';

/**
 * Writes the package's files to `directory` and returns their paths. An entry that inflates past
 * its declared size fails, so the limits also hold when the headers are false.
 */
export function extractPackage(
  inputPath: string,
  directory: string,
  signal?: AbortSignal,
): Promise<string[]> {
  return readZipEntries(inputPath, async (entries) => {
    const packageEntries = listPackageEntries(entries);
    for (const { path, entry } of packageEntries) {
      signal?.throwIfAborted();
      const outputPath = join(directory, path);
      await mkdir(dirname(outputPath), { recursive: true });
      await pipeline(readChunks(entry.openStream), createWriteStream(outputPath));
    }
    return packageEntries.map(({ path }) => path).sort();
  });
}

/** Reports a read error as damage. A write error is not the archive's fault. */
async function* readChunks(openStream: () => Promise<AsyncIterable<Buffer>>) {
  try {
    yield* await openStream();
  } catch (error) {
    throwZipError(error);
  }
}
