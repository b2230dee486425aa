import { AppError, decodeZipEntryName, type ZipEntry } from '@deckroam/domain';

import type { ByteRange } from '@/services/file-store';

export type RangeReader = (range: ByteRange) => Promise<Uint8Array>;

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const RECORD_SIGNATURE = 0x02014b50;
const RECORD_SIZE_BYTES = 46;
const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_SIZE_BYTES = 22;
const MAXIMUM_COMMENT_SIZE_BYTES = 0xffff;
const MAXIMUM_DIRECTORY_SIZE_BYTES = 8 * 2 ** 20;
/** The value of a field whose real value is in a ZIP64 record. */
const ZIP64_MARKER = 0xffffffff;

async function readView(readRange: RangeReader, range: ByteRange): Promise<DataView> {
  const bytes = await readRange(range);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export async function hasZipSignature(readRange: RangeReader): Promise<boolean> {
  const header = await readView(readRange, { offset: 0, sizeBytes: 4 });
  return header.byteLength === 4 && header.getUint32(0, true) === LOCAL_HEADER_SIGNATURE;
}

async function locateDirectory(readRange: RangeReader, fileSizeBytes: number): Promise<ByteRange> {
  const sizeBytes = Math.min(fileSizeBytes, END_RECORD_SIZE_BYTES + MAXIMUM_COMMENT_SIZE_BYTES);
  const tail = await readView(readRange, { offset: fileSizeBytes - sizeBytes, sizeBytes });
  for (let offset = tail.byteLength - END_RECORD_SIZE_BYTES; offset >= 0; offset--) {
    if (tail.getUint32(offset, true) !== END_RECORD_SIGNATURE) continue;
    return {
      sizeBytes: tail.getUint32(offset + 12, true),
      offset: tail.getUint32(offset + 16, true),
    };
  }
  throw new AppError('file-damaged', 'the archive has no end of central directory record');
}

function parseRecords(directory: DataView): ZipEntry[] {
  const entries: ZipEntry[] = [];
  for (let offset = 0; offset < directory.byteLength;) {
    const nameOffset = offset + RECORD_SIZE_BYTES;
    const isRecord =
      nameOffset <= directory.byteLength && directory.getUint32(offset, true) === RECORD_SIGNATURE;
    if (!isRecord)
      throw new AppError('file-damaged', `no central directory record at offset ${offset}`);

    const nameEnd = nameOffset + directory.getUint16(offset + 28, true);
    const nameBytes = directory.buffer.slice(
      directory.byteOffset + nameOffset,
      directory.byteOffset + nameEnd,
    );
    entries.push({
      name: decodeZipEntryName(new Uint8Array(nameBytes)),
      generalPurposeBitFlag: directory.getUint16(offset + 8, true),
      uncompressedSize: directory.getUint32(offset + 24, true),
      externalFileAttributes: directory.getUint32(offset + 38, true),
    });
    offset =
      nameEnd + directory.getUint16(offset + 30, true) + directory.getUint16(offset + 32, true);
  }
  return entries;
}

/**
 * Lists an archive's entries from its central directory alone. Returns null for an archive that is
 * left to the server: one that needs ZIP64 records, or whose directory is very large.
 */
export async function readZipDirectory(
  readRange: RangeReader,
  fileSizeBytes: number,
): Promise<ZipEntry[] | null> {
  const range = await locateDirectory(readRange, fileSizeBytes);
  if (range.offset === ZIP64_MARKER || range.sizeBytes > MAXIMUM_DIRECTORY_SIZE_BYTES) return null;
  if (range.offset + range.sizeBytes > fileSizeBytes) {
    throw new AppError(
      'file-damaged',
      `the central directory at offset ${range.offset} ends past the file`,
    );
  }
  const entries = parseRecords(await readView(readRange, range));
  return entries.some(({ uncompressedSize }) => uncompressedSize === ZIP64_MARKER) ? null : entries;
}
