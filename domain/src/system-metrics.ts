import { z } from 'zod';

import { countSchema, timestampSchema } from './fields';
import { failureReasonSchema } from './records/device';

export const systemMetricsSchema = z.object({
  measuredAt: timestampSchema,
  users: z.object({
    /** Active accounts, without those that are only invited. */
    accountCount: countSchema,
    invitedCount: countSchema,
    dayActiveCount: countSchema,
    weekActiveCount: countSchema,
    monthActiveCount: countSchema,
  }),
  /** Signed-in devices that reported within `DEVICE_IN_USE_WINDOW_MS`. */
  devices: z.object({
    readyCount: countSchema,
    notReadyCount: countSchema,
    usedBytes: z.number(),
  }),
  storage: z.object({ sizeBytes: countSchema, fileCount: countSchema }),
  /** Devices with a failure within `FAILURE_WINDOW_MS`. A device can have several reasons. */
  failures: z.object({
    deviceCount: countSchema,
    /** Most devices first. Omits a reason that affects none. */
    reasons: z.array(z.object({ reason: failureReasonSchema, deviceCount: countSchema })),
  }),
});
export type SystemMetrics = z.infer<typeof systemMetricsSchema>;
