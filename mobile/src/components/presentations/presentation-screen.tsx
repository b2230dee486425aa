import type { ManifestSlide } from '@deckroam/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { ManifestErrorNotice } from '@/components/content/manifest-error-notice';
import { navigateBack } from '@/components/navigation/navigate-back';
import { MeetingChoiceSheet } from '@/components/personalise/meeting-choice-sheet';
import type { ButtonProps } from '@/components/ui/button';
import { ScreenList } from '@/components/ui/screen-list';
import { StackScreen } from '@/components/ui/stack-screen';
import { sizes } from '@/constants/theme';
import { usePresentation } from '@/hooks/use-catalogue';
import { useDownloadActivity, useInstalledVersion } from '@/hooks/use-download';
import { useLayoutMetrics } from '@/hooks/use-layout-metrics';
import { useManifest } from '@/hooks/use-media';
import { useUnfinishedSession } from '@/hooks/use-sessions';
import { useIsConnected, useWorkspace } from '@/hooks/use-workspace';
import type { PresentationSummary } from '@/lib/content/catalogue-records';
import { getPresentationContent } from '@/lib/content/content-item';
import { formatFileSize } from '@/lib/format';
import { showErrorToast } from '@/store/show-error-toast';

import { CardGridSkeleton } from './card-grid-skeleton';
import { PresentationHeader } from './presentation-header';
import { PresentationMenu } from './presentation-menu';
import { PresentationUnavailable } from './presentation-unavailable';
import { SlideTile } from './slide-tile';
import { useReactivateAction } from './use-reactivate-action';
import { useStartMeeting } from './use-start-meeting';

export function PresentationScreen() {
  const presentation = usePresentation(useLocalSearchParams<{ id: string }>().id);
  if (!presentation) return <PresentationUnavailable />;
  return <PresentationDetail presentation={presentation} />;
}

function PresentationDetail({ presentation }: { presentation: PresentationSummary }) {
  const { downloads } = useWorkspace();
  const { columnCount } = useLayoutMetrics(sizes.maxGridWidth);
  const isConnected = useIsConnected();
  const hasRunningSession = useUnfinishedSession() !== null;
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const newestContent = getPresentationContent(presentation);
  const installed = useInstalledVersion(newestContent.itemId);
  const activity = useDownloadActivity(newestContent.itemId);
  // The screen shows the version that Present would play.
  const content = installed ?? newestContent;
  const manifest = useManifest(content);
  const slides: ManifestSlide[] =
    manifest.data?.kind === 'presentation' ? manifest.data.slides : [];
  const isPublished = presentation.status === 'published';
  const meetingStarter = useStartMeeting(isPublished ? installed : undefined, slides);
  const reactivateAction = useReactivateAction(presentation);

  const primaryAction: ButtonProps = installed
    ? {
        label: 'Present',
        icon: 'play',
        isDisabled: !meetingStarter,
        disabledReason: hasRunningSession ? 'Finish your last meeting first.' : undefined,
        onPress: () => meetingStarter?.start(0),
      }
    : {
        label: `Download · ${formatFileSize(content.downloadSizeBytes)}`,
        icon: 'download',
        isLoading: activity?.state === 'downloading' || activity?.state === 'queued',
        disabledReason: isConnected ? undefined : 'Connect to download this presentation.',
        onPress: () => downloads.download(content.itemId).catch(showErrorToast),
      };

  return (
    <StackScreen
      isWide
      onBack={navigateBack}
      primaryAction={reactivateAction ?? primaryAction}
      onMore={() => setIsMenuVisible(true)}
    >
      <ScreenList
        data={slides}
        columnCount={columnCount}
        keyExtractor={(slide) => slide.id}
        header={
          <PresentationHeader presentation={presentation} content={content} slides={slides} />
        }
        renderItem={({ item, index }) => (
          <SlideTile
            content={content}
            slide={item}
            slideNumber={index + 1}
            onPress={meetingStarter && (() => meetingStarter.start(index))}
          />
        )}
        empty={
          manifest.error ? (
            <ManifestErrorNotice manifest={manifest} pluralNoun="slides" />
          ) : (
            <CardGridSkeleton columnCount={columnCount} />
          )
        }
      />
      {meetingStarter && <MeetingChoiceSheet {...meetingStarter.choiceSheetProps} />}
      <PresentationMenu
        presentation={presentation}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </StackScreen>
  );
}
