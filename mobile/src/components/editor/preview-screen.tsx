import { listManifestPages, resolvePageSlide, resolveQuestionSlide } from '@deckroam/domain';
import { useQueries } from '@tanstack/react-query';

import { navigateBack } from '@/components/navigation/navigate-back';
import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import type { PlayableSlide } from '@/components/slides/playable-slide';
import { SlideViewer } from '@/components/slides/slide-viewer';
import { SlidesError } from '@/components/slides/slides-error';
import { useDocuments } from '@/hooks/use-catalogue';
import {
  useDraftEditor,
  useDraftEditorState,
  useDraftPersonalFields,
} from '@/hooks/use-draft-editor';
import { createManifestOptions } from '@/hooks/use-media';
import { usePublishedVersion } from '@/hooks/use-published-version';
import { useWorkspace } from '@/hooks/use-workspace';
import { getDocumentContent } from '@/lib/content/content-item';
import { findSlidePage } from '@/lib/editor/slide-page';

/** Plays the draft. A slide whose page no longer exists anywhere is left out. */
export function PreviewScreen() {
  const workspace = useWorkspace();
  const published = usePublishedVersion(useDraftEditor().presentationId);
  const slides = useDraftEditorState((state) => state.content.slides);
  const personalFields = useDraftPersonalFields();
  const documentIds = new Set(slides.map(({ documentId }) => documentId));
  const contents = useDocuments()
    .filter(({ id }) => documentIds.has(id))
    .flatMap((document) => getDocumentContent(document) ?? []);
  const manifests = useQueries({
    queries: contents.map((content) => createManifestOptions(workspace, content)),
  });

  const playableSlides = slides.flatMap((slide, index): PlayableSlide[] => {
    if (slide.question) {
      // A question has no files, so any version will do.
      const content = contents[0] ?? published.content;
      return content ? [{ ...resolveQuestionSlide(slide), content }] : [];
    }
    const contentIndex = contents.findIndex(({ source }) => source.id === slide.documentId);
    const manifest = manifests[contentIndex]?.data;
    const { page, content } = findSlidePage(slide, published, {
      content: contents[contentIndex] ?? null,
      pages: manifest ? listManifestPages(manifest) : [],
    });
    if (!page || !content) return [];
    const pageIndex = manifest ? listManifestPages(manifest).indexOf(page) : -1;
    return [{ ...resolvePageSlide(slide, index, page, pageIndex), content }];
  });

  if (playableSlides.length === slides.length && slides.length > 0) {
    return <SlideViewer slides={playableSlides} personalFields={personalFields} />;
  }
  const failedManifest = manifests.find(({ isError }) => isError);
  if (failedManifest) {
    const exitAction = { label: 'Close', onPress: navigateBack };
    return <SlidesError manifest={failedManifest} exitAction={exitAction} />;
  }
  if (manifests.some(({ isPending }) => isPending)) return <SlideViewer slides={[]} />;
  if (playableSlides.length > 0)
    return <SlideViewer slides={playableSlides} personalFields={personalFields} />;
  return (
    <NotFoundScreen
      title="There’s nothing to preview"
      message="Add slides from a document that’s in your library."
    />
  );
}
