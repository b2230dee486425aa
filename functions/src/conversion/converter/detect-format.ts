import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

import { AppError, type DocumentKind } from '@deckroam/domain';

import { convertPdf } from './pdf/convert-pdf';
import type { ConversionRequest, ConvertedContent } from './types';

interface Format {
  kind: DocumentKind;
  contentType: string;
  convertFile: (request: ConversionRequest) => Promise<ConvertedContent>;
}

const PDF_FORMAT: Format = { kind: 'pdf', contentType: 'application/pdf', convertFile: convertPdf };

const PDF_SIGNATURE = '%PDF-';
/** PDF readers accept this many arbitrary bytes before the signature. */
const MAXIMUM_PDF_SIGNATURE_OFFSET = 1024;
const ZIP_SIGNATURE = 'PK\x03\x04';
const OLE_SIGNATURE = '\xD0\xCF\x11\xE0';

/** Identifies a file by its first bytes. The file name is ignored. */
export async function detectFormat(inputPath: string): Promise<Format> {
  const end = MAXIMUM_PDF_SIGNATURE_OFFSET + PDF_SIGNATURE.length - 1;
  const header = (await buffer(createReadStream(inputPath, { end }))).toString('latin1');

  // Containers come first, because their header can include an uncompressed PDF entry.
  if (header.startsWith(ZIP_SIGNATURE) || header.startsWith(OLE_SIGNATURE)) {
    throw new AppError('file-unsupported', 'the file is a ZIP or OLE container, not a PDF');
  }
  if (header.includes(PDF_SIGNATURE)) return PDF_FORMAT;
  throw new AppError(
    'file-unsupported',
    `no ${PDF_SIGNATURE} signature in the first ${MAXIMUM_PDF_SIGNATURE_OFFSET} bytes`,
  );
}
