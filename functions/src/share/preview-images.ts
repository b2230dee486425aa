import { buffer } from 'node:stream/consumers';

import { LRUCache } from 'lru-cache';

import type { MediaStore } from '../media/media-store';

/** With the viewer's page, an image of this size stays within 200 kB. */
export const PREVIEW_SIZE_BYTES = 140_000;

const LONG_EDGES = [1280, 960, 640, 320];
const WEBP_OPTIONS = { quality: 70, effort: 2 };
const CACHE_SIZE_BYTES = 32 * 2 ** 20;

/** Returns the largest of the `LONG_EDGES` variants of `image` that fits `PREVIEW_SIZE_BYTES`. */
async function reduceImage(image: Buffer): Promise<Buffer> {
  // Imported on use, so that a cold start does not load libvips.
  const { default: sharp } = await import('sharp');
  let reducedImage = image;
  for (const longEdge of LONG_EDGES) {
    if (reducedImage.length <= PREVIEW_SIZE_BYTES) break;
    reducedImage = await sharp(image)
      .resize(longEdge, longEdge, { fit: 'inside' })
      .webp(WEBP_OPTIONS)
      .toBuffer();
  }
  return reducedImage;
}

/** Reduced page images by media key. Concurrent requests for one key share one conversion. */
export function createPreviewCache(mediaStore: MediaStore): LRUCache<string, Buffer> {
  return new LRUCache<string, Buffer>({
    maxSize: CACHE_SIZE_BYTES,
    sizeCalculation: (image) => image.length,
    fetchMethod: async (key) => reduceImage(await buffer(await mediaStore.read(key))),
  });
}
