import { z } from 'zod';

import type { PickedFile } from '@/services/device';

import { documentDetailsSchema } from './document-edits';

const { title, folder } = documentDetailsSchema.shape;

export const uploadFormSchema = z.object({
  folder,
  entries: z.array(
    z.object({
      file: z.custom<PickedFile>(),
      title,
      /** Null selects the form's `folder`. */
      folder: folder.nullable(),
    }),
  ),
});
export type UploadFormValues = z.infer<typeof uploadFormSchema>;
