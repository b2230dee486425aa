import { posix } from 'node:path';

import { PACKAGE_INDEX_PATH } from '@deckroam/domain';
import type { Sharp } from 'sharp';

import type { Bitmap } from '../types';
import { COVER_SIZE, drawCover } from './draw-cover';
import type { PackageDirectory } from './package-directory';
import type { RewrittenPage } from './rewrite-page';

const PAGE_SUFFIXES = ['-thumb', '_thumb', '.thumb', '-thumbnail', '_thumbnail', '-full'];
const INDEX_NAMES = ['thumbnail', 'thumb', 'cover', 'preview', 'poster', 'screenshot'];
const EXTENSIONS = ['png', 'jpg', 'jpeg', 'webp'];
/** An SVG is excluded, because it can name other files. */
const RASTER_FORMATS = ['png', 'jpeg', 'webp', 'gif', 'heif'];

function listThumbnailPaths(directory: PackageDirectory, page: RewrittenPage): string[] {
  const { dir, name, base } = posix.parse(page.path);
  const names = [
    ...PAGE_SUFFIXES.map((suffix) => name + suffix),
    ...(base.toLowerCase() === PACKAGE_INDEX_PATH ? INDEX_NAMES : []),
  ];
  const paths = names
    .flatMap((baseName) =>
      EXTENSIONS.map((extension) => posix.join(dir, `${baseName}.${extension}`)),
    )
    .flatMap((path) => directory.findPath(path) ?? []);
  return page.previewPath ? [...paths, page.previewPath] : paths;
}

async function renderBitmap(image: Sharp): Promise<Bitmap> {
  const pixels = await image.toColourspace('srgb').removeAlpha().raw().toBuffer();
  return { ...COVER_SIZE, pixels: new Uint8Array(pixels) };
}

/** Returns null for a file that is not a valid raster image. */
async function readThumbnail(directory: PackageDirectory, path: string): Promise<Bitmap | null> {
  const { default: sharp } = await import('sharp');
  try {
    const image = sharp(await directory.readBytes(path));
    if (!RASTER_FORMATS.includes((await image.metadata()).format)) return null;
    return await renderBitmap(
      image.autoOrient().resize(COVER_SIZE).flatten({ background: 'white' }),
    );
  } catch {
    return null;
  }
}

/** Returns the thumbnail that the package ships for `page`, or else a cover with its title. */
export async function createPageCover(
  directory: PackageDirectory,
  page: RewrittenPage,
  paletteSeed: string,
): Promise<Bitmap> {
  for (const path of listThumbnailPaths(directory, page)) {
    const bitmap = await readThumbnail(directory, path);
    if (bitmap) return bitmap;
  }
  return renderBitmap(await drawCover(page.title, paletteSeed));
}
