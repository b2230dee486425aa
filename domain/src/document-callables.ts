import { z } from 'zod';

import { countSchema, emptySchema, folderSchema, idSchema, titleSchema } from './fields';
import { assignmentSchema } from './records/assignment';
import { documentSchema } from './records/document';

const uploadKeySchema = z.object({ documentId: idSchema, uploadId: idSchema });

export const documentCallables = {
  /**
   * Creates the document, or starts to replace the file of the caller's one. Returns a PUT URL
   * for each part (see `listUploadParts`) that the store lacks, so repeating it resumes.
   */
  beginUpload: {
    input: uploadKeySchema.extend({
      title: titleSchema,
      folder: folderSchema,
      fileName: z.string().min(1).max(255),
      sizeBytes: countSchema,
    }),
    output: z.object({
      document: documentSchema,
      missingParts: z.array(z.object({ index: countSchema, url: z.string() })),
    }),
  },

  /** Starts conversion once every part has arrived. On a failed upload, converts it again. */
  completeUpload: { input: uploadKeySchema, output: z.object({ document: documentSchema }) },

  /** Abandons an upload. A document that has no content is deleted with it. */
  cancelUpload: { input: uploadKeySchema, output: emptySchema },

  /** Replaces the assignment of a document that has content. */
  assignDocument: {
    input: assignmentSchema.extend({ documentId: idSchema }),
    output: z.object({ document: documentSchema }),
  },

  /** Deletes the caller's document and abandons its upload. Published versions keep working. */
  deleteDocument: { input: z.object({ documentId: idSchema }), output: emptySchema },
};
