import { z } from 'zod';

import { AppError } from './errors';
import { countSchema, idSchema } from './fields';
import { LIMITS, UPLOAD_PART_SIZE_BYTES } from './limits';

/** A media id: the lower-case hexadecimal SHA-256 of the file's bytes. */
export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

export const mediaFileSchema = z.object({
  sha256: sha256Schema,
  sizeBytes: countSchema,
  contentType: z.string(),
});
export type MediaFile = z.infer<typeof mediaFileSchema>;

/** The record that lists a media file. Access to the record grants access to the file. */
export const mediaSourceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('document'), id: idSchema }),
  z.object({ kind: z.literal('presentation'), id: idSchema, version: z.number().int().positive() }),
]);
export type MediaSource = z.infer<typeof mediaSourceSchema>;

export function deduplicateFiles(files: MediaFile[]): MediaFile[] {
  return [...new Map(files.map((file) => [file.sha256, file])).values()];
}

export function sumFileSizes(files: MediaFile[]): number {
  return files.reduce((total, file) => total + file.sizeBytes, 0);
}

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes === 0) throw new AppError('file-empty', 'sizeBytes is 0');
  if (sizeBytes > LIMITS.fileSizeBytes) {
    throw new AppError(
      'file-too-large',
      `sizeBytes ${sizeBytes} exceeds the limit of ${LIMITS.fileSizeBytes}`,
    );
  }
}

export interface UploadPart {
  index: number;
  offset: number;
  sizeBytes: number;
}

export function listUploadParts(fileSizeBytes: number): UploadPart[] {
  return Array.from({ length: Math.ceil(fileSizeBytes / UPLOAD_PART_SIZE_BYTES) }, (_, index) => {
    const offset = index * UPLOAD_PART_SIZE_BYTES;
    return { index, offset, sizeBytes: Math.min(UPLOAD_PART_SIZE_BYTES, fileSizeBytes - offset) };
  });
}
