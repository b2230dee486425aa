import { resolve } from 'node:path';

import { fitToLongEdge, THUMBNAIL_LONG_EDGE } from './image-size';
import type { Bitmap, PageImages } from './types';

const WEBP_OPTIONS = { quality: 80, effort: 2 };

/** Writes a page's image and thumbnail. Equal pixels give equal bytes. */
export async function writePageImages(
  { pixels, width, height }: Bitmap,
  outputDirectory: string,
  pageIndex: number,
): Promise<PageImages> {
  // Imported on use, so that functions that convert nothing do not load libvips at cold start.
  const { default: sharp } = await import('sharp');
  const pageNumber = String(pageIndex + 1).padStart(3, '0');
  const imagePath = resolve(outputDirectory, `page-${pageNumber}.webp`);
  const thumbnailPath = resolve(outputDirectory, `thumbnail-${pageNumber}.webp`);

  const image = sharp(pixels, { raw: { width, height, channels: 3 } }).webp(WEBP_OPTIONS);
  await image.toFile(imagePath);
  await image
    .resize({ ...fitToLongEdge(width, height, THUMBNAIL_LONG_EDGE), fit: 'fill' })
    .toFile(thumbnailPath);
  return { imagePath, thumbnailPath };
}
