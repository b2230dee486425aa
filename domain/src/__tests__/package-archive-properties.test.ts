import fc from 'fast-check';
import { expect, test } from 'vitest';

import { AppError } from '../errors';
import { LIMITS } from '../limits';
import { foldPath, listPackageEntries } from '../package-archive';

const PARAMETERS = { numRuns: 1_000 };

const segment = fc.constantFrom('a', 'A', 'b', '\u00e9', 'e\u0301', '.', '', 'index.html', 'c:');
const createName = (segments) =>
  fc
    .tuple(fc.array(segments, { minLength: 1, maxLength: 4 }), fc.constantFrom('/', '\\'))
    .map(([parts, separator]) => parts.join(separator));
const entryNames = fc.array(
  createName(fc.oneof({ arbitrary: segment, weight: 20 }, fc.constant('..'))),
  {
    maxLength: 4,
  },
);

function createEntry(name, uncompressedSize = 1) {
  return { name, uncompressedSize, generalPurposeBitFlag: 0, externalFileAttributes: 0 };
}

/** Skips the run when the archive is refused with an `AppError`. */
function listAcceptedPaths(names) {
  try {
    const entries = ['index.html', ...names].map((name) => createEntry(name));
    return listPackageEntries(entries).map(({ path }) => path);
  } catch (error) {
    fc.pre(!(error instanceof AppError));
    throw error;
  }
}

test('every accepted path stays inside the package', () => {
  fc.assert(
    fc.property(entryNames, (names) => {
      for (const path of listAcceptedPaths(names)) {
        expect(path).not.toMatch(/\\|(^|\/)\.{0,2}(\/|$)/);
      }
    }),
    PARAMETERS,
  );
});

test('no accepted path equals or contains another on a case-insensitive file system', () => {
  fc.assert(
    fc.property(entryNames, (names) => {
      const prefixes = listAcceptedPaths(names).map((path) => `${foldPath(path)}/`);
      for (const prefix of prefixes) {
        expect(prefixes.filter((other) => other.startsWith(prefix))).toHaveLength(1);
      }
    }),
    PARAMETERS,
  );
});

test('refuses every split of an unpacked size that exceeds the limit', () => {
  fc.assert(
    fc.property(fc.nat(LIMITS.zipUnpackedBytes), (sizeBytes) => {
      const entries = [
        createEntry('index.html', sizeBytes),
        createEntry('video.mp4', LIMITS.zipUnpackedBytes + 1 - sizeBytes),
      ];
      expect(() => listPackageEntries(entries)).toThrow(
        expect.objectContaining({ code: 'file-zip-too-large' }),
      );
    }),
  );
});
