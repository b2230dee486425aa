import { z } from 'zod';

import { countSchema } from './fields';
import { mediaFileSchema, sha256Schema } from './media';

/** A converted HTML5 package. Its pages are UTF-8, and hold neither a CSP nor the bridge. */
const htmlPackageSchema = z.object({
  /** `path` is relative to the package's root, `/`-separated, and has no `.` or `..` segment. */
  files: z.array(z.object({ path: z.string(), file: mediaFileSchema })),
  /** The classic scripts that a slide can name as its entry file. */
  scriptPaths: z.array(z.string()),
});
export type HtmlPackage = z.infer<typeof htmlPackageSchema>;

/** By package id: a hash of the package's paths and files. */
export const htmlPackagesSchema = z.record(sha256Schema, htmlPackageSchema);

export type HtmlPackages = z.infer<typeof htmlPackagesSchema>;

/** What will not work when a package is presented. Each list is bounded. */
export const packageReportSchema = z.object({
  remoteUrls: z.array(z.string()),
  missingFiles: z.array(z.string()),
  /** Anything else, as sentences for the manager. */
  problems: z.array(z.string()),
  /** The number of further items that the lists leave out. */
  omittedCount: countSchema,
});
export type PackageReport = z.infer<typeof packageReportSchema>;

export const htmlPageSchema = z.object({ packageId: sha256Schema, path: z.string() });
