import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

import { AppError, type DocumentKind, isOfficeArchive } from '@deckroam/domain';
import CFB from 'cfb';

import { convertPackage } from './html/convert-package';
import { convertPdf } from './pdf/convert-pdf';
import { convertPpt, convertPptx } from './powerpoint/convert-powerpoint';
import { findPresentationPart } from './powerpoint/package-parts';
import type { ConversionRequest, ConvertedContent } from './types';
import { readZipArchive, readZipEntries } from './zip-archive';

interface Format {
  kind: DocumentKind;
  contentType: string;
  convertFile: (request: ConversionRequest) => Promise<ConvertedContent>;
}

const PDF_FORMAT: Format = { kind: 'pdf', contentType: 'application/pdf', convertFile: convertPdf };
const PPT_FORMAT: Format = {
  kind: 'ppt',
  contentType: 'application/vnd.ms-powerpoint',
  convertFile: convertPpt,
};
const PACKAGE_FORMAT: Format = {
  kind: 'html5',
  contentType: 'application/zip',
  convertFile: convertPackage,
};

const PDF_SIGNATURE = '%PDF-';
/** PDF readers accept this many arbitrary bytes before the signature. */
const MAXIMUM_PDF_SIGNATURE_OFFSET = 1024;
const ZIP_SIGNATURE = 'PK\x03\x04';
const OLE_SIGNATURE = '\xD0\xCF\x11\xE0';
/** The `headerToken` at offset 12 of the Current User stream of an encrypted PPT. */
const ENCRYPTED_PPT_TOKEN = Buffer.from('dfc4d1f3', 'hex');

/** Identifies a file by its content. The file name is ignored. */
export async function detectFormat(inputPath: string): Promise<Format> {
  const end = MAXIMUM_PDF_SIGNATURE_OFFSET + PDF_SIGNATURE.length - 1;
  const header = (await buffer(createReadStream(inputPath, { end }))).toString('latin1');

  // Containers come first, because their header can include an uncompressed PDF entry.
  if (header.startsWith(ZIP_SIGNATURE)) return detectZipFormat(inputPath);
  if (header.startsWith(OLE_SIGNATURE)) return detectOleFormat(inputPath);
  if (header.includes(PDF_SIGNATURE)) return PDF_FORMAT;
  throw new AppError(
    'file-unsupported',
    `no ${PDF_SIGNATURE}, ZIP or OLE signature in the first ${MAXIMUM_PDF_SIGNATURE_OFFSET} bytes`,
  );
}

async function detectZipFormat(inputPath: string): Promise<Format> {
  if (!(await readZipEntries(inputPath, isOfficeArchive))) return PACKAGE_FORMAT;
  return readZipArchive(inputPath, async (archive) => {
    const part = await findPresentationPart(archive);
    if (part) return { kind: 'ppt', contentType: part.fileContentType, convertFile: convertPptx };
    throw new AppError('file-unsupported', 'the ZIP archive holds no PowerPoint presentation');
  });
}

async function detectOleFormat(inputPath: string): Promise<Format> {
  const container = parseOleContainer(await readFile(inputPath));
  const currentUser = Buffer.from(CFB.find(container, '/Current User')?.content ?? []);
  if (
    CFB.find(container, '/EncryptedPackage') ||
    currentUser.subarray(12, 16).equals(ENCRYPTED_PPT_TOKEN)
  ) {
    throw new AppError('file-password-protected', 'the file is encrypted (password required)');
  }
  if (CFB.find(container, '/PowerPoint Document')) return PPT_FORMAT;
  throw new AppError('file-unsupported', 'the OLE container holds no PowerPoint presentation');
}

function parseOleContainer(content: Buffer): CFB.CFB$Container {
  try {
    return CFB.parse(content);
  } catch (cause) {
    // Managers read this message, and `cause` is often a TypeError from inside the parser.
    throw new AppError('file-damaged', 'the OLE container is truncated or corrupt', { cause });
  }
}
