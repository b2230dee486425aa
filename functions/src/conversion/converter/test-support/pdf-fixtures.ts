import { createHash } from 'node:crypto';

import { PDFDocument, PDFHexString, PDFName, type PDFPage, PDFString } from 'pdf-lib';

/** Builds a PDF with one 800 x 400 pt page for each callback. */
export async function createPdf(...drawPages: ((page: PDFPage) => unknown)[]): Promise<Buffer> {
  const document = await PDFDocument.create();
  const pages = drawPages.map(() => document.addPage([800, 400]));
  for (const [pageIndex, page] of pages.entries()) await drawPages[pageIndex]?.(page);
  return Buffer.from(await document.save({ useObjectStreams: false, addDefaultPage: false }));
}

export function createTextPdf(...pageTexts: string[]): Promise<Buffer> {
  return createPdf(
    ...pageTexts.map((text) => (page: PDFPage) => page.drawText(text, { x: 50, y: 300 })),
  );
}

export function addAnnotation(page: PDFPage, fields: object): void {
  const { context } = page.doc;
  page.node.addAnnot(context.register(context.obj({ Type: 'Annot', ...fields })));
}

export function addUrlLink(page: PDFPage, url: string, rectangle = [80, 300, 240, 360]): void {
  addAnnotation(page, {
    Subtype: 'Link',
    Rect: rectangle,
    A: { S: 'URI', URI: PDFString.of(url) },
  });
}

/** Draws text in a CID font that the file names but does not embed. */
export function drawUnembeddedText(page: PDFPage, text: string, ordering: string, cmap: string) {
  const { context } = page.doc;
  const BaseFont = 'MissingFont';
  const descendantFont = {
    Type: 'Font',
    Subtype: 'CIDFontType2',
    BaseFont,
    CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of(ordering) },
    FontDescriptor: { Type: 'FontDescriptor', FontName: BaseFont, Flags: 4 },
  };
  const font = context.obj({
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont,
    Encoding: cmap,
    DescendantFonts: [descendantFont],
  });
  page.node.setFontDictionary(PDFName.of('Missing'), context.register(font));
  const hexText = Buffer.from(text, 'utf16le').swap16().toString('hex');
  const content = context.stream(`BT /Missing 60 Tf 50 200 Td <${hexText}> Tj ET`);
  page.node.addContentStream(context.register(content));
}

const PASSWORD_PADDING = Buffer.from(
  '28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a',
  'hex',
);

/**
 * Builds a PDF with an owner password (standard security handler, revision 2). Its page is blank,
 * so it has no stream to encrypt.
 */
export function createEncryptedPdf(userPassword: string): Promise<Buffer> {
  const fileId = Buffer.alloc(16, 1);
  const permissions = Buffer.alloc(4);
  permissions.writeInt32LE(-64);
  const ownerEntry = encryptRc4(deriveKey(padPassword('owner')), padPassword(userPassword));
  const fileKey = deriveKey(padPassword(userPassword), ownerEntry, permissions, fileId);
  const toHexString = (bytes: Buffer) => PDFHexString.of(bytes.toString('hex'));

  return createPdf(({ doc: { context } }) => {
    context.trailerInfo.ID = context.obj([toHexString(fileId), toHexString(fileId)]);
    context.trailerInfo.Encrypt = context.obj({
      Filter: 'Standard',
      V: 1,
      R: 2,
      P: permissions.readInt32LE(),
      O: toHexString(ownerEntry),
      U: toHexString(encryptRc4(fileKey, PASSWORD_PADDING)),
    });
  });
}

function padPassword(password: string): Buffer {
  return Buffer.concat([Buffer.from(password), PASSWORD_PADDING], 32);
}

function deriveKey(...parts: Buffer[]): Buffer {
  return createHash('md5').update(Buffer.concat(parts)).digest().subarray(0, 5);
}

/** Node's OpenSSL does not enable RC4. */
function encryptRc4(key: Buffer, input: Buffer): Buffer {
  const state = Buffer.from(Array.from({ length: 256 }, (_, index) => index));
  function swapBytes(first: number, second: number): void {
    [state[first], state[second]] = [state.readUInt8(second), state.readUInt8(first)];
  }
  for (let i = 0, j = 0; i < 256; i++) {
    j = (j + state.readUInt8(i) + key.readUInt8(i % key.length)) % 256;
    swapBytes(i, j);
  }
  const output = Buffer.from(input);
  for (let i = 1, j = 0; i <= input.length; i++) {
    j = (j + state.readUInt8(i)) % 256;
    swapBytes(i, j);
    const keyByte = state.readUInt8((state.readUInt8(i) + state.readUInt8(j)) % 256);
    output[i - 1] = input.readUInt8(i - 1) ^ keyByte;
  }
  return output;
}
