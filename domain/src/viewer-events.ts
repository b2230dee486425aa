import { z } from 'zod';

import { countSchema, idSchema } from './fields';
import { LIMITS } from './limits';

/** The viewer reports reading time at least this often, so no report holds more. */
const MAXIMUM_READING_REPORT_MS = 60_000;

const viewerEventSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('read'),
    itemIndex: countSchema,
    slideId: idSchema,
    ms: countSchema.max(MAXIMUM_READING_REPORT_MS),
  }),
  z.object({
    type: z.literal('answer'),
    itemIndex: countSchema,
    key: z.string().min(1),
    value: z.string(),
  }),
]);
export type ViewerEvent = z.infer<typeof viewerEventSchema>;

/** A retry repeats `batchId`. */
const viewerEventBatchSchema = z.object({
  batchId: idSchema,
  events: z.array(viewerEventSchema).min(1).max(LIMITS.viewerEventsPerBatch),
});
export type ViewerEventBatch = z.infer<typeof viewerEventBatchSchema>;

/** What the client's viewer posts, only after real interaction. The oldest batch is first. */
export const viewerEventBatchesSchema = z
  .array(viewerEventBatchSchema)
  .min(1)
  .max(LIMITS.viewerBatchesPerRequest);
