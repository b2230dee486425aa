import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { AppError } from '@deckroam/domain';
import type { StoredMedia } from '@deckroam/functions/media/media-store';

/** No segment is empty or starts with a dot, so an id cannot leave the directory. */
const ID_PATTERN = /^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/;

/** Resolves to null when the file or directory of `operation` does not exist. */
export async function ignoreMissingFile<Result>(
  operation: Promise<Result>,
): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}

/** Keeps each object at `objects/<id>` and its content type at `content-types/<id>`. */
export function createObjectDirectory(directory: string) {
  function getPath(id: string, tree: 'objects' | 'content-types' = 'objects'): string {
    if (!ID_PATTERN.test(id)) throw new AppError('invalid-input', `media id ${id} is malformed`);
    return join(directory, tree, id);
  }

  return {
    getPath,

    readContentType: (id: string) =>
      ignoreMissingFile(readFile(getPath(id, 'content-types'), 'utf8')),

    /** Renames complete files into position, so that a reader never sees a partial one. */
    async write(id: string, contentType: string, openSource: () => Readable): Promise<void> {
      const objectPath = getPath(id);
      const typePath = getPath(id, 'content-types');
      const temporaryDirectory = join(directory, 'temporary', randomUUID());
      await mkdir(temporaryDirectory, { recursive: true });
      try {
        await pipeline(openSource(), createWriteStream(join(temporaryDirectory, 'object')));
        await writeFile(join(temporaryDirectory, 'type'), contentType);
        await mkdir(dirname(typePath), { recursive: true });
        await mkdir(dirname(objectPath), { recursive: true });
        await rename(join(temporaryDirectory, 'type'), typePath);
        await rename(join(temporaryDirectory, 'object'), objectPath);
      } finally {
        await rm(temporaryDirectory, { recursive: true, force: true });
      }
    },

    async delete(id: string): Promise<void> {
      await rm(getPath(id), { force: true });
      await rm(getPath(id, 'content-types'), { force: true });
    },

    async *list(prefix: string): AsyncIterable<StoredMedia> {
      const prefixPath = getPath(prefix.slice(0, -1));
      const names = await ignoreMissingFile(readdir(prefixPath, { recursive: true }));
      for (const name of names ?? []) {
        const path = join(prefixPath, name);
        const stats = await ignoreMissingFile(stat(path));
        if (!stats?.isFile()) continue;
        const id = relative(join(directory, 'objects'), path);
        yield { id, sizeBytes: stats.size, modifiedAt: Math.floor(stats.mtimeMs) };
      }
    },
  };
}
