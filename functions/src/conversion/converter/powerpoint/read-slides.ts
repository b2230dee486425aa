import { AppError, LIMITS, truncateText } from '@deckroam/domain';
import type { Element } from '@xmldom/xmldom';

import type { ZipArchive } from '../zip-archive';
import {
  findElements,
  findPresentationPart,
  readRelationships,
  readXmlPart,
} from './package-parts';

const XML_FALSE_VALUES = ['0', 'false'];

/** Returns every slide in presentation order. */
export async function readSlides(archive: ZipArchive) {
  const partNames = await listSlideParts(archive);
  if (partNames.length > LIMITS.pageCount) {
    const message = `slideCount ${partNames.length} exceeds the limit of ${LIMITS.pageCount}`;
    throw new AppError('file-too-many-pages', message);
  }
  const slides = [];
  for (const [index, partName] of partNames.entries()) {
    const slide = (await readXmlPart(archive, partName)).documentElement;
    const isHidden = XML_FALSE_VALUES.includes(slide?.getAttribute('show') ?? '');
    slides.push({ index, isHidden, notes: await readNotes(archive, partName) });
  }
  return slides;
}

async function listSlideParts(archive: ZipArchive): Promise<string[]> {
  const presentation = await findPresentationPart(archive);
  if (!presentation) return [];
  const relationships = await readRelationships(archive, presentation.partName);
  // The first list is the slide order. Each section has a later list of its own.
  const [slideList] = findElements(await readXmlPart(archive, presentation.partName), 'sldIdLst');
  return (slideList ? findElements(slideList, 'sldId') : []).flatMap((slide) => {
    const id = [...slide.attributes].find(({ prefix, localName }) => prefix && localName === 'id');
    return relationships.find((relationship) => relationship.id === id?.value)?.partName ?? [];
  });
}

async function readNotes(archive: ZipArchive, slidePartName: string): Promise<string> {
  const relationships = await readRelationships(archive, slidePartName);
  const partName = relationships.find(({ type }) => type === 'notesSlide')?.partName;
  if (!partName || !archive.entryNames.includes(partName)) return '';
  // The other placeholders hold the slide number, the date, the header and the footer.
  const paragraphs = findElements(await readXmlPart(archive, partName), 'sp')
    .filter((shape) => findElements(shape, 'ph')[0]?.getAttribute('type') === 'body')
    .flatMap((shape) => findElements(shape, 'p'));
  return truncateText(paragraphs.map(readParagraph).join('\n').trim(), LIMITS.textLength);
}

function readParagraph(paragraph: Element): string {
  return findElements(paragraph, '*')
    .filter(({ localName }) => localName === 't' || localName === 'br')
    .map((element) => (element.localName === 'br' ? '\n' : element.textContent))
    .join('');
}
