import { calculateDurationMs, isErased, type Session } from '@deckroam/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { CrmLogSection } from '@/components/crm/crm-log-section';
import { MeetingFollowUps } from '@/components/emails/meeting-follow-ups';
import { formatMeetingClient } from '@/components/erasure/describe-erasure';
import { MeetingMenu } from '@/components/erasure/meeting-menu';
import { navigateBack } from '@/components/navigation/navigate-back';
import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { openComposer } from '@/components/send-email/open-composer';
import { SlideThumbnail } from '@/components/slides/slide-thumbnail';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { MeterRow } from '@/components/ui/meter-row';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { RowGroup, RowGroupItem } from '@/components/ui/row-group';
import { RowsSkeleton } from '@/components/ui/rows-skeleton';
import { ScreenList } from '@/components/ui/screen-list';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { SectionHeader } from '@/components/ui/section-header';
import { StackScreen } from '@/components/ui/stack-screen';
import { StatTiles } from '@/components/ui/stat-tiles';
import { spacing } from '@/constants/theme';
import { usePresentation } from '@/hooks/use-catalogue';
import { useIsCrmConnected } from '@/hooks/use-crm';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useInstalledVersion } from '@/hooks/use-download';
import { useManifest } from '@/hooks/use-media';
import { useSessions } from '@/hooks/use-sessions';
import { getItemId, getPresentationContent } from '@/lib/content/content-item';
import { formatDayAndTime, formatDuration } from '@/lib/format';

import { OUTCOMES } from './outcomes';
import { SessionSyncBadge } from './session-sync-badge';

const THUMBNAIL_WIDTH = 56;

/** A longer answer goes under its key, instead of beside it. */
const SHORT_ANSWER_LENGTH = 24;

export function MeetingSummaryScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { sessions, query } = useSessions();
  const session = sessions.find((candidate) => candidate.id === id);
  if (session) return <MeetingSummary session={session} />;
  if (query.isPending)
    return (
      <StackScreen title="Meeting summary" onBack={navigateBack}>
        <ScreenScrollView>
          <RowsSkeleton label="Loading the meeting" leadingWidth={THUMBNAIL_WIDTH} />
        </ScreenScrollView>
      </StackScreen>
    );
  return (
    <NotFoundScreen
      title="This meeting isn’t available"
      message="It isn’t among your meetings on this phone."
    />
  );
}

function MeetingSummary({ session }: { session: Session }) {
  const startedAt = formatDayAndTime(session.startedAt, useCurrentTime());
  // Slide ids are stable, so any version of the presentation can supply the thumbnails.
  const presentation = usePresentation(session.presentationId);
  const installed = useInstalledVersion(
    getItemId({ kind: 'presentation', id: session.presentationId }),
  );
  const content = installed ?? (presentation ? getPresentationContent(presentation) : null);
  const manifest = useManifest(content).data;
  const slides = manifest?.kind === 'presentation' ? manifest.slides : [];
  const slidesById = new Map(slides.map((slide) => [slide.id, slide]));
  const views = [...session.slideViews].sort((first, second) => second.ms - first.ms);
  const longestMs = views[0]?.ms || 1;
  // Without a connection there is nothing to do in this section, so it goes last.
  const isCrmConnected = useIsCrmConnected();
  const hasClientData = !isErased(session);
  const crmSection = hasClientData && <CrmLogSection session={session} />;
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const followUpAction = {
    label: 'Send follow-up',
    icon: 'send',
    onPress: () => openComposer({ sessionId: session.id }),
  } as const;

  return (
    <StackScreen
      title="Meeting summary"
      subtitle={[session.clientCompany || formatMeetingClient(session), startedAt]
        .filter(Boolean)
        .join(' · ')}
      trailing={<SessionSyncBadge session={session} />}
      onBack={navigateBack}
      primaryAction={hasClientData ? followUpAction : undefined}
      onMore={hasClientData ? () => setIsMenuVisible(true) : undefined}
    >
      <ScreenList
        data={views}
        keyExtractor={(view) => view.slideId}
        header={
          <>
            {!hasClientData && (
              <Notice
                icon="user-x"
                message="The client’s details, answers and notes were erased. The meeting still counts in reports."
              />
            )}
            <StatTiles
              stats={[
                { label: 'Duration', value: formatDuration(calculateDurationMs(session)) },
                { label: 'Slides viewed', value: `${views.length}/${session.slideCount}` },
                { label: 'Outcome', value: OUTCOMES[session.outcome].label },
              ]}
            />
            <Card style={styles.card}>
              <AppText variant="heading">{session.presentationTitle}</AppText>
              <AppText variant="caption" color="textMuted">
                Version {session.presentationVersion}
              </AppText>
            </Card>
            {isCrmConnected && crmSection}
            <MeetingFollowUps sessionId={session.id} />
            {hasClientData && session.captures.length > 0 && (
              <>
                <SectionHeader title="Answers" />
                <RowGroup>
                  {session.captures.map(({ key, value }) =>
                    value.length > SHORT_ANSWER_LENGTH ? (
                      <Row key={key} title={key} subtitle={value} />
                    ) : (
                      <Row key={key} title={key} value={value} isValueStrong />
                    ),
                  )}
                </RowGroup>
              </>
            )}
            {session.notes !== '' && (
              <>
                <SectionHeader title="Notes" />
                <Card style={styles.card}>
                  <AppText selectable>{session.notes}</AppText>
                </Card>
              </>
            )}
            <SectionHeader title="Time on each slide" />
          </>
        }
        footer={!isCrmConnected && crmSection}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === views.length - 1}>
            <MeterRow
              title={item.title}
              value={formatDuration(item.ms)}
              fraction={item.ms / longestMs}
              leading={
                <SlideThumbnail
                  slide={{ ...slidesById.get(item.slideId), content }}
                  width={THUMBNAIL_WIDTH}
                />
              }
            />
          </RowGroupItem>
        )}
      />
      <MeetingMenu
        session={session}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
