import { z } from 'zod';

import { LIMITS } from './limits';
import { mediaSourceSchema, sha256Schema } from './media';

const mediaRequestSchema = z.object({ source: mediaSourceSchema, hashes: z.array(sha256Schema) });
export type MediaRequest = z.infer<typeof mediaRequestSchema>;

export const mediaCallables = {
  /**
   * Returns download URLs by hash. Omits each hash that its source does not list, and every hash
   * of a source that is missing or that the caller cannot read.
   */
  getMediaUrls: {
    input: z.object({
      requests: z
        .array(mediaRequestSchema)
        .max(LIMITS.mediaUrlsPerRequest)
        .refine(
          (requests) =>
            requests.flatMap((request) => request.hashes).length <= LIMITS.mediaUrlsPerRequest,
        ),
    }),
    output: z.object({ urls: z.record(sha256Schema, z.string()) }),
  },
};
