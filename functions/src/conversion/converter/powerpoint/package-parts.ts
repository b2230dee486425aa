import { posix } from 'node:path';

import { AppError } from '@deckroam/domain';
import { type Document, DOMParser, type Element, onErrorStopParsing } from '@xmldom/xmldom';

import type { ZipArchive } from '../zip-archive';

const CONTENT_TYPES_PART = '[Content_Types].xml';
/** Matches the main part of a presentation, slide show or template, with or without macros. */
const PRESENTATION_CONTENT_TYPE =
  /^(application\/vnd\.(?:openxmlformats-officedocument\.presentationml|ms-powerpoint)\.[\w.]+)\.main\+xml$/;

export async function readXmlPart(archive: ZipArchive, partName: string): Promise<Document> {
  // TextDecoder removes a byte order mark.
  const source = new TextDecoder().decode(await archive.readEntry(partName));
  try {
    return new DOMParser({ onError: onErrorStopParsing }).parseFromString(source, 'text/xml');
  } catch (cause) {
    throw new AppError('file-damaged', `${partName} is not well-formed XML`, { cause });
  }
}

/** Ignores namespaces, which differ between Strict and Transitional files. */
export function findElements(parent: Document | Element, localName: string): Element[] {
  return [...parent.getElementsByTagNameNS('*', localName)];
}

/** Returns null for an archive that is not a PowerPoint package. */
export async function findPresentationPart(archive: ZipArchive) {
  if (!archive.entryNames.includes(CONTENT_TYPES_PART)) return null;
  for (const override of findElements(await readXmlPart(archive, CONTENT_TYPES_PART), 'Override')) {
    const contentType = override.getAttribute('ContentType') ?? '';
    const fileContentType = PRESENTATION_CONTENT_TYPE.exec(contentType)?.[1];
    const partName = override.getAttribute('PartName')?.slice(1);
    if (fileContentType && partName) return { partName, fileContentType };
  }
  return null;
}

export async function readRelationships(archive: ZipArchive, partName: string) {
  const { dir: directory, base: fileName } = posix.parse(partName);
  const relationshipsPartName = posix.join(directory, '_rels', `${fileName}.rels`);
  if (!archive.entryNames.includes(relationshipsPartName)) return [];
  const document = await readXmlPart(archive, relationshipsPartName);
  return findElements(document, 'Relationship').map((element) => ({
    id: element.getAttribute('Id'),
    type: posix.basename(element.getAttribute('Type') ?? ''),
    partName: posix.resolve('/', directory, element.getAttribute('Target') ?? '').slice(1),
  }));
}
