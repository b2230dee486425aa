import type { Readable } from 'node:stream';

export interface MediaUpload {
  id: string;
  /** The local file that holds the bytes. */
  path: string;
  contentType: string;
}

export interface StoredMedia {
  id: string;
  sizeBytes: number;
  modifiedAt: number;
}

/** Byte offsets within an object. Both are inclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Object storage. An id is a key of `/`-separated segments. */
export interface MediaStore {
  /** Stores the file whole or not at all, replacing any object with the same id. */
  put(file: MediaUpload, onProgress?: (sentBytes: number) => void): Promise<void>;
  /** Returns a GET URL that answers 403 after `MEDIA_URL_LIFETIME_MS`. */
  getUrl(id: string): Promise<string>;
  /** Succeeds when the object does not exist. */
  delete(id: string): Promise<void>;
  /** Returns a PUT URL that answers 403 to any other length, and after `MEDIA_URL_LIFETIME_MS`. */
  getUploadUrl(id: string, sizeBytes: number): Promise<string>;
  /** Rejects with the code `not-found` when the object does not exist. */
  read(id: string, range?: ByteRange): Promise<Readable>;
  /** Lists every object under `prefix`, which ends with `/`. */
  list(prefix: string): AsyncIterable<StoredMedia>;
}
