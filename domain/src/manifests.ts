import { z } from 'zod';

import { countSchema, idSchema } from './fields';
import { htmlPackagesSchema, htmlPageSchema } from './html-packages';
import { deduplicateFiles, type MediaFile, mediaFileSchema } from './media';
import { absentSchema, pageSlideShape, questionSlideShape } from './slide-options';

/** `x`, `y`, `width` and `height` are fractions of the page image, from its top left corner. */
const pageLinkSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
  target: z.union([z.object({ url: z.string() }), z.object({ pageIndex: countSchema })]),
});
export type PageLink = z.infer<typeof pageLinkSchema>;

const pageSchema = z.object({
  /** Unique within the document, and independent of the page's index. */
  id: idSchema,
  image: mediaFileSchema,
  thumbnail: mediaFileSchema,
  /** Pixel dimensions of `image`. */
  width: countSchema,
  height: countSchema,
  /** The page's heading, or the empty string. */
  title: z.string(),
  text: z.string(),
  notes: z.string(),
  links: z.array(pageLinkSchema),
  /** Present on a page of an HTML5 package, whose `image` is then only its cover. */
  html: htmlPageSchema.optional(),
});
export type Page = z.infer<typeof pageSchema>;

/** Returns the id of a page that first appears in `contentVersion` of its document. */
export function createPageId(contentVersion: number, pageIndex: number): string {
  return `${contentVersion}-${pageIndex}`;
}

export function isPageAddedAfter(page: Page, contentVersion: number): boolean {
  return Number.parseInt(page.id, 10) > contentVersion;
}

/** The converted content of a document, stored as a JSON media file. */
export const documentManifestSchema = z.object({
  schemaVersion: z.literal(1),
  kind: z.literal('document'),
  source: mediaFileSchema,
  pages: z.array(pageSchema),
  packages: htmlPackagesSchema.optional(),
});
export type DocumentManifest = z.infer<typeof documentManifestSchema>;

const manifestSlideBaseSchema = z.object({ id: idSchema, title: z.string(), notes: z.string() });

const pageManifestSlideSchema = manifestSlideBaseSchema.extend({
  ...pageSlideShape,
  documentId: idSchema,
  pageIndex: countSchema,
  page: pageSchema,
});
export type PageManifestSlide = z.infer<typeof pageManifestSlideSchema>;

const questionManifestSlideSchema = manifestSlideBaseSchema.extend({
  ...questionSlideShape,
  pageIndex: absentSchema,
  page: absentSchema,
});
export type QuestionManifestSlide = z.infer<typeof questionManifestSlideSchema>;

/** Test `slide.page` or `slide.question` to narrow it. */
const manifestSlideSchema = z.union([pageManifestSlideSchema, questionManifestSlideSchema]);
export type ManifestSlide = z.infer<typeof manifestSlideSchema>;

/** The playable content of one published version, stored as a JSON media file. */
export const presentationManifestSchema = z.object({
  schemaVersion: z.literal(1),
  kind: z.literal('presentation'),
  slides: z.array(manifestSlideSchema),
  /** The packages that the slides' pages belong to. */
  packages: htmlPackagesSchema.optional(),
});

export const manifestSchema = z.discriminatedUnion('kind', [
  documentManifestSchema,
  presentationManifestSchema,
]);
export type Manifest = z.infer<typeof manifestSchema>;

export function listManifestPages(manifest: Manifest): Page[] {
  return manifest.kind === 'document'
    ? manifest.pages
    : manifest.slides.flatMap((slide) => slide.page ?? []);
}

/** Lists each file that `manifest` refers to, once. */
export function listManifestFiles(manifest: Manifest): MediaFile[] {
  const pageFiles = listManifestPages(manifest).flatMap((page) => [page.thumbnail, page.image]);
  const packageFiles = Object.values(manifest.packages ?? {}).flatMap(({ files }) =>
    files.map(({ file }) => file),
  );
  const sourceFiles = manifest.kind === 'document' ? [manifest.source] : [];
  return deduplicateFiles([...pageFiles, ...packageFiles, ...sourceFiles]);
}
