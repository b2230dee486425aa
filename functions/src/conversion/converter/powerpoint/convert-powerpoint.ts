import { join } from 'node:path';

import { AppError } from '@deckroam/domain';

import { runInTemporaryDirectory } from '../../../temporary-directory';
import { convertPdf } from '../pdf/convert-pdf';
import type { ConversionRequest, ConvertedContent } from '../types';
import { readZipArchive } from '../zip-archive';
import { exportPdf } from './libreoffice';
import { readSlides } from './read-slides';
import { writeSanitisedPackage } from './sanitise-package';

/** Converts the binary format of PowerPoint 97–2003. Its speaker notes are not read. */
export function convertPpt(request: ConversionRequest): Promise<ConvertedContent> {
  return runInTemporaryDirectory(async (workingDirectory) => {
    const pdfPath = await exportPdf({
      inputPath: request.inputPath,
      importFilter: 'MS PowerPoint 97',
      includesHiddenSlides: false,
      workingDirectory,
      signal: request.signal,
    });
    return convertPdf({ ...request, inputPath: pdfPath });
  });
}

/** Converts a PPTX or PPSX package. */
export async function convertPptx(request: ConversionRequest): Promise<ConvertedContent> {
  const { inputPath, signal } = request;
  const slides = await readZipArchive(inputPath, readSlides);
  const visibleSlides = slides.filter((slide) => !slide.isHidden);
  if (visibleSlides.length === 0) throw new AppError('file-empty', 'the file has no visible slide');

  function listVisibleIndexes(pageCount: number): number[] {
    if (pageCount === slides.length) return visibleSlides.map((slide) => slide.index);
    throw new AppError(
      'file-damaged',
      `LibreOffice exported ${pageCount} of ${slides.length} slides`,
    );
  }

  return runInTemporaryDirectory(async (workingDirectory) => {
    const packagePath = join(workingDirectory, 'presentation.pptx');
    await readZipArchive(inputPath, (archive) =>
      writeSanitisedPackage(archive, packagePath, signal),
    );
    const pdfPath = await exportPdf({
      inputPath: packagePath,
      importFilter: 'Impress MS PowerPoint 2007 XML',
      // When LibreOffice omits hidden slides itself, links between slides point at the wrong page.
      includesHiddenSlides: true,
      workingDirectory,
      signal,
    });
    const { pages, warnings } = await convertPdf(
      { ...request, inputPath: pdfPath },
      listVisibleIndexes,
    );
    return {
      pages: pages.map((page, index) => ({ ...page, notes: visibleSlides[index]?.notes ?? '' })),
      warnings,
    };
  });
}
