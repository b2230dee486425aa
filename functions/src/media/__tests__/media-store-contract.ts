import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer, text } from 'node:stream/consumers';

import { MEDIA_URL_LIFETIME_MS } from '@deckroam/domain';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import type { MediaStore } from '../media-store';

/** Declares the tests that every `MediaStore` passes. */
export function testMediaStoreContract(getStore: () => MediaStore) {
  let store: MediaStore;
  let sourceDirectory: string;
  let prefix: string;
  let id: string;

  beforeEach(async () => {
    store = getStore();
    sourceDirectory = await mkdtemp(join(tmpdir(), 'media-contract-'));
    prefix = `${randomUUID()}/`;
    id = `${prefix}files/first`;
  });

  afterEach(() => rm(sourceDirectory, { recursive: true }));

  async function putContent(objectId, content, onProgress?) {
    const path = join(sourceDirectory, randomUUID());
    await writeFile(path, content);
    await store.put({ id: objectId, path, contentType: 'image/webp' }, onProgress);
  }

  async function listObjects() {
    const objects = [];
    for await (const object of store.list(prefix)) objects.push(object);
    return objects.sort((first, second) => first.id.localeCompare(second.id));
  }

  async function createExpiredUrl(createUrl) {
    vi.setSystemTime(Date.now() - MEDIA_URL_LIFETIME_MS - 5_000);
    try {
      return await createUrl();
    } finally {
      vi.useRealTimers();
    }
  }

  test('reads back a file larger than one multipart chunk', async () => {
    const content = randomBytes(11 * 1024 * 1024);

    await putContent(id, content);

    expect((await buffer(await store.read(id))).equals(content)).toBe(true);
  });

  test('reads a range of bytes, both ends included', async () => {
    await putContent(id, '0123456789');

    expect(await text(await store.read(id, { start: 2, end: 5 }))).toBe('2345');
  });

  test('reports progress up to the file size', async () => {
    const onProgress = vi.fn();

    await putContent(id, randomBytes(200_000), onProgress);

    expect(onProgress).toHaveBeenLastCalledWith(200_000);
  });

  test('replaces an object with the same id', async () => {
    await putContent(id, 'old content');
    await putContent(id, 'new');

    expect(await text(await store.read(id))).toBe('new');
  });

  test('keeps the stored object when a put fails', async () => {
    await putContent(id, 'stored');
    const path = join(sourceDirectory, 'missing');

    await expect(store.put({ id, path, contentType: 'image/webp' })).rejects.toThrow();

    expect(await text(await store.read(id))).toBe('stored');
  });

  test('rejects a read of a missing object with not-found', async () => {
    await expect(store.read(id)).rejects.toMatchObject({ code: 'not-found' });
  });

  test('deletes an object', async () => {
    await putContent(id, 'content');

    await store.delete(id);

    await expect(store.read(id)).rejects.toMatchObject({ code: 'not-found' });
  });

  test('succeeds in deleting a missing object', async () => {
    await expect(store.delete(id)).resolves.toBeUndefined();
  });

  test('lists only the objects under the prefix, at any depth', async () => {
    await putContent(`${prefix}a`, '1');
    await putContent(`${prefix}b/c`, '123');
    await putContent(`${prefix.slice(0, -1)}-sibling/a`, '12');

    expect(await listObjects()).toMatchObject([
      { id: `${prefix}a`, sizeBytes: 1 },
      { id: `${prefix}b/c`, sizeBytes: 3 },
    ]);
  });

  test('lists the modification time in milliseconds', async () => {
    await putContent(id, 'content');

    const [object] = await listObjects();

    expect(Math.abs(object.modifiedAt - Date.now())).toBeLessThan(60_000);
  });

  test('lists nothing under an unused prefix', async () => {
    expect(await listObjects()).toEqual([]);
  });

  test('serves the content and its type at the download URL', async () => {
    await putContent(id, 'content');

    const response = await fetch(await store.getUrl(id));

    expect(response.headers.get('content-type')).toBe('image/webp');
    expect(await response.text()).toBe('content');
  });

  test('serves a byte range', async () => {
    await putContent(id, '0123456789');

    const response = await fetch(await store.getUrl(id), { headers: { Range: 'bytes=2-4' } });

    expect(response.status).toBe(206);
    expect(await response.text()).toBe('234');
  });

  test('answers 404 at the download URL of a missing object', async () => {
    expect((await fetch(await store.getUrl(id))).status).toBe(404);
  });

  test('answers 403 at an expired download URL', async () => {
    await putContent(id, 'content');

    const url = await createExpiredUrl(() => store.getUrl(id));

    expect((await fetch(url)).status).toBe(403);
  });

  test('answers 403 when a download URL is changed to another id', async () => {
    await putContent(`${prefix}files/second`, 'content');

    const url = (await store.getUrl(id)).replace('/first', '/second');

    expect((await fetch(url)).status).toBe(403);
  });

  test('answers 403 to a PUT at a download URL', async () => {
    const response = await fetch(await store.getUrl(id), { method: 'PUT', body: 'content' });

    expect(response.status).toBe(403);
  });

  test('stores a PUT of the signed length', async () => {
    await fetch(await store.getUploadUrl(id, 7), { method: 'PUT', body: 'content' });

    expect(await text(await store.read(id))).toBe('content');
  });

  test.each(['short', 'much too long'])('refuses a PUT of another length: %s', async (body) => {
    const response = await fetch(await store.getUploadUrl(id, 7), { method: 'PUT', body });

    expect(response.status).toBe(403);
    expect(await listObjects()).toEqual([]);
  });

  test('answers 403 at an expired upload URL', async () => {
    const url = await createExpiredUrl(() => store.getUploadUrl(id, 7));

    expect((await fetch(url, { method: 'PUT', body: 'content' })).status).toBe(403);
  });
}
