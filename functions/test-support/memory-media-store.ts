import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';

import { AppError } from '@deckroam/domain';

import type { MediaStore } from '../src/media/media-store';

export interface MemoryMediaStore extends MediaStore {
  objects: Map<string, Buffer>;
}

/** Its URLs are `get:<id>` and `put:<id>`. */
export function createMemoryMediaStore(): MemoryMediaStore {
  const objects = new Map<string, Buffer>();
  return {
    objects,
    async put({ id, path }) {
      objects.set(id, await readFile(path));
    },
    async delete(id) {
      objects.delete(id);
    },
    getUrl: async (id) => `get:${id}`,
    getUploadUrl: async (id) => `put:${id}`,
    async read(id, range) {
      const bytes = objects.get(id);
      if (!bytes) throw new AppError('not-found', `object ${id} does not exist`);
      return Readable.from([range ? bytes.subarray(range.start, range.end + 1) : bytes]);
    },
    async *list(prefix) {
      for (const [id, bytes] of objects) {
        if (id.startsWith(prefix)) yield { id, sizeBytes: bytes.length, modifiedAt: 0 };
      }
    },
  };
}
