import type { Manifest, Page } from '@deckroam/domain';

import type { VersionReference } from '@/lib/content/content-item';

export interface PlayableSlide {
  id: string;
  title: string;
  page: Page;
  /** The version that lists the page's files. */
  content: VersionReference;
}

/** Lists a presentation's slides, or a document's pages as slides. */
export function listPlayableSlides(content: VersionReference, manifest: Manifest): PlayableSlide[] {
  if (manifest.kind === 'presentation') {
    return manifest.slides.map((slide) => ({ ...slide, content }));
  }
  return manifest.pages.map((page, index) => {
    return { id: page.id, title: page.title || `Page ${index + 1}`, page, content };
  });
}
