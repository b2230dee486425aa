import { buffer } from 'node:stream/consumers';

import type { Page } from '@deckroam/domain';
import { logger } from 'firebase-functions';

import { getMediaKey } from '../../media/media-files';
import type { ServerContext } from '../../server-context';

/** A taller page is cropped to its top. */
const MAXIMUM_HEIGHT_RATIO = 3 / 4;

/** Returns a JPEG, which every mail client shows, or null: an email can be sent without it. */
export async function renderCover(
  { mediaStore }: ServerContext,
  orgId: string,
  page: Page,
  width: number,
): Promise<Buffer | null> {
  // Imported on first use, so that the other functions start without sharp.
  const { default: sharp } = await import('sharp');
  const height = Math.ceil(width * Math.min(page.height / page.width, MAXIMUM_HEIGHT_RATIO));
  try {
    return await sharp(await buffer(await mediaStore.read(getMediaKey(orgId, page.image.sha256))))
      .resize({ width, height, position: 'top' })
      .flatten({ background: '#FFFFFF' })
      .jpeg({ quality: 80 })
      .toBuffer();
  } catch (error) {
    logger.warn(`Rendering media file ${page.image.sha256} as a cover failed`, error);
    return null;
  }
}
