import type { PersonalField } from '@deckroam/domain';
import { useState } from 'react';

import { navigateBack } from '@/components/navigation/navigate-back';
import { useManifest } from '@/hooks/use-media';
import { useServices } from '@/hooks/use-services';
import type { ContentVersion } from '@/lib/content/content-item';
import { getPlaceholderValues } from '@/lib/personalisation/personal-values';
import { CaptureLog } from '@/lib/sessions/capture-log';

import { listPlayableSlides, type PlayableSlide } from './playable-slide';
import { SlideShow } from './slide-show';
import { SlideStage } from './slide-stage';
import { SlidesError } from './slides-error';

const CLOSE_ACTION = { label: 'Close', onPress: navigateBack };

/** A screen that shows slides and records nothing. */
export function SlideViewer({
  slides,
  personalFields = [],
  initialSlideId,
}: {
  slides: PlayableSlide[];
  personalFields?: PersonalField[];
  initialSlideId?: string;
}) {
  const [slideId, setSlideId] = useState(initialSlideId);
  const { clock } = useServices();
  const [captures] = useState(() => new CaptureLog(() => clock.getTime()));
  return (
    <SlideStage>
      <SlideShow
        slides={slides}
        currentSlideId={slideId}
        personalValues={getPlaceholderValues(personalFields)}
        captures={captures}
        onShowSlide={({ id }) => setSlideId(id)}
        exitAction={CLOSE_ACTION}
      />
    </SlideStage>
  );
}

/** A SlideViewer of one version of a presentation or document. */
export function VersionViewer({
  content,
  initialSlideId,
}: {
  content: ContentVersion;
  initialSlideId?: string;
}) {
  const manifest = useManifest(content);
  if (manifest.error) return <SlidesError manifest={manifest} exitAction={CLOSE_ACTION} />;
  const slides = manifest.data ? listPlayableSlides(content, manifest.data) : [];
  return (
    <SlideViewer
      slides={slides}
      personalFields={content.personalFields}
      initialSlideId={initialSlideId}
    />
  );
}
