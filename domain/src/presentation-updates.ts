import { LIMITS } from './limits';
import {
  isPageAddedAfter,
  type ManifestSlide,
  type Page,
  type PageManifestSlide,
} from './manifests';
import { truncateText } from './text';

/** The current pages of a document. */
export interface DocumentPages {
  version: number;
  pages: Page[];
}

/** What moving a published version to newer content of its documents would do. */
export interface UpdatePlan {
  /** The slides of the next version. */
  slides: ManifestSlide[];
  documentVersions: Record<string, number>;
  changedSlides: { previous: PageManifestSlide; next: PageManifestSlide }[];
  /** The slides whose page is gone. */
  removedSlides: PageManifestSlide[];
  /** The number of pages that were added since the version was published. */
  newPageCount: number;
}

/** Returns the title that publishing gives a slide with no title of its own. */
export function getDefaultSlideTitle(pageTitle: string, slideIndex: number): string {
  return truncateText(pageTitle, LIMITS.titleLength) || `Slide ${slideIndex + 1}`;
}

/** A title or notes that came from the previous page follow `page`; custom ones stay. */
function applyPage(slide: PageManifestSlide, page: Page, previousIndex: number, nextIndex: number) {
  const hasDefaultTitle = slide.title === getDefaultSlideTitle(slide.page.title, previousIndex);
  return {
    ...slide,
    page,
    title: hasDefaultTitle ? getDefaultSlideTitle(page.title, nextIndex) : slide.title,
    notes: slide.notes === slide.page.notes ? page.notes : slide.notes,
  };
}

/** Omits page indexes, which shift whenever a page is inserted. */
function serialiseVisibleContent({ page, notes }: PageManifestSlide): string {
  const urls = page.links.map(({ target }) => ('url' in target ? target.url : null));
  return JSON.stringify([page.image.sha256, page.html, notes, urls]);
}

/** Slides of a document that is not in `documents`, by id, keep their page. */
export function planUpdate(
  published: { slides: ManifestSlide[]; documentVersions: Record<string, number> },
  documents: Map<string, DocumentPages>,
): UpdatePlan {
  const plan: UpdatePlan = {
    slides: [],
    documentVersions: {},
    changedSlides: [],
    removedSlides: [],
    newPageCount: 0,
  };

  published.slides.forEach((previous, previousIndex) => {
    if (previous.question) return void plan.slides.push(previous);
    const pages = documents.get(previous.documentId)?.pages;
    const pageIndex = pages?.findIndex(({ id }) => id === previous.page.id) ?? previous.pageIndex;
    const page = pages ? pages[pageIndex] : previous.page;
    if (!page) return void plan.removedSlides.push(previous);

    const next = { ...applyPage(previous, page, previousIndex, plan.slides.length), pageIndex };
    plan.slides.push(next);
    if (serialiseVisibleContent(previous) !== serialiseVisibleContent(next)) {
      plan.changedSlides.push({ previous, next });
    }
  });

  for (const [documentId, version] of Object.entries(published.documentVersions)) {
    const document = documents.get(documentId);
    const newPages = document?.pages.filter((page) => isPageAddedAfter(page, version)) ?? [];
    plan.newPageCount += newPages.length;
    if (plan.slides.some((slide) => slide.documentId === documentId)) {
      plan.documentVersions[documentId] = document?.version ?? version;
    }
  }
  return plan;
}

/** New pages alone need no update, because no slide shows them. */
export function isUpdateNeeded({ changedSlides, removedSlides }: UpdatePlan): boolean {
  return changedSlides.length + removedSlides.length > 0;
}
