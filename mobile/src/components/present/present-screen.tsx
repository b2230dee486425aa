import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { listPlayableSlides } from '@/components/slides/playable-slide';
import { SlideShow } from '@/components/slides/slide-show';
import { SlideStage } from '@/components/slides/slide-stage';
import { SlidesError } from '@/components/slides/slides-error';
import { Dialog } from '@/components/ui/dialog';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useManifest } from '@/hooks/use-media';
import { useWorkspace } from '@/hooks/use-workspace';
import type { VersionReference } from '@/lib/content/content-item';
import { getSessionVersion } from '@/lib/sessions/running-session';
import { dismissToast } from '@/store/toast-store';

const END_ACTION = { label: 'End', onPress: () => router.navigate('/end-meeting') };

export function PresentScreen() {
  const { recorder } = useWorkspace();
  // Read once: the screen keeps its content while it is dismissed after the Session finishes.
  const [session] = useState(() => recorder.session.get());
  useEffect(() => recorder.open(), [recorder]);
  useEffect(dismissToast, []);

  if (!session) {
    return (
      <NotFoundScreen title="No meeting is running" message="Choose a presentation to start one." />
    );
  }
  return <SessionSlides content={getSessionVersion(session)} />;
}

function SessionSlides({ content }: { content: VersionReference }) {
  const { recorder } = useWorkspace();
  const manifest = useManifest(content);
  const slideId = useStore(recorder.session.store, (session) => session?.currentSlideId);
  const [isEndDialogVisible, setIsEndDialogVisible] = useState(false);
  useFocusEffect(useCallback(() => recorder.startTiming(), [recorder]));
  useHardwareBack(() => setIsEndDialogVisible(true));

  if (manifest.error) return <SlidesError manifest={manifest} exitAction={END_ACTION} />;
  return (
    <SlideStage>
      {manifest.data && (
        <SlideShow
          slides={listPlayableSlides(content, manifest.data)}
          currentSlideId={slideId}
          onShowSlide={(slide) => recorder.showSlide(slide)}
          exitAction={END_ACTION}
        />
      )}
      <Dialog
        isVisible={isEndDialogVisible}
        title="End this meeting?"
        message="Everything so far is saved."
        confirmLabel="End meeting"
        cancelLabel="Keep presenting"
        onConfirm={() => {
          setIsEndDialogVisible(false);
          END_ACTION.onPress();
        }}
        onClose={() => setIsEndDialogVisible(false)}
      />
    </SlideStage>
  );
}
