import { createReadStream } from 'node:fs';
import { open } from 'node:fs/promises';

import { AppError, MEDIA_URL_LIFETIME_MS } from '@deckroam/domain';
import type { MediaStore } from '@deckroam/functions/media/media-store';

import { getOrigin } from '../http-server';
import { createObjectDirectory, ignoreMissingFile } from './object-directory';
import { signRequest } from './url-signature';

export interface DiskMediaSettings {
  directory: string;
  /** The port of the `startMediaServer` that has the same `directory` and `secret`. */
  port: number;
  /** The key that signs URLs. */
  secret: string;
}

export function createDiskMediaStore({ directory, port, secret }: DiskMediaSettings): MediaStore {
  const objects = createObjectDirectory(directory);

  function createSignedUrl(method: string, id: string, sizeBytes: number): string {
    const expiresAt = Date.now() + MEDIA_URL_LIFETIME_MS;
    const signature = signRequest(secret, { method, id, expiresAt, sizeBytes });
    return `${getOrigin(port)}/${id}?expiresAt=${expiresAt}&signature=${signature}`;
  }

  return {
    put({ id, path, contentType }, onProgress) {
      return objects.write(id, contentType, () => {
        const source = createReadStream(path);
        return source.on('data', () => onProgress?.(source.bytesRead));
      });
    },
    getUrl: async (id) => createSignedUrl('GET', id, 0),
    getUploadUrl: async (id, sizeBytes) => createSignedUrl('PUT', id, sizeBytes),
    async read(id, range) {
      const file = await ignoreMissingFile(open(objects.getPath(id)));
      if (!file) throw new AppError('not-found', `media object ${id} does not exist`);
      return file.createReadStream(range);
    },
    delete: objects.delete,
    list: objects.list,
  };
}
