import {
  createTextSchema,
  type DraftContent,
  type DraftSlide,
  foldText,
  isExpired,
  getDefaultSlideTitle,
  LIMITS,
  type ManifestSlide,
  type PageDraftSlide,
  truncateText,
} from '@deckroam/domain';
import { endOfDay } from 'date-fns/endOfDay';

export const tagSchema = createTextSchema(LIMITS.tagLength).min(1, 'Enter a tag.');

/** Reverses publishing: a title or notes that came from the page follow the page again. */
export function createDraftSlides(slides: ManifestSlide[]): DraftSlide[] {
  return slides.map((slide, slideIndex) => {
    if (slide.question) {
      const title = slide.title === slide.question.prompt ? null : slide.title;
      return { ...slide, title, notes: slide.notes || null };
    }
    const { page, pageIndex, title, notes, ...options } = slide;
    return {
      ...options,
      pageId: page.id,
      title: title === getDefaultSlideTitle(page.title, slideIndex) ? null : title,
      notes: notes === page.notes ? null : notes,
    };
  });
}

/** Drops the other fields of a draft or presentation record. */
export function pickDraftContent(record: DraftContent): DraftContent {
  const { title, tags, slides, personalFields, expiresAt } = record;
  return { title, tags, slides, personalFields, expiresAt };
}

const COPY_SUFFIX = ' (copy)';

/** Returns the content of a duplicate. It has no expiry date if the original's is before `time`. */
export function createCopyContent(
  original: Omit<DraftContent, 'slides'>,
  slides: ManifestSlide[],
  time: number,
): DraftContent {
  return pickDraftContent({
    ...original,
    title: truncateText(original.title, LIMITS.titleLength - COPY_SUFFIX.length) + COPY_SUFFIX,
    slides: createDraftSlides(slides),
    expiresAt: isExpired(original, time) ? null : original.expiresAt,
  });
}

export function isContentEmpty({ title, tags, slides, personalFields }: DraftContent): boolean {
  return title.trim() === '' && tags.length + slides.length + personalFields.length === 0;
}

export function setTitle(content: DraftContent, title: string): DraftContent {
  return { ...content, title: truncateText(title, LIMITS.titleLength) };
}

function includesTag(tags: string[], tag: string): boolean {
  return tags.some((other) => foldText(other) === foldText(tag));
}

/** Ignores a tag that differs from an existing one only by case or accents. */
export function addTag(content: DraftContent, tag: string): DraftContent {
  if (includesTag(content.tags, tag)) return content;
  return { ...content, tags: [...content.tags, truncateText(tag, LIMITS.tagLength)] };
}

/** The presentation stays available through the end of `lastDay`, in the phone's time zone. */
export function setLastDay(content: DraftContent, lastDay: Date | null): DraftContent {
  return { ...content, expiresAt: lastDay && endOfDay(lastDay).getTime() };
}

export function removeTag(content: DraftContent, tag: string): DraftContent {
  return { ...content, tags: content.tags.filter((other) => other !== tag) };
}

/** Lists the `usedTags` that contain `query` and are not among `currentTags`, alphabetically. */
export function suggestTags(usedTags: string[], currentTags: string[], query: string): string[] {
  const foldedQuery = foldText(query.trim());
  return [...new Set(usedTags)]
    .filter((tag) => foldText(tag).includes(foldedQuery) && !includesTag(currentTags, tag))
    .sort((first, second) => first.localeCompare(second));
}

export function appendPages(
  content: DraftContent,
  documentId: string,
  pageIds: string[],
  createSlideId: () => string,
): DraftContent {
  const slides = pageIds.map((pageId) => ({
    id: createSlideId(),
    documentId,
    pageId,
    title: null,
    notes: null,
  }));
  return { ...content, slides: [...content.slides, ...slides] };
}

/** Places `slide` at `index`, moving it if `content` already has it. */
export function insertSlide(content: DraftContent, slide: DraftSlide, index: number): DraftContent {
  const { slides } = removeSlide(content, slide.id);
  return { ...content, slides: [...slides.slice(0, index), slide, ...slides.slice(index)] };
}

export function updateSlide(content: DraftContent, slide: DraftSlide): DraftContent {
  const slides = content.slides.map((other) => (other.id === slide.id ? slide : other));
  return { ...content, slides };
}

/** Replaces spaces in `text` with hyphens. Blank text removes the key. */
export function setSlideKey({ key, ...slide }: DraftSlide, text: string): DraftSlide {
  const nextKey = truncateText(text.trimStart().replace(/\s/g, '-'), LIMITS.slideKeyLength);
  return nextKey ? { ...slide, key: nextKey } : slide;
}

export function setEntryFile(
  { entryFile, ...slide }: PageDraftSlide,
  path: string | null,
): PageDraftSlide {
  return path ? { ...slide, entryFile: path } : slide;
}

export function removeSlide(content: DraftContent, slideId: string): DraftContent {
  return { ...content, slides: content.slides.filter((slide) => slide.id !== slideId) };
}
