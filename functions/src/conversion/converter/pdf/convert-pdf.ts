import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { text as readText } from 'node:stream/consumers';

import { AppError, LIMITS, type PageLink, truncateText } from '@deckroam/domain';

import { writePageImages } from '../page-images';
import type { ConversionRequest, ConvertedContent, ConvertedPage } from '../types';
import { Renderer } from './renderer';

const MAXIMUM_WORKER_COUNT = 4;
/** Each worker keeps the streams that it has parsed, which can be the whole file. */
const STREAM_MEMORY_BUDGET_BYTES = 2 * LIMITS.fileSizeBytes;
const TRAILER_SIZE_BYTES = 1024;

const REPAIR_WARNING = 'This file was damaged and has been repaired. Check its pages.';

/** `listPageIndexes` selects the pages to convert. Links to the others are dropped. */
export async function convertPdf(
  request: ConversionRequest,
  listPageIndexes = (pageCount: number) => [...Array(pageCount).keys()],
): Promise<ConvertedContent> {
  const { inputPath, outputDirectory, signal, onProgress } = request;
  const { size: sizeBytes } = await stat(inputPath);
  const failure = new AbortController();
  const stopSignal = AbortSignal.any(signal ? [signal, failure.signal] : [failure.signal]);

  const pages: ConvertedPage[] = [];
  const missingFontNames = new Set<string>();
  let nextPageIndex = 0;
  let convertedPageCount = 0;

  async function convertRemainingPages(renderer: Renderer, sourceIndexes: number[]): Promise<void> {
    while (nextPageIndex < sourceIndexes.length) {
      const pageIndex = nextPageIndex++;
      const page = await renderer.renderPage(sourceIndexes[pageIndex] as number);
      page.missingFontNames.forEach((fontName) => missingFontNames.add(fontName));
      pages[pageIndex] = {
        ...(await writePageImages(page.bitmap, outputDirectory, pageIndex)),
        width: page.bitmap.width,
        height: page.bitmap.height,
        title: truncateText(page.title, LIMITS.titleLength),
        text: page.text,
        notes: '',
        links: page.links.flatMap((link) => retargetLink(link, sourceIndexes)),
      };
      onProgress?.(++convertedPageCount, sourceIndexes.length);
    }
  }

  const firstRenderer = new Renderer(inputPath, stopSignal);
  const renderers = [firstRenderer];
  try {
    // sharp loads while the first worker starts.
    const [{ pageCount, isRepaired }] = await Promise.all([
      firstRenderer.openDocument(),
      import('sharp'),
    ]);
    assertPageCount(pageCount);
    if (isRepaired) await assertNotTruncated(inputPath, sizeBytes);
    const sourceIndexes = listPageIndexes(pageCount);
    onProgress?.(0, sourceIndexes.length);

    while (renderers.length < calculateWorkerCount(pageCount, sizeBytes)) {
      renderers.push(new Renderer(inputPath, stopSignal));
    }
    // Each renderer has two loops, so that it draws one page while another is encoded.
    // The first failure stops every loop. Waiting for all of them leaves no write in progress.
    await Promise.all(
      [...renderers, ...renderers].map((renderer) =>
        convertRemainingPages(renderer, sourceIndexes).catch((error) => failure.abort(error)),
      ),
    );
    failure.signal.throwIfAborted();

    const warnings = [...missingFontNames].sort().map(formatFontWarning);
    return { pages, warnings: isRepaired ? [REPAIR_WARNING, ...warnings] : warnings };
  } finally {
    await Promise.all(renderers.map((renderer) => renderer.terminateWorker()));
  }
}

function retargetLink(link: PageLink, sourceIndexes: number[]): PageLink[] {
  if ('url' in link.target) return [link];
  const pageIndex = sourceIndexes.indexOf(link.target.pageIndex);
  return pageIndex < 0 ? [] : [{ ...link, target: { pageIndex } }];
}

function calculateWorkerCount(pageCount: number, sizeBytes: number): number {
  const memoryLimitedCount = Math.floor(STREAM_MEMORY_BUDGET_BYTES / sizeBytes);
  return Math.min(MAXIMUM_WORKER_COUNT, availableParallelism(), pageCount, memoryLimitedCount);
}

function assertPageCount(pageCount: number): void {
  if (pageCount === 0) throw new AppError('file-empty', 'pageCount is 0');
  if (pageCount > LIMITS.pageCount) {
    throw new AppError(
      'file-too-many-pages',
      `pageCount ${pageCount} exceeds the limit of ${LIMITS.pageCount}`,
    );
  }
}

/** PDFium can repair a truncated file, and then draws its pages without the missing objects. */
async function assertNotTruncated(inputPath: string, sizeBytes: number): Promise<void> {
  const start = Math.max(0, sizeBytes - TRAILER_SIZE_BYTES);
  const trailer = await readText(createReadStream(inputPath, { start }));
  if (!trailer.includes('%%EOF')) {
    throw new AppError(
      'file-damaged',
      `the file is truncated: no %%EOF marker in the last ${TRAILER_SIZE_BYTES} bytes`,
    );
  }
}

function formatFontWarning(fontName: string): string {
  return `The font ${fontName} isn’t included in this file, so another was used.`;
}
