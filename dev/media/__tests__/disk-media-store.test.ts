import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { testMediaStoreContract } from '@deckroam/functions/media/__tests__/media-store-contract';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createDiskMediaStore } from '../disk-media-store';
import { startMediaServer } from '../media-server';

let directory, server, store;

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), '.disk-media-'));
  server = await startMediaServer({ directory, port: 0, secret: 'secret' });
  store = createDiskMediaStore({ directory, port: server.port, secret: 'secret' });
});

afterAll(async () => {
  await server.stop();
  await rm(directory, { recursive: true });
});

testMediaStoreContract(() => store);

test('rejects an id that leaves the directory', async () => {
  await expect(store.read('files/../../outside')).rejects.toMatchObject({ code: 'invalid-input' });
});

test('stores nothing from an interrupted PUT', async () => {
  const listTemporaryFiles = () => readdir(join(directory, 'temporary'));
  const url = await store.getUploadUrl('interrupted', 100);
  const upload = request(url, { method: 'PUT', headers: { 'content-length': 100 } });
  upload.on('error', () => {}).write('partial');
  await expect.poll(listTemporaryFiles, { timeout: 10_000 }).toHaveLength(1);

  upload.destroy();
  await expect.poll(listTemporaryFiles, { timeout: 10_000 }).toHaveLength(0);

  await expect(store.read('interrupted')).rejects.toMatchObject({ code: 'not-found' });
});

test('allows a cross-origin PUT from the preview', async () => {
  const response = await fetch(await store.getUploadUrl('file', 1), { method: 'OPTIONS' });

  expect(response.headers.get('access-control-allow-origin')).toBe('*');
  expect(response.headers.get('access-control-allow-methods')).toContain('PUT');
});
