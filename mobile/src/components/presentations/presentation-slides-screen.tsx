import { useLocalSearchParams } from 'expo-router';

import { VersionViewer } from '@/components/slides/slide-viewer';
import { usePresentation } from '@/hooks/use-catalogue';
import { useInstalledVersion } from '@/hooks/use-download';
import { getItemId, getPresentationContent } from '@/lib/content/content-item';

import { PresentationUnavailable } from './presentation-unavailable';

export function PresentationSlidesScreen() {
  const { id, slideId } = useLocalSearchParams<{ id: string; slideId?: string }>();
  const presentation = usePresentation(id);
  const installed = useInstalledVersion(getItemId({ kind: 'presentation', id }));
  if (!presentation) return <PresentationUnavailable />;
  return (
    <VersionViewer
      content={installed ?? getPresentationContent(presentation)}
      initialSlideId={slideId}
    />
  );
}
