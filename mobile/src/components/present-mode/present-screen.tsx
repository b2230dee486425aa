import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { NoMeetingScreen } from '@/components/meetings/no-meeting-screen';
import { listPlayableSlides, type PlayableSlide } from '@/components/slides/playable-slide';
import { SlideShow } from '@/components/slides/slide-show';
import { SlideStage } from '@/components/slides/slide-stage';
import { SlidesError } from '@/components/slides/slides-error';
import { Dialog } from '@/components/ui/dialog';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useManifest } from '@/hooks/use-media';
import { useWorkspace } from '@/hooks/use-workspace';
import { ScriptErrorReporter } from '@/lib/script-errors/script-error-reporter';
import { getSessionVersion, type RunningSession } from '@/lib/sessions/running-session';

import { ClosingScreen } from './closing-screen';

export function PresentScreen() {
  const { recorder } = useWorkspace();
  // Read once: the screen keeps its content while it is dismissed after the Session finishes.
  const [session] = useState(() => recorder.session.get());
  useEffect(() => recorder.open(), [recorder]);

  if (!session) return <NoMeetingScreen />;
  return <MeetingStage session={session} />;
}

function MeetingStage({ session }: { session: RunningSession }) {
  const content = getSessionVersion(session);
  const manifest = useManifest(content);
  const { values = {}, skippedSlideIds = [] } = session.personalisation ?? {};
  const [hasEnded, setHasEnded] = useState(false);
  const slides =
    manifest.data &&
    listPlayableSlides(content, manifest.data).filter(({ id }) => !skippedSlideIds.includes(id));

  function endMeeting(): void {
    Keyboard.dismiss();
    setHasEnded(true);
  }

  if (manifest.error && !hasEnded) {
    return <SlidesError manifest={manifest} exitAction={{ label: 'End', onPress: endMeeting }} />;
  }
  return (
    <SlideStage>
      {/* The slides stay mounted, so that they keep their state and send their last answers. */}
      <View aria-hidden={hasEnded} style={StyleSheet.absoluteFill}>
        {slides && (
          <MeetingSlides
            slides={slides}
            personalValues={values}
            hasEnded={hasEnded}
            onEnd={endMeeting}
          />
        )}
      </View>
      {hasEnded && (
        <ClosingScreen
          title={session.presentationTitle}
          coverSlide={slides?.[0]}
          personalValues={values}
          onBack={() => setHasEnded(false)}
        />
      )}
    </SlideStage>
  );
}

interface MeetingSlidesProps {
  slides: PlayableSlide[];
  personalValues: Record<string, string>;
  hasEnded: boolean;
  onEnd: () => void;
}

function MeetingSlides({ slides, personalValues, hasEnded, onEnd }: MeetingSlidesProps) {
  const { recorder, context, queue } = useWorkspace();
  const [captures] = useState(() => recorder.captures);
  const [errorReporter] = useState(() => {
    const session = recorder.session.get();
    return session ? new ScriptErrorReporter(context, queue, session) : undefined;
  });
  const slideId = useStore(recorder.session.store, (session) => session?.currentSlideId);
  const [isEndDialogVisible, setIsEndDialogVisible] = useState(false);
  useFocusEffect(
    useCallback(() => (hasEnded ? undefined : recorder.startTiming()), [recorder, hasEnded]),
  );
  useHardwareBack(() => setIsEndDialogVisible(true));

  return (
    <>
      <SlideShow
        slides={slides}
        currentSlideId={slideId}
        personalValues={personalValues}
        captures={captures}
        errorReporter={errorReporter}
        isCovered={hasEnded}
        onShowSlide={(slide) => recorder.showSlide(slide)}
        exitAction={{ label: 'End', onPress: onEnd }}
      />
      <Dialog
        isVisible={isEndDialogVisible}
        title="End this meeting?"
        message="Everything so far is saved."
        confirmLabel="End meeting"
        cancelLabel="Keep presenting"
        onConfirm={() => {
          setIsEndDialogVisible(false);
          onEnd();
        }}
        onClose={() => setIsEndDialogVisible(false)}
      />
    </>
  );
}
