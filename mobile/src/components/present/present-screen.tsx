import { getErrorCode, type ManifestSlide } from '@deckroam/domain';
import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { Dialog } from '@/components/ui/dialog';
import { ErrorState } from '@/components/ui/error-state';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { StackScreen } from '@/components/ui/stack-screen';
import { presentColors } from '@/constants/theme';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useStoredManifest } from '@/hooks/use-media';
import { ColorSchemeContext } from '@/hooks/use-theme';
import { useWorkspace } from '@/hooks/use-workspace';
import type { RunningSession } from '@/lib/sessions/running-session';
import { dismissToast } from '@/store/toast-store';

import { PageSlide } from './page-slide';
import { PresenterTools } from './presenter-tools';
import { SlidePager } from './slide-pager';
import { usePresentMode } from './use-present-mode';

function openEndMeeting(): void {
  router.navigate('/end-meeting');
}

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
  return <SessionSlides session={session} />;
}

function SessionSlides({ session }: { session: RunningSession }) {
  const manifest = useStoredManifest(session.manifest);
  if (manifest.error) {
    return (
      <StackScreen primaryAction={{ label: 'End meeting', onPress: openEndMeeting }}>
        <ScreenScrollView>
          <ErrorState
            title="The slides can’t be opened"
            errorCode={getErrorCode(manifest.error)}
            onRetry={manifest.refetch}
          />
        </ScreenScrollView>
      </StackScreen>
    );
  }
  return (
    <ColorSchemeContext value="dark">
      <View style={styles.stage}>
        {manifest.data?.kind === 'presentation' && <SlideShow slides={manifest.data.slides} />}
      </View>
    </ColorSchemeContext>
  );
}

function SlideShow({ slides }: { slides: ManifestSlide[] }) {
  const { recorder } = useWorkspace();
  const isFocused = useIsFocused();
  const slideId = useStore(recorder.session.store, (session) => session?.currentSlideId);
  const index = Math.max(
    0,
    slides.findIndex(({ id }) => id === slideId),
  );
  const [areToolsVisible, setAreToolsVisible] = useState(true);
  const [isEndDialogVisible, setIsEndDialogVisible] = useState(false);
  usePresentMode();
  useHardwareBack(() => setIsEndDialogVisible(true));

  /** A swipe past either end brings up the tools, which is where End is. */
  function showSlide(nextIndex: number): void {
    const slide = slides[nextIndex];
    if (slide) recorder.showSlide(slide);
    setAreToolsVisible(!slide);
  }

  return (
    <>
      {isFocused && <StatusBar hidden />}
      <SlidePager
        slideCount={slides.length}
        index={index}
        renderSlide={(slideIndex) => slides[slideIndex] && <PageSlide slide={slides[slideIndex]} />}
        onSwipe={showSlide}
        onTap={() => setAreToolsVisible((areVisible) => !areVisible)}
      />
      {areToolsVisible && (
        <PresenterTools
          slides={slides}
          currentIndex={index}
          onSelect={showSlide}
          onEnd={openEndMeeting}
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
          openEndMeeting();
        }}
        onClose={() => setIsEndDialogVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: presentColors.background },
});
