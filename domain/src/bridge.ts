import { z } from 'zod';

import { LIMITS } from './limits';
import { isWebStorageWithinLimits, type WebStorage } from './web-storage';

const SLIDE_TARGET_LENGTH = 256;

/** The limits count code points, and a code point takes up to two UTF-16 code units. */
const CODE_UNITS_PER_CODE_POINT = 2;

/** Fits a full web storage whose every character needs a six-character JSON escape. */
const MESSAGE_LENGTH = 7 * LIMITS.webStorageLength;

const storageEntriesSchema = z.array(z.tuple([z.string(), z.string()]));

const webStorageSchema = z
  .object({
    local: storageEntriesSchema,
    session: storageEntriesSchema,
    cookies: storageEntriesSchema,
  })
  .refine(isWebStorageWithinLimits);

const slideMessageSchema = z.discriminatedUnion('type', [
  /** A page has loaded, and is inactive. The app answers `enter` if the slide is on screen. */
  z.object({ type: z.literal('ready') }),
  z.object({
    type: z.literal('capture'),
    key: z
      .string()
      .min(1)
      .max(CODE_UNITS_PER_CODE_POINT * LIMITS.captureKeyLength),
    value: z.string().max(CODE_UNITS_PER_CODE_POINT * LIMITS.captureValueLength),
  }),
  z.object({ type: z.literal('next') }),
  z.object({ type: z.literal('previous') }),
  /** `target` is a slide's id or key. */
  z.object({ type: z.literal('goto'), target: z.string().min(1).max(SLIDE_TARGET_LENGTH) }),
  z.object({ type: z.literal('swipe'), direction: z.enum(['next', 'previous']) }),
  /** The whole of the package's web storage, after a change. */
  z.object({ type: z.literal('storage'), storage: webStorageSchema }),
  z.object({
    type: z.literal('error'),
    message: z.string().max(CODE_UNITS_PER_CODE_POINT * LIMITS.scriptErrorLength),
  }),
]);

/** A message from a slide to the app. */
export type SlideMessage = z.infer<typeof slideMessageSchema>;

/** What a slide shares with the rest of its meeting. */
export interface SharedSlideState {
  captures: { key: string; value: string }[];
  storage: WebStorage;
}

/** A message from the app to a slide. A repeated `enter` or `leave` has no effect. */
export type AppMessage = ({ type: 'enter' } & SharedSlideState) | { type: 'leave' };

/** Returns null unless `data` is the JSON of a `SlideMessage` within the limits. */
export function parseSlideMessage(data: string): SlideMessage | null {
  if (data.length > MESSAGE_LENGTH) return null;
  try {
    return slideMessageSchema.parse(JSON.parse(data));
  } catch {
    return null;
  }
}
