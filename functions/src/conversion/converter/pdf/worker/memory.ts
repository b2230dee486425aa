import type { WrappedPdfiumModule } from '@embedpdf/pdfium';

export type Pdfium = WrappedPdfiumModule;

/** The size of a pointer, an int, a long and a float in wasm32. */
export const WORD_SIZE_BYTES = 4;

/** Returns a view of PDFium's memory. It is valid only until the next call into PDFium. */
export function getBytes(api: Pdfium, pointer: number, sizeBytes: number): Buffer {
  return Buffer.from(api.pdfium.HEAPU8.buffer, pointer, sizeBytes);
}

/** Allocates a C struct of pointers and integers for the lifetime of the worker. */
export function allocateStruct(api: Pdfium, fields: number[]): number {
  const pointer = api.pdfium.wasmExports.malloc(fields.length * WORD_SIZE_BYTES);
  fields.forEach((field, index) => {
    api.pdfium.setValue(pointer + index * WORD_SIZE_BYTES, field, 'i32');
  });
  return pointer;
}

/** Returns a copy of the bytes that `writeOutput` stores in a zeroed output parameter. */
export function readOutput(
  api: Pdfium,
  sizeBytes: number,
  writeOutput: (pointer: number) => unknown,
): Buffer {
  const pointer = api.pdfium.wasmExports.malloc(sizeBytes);
  getBytes(api, pointer, sizeBytes).fill(0);
  writeOutput(pointer);
  const output = Buffer.from(getBytes(api, pointer, sizeBytes));
  api.pdfium.wasmExports.free(pointer);
  return output;
}

/** Reads an output struct of floats, such as FS_RECTF, by field name. */
export function readFloatStruct<Name extends string>(
  api: Pdfium,
  fieldNames: readonly Name[],
  writeOutput: (pointer: number) => unknown,
): Record<Name, number> {
  // This runs twice for each character, so it reads the heap in place.
  const pointer = api.pdfium.wasmExports.malloc(fieldNames.length * WORD_SIZE_BYTES);
  const startIndex = pointer / WORD_SIZE_BYTES;
  api.pdfium.HEAPF32.fill(0, startIndex, startIndex + fieldNames.length);
  writeOutput(pointer);
  const fields = {} as Record<Name, number>;
  fieldNames.forEach((name, index) => (fields[name] = api.pdfium.HEAPF32[startIndex + index] ?? 0));
  api.pdfium.wasmExports.free(pointer);
  return fields;
}
