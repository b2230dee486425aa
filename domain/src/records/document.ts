import { z } from 'zod';

import { errorCodeSchema } from '../errors';
import { countSchema, idSchema, timestampSchema } from '../fields';
import { packageReportSchema } from '../html-packages';
import { mediaFileSchema, sha256Schema } from '../media';
import { assignmentSchema } from './assignment';
import type { User } from './organisation';

const documentKindSchema = z.enum(['pdf', 'ppt', 'html5']);
export type DocumentKind = z.infer<typeof documentKindSchema>;

/** The result of a document's last successful conversion. */
const documentContentSchema = z.object({
  version: z.number().int().positive(),
  manifest: mediaFileSchema,
  cover: mediaFileSchema,
  /** The ids of the manifest's pages, in order. */
  pageIds: z.array(idSchema),
  /** The total size of the manifest and the files that it lists. */
  downloadSizeBytes: countSchema,
  /** Present for an HTML5 package. */
  report: packageReportSchema.optional(),
});
export type DocumentContent = z.infer<typeof documentContentSchema>;

/** An upload that has not been converted successfully. */
const documentUploadSchema = z.object({
  id: idSchema,
  fileName: z.string(),
  sizeBytes: countSchema,
  /** 0 until the converter has opened the file. */
  pageCount: countSchema,
  convertedPageCount: countSchema,
});

export const documentSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  title: z.string(),
  folder: z.string(),
  kind: documentKindSchema,
  /** A media id. Null until the first successful conversion. */
  sourceUrl: sha256Schema.nullable(),
  /** Media ids. */
  pageImageUrls: z.array(sha256Schema),
  sizeBytes: countSchema,
  /** The state of the newest upload. A document with `content` is usable whatever its status. */
  status: z.enum(['uploading', 'converting', 'ready', 'failed']),
  /** The converter's technical message. */
  error: z.string().nullable(),
  errorCode: errorCodeSchema.nullable().catch('conversion-failed'),
  upload: documentUploadSchema.nullable(),
  content: documentContentSchema.nullable(),
  ...assignmentSchema.shape,
  createdBy: idSchema,
  updatedAt: timestampSchema,
});

/** A record of `documents`. The name `Document` is taken by the DOM type. */
export type LibraryDocument = z.infer<typeof documentSchema>;

export function createEmptyDocument(
  owner: User,
  fields: Pick<LibraryDocument, 'id' | 'title' | 'folder'>,
): Omit<LibraryDocument, 'updatedAt'> {
  return {
    ...fields,
    orgId: owner.orgId,
    kind: 'pdf',
    sourceUrl: null,
    pageImageUrls: [],
    sizeBytes: 0,
    status: 'uploading',
    error: null,
    errorCode: null,
    upload: null,
    content: null,
    assignedTeamIds: [],
    assignedUserIds: [],
    createdBy: owner.id,
  };
}

/** Returns a document that has content as it was before its replacement began. */
export function discardUpload<Fields extends Pick<LibraryDocument, 'content'>>(document: Fields) {
  return { ...document, status: 'ready' as const, upload: null, error: null, errorCode: null };
}
