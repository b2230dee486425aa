import { canManageContent, type ManifestSlide } from '@deckroam/domain';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { describeDownload } from '@/components/content/describe-download';
import { DownloadNotice } from '@/components/content/download-notice';
import { UnfinishedMeetingNotice } from '@/components/meetings/unfinished-meeting-notice';
import { PersonaliseSection } from '@/components/personalise/personalise-section';
import { PresentationUpdateNotice } from '@/components/replace/update-notices';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import { Thumbnail } from '@/components/ui/thumbnail';
import { sizes, spacing } from '@/constants/theme';
import { useDrafts } from '@/hooks/use-catalogue';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useDisplayName } from '@/hooks/use-directory';
import { useDownloadActivity, useInstalledVersion } from '@/hooks/use-download';
import { useLayoutMetrics } from '@/hooks/use-layout-metrics';
import { useMediaUri } from '@/hooks/use-media';
import { useUser } from '@/hooks/use-workspace';
import type { PresentationSummary } from '@/lib/content/catalogue-records';
import { type ContentVersion, getPresentationContent } from '@/lib/content/content-item';
import { formatCount, formatDay } from '@/lib/format';

import { AvailabilityNotice } from './availability-notice';

interface PresentationHeaderProps {
  presentation: PresentationSummary;
  /** The version that is shown, which can be older than `presentation`. */
  content: ContentVersion;
  slides: ManifestSlide[];
}

export function PresentationHeader({ presentation, content, slides }: PresentationHeaderProps) {
  const newestContent = getPresentationContent(presentation);
  const installed = useInstalledVersion(content.itemId);
  const activity = useDownloadActivity(content.itemId);
  const coverUri = useMediaUri(content, content.cover);
  const imageUri = useMediaUri(content, slides.find(({ page }) => page)?.page?.image);
  const publishedDay = formatDay(presentation.publishedAt, useCurrentTime());
  const ownerName = useDisplayName(presentation.createdBy);
  const isSideBySide = useLayoutMetrics(sizes.maxGridWidth).contentWidth > sizes.maxContentWidth;
  const details = [
    formatCount(slides.length || presentation.slideCount, 'slide'),
    `Version ${content.version}`,
    content.version === presentation.version && publishedDay,
  ];

  return (
    <>
      <View style={isSideBySide ? styles.row : styles.column}>
        <View style={isSideBySide && styles.half}>
          <Thumbnail uri={imageUri ?? coverUri} recyclingKey={presentation.id} radius="card" />
        </View>
        <View style={[styles.text, isSideBySide && styles.half]}>
          <AppText role="heading" variant="title">
            {presentation.title}
          </AppText>
          <View style={styles.line}>
            <View>
              <AppText variant="label" color="textMuted">
                {details.filter(Boolean).join(' · ')}
              </AppText>
              {ownerName && (
                <AppText variant="caption" color="textMuted">
                  By {ownerName}
                </AppText>
              )}
            </View>
            {(installed ?? activity) && (
              <Badge {...describeDownload(newestContent, installed, activity)} />
            )}
          </View>
        </View>
      </View>
      <AvailabilityNotice presentation={presentation} />
      <DownloadNotice content={newestContent} />
      <UnfinishedMeetingNotice />
      <PresentationUpdateNotice presentation={presentation} />
      <ManagerNotices presentation={presentation} />
      {presentation.status === 'published' && (
        <PersonaliseSection presentationId={presentation.id} fields={content.personalFields} />
      )}
      <SectionHeader title="Slides" />
    </>
  );
}

function ManagerNotices({ presentation }: { presentation: PresentationSummary }) {
  const { id, assignedTeamIds, assignedUserIds } = presentation;
  const hasDraft = useDrafts().some((draft) => draft.id === id);
  if (!canManageContent(useUser())) return null;
  return (
    <>
      {presentation.status === 'published' &&
        assignedTeamIds.length + assignedUserIds.length === 0 && (
          <Notice
            tone="accent"
            icon="users"
            message="No one has this presentation yet."
            action={{ label: 'Assign', onPress: () => router.push(`/presentations/${id}/assign`) }}
          />
        )}
      {hasDraft && (
        <Notice
          tone="warning"
          icon="edit-2"
          message="You have unpublished changes."
          action={{ label: 'Continue', onPress: () => router.push(`/presentations/${id}/edit`) }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  half: { flex: 1 },
  text: { gap: spacing.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
