import { fitToLongEdge, IMAGE_LONG_EDGE } from '../../image-size';
import type { Bitmap } from '../../types';
import type { RenderedPage } from '../messages';
import type { PdfDocument } from './document';
import { getBytes } from './memory';
import { readLinks } from './page-links';
import { readTextLines } from './page-text';
import { findTitle } from './page-title';

const FPDF_ANNOT = 0x01;
/** RGB instead of BGR. */
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const RENDER_FLAGS = FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER;
const OPAQUE_WHITE = 0xffffffff;
/** A fourth channel makes sharp's resize more than twice as slow. */
const FPDF_BITMAP_BGR = 2;
const BYTES_PER_PIXEL = 3;

export function renderPage(document: PdfDocument, pageIndex: number): RenderedPage | null {
  const { api, handle, formHandle } = document;
  const page = api.FPDF_LoadPage(handle, pageIndex);
  if (!page) return null;
  api.FORM_OnAfterLoadPage(page, formHandle);

  const lines = readTextLines(api, page);
  const renderedPage = {
    bitmap: drawBitmap(document, page),
    title: findTitle(lines),
    text: lines.map((line) => line.text).join('\n'),
    links: readLinks(document, page),
    missingFontNames: [...document.missingFontNames],
  };

  api.FORM_OnBeforeClosePage(page, formHandle);
  api.FPDF_ClosePage(page);
  return renderedPage;
}

function drawBitmap({ api, formHandle }: PdfDocument, page: number): Bitmap {
  // The page size already accounts for /CropBox and /Rotate.
  const { width, height } = fitToLongEdge(
    api.FPDF_GetPageWidthF(page),
    api.FPDF_GetPageHeightF(page),
    IMAGE_LONG_EDGE,
  );
  // PDFium pads the rows of a buffer that it allocates, and sharp takes only unpadded rows.
  const rowSizeBytes = width * BYTES_PER_PIXEL;
  const sizeBytes = rowSizeBytes * height;
  const pointer = api.pdfium.wasmExports.malloc(sizeBytes);
  const bitmap =
    pointer && api.FPDFBitmap_CreateEx(width, height, FPDF_BITMAP_BGR, pointer, rowSizeBytes);
  if (!bitmap) throw new Error(`PDFium could not allocate a ${width} x ${height} bitmap`);

  api.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, OPAQUE_WHITE);
  api.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, RENDER_FLAGS);
  api.FPDF_FFLDraw(formHandle, bitmap, page, 0, 0, width, height, 0, RENDER_FLAGS);

  const pixels = new Uint8Array(getBytes(api, pointer, sizeBytes));
  api.FPDFBitmap_Destroy(bitmap);
  api.pdfium.wasmExports.free(pointer);
  return { width, height, pixels };
}
