import { canManageContent } from '@deckroam/domain';
import { useLocalSearchParams } from 'expo-router';

import { navigateBack } from '@/components/navigation/navigate-back';
import { PresentationUnavailable } from '@/components/presentations/presentation-unavailable';
import { SlideViewer, VersionViewer } from '@/components/slides/slide-viewer';
import { SlidesError } from '@/components/slides/slides-error';
import { useVersion } from '@/hooks/use-versions';
import { useUser } from '@/hooks/use-workspace';
import { getPresentationContent } from '@/lib/content/content-item';

export function VersionSlidesScreen() {
  const { id, version } = useLocalSearchParams<{ id: string; version: string }>();
  if (!canManageContent(useUser())) return <PresentationUnavailable />;
  return <VersionSlides presentationId={id} version={Number(version)} />;
}

function VersionSlides({ presentationId, version }: { presentationId: string; version: number }) {
  const query = useVersion(presentationId, version);
  if (query.data) {
    const content = getPresentationContent({ ...query.data, id: presentationId });
    return <VersionViewer content={content} />;
  }
  if (!query.error) return <SlideViewer slides={[]} />;
  return <SlidesError manifest={query} exitAction={{ label: 'Close', onPress: navigateBack }} />;
}
