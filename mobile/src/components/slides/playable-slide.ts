import type { Manifest, ManifestSlide } from '@deckroam/domain';

import type { VersionReference } from '@/lib/content/content-item';

/** `content` is the version that lists the slide's files. */
export type PlayableSlide = ManifestSlide & { content: VersionReference };

/** Lists a presentation's slides, or a document's pages as slides. */
export function listPlayableSlides(content: VersionReference, manifest: Manifest): PlayableSlide[] {
  if (manifest.kind === 'presentation') {
    return manifest.slides.map((slide) => ({ ...slide, content }));
  }
  return manifest.pages.map((page, pageIndex) => ({
    id: page.id,
    documentId: content.source.id,
    pageIndex,
    title: page.title || `Page ${pageIndex + 1}`,
    notes: page.notes,
    page,
    content,
  }));
}

/**
 * Who receives touches. The pager takes all of an `image` slide's, and only the swipes of a `form`
 * slide. A `web` slide takes them all, and reports its own swipes.
 */
export type SlideInteraction = 'image' | 'form' | 'web';

export function getSlideInteraction(slide: PlayableSlide): SlideInteraction {
  if (slide.question) return 'form';
  return slide.page.html ? 'web' : 'image';
}
