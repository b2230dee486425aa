import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { classifyNotice } from '../src/email/bounces/classify-notice';

const expectationSchema = z.object({ classification: z.string() });

export const bounceManifestSchema = z
  .object({ messages: z.array(z.object({ file: z.string(), expected: expectationSchema })) })
  .transform(({ messages }) => messages);

/** Returns a description of each difference from `expected`. */
export async function checkBounceSample(
  path: string,
  expected: z.infer<typeof expectationSchema>,
): Promise<string[]> {
  const { classification } = await classifyNotice(await readFile(path));
  return classification === expected.classification
    ? []
    : [`classification: expected ${expected.classification}, got ${classification}`];
}
