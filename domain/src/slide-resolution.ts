import type { ManifestSlide, Page, PageManifestSlide, QuestionManifestSlide } from './manifests';
import { getDefaultSlideTitle } from './presentation-updates';
import type { PageDraftSlide, QuestionDraftSlide, Slide } from './records/presentation';

/** Replaces the slide's `pageId` with its page, and fills in the default title and notes. */
export function resolvePageSlide(
  { pageId, title, notes, ...slide }: PageDraftSlide,
  slideIndex: number,
  page: Page,
  pageIndex: number,
): PageManifestSlide {
  return {
    ...slide,
    pageIndex,
    title: title || getDefaultSlideTitle(page.title, slideIndex),
    notes: notes ?? page.notes,
    page,
  };
}

export function resolveQuestionSlide(slide: QuestionDraftSlide): QuestionManifestSlide {
  return { ...slide, title: slide.title || slide.question.prompt, notes: slide.notes ?? '' };
}

export function createSlideRecord(slide: ManifestSlide, order: number): Slide {
  const { id, documentId, pageIndex, entryFile } = slide;
  return {
    id,
    order,
    ...(documentId && { documentId, pageIndex }),
    ...(entryFile && { entryFile }),
  };
}
