import { pipeline } from 'node:stream/promises';

import type { MediaFile } from '@deckroam/domain';
import type { Request, Response } from 'express';

import { getMediaKey } from '../media/media-files';
import type { ByteRange } from '../media/media-store';
import type { ServerContext } from '../server-context';

/** Below Cloud Functions' 10 MB for a streamed response. A media player requests the rest. */
export const MAXIMUM_RANGE_BYTES = 4 * 2 ** 20;

/** Returns undefined for the whole file, which also answers a malformed or multiple range. */
function readRange(request: Request, sizeBytes: number): ByteRange | 'unsatisfiable' | undefined {
  const ranges = request.range(sizeBytes, { combine: true });
  if (ranges === -1) return 'unsatisfiable';
  if (typeof ranges !== 'object' || ranges.type !== 'bytes') return undefined;
  const [range] = ranges;
  if (!range || ranges.length > 1) return undefined;
  return { start: range.start, end: Math.min(range.end, range.start + MAXIMUM_RANGE_BYTES - 1) };
}

/** Streams `file`, and answers HEAD, conditional and Range requests. */
export async function sendMediaFile(
  { mediaStore }: ServerContext,
  orgId: string,
  { sha256, sizeBytes, contentType }: MediaFile,
  response: Response,
): Promise<void> {
  const request = response.req;
  response.set({ ETag: `"${sha256}"`, 'Accept-Ranges': 'bytes' });
  if (request.fresh) return void response.status(304).end();
  const range = readRange(request, sizeBytes);
  if (range === 'unsatisfiable') {
    return void response.status(416).set('Content-Range', `bytes */${sizeBytes}`).end();
  }

  const key = getMediaKey(orgId, sha256);
  const body = request.method === 'HEAD' ? [] : await mediaStore.read(key, range);
  response.set('Content-Type', contentType);
  response.set('Content-Length', String(range ? range.end - range.start + 1 : sizeBytes));
  if (range) {
    response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${sizeBytes}`);
    // `Content-Range` counts uncompressed bytes.
    response.append('Cache-Control', 'no-transform');
  }
  await pipeline(body, response).catch((error: NodeJS.ErrnoException) => {
    // A media player closes the connection whenever it seeks.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
}
