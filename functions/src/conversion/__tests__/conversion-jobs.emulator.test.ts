import { createHash, randomBytes } from 'node:crypto';

import { AppError, UPLOAD_PART_SIZE_BYTES } from '@deckroam/domain';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { completeTestUpload, listStagingKeys } from '../../../test-support/content';
import { convertFakeDocument } from '../../../test-support/fake-converter';
import { createTestServer } from '../../../test-support/test-server';
import { getMediaKey } from '../../media/media-files';
import { claimJob, JOB_DEADLINE_MS } from '../conversion-jobs';
import { CONVERSION_TIMEOUT_MS } from '../run-conversion-job';
import { sweepConversionJobs } from '../sweep-conversion-jobs';

let server;
let upload;
beforeEach(async () => {
  server = await createTestServer();
  upload = await completeTestUpload(server);
});
afterEach(() => {
  vi.restoreAllMocks();
});

/** Runs `action` inside the next conversion, before the converter produces its pages. */
function interceptConversion(action) {
  vi.spyOn(server.context, 'convertDocument').mockImplementationOnce(async (request) => {
    await action(request);
    return convertFakeDocument(request);
  });
}

function failConversion(error) {
  interceptConversion(() => Promise.reject(error));
}

describe('a successful conversion', () => {
  test('marks the document ready and increments the content revision', async () => {
    const revision = await server.getContentRevision();

    await upload.convert();

    expect(await upload.getDocument()).toMatchObject({
      status: 'ready',
      upload: null,
      content: { version: 1, pageIds: ['1-0', '1-1'] },
    });
    expect(await server.getContentRevision()).toBe(revision + 1);
  });

  test('stores the parts as one file under its hash', async () => {
    const bytes = randomBytes(2 * UPLOAD_PART_SIZE_BYTES + 10);
    const sha256 = createHash('sha256').update(bytes).digest('hex');
    upload = await completeTestUpload(server, bytes);

    await upload.convert();

    const storedBytes = server.mediaStore.objects.get(getMediaKey(server.organisation.id, sha256));
    expect(storedBytes.equals(bytes)).toBe(true);
    expect((await upload.getDocument()).sourceUrl).toBe(sha256);
  });

  test('leaves only the files that the download size counts', async () => {
    await upload.convert();

    const storedSizeBytes = Buffer.concat([...server.mediaStore.objects.values()]).length;
    expect((await upload.getDocument()).content.downloadSizeBytes).toBe(storedSizeBytes);
  });

  test('keeps a title that was edited meanwhile', async () => {
    interceptConversion(() =>
      server.updateRecord('documents', upload.key.documentId, { title: 'Renamed' }),
    );

    await upload.convert();

    expect(await upload.getDocument()).toMatchObject({ status: 'ready', title: 'Renamed' });
  });

  test('runs once when the event is delivered concurrently', async () => {
    const convertDocument = vi.spyOn(server.context, 'convertDocument');

    await Promise.all([upload.convert(), upload.convert()]);

    expect(convertDocument).toHaveBeenCalledOnce();
  });
});

describe('a failed conversion', () => {
  test('records the converter’s code and message', async () => {
    failConversion(new AppError('file-password-protected', 'load error 4'));

    await upload.convert();

    expect(await upload.getDocument()).toMatchObject({
      status: 'failed',
      errorCode: 'file-password-protected',
      error: 'load error 4',
    });
  });

  test('does not record a message of the media store', async () => {
    vi.spyOn(server.mediaStore, 'put').mockRejectedValue(new AppError('unavailable', 'host name'));

    await upload.convert();

    expect(await upload.getDocument()).toMatchObject({
      errorCode: 'conversion-failed',
      error: 'unexpected server error',
    });
  });

  test('reports parts that have expired', async () => {
    server.mediaStore.objects.delete(listStagingKeys(server)[0]);

    await upload.convert();

    expect((await upload.getDocument()).errorCode).toBe('upload-incomplete');
  });

  test('can be retried without sending the parts again', async () => {
    failConversion(new AppError('conversion-failed', 'worker exited'));
    await upload.convert();

    await upload.complete();
    await upload.convert();

    expect(await upload.getDocument()).toMatchObject({ status: 'ready', errorCode: null });
  });

  test('is aborted at the timeout', async () => {
    const setTimer = vi.spyOn(globalThis, 'setTimeout');
    interceptConversion(({ signal }) => {
      const [onTimeout] = setTimer.mock.calls.find(([, delay]) => delay === CONVERSION_TIMEOUT_MS);
      onTimeout();
      signal.throwIfAborted();
    });

    await upload.convert();

    expect((await upload.getDocument()).errorCode).toBe('conversion-timeout');
  });
});

describe('progress', () => {
  test('is throttled, and leaves the content revision unchanged', async () => {
    const revision = await server.getContentRevision();
    interceptConversion(({ onProgress }) => {
      onProgress(1, 9);
      onProgress(2, 9);
      throw new AppError('file-damaged', 'page 3');
    });

    await upload.convert();

    expect((await upload.getDocument()).upload).toMatchObject({
      convertedPageCount: 1,
      pageCount: 9,
    });
    // The failure accounts for the one increment.
    expect(await server.getContentRevision()).toBe(revision + 1);
  });

  test('aborts the converter once the upload is cancelled', async () => {
    let abortReason;
    interceptConversion(async ({ onProgress, signal }) => {
      await upload.cancel();
      onProgress(1, 2);
      await vi.waitUntil(() => signal.aborted, 30_000);
      abortReason = signal.reason;
    });

    await upload.convert();

    expect(abortReason.code).toBe('cancelled');
  });
});

describe('the result is ignored', () => {
  test('for a cancelled upload', async () => {
    interceptConversion(upload.cancel);

    await upload.convert();

    expect(await upload.getDocument()).toBeUndefined();
  });

  test('for a superseded upload', async () => {
    interceptConversion(() => completeTestUpload(server, randomBytes(7), upload.key.documentId));

    await upload.convert();

    expect(await upload.getDocument()).toMatchObject({ status: 'converting', sizeBytes: 7 });
  });
});

describe('the sweep', () => {
  async function sweepAfter(elapsedMs) {
    server.clock.now += elapsedMs;
    await sweepConversionJobs(server.context);
    return (await upload.getDocument()).status;
  }

  test('fails a job that never started', async () => {
    expect(await sweepAfter(JOB_DEADLINE_MS)).toBe('failed');
  });

  test('fails a job whose invocation crashed', async () => {
    await claimJob(server.context, upload.key.documentId);

    expect(await sweepAfter(JOB_DEADLINE_MS)).toBe('failed');
  });

  test('leaves a job that started late and holds its lease', async () => {
    server.clock.now += JOB_DEADLINE_MS - 1;
    await claimJob(server.context, upload.key.documentId);

    expect(await sweepAfter(JOB_DEADLINE_MS - 1)).toBe('converting');
  });
});
