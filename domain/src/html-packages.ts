import { z } from 'zod';

import { mediaFileSchema, sha256Schema } from './media';

/** A converted HTML5 package. Its pages are UTF-8, and hold neither a CSP nor the bridge. */
export const htmlPackageSchema = z.object({
  /** `path` is relative to the package's root, `/`-separated, and has no `.` or `..` segment. */
  files: z.array(z.object({ path: z.string(), file: mediaFileSchema })),
  /** The classic scripts that a slide can name as its entry file. */
  scriptPaths: z.array(z.string()),
});
export type HtmlPackage = z.infer<typeof htmlPackageSchema>;

/** By package id: a hash of the package's paths and files. */
export const htmlPackagesSchema = z.record(sha256Schema, htmlPackageSchema);

export const htmlPageSchema = z.object({ packageId: sha256Schema, path: z.string() });
