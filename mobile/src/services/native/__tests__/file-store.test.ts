import { createHash } from 'node:crypto';

import { Platform } from 'react-native';

import { calculateFileSha256 } from '../file-bytes';
import { nativeFileStore as files } from '../file-store';
import { hash } from './fake-blob-util';
import { createDirectories, deleteDirectories, File, Paths, sendUpload } from './fake-file-system';

jest.mock('expo-file-system', () => jest.requireActual('./fake-file-system'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('react-native-blob-util', () => ({ fs: jest.requireActual('./fake-blob-util') }));

const URL = 'https://media.example.com/file';
const RANGE = { offset: 2, sizeBytes: 3 };

const DISK_FULL_ERROR = new Error(
  Platform.select({
    ios: 'You can’t save the file “a” because the volume “User” is out of space.',
    android: 'java.io.IOException: write failed: ENOSPC (No space left on device)',
  }),
);

function createDownloadStatusError(status) {
  const separator = Platform.select({ ios: '', android: ':' });
  return new Error(`Unable to download a file: response has status${separator} ${status}`);
}

function createOptions(signal = new AbortController().signal) {
  return { signal, onProgress: jest.fn() };
}

beforeEach(createDirectories);

afterEach(() => {
  jest.restoreAllMocks();
  deleteDirectories();
});

describe('files', () => {
  test('creates the directories of a written file', async () => {
    await files.writeText('user/media/a', 'text');

    expect(await files.readText('user/media/a')).toBe('text');
  });

  test('lists only direct entries', async () => {
    await files.writeText('user/media/a', '');
    await files.writeText('user/b', '');

    expect(await files.listNames('user')).toEqual(['b', 'media']);
  });

  test('reports whether a file exists', async () => {
    await files.writeText('user/a', '');

    expect([await files.hasFile('user/a'), await files.hasFile('user/b')]).toEqual([true, false]);
  });

  test('lists nothing in an absent directory', async () => {
    expect(await files.listNames('absent')).toEqual([]);
  });

  test('keeps the source of a copy, and replaces its target', async () => {
    await files.writeText('a', 'new');
    await files.writeText('package/b', 'old');

    await files.copy('a', 'package/b');

    expect([await files.readText('a'), await files.readText('package/b')]).toEqual(['new', 'new']);
  });

  test('replaces the target of a move', async () => {
    await files.writeText('a', 'new');
    await files.writeText('b', 'old');

    await files.move('a', 'b');

    expect(await files.readText('b')).toBe('new');
  });

  test('moves a picked file out of the cache', async () => {
    const pickedFile = new File(Paths.cache, 'picked.pdf');
    pickedFile.write('pdf');

    await files.importFile(pickedFile.uri, 'uploads/a');

    expect(await files.readText('uploads/a')).toBe('pdf');
    expect(pickedFile.exists).toBe(false);
  });

  test.each(['user/media', 'user/media/a'])('deletes %s, also twice', async (path) => {
    await files.writeText('user/media/a', '');

    await files.delete(path);
    await files.delete(path);

    expect(await files.listNames('user/media')).toEqual([]);
  });

  test.each([
    ['readText', () => files.readText('absent')],
    ['calculateSha256', () => files.calculateSha256('absent')],
    ['move', () => files.move('absent', 'b')],
    ['importFile', () => files.importFile('/absent', 'b')],
    ['upload', () => files.upload(URL, 'absent', RANGE, createOptions())],
  ])('%s reports an absent file', async (_name, operation) => {
    await expect(operation()).rejects.toMatchObject({ code: 'file-missing' });
  });

  test('reports a full disk', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw DISK_FULL_ERROR;
    });

    await expect(files.writeText('a', '')).rejects.toMatchObject({ code: 'storage-full' });
  });
});

describe('calculateSha256', () => {
  test('hashes a file', async () => {
    await files.writeText('a', 'abc');

    expect(await files.calculateSha256('a')).toBe(createHash('sha256').update('abc').digest('hex'));
  });

  test('reports a file that is deleted before the native hash starts', async () => {
    await files.writeText('a', 'abc');
    hash.mockImplementationOnce(async () => {
      await files.delete('a');
      throw new Error('ENOENT');
    });

    await expect(files.calculateSha256('a')).rejects.toMatchObject({ code: 'file-missing' });
  });

  test('passes a decoded path to the native hash', async () => {
    hash.mockResolvedValueOnce('');

    await calculateFileSha256({ uri: 'file:///files/Q1%20%5Bfinal%5D.pdf' });

    expect(hash).toHaveBeenLastCalledWith('/files/Q1 [final].pdf', 'sha256');
  });
});

describe('download', () => {
  test('reports progress and saves the file in a new directory', async () => {
    File.downloadFileAsync.mockImplementation(async (_url, target, { onProgress }) => {
      target.write('image');
      onProgress({ bytesWritten: 5, totalBytes: -1 });
    });
    const options = createOptions();

    await files.download(URL, 'media/a', options);

    expect(await files.readText('media/a')).toBe('image');
    expect(options.onProgress).toHaveBeenCalledWith(5);
  });

  test.each([
    ['media-url-expired', createDownloadStatusError(403)],
    ['media-refused', createDownloadStatusError(500)],
    ['storage-full', DISK_FULL_ERROR],
    ['unavailable', new Error('Unable to resolve host "media.example.com"')],
  ])('reports %s', async (code, error) => {
    File.downloadFileAsync.mockRejectedValue(error);

    await expect(files.download(URL, 'a', createOptions())).rejects.toMatchObject({ code });
  });

  test('reports cancelled when aborted', async () => {
    File.downloadFileAsync.mockImplementation(
      (_url, _target, { signal }) => new Promise((_resolve, reject) => (signal.onabort = reject)),
    );
    const controller = new AbortController();

    const download = files.download(URL, 'a', createOptions(controller.signal));
    controller.abort();

    await expect(download).rejects.toMatchObject({ code: 'cancelled' });
  });
});

describe('upload', () => {
  beforeEach(() => files.writeText('a', '0123456789'));

  test('sends only the range, with PUT', async () => {
    sendUpload.mockResolvedValue({ status: 200 });

    await files.upload(URL, 'a', RANGE, createOptions());

    const expectedOptions = expect.objectContaining({ httpMethod: 'PUT' });
    expect(sendUpload).toHaveBeenLastCalledWith(URL, '234', expectedOptions);
  });

  test.each([
    [403, 'media-url-expired'],
    [503, 'media-refused'],
  ])('rejects status %i, which the library resolves, as %s', async (status, code) => {
    sendUpload.mockResolvedValue({ status });

    await expect(files.upload(URL, 'a', RANGE, createOptions())).rejects.toMatchObject({ code });
  });

  test('deletes the temporary file after a connection failure', async () => {
    sendUpload.mockRejectedValue(new Error('Unable to upload a file: timeout'));

    const upload = files.upload(URL, 'a', RANGE, createOptions());

    await expect(upload).rejects.toMatchObject({ code: 'unavailable' });
    expect(Paths.cache.list()).toEqual([]);
  });
});
