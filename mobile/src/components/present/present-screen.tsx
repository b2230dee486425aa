import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { listPlayableSlides, type PlayableSlide } from '@/components/slides/playable-slide';
import { SlideShow } from '@/components/slides/slide-show';
import { SlideStage } from '@/components/slides/slide-stage';
import { SlidesError } from '@/components/slides/slides-error';
import { Dialog } from '@/components/ui/dialog';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useManifest } from '@/hooks/use-media';
import { useWorkspace } from '@/hooks/use-workspace';
import { getSessionVersion, type RunningSession } from '@/lib/sessions/running-session';

import { ClosingScreen } from './closing-screen';

export function PresentScreen() {
  const { recorder } = useWorkspace();
  // Read once: the screen keeps its content while it is dismissed after the Session finishes.
  const [session] = useState(() => recorder.session.get());
  useEffect(() => recorder.open(), [recorder]);

  if (!session) {
    return (
      <NotFoundScreen title="No meeting is running" message="Choose a presentation to start one." />
    );
  }
  return <MeetingStage session={session} />;
}

function MeetingStage({ session }: { session: RunningSession }) {
  const content = getSessionVersion(session);
  const manifest = useManifest(content);
  const [hasEnded, setHasEnded] = useState(false);

  if (manifest.error) {
    const exitAction = { label: 'End', onPress: () => router.navigate('/end-meeting') };
    return <SlidesError manifest={manifest} exitAction={exitAction} />;
  }
  return (
    <SlideStage>
      {hasEnded ? (
        <ClosingScreen title={session.presentationTitle} onBack={() => setHasEnded(false)} />
      ) : (
        manifest.data && (
          <MeetingSlides
            slides={listPlayableSlides(content, manifest.data)}
            onEnd={() => setHasEnded(true)}
          />
        )
      )}
    </SlideStage>
  );
}

function MeetingSlides({ slides, onEnd }: { slides: PlayableSlide[]; onEnd: () => void }) {
  const { recorder } = useWorkspace();
  const [captures] = useState(() => recorder.captures);
  const slideId = useStore(recorder.session.store, (session) => session?.currentSlideId);
  const [isEndDialogVisible, setIsEndDialogVisible] = useState(false);
  useFocusEffect(useCallback(() => recorder.startTiming(), [recorder]));
  useHardwareBack(() => setIsEndDialogVisible(true));

  return (
    <>
      <SlideShow
        slides={slides}
        currentSlideId={slideId}
        personalValues={{}}
        captures={captures}
        onShowSlide={(slide) => recorder.showSlide(slide)}
        exitAction={{ label: 'End', onPress: onEnd }}
      />
      <Dialog
        isVisible={isEndDialogVisible}
        title="End this meeting?"
        message="Everything so far is saved."
        confirmLabel="End meeting"
        cancelLabel="Keep presenting"
        onConfirm={onEnd}
        onClose={() => setIsEndDialogVisible(false)}
      />
    </>
  );
}
