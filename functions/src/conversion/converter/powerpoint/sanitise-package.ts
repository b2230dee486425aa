import { createWriteStream } from 'node:fs';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { type Element, XMLSerializer } from '@xmldom/xmldom';
import { ZipFile } from 'yazl';

import { throwZipError, type ZipArchive } from '../zip-archive';
import { findElements, readXmlPart } from './package-parts';

const HYPERLINK_TARGET = /^(https?|mailto|tel):/i;
const SLIDE_PART_NAME = /^ppt\/slide(s|Layouts|Masters)\/[^/]+\.xml$/;
const SVG_REFERENCE = /<\w+:svgBlip\b[^<>]*\/>/g;

/**
 * Copies a package without its references to other files. LibreOffice's own setting for blocking
 * links does not cover linked backgrounds and linked objects.
 */
export async function writeSanitisedPackage(
  archive: ZipArchive,
  outputPath: string,
  signal?: AbortSignal,
): Promise<void> {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream as Readable;
  const stopWriting = (error: Error) => output.destroy(error);
  zipFile.on('error', stopWriting);
  for (const entryName of archive.entryNames) {
    zipFile.addReadStreamLazy(entryName, { compress: false }, (callback) => {
      callback(
        null,
        Readable.from(readSanitisedEntry(archive, entryName)).on('error', stopWriting),
      );
    });
  }
  zipFile.end();
  await pipeline(output, createWriteStream(outputPath), { signal });
}

async function* readSanitisedEntry(archive: ZipArchive, entryName: string): AsyncIterable<Buffer> {
  try {
    if (entryName.toLowerCase().endsWith('.rels')) {
      const document = await readXmlPart(archive, entryName);
      for (const relationship of findElements(document, 'Relationship')) {
        if (!isAllowedRelationship(relationship))
          relationship.parentNode?.removeChild(relationship);
      }
      yield Buffer.from(new XMLSerializer().serializeToString(document));
    } else if (SLIDE_PART_NAME.test(entryName)) {
      // The profile has no SVG filter, so each picture must use the PNG that is saved beside it.
      const source = (await archive.readEntry(entryName)).toString('latin1');
      yield Buffer.from(source.replace(SVG_REFERENCE, ''), 'latin1');
    } else {
      yield* await archive.openEntry(entryName);
    }
  } catch (error) {
    throwZipError(error);
  }
}

function isAllowedRelationship(relationship: Element): boolean {
  if ((relationship.getAttribute('TargetMode') ?? 'Internal') === 'Internal') return true;
  return (
    (relationship.getAttribute('Type') ?? '').endsWith('/hyperlink') &&
    HYPERLINK_TARGET.test(relationship.getAttribute('Target') ?? '')
  );
}
