import { getPresentationContent } from '@/lib/content/content-item';

import { usePresentation } from './use-catalogue';
import { useManifest } from './use-media';

/** The newest version of a presentation. `slides` is undefined until its manifest has loaded. */
export function usePublishedVersion(presentationId: string) {
  const presentation = usePresentation(presentationId);
  const content = presentation ? getPresentationContent(presentation) : null;
  const { data: manifest, error, refetch } = useManifest(content);
  const slides = manifest?.kind === 'presentation' ? manifest.slides : undefined;
  return { presentation, content, slides, error, refetch };
}
