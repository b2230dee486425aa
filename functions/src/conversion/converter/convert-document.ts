import { mkdir, stat } from 'node:fs/promises';

import { AppError, assertFileSize } from '@deckroam/domain';

import { detectFormat } from './detect-format';
import type { ConversionRequest, ConvertedDocument } from './types';

export type { ConversionRequest, ConvertedDocument, ConvertedPage } from './types';

/** Converts a file to page images, text and links. Rejects only with an `AppError`. */
export async function convertDocument(request: ConversionRequest): Promise<ConvertedDocument> {
  const { inputPath, outputDirectory, signal } = request;
  try {
    assertFileSize((await stat(inputPath)).size);
    const { kind, contentType, convertFile } = await detectFormat(inputPath);
    await mkdir(outputDirectory, { recursive: true });
    signal?.throwIfAborted();
    return { kind, contentType, ...(await convertFile(request)) };
  } catch (error) {
    if (error instanceof AppError) throw error;
    if (signal?.aborted) {
      throw new AppError('conversion-timeout', `signal was aborted: ${String(signal.reason)}`, {
        cause: error,
      });
    }
    throw new AppError('conversion-failed', String(error), { cause: error });
  }
}
