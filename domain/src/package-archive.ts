import { AppError } from './errors';
import { LIMITS } from './limits';

export const PACKAGE_INDEX_PATH = 'index.html';

/** The fields of a ZIP central directory record that the package rules read. */
export interface ZipEntry {
  name: string;
  uncompressedSize: number;
  generalPurposeBitFlag: number;
  externalFileAttributes: number;
}

export interface PackageEntry<Entry> {
  /** Relative to the package's root, `/`-separated and in NFC. */
  path: string;
  entry: Entry;
}

const ENCRYPTED_FLAG = 0x1;
const UNIX_FILE_TYPE_MASK = 0o170000;
const UNIX_SYMLINK_TYPE = 0o120000;
const MAXIMUM_SEGMENT_SIZE_BYTES = 255;
/** Leaves room for the app's directory within the 1,024 bytes of an iOS path. */
const MAXIMUM_PATH_SIZE_BYTES = 600;
const SYSTEM_FILE_PATTERN =
  /(^|\/)(__MACOSX|\.git|\.DS_Store|\._[^/]*|Thumbs\.db|desktop\.ini|Icon\r)(\/|$)/i;
/** Bytes 0x80 to 0xFF of code page 437, the encoding of a ZIP name that is not UTF-8. */
const CP437_UPPER_HALF =
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\u00a0';

/** Ignores the UTF-8 flag, which macOS does not set on its UTF-8 names. */
export function decodeZipEntryName(bytes: Uint8Array): string {
  const name = new TextDecoder().decode(bytes);
  if (!name.includes('\ufffd')) return name;
  return Array.from(bytes, (byte) =>
    byte < 0x80 ? String.fromCharCode(byte) : CP437_UPPER_HALF[byte - 0x80],
  ).join('');
}

/** Returns the key under which a file system that ignores case and normalisation finds `path`. */
export function foldPath(path: string): string {
  return path.normalize('NFC').toLowerCase();
}

/** Whether the archive is an Office Open XML or OpenDocument file rather than an HTML5 package. */
export function isOfficeArchive(entries: ZipEntry[]): boolean {
  const names = entries.map(({ name }) => foldPath(name));
  return (
    !names.includes(PACKAGE_INDEX_PATH) &&
    (names.includes('[content_types].xml') || names.includes('mimetype'))
  );
}

function assertWithinPackageLimit(
  limitName: 'zipEntryCount' | 'zipUnpackedBytes',
  value: number,
): void {
  if (value > LIMITS[limitName]) {
    throw new AppError(
      'file-zip-too-large',
      `${limitName} is ${value}, over the limit of ${LIMITS[limitName]}`,
    );
  }
}

function toPath(name: string): string {
  const segments = name.normalize('NFC').split(/[\\/]/);
  if (/^([\\/]|[a-z]:)/i.test(name) || segments.includes('..')) {
    throw new AppError('file-zip-unsafe', `entry ${name} is outside the package`);
  }
  return segments.filter((segment) => segment !== '' && segment !== '.').join('/');
}

function assertStorable({ path, entry }: PackageEntry<ZipEntry>): void {
  if (entry.generalPurposeBitFlag & ENCRYPTED_FLAG) {
    throw new AppError('file-password-protected', `entry ${path} is encrypted`);
  }
  if (((entry.externalFileAttributes >>> 16) & UNIX_FILE_TYPE_MASK) === UNIX_SYMLINK_TYPE) {
    throw new AppError('file-zip-unsafe', `entry ${path} is a symbolic link`);
  }
  const getSizeBytes = (text: string) => new TextEncoder().encode(text).length;
  if (
    /\p{Cc}/u.test(path) ||
    getSizeBytes(path) > MAXIMUM_PATH_SIZE_BYTES ||
    path.split('/').some((segment) => getSizeBytes(segment) > MAXIMUM_SEGMENT_SIZE_BYTES)
  ) {
    throw new AppError(
      'file-zip-names',
      `entry name ${JSON.stringify(path)} is too long or has a control character`,
    );
  }
}

function stripWrappingDirectories<Entry>(files: PackageEntry<Entry>[]): PackageEntry<Entry>[] {
  const prefix = files[0]?.path.match(/^[^/]+\//)?.[0];
  if (!prefix || !files.every(({ path }) => path.startsWith(prefix))) return files;
  return stripWrappingDirectories(
    files.map(({ path, entry }) => ({ path: path.slice(prefix.length), entry })),
  );
}

/** Spells each directory as its first entry does, and throws if two files share a folded path. */
function unifyPaths<Entry>(files: PackageEntry<Entry>[]): PackageEntry<Entry>[] {
  const nodes = new Map<string, { path: string; isFile: boolean }>();
  return files.map(({ path, entry }) => {
    const segments = path.split('/');
    const unifiedPath = segments.reduce((parentPath, segment, index) => {
      const node = {
        path: parentPath ? `${parentPath}/${segment}` : segment,
        isFile: index === segments.length - 1,
      };
      const existing = nodes.get(foldPath(node.path));
      if (existing && (existing.isFile || node.isFile)) {
        throw new AppError('file-zip-names', `entry ${path} collides with ${existing.path}`);
      }
      if (!existing) nodes.set(foldPath(node.path), node);
      return (existing ?? node).path;
    }, '');
    return {
      path: foldPath(path) === PACKAGE_INDEX_PATH ? PACKAGE_INDEX_PATH : unifiedPath,
      entry,
    };
  });
}

/** Maps an archive's entries to the files of an HTML5 package. Throws if it is not a valid one. */
export function listPackageEntries<Entry extends ZipEntry>(
  entries: Entry[],
): PackageEntry<Entry>[] {
  const files = entries
    .filter(({ name }) => !/[\\/]$/.test(name))
    .map((entry) => ({ path: toPath(entry.name), entry }))
    .filter(({ path }) => path !== '' && !SYSTEM_FILE_PATTERN.test(path));
  assertWithinPackageLimit('zipEntryCount', files.length);
  assertWithinPackageLimit(
    'zipUnpackedBytes',
    files.reduce((total, { entry }) => total + entry.uncompressedSize, 0),
  );
  files.forEach(assertStorable);

  const packageEntries = unifyPaths(stripWrappingDirectories(files));
  if (!packageEntries.some(({ path }) => path === PACKAGE_INDEX_PATH)) {
    throw new AppError(
      'file-index-missing',
      `the archive has no ${PACKAGE_INDEX_PATH} at its root`,
    );
  }
  return packageEntries;
}
