import type { PageLink } from '@deckroam/domain';

import type { PdfDocument } from './document';
import { allocateStruct, type Pdfium, readOutput, WORD_SIZE_BYTES } from './memory';
import { readRectangle } from './rectangle';

const PDFACTION_GOTO = 1;
const PDFACTION_URI = 3;
const ALLOWED_PROTOCOLS = ['http:', 'https:', 'mailto:', 'tel:'];
/** Matches www.example.com and example.com/path, but not a file name such as report.pdf. */
const SCHEMELESS_ADDRESS = /^(www\.|[\w-]+(\.[\w-]+)+\/)/i;
/** PDFium maps to whole device pixels, so this size sets the precision of a link's bounds. */
const DEVICE_SIZE = 100_000;

export function readLinks(document: PdfDocument, page: number): PageLink[] {
  return listLinkHandles(document.api, page).flatMap((link) => {
    const target = readTarget(document, link);
    const bounds = readBounds(document.api, page, link);
    return target && bounds.width > 0 && bounds.height > 0 ? [{ ...bounds, target }] : [];
  });
}

function listLinkHandles(api: Pdfium, page: number): number[] {
  const positionPointer = allocateStruct(api, [0, 0]);
  const linkPointer = positionPointer + WORD_SIZE_BYTES;
  const links: number[] = [];
  while (api.FPDFLink_Enumerate(page, positionPointer, linkPointer)) {
    links.push(api.pdfium.getValue(linkPointer, 'i32'));
  }
  api.pdfium.wasmExports.free(positionPointer);
  return links;
}

function readTarget({ api, handle }: PdfDocument, link: number): PageLink['target'] | null {
  const action = api.FPDFLink_GetAction(link);
  const actionType = action ? api.FPDFAction_GetType(action) : PDFACTION_GOTO;

  if (actionType === PDFACTION_URI) {
    const sizeBytes = api.FPDFAction_GetURIPath(handle, action, 0, 0);
    const uri = readOutput(api, sizeBytes, (pointer) =>
      api.FPDFAction_GetURIPath(handle, action, pointer, sizeBytes),
    );
    // The last byte is the NUL terminator.
    return parseUrlTarget(uri.subarray(0, -1).toString());
  }
  if (actionType === PDFACTION_GOTO) {
    const pageIndex = api.FPDFDest_GetDestPageIndex(handle, api.FPDFLink_GetDest(handle, link));
    return pageIndex >= 0 && pageIndex < api.FPDF_GetPageCount(handle) ? { pageIndex } : null;
  }
  return null;
}

function parseUrlTarget(uri: string): { url: string } | null {
  const url = URL.parse(SCHEMELESS_ADDRESS.test(uri) ? `https://${uri}` : uri);
  return url && ALLOWED_PROTOCOLS.includes(url.protocol) ? { url: url.href } : null;
}

/** Returns fractions of the rotated and cropped page, clipped to it. */
function readBounds(api: Pdfium, page: number, link: number): Omit<PageLink, 'target'> {
  const box = readRectangle(api, (pointer) => api.FPDFLink_GetAnnotRect(link, pointer));
  const start = mapToDevice(api, page, box.left, box.top);
  const end = mapToDevice(api, page, box.right, box.bottom);
  return {
    x: Math.min(start.x, end.x) / DEVICE_SIZE,
    y: Math.min(start.y, end.y) / DEVICE_SIZE,
    width: Math.abs(end.x - start.x) / DEVICE_SIZE,
    height: Math.abs(end.y - start.y) / DEVICE_SIZE,
  };
}

function mapToDevice(api: Pdfium, page: number, x: number, y: number) {
  const point = readOutput(api, 2 * WORD_SIZE_BYTES, (xPointer) => {
    const yPointer = xPointer + WORD_SIZE_BYTES;
    api.FPDF_PageToDevice(page, 0, 0, DEVICE_SIZE, DEVICE_SIZE, 0, x, y, xPointer, yPointer);
  });
  return {
    x: clampToDevice(point.readInt32LE(0)),
    y: clampToDevice(point.readInt32LE(WORD_SIZE_BYTES)),
  };
}

function clampToDevice(coordinate: number): number {
  return Math.min(Math.max(coordinate, 0), DEVICE_SIZE);
}
