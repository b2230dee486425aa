import { fstatSync, openSync, readSync } from 'node:fs';

import { init } from '@embedpdf/pdfium';

import type { OpenResult, WorkerData } from '../messages';
import { registerFallbackFonts } from './fallback-fonts';
import { allocateStruct, getBytes, type Pdfium } from './memory';

export interface PdfDocument {
  api: Pdfium;
  /** 0 if the file could not be opened. */
  handle: number;
  formHandle: number;
  pdfiumErrorCode: number;
  missingFontNames: Set<string>;
}

export async function openDocument({ inputPath, pdfiumModule }: WorkerData): Promise<PdfDocument> {
  const api = await init({
    instantiateWasm(imports, receiveInstance) {
      const instance = new WebAssembly.Instance(pdfiumModule, imports);
      receiveInstance(instance);
      return instance.exports;
    },
  });
  api.PDFiumExt_Init();
  const missingFontNames = new Set<string>();
  registerFallbackFonts(api, (fontName) => missingFontNames.add(fontName));

  const handle = api.FPDF_LoadCustomDocument(createFileAccess(api, inputPath), '');
  const pdfiumErrorCode = api.FPDF_GetLastError();
  const formHandle = api.PDFiumExt_InitFormFillEnvironment(
    handle,
    api.PDFiumExt_OpenFormFillInfo(),
  );
  return { api, handle, formHandle, pdfiumErrorCode, missingFontNames };
}

export function describeDocument({ api, handle, pdfiumErrorCode }: PdfDocument): OpenResult {
  if (!handle) return { isOpen: false, pdfiumErrorCode };
  return {
    isOpen: true,
    pageCount: api.FPDF_GetPageCount(handle),
    isRepaired: !api.FPDF_DocumentHasValidCrossReferenceTable(handle),
  };
}

/** Returns an FPDF_FILEACCESS, through which PDFium reads only the blocks that it needs. */
function createFileAccess(api: Pdfium, inputPath: string): number {
  const descriptor = openSync(inputPath, 'r');
  const readBlock = (_context: number, position: number, pointer: number, sizeBytes: number) => {
    const block = getBytes(api, pointer, sizeBytes);
    return Number(readSync(descriptor, block, { position }) === sizeBytes);
  };
  const fileSizeBytes = fstatSync(descriptor).size;
  return allocateStruct(api, [fileSizeBytes, api.pdfium.addFunction(readBlock, 'iiiii'), 0]);
}
