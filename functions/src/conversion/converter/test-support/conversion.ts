import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sharp from 'sharp';
import { onTestFinished } from 'vitest';

import { type ConversionRequest, convertDocument } from '../convert-document';

/** Creates a directory that is deleted when the current test ends. */
export async function createTestDirectory(): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'deckroam-converter-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

/** Writes the input to a file without an extension. */
export async function createRequest(content: Buffer | string): Promise<ConversionRequest> {
  const directory = await createTestDirectory();
  const inputPath = join(directory, 'upload');
  await writeFile(inputPath, content);
  return { inputPath, outputDirectory: join(directory, 'output') };
}

export async function convertContent(content: Buffer | string) {
  return convertDocument(await createRequest(content));
}

/** Returns the red, green and blue values at a position given as fractions of the image. */
export async function readPixel(imagePath: string, x: number, y: number): Promise<number[]> {
  const { data, info } = await sharp(imagePath).raw().toBuffer({ resolveWithObject: true });
  const pixelIndex = Math.floor(y * info.height) * info.width + Math.floor(x * info.width);
  return [...data.subarray(pixelIndex * info.channels, (pixelIndex + 1) * info.channels)];
}

export async function countDarkPixels(imagePath: string): Promise<number> {
  const pixels = await sharp(imagePath).greyscale().raw().toBuffer();
  return pixels.filter((pixel) => pixel < 128).length;
}
