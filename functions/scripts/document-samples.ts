import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { AppError, type ErrorCode } from '@deckroam/domain';
import sharp from 'sharp';
import { z } from 'zod';

import { convertDocument, type ConvertedPage } from '../src/conversion/converter/convert-document';
import { fitToLongEdge, IMAGE_LONG_EDGE } from '../src/conversion/converter/image-size';

const readyExpectationSchema = z.object({
  outcome: z.literal('ready'),
  page_count: z.number(),
  /** The distinct sizes before rotation, each as "width x height". */
  page_sizes_pt: z.array(z.string()).optional(),
  /** The distinct rotations, in degrees. */
  rotations: z.array(z.number()).default([0]),
  url_link_count: z.number().optional(),
  text_probe: z.object({ page: z.number(), word: z.string() }),
});
type ReadyExpectation = z.infer<typeof readyExpectationSchema>;

const expectationSchema = z.discriminatedUnion('outcome', [
  readyExpectationSchema,
  z.object({ outcome: z.literal('refused'), reason: z.string() }),
]);

export const sampleManifestSchema = z.array(
  z.object({ file: z.string(), expected: expectationSchema }),
);

const ERROR_CODES_BY_REASON: Record<string, ErrorCode> = {
  'password required': 'file-password-protected',
};

/** Converts a sample and returns one message for each difference from `expected`. */
export async function checkDocumentSample(
  inputPath: string,
  expected: z.infer<typeof expectationSchema>,
): Promise<string[]> {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'deckroam-sample-'));
  try {
    const { pages } = await convertDocument({ inputPath, outputDirectory });
    if (expected.outcome === 'refused') return [`expected a refusal: ${expected.reason}`];
    return [...checkContent(pages, expected), ...(await checkBlankImages(pages))];
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    const isExpected =
      expected.outcome === 'refused' && error.code === ERROR_CODES_BY_REASON[expected.reason];
    return isExpected ? [] : [`unexpected ${error.code}: ${error.message}`];
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

function checkContent(pages: ConvertedPage[], expected: ReadyExpectation): string[] {
  const mismatches: string[] = [];
  function compareValues(name: string, actualValue: unknown, expectedValue: unknown): void {
    if (expectedValue === undefined || isDeepStrictEqual(actualValue, expectedValue)) return;
    mismatches.push(`${name} is ${String(actualValue)}, expected ${String(expectedValue)}`);
  }

  const urlLinks = pages.flatMap((page) => page.links).filter((link) => 'url' in link.target);
  const { page_sizes_pt: pageSizes, rotations, text_probe: probe } = expected;
  compareValues('page_count', pages.length, expected.page_count);
  compareValues('url_link_count', urlLinks.length, expected.url_link_count);
  compareValues(
    'the set of image sizes',
    listDistinctSizes(pages),
    pageSizes && listDistinctSizes(calculateImageSizes(pageSizes, rotations)),
  );
  if (!pages[probe.page - 1]?.text.includes(probe.word)) {
    mismatches.push(`the text of page ${probe.page} does not contain "${probe.word}"`);
  }
  return mismatches;
}

function calculateImageSizes(pageSizes: string[], rotations: number[]) {
  return pageSizes.flatMap((pageSize) => {
    const [width = 0, height = 0] = pageSize.split(' x ').map(Number);
    return rotations.map((rotation) =>
      rotation % 180 === 0
        ? fitToLongEdge(width, height, IMAGE_LONG_EDGE)
        : fitToLongEdge(height, width, IMAGE_LONG_EDGE),
    );
  });
}

function listDistinctSizes(sizes: { width: number; height: number }[]): string[] {
  return [...new Set(sizes.map(({ width, height }) => `${width}x${height}`))].sort();
}

/** A page without text may be blank by design. */
async function checkBlankImages(pages: ConvertedPage[]): Promise<string[]> {
  const mismatches: string[] = [];
  for (const [pageIndex, page] of pages.entries()) {
    const pixels = await sharp(page.imagePath).greyscale().raw().toBuffer();
    if (page.text !== '' && pixels.every((pixel) => pixel === pixels[0])) {
      mismatches.push(`page ${pageIndex + 1} has text, but its image is blank`);
    }
  }
  return mismatches;
}
