import type { PresentationDraft } from '@deckroam/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeDownload } from '@/components/content/describe-download';
import { MediaThumbnail } from '@/components/content/media-thumbnail';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { StatusLabel, type StatusLabelProps } from '@/components/ui/status-label';
import { spacing, typography } from '@/constants/theme';
import { useDocuments, usePresentation } from '@/hooks/use-catalogue';
import { useDownloadActivity, useInstalledVersion } from '@/hooks/use-download';
import { useManifest } from '@/hooks/use-media';
import { useOwnUpdate } from '@/hooks/use-presentation-updates';
import type { PresentationSummary } from '@/lib/content/catalogue-records';
import { getDocumentContent, getPresentationContent } from '@/lib/content/content-item';
import { formatCount } from '@/lib/format';

const UNAVAILABLE_LABELS = {
  archived: { label: 'Archived', tone: 'neutral', icon: 'archive' },
  expired: { label: 'Expired', tone: 'warning', icon: 'calendar' },
} as const;

const UPDATE_FLAG = { label: 'File changed', tone: 'warning', icon: 'refresh-cw' } as const;

export function PresentationCard({ presentation }: { presentation: PresentationSummary }) {
  const content = getPresentationContent(presentation);
  const installed = useInstalledVersion(content.itemId);
  const activity = useDownloadActivity(content.itemId);
  const shownContent = installed ?? content;
  const hasUpdate = useOwnUpdate(presentation) !== undefined;

  return (
    <CardLayout
      cover={<MediaThumbnail content={shownContent} file={shownContent.cover} radius="cardTop" />}
      title={presentation.title}
      details={[formatCount(presentation.slideCount, 'slide'), `v${presentation.version}`]}
      status={
        presentation.status === 'published'
          ? describeDownload(content, installed, activity)
          : UNAVAILABLE_LABELS[presentation.status]
      }
      flag={hasUpdate ? UPDATE_FLAG : undefined}
      progress={activity?.state === 'downloading' ? activity.progress : undefined}
      onPress={() => router.push(`/presentations/${presentation.id}`)}
    />
  );
}

export function DraftCard({ title, draft }: { title: string; draft: PresentationDraft }) {
  const isPublished = usePresentation(draft.id) !== undefined;
  const firstSlide = draft.slides.find((slide) => !slide.question);
  const document = useDocuments().find(({ id }) => id === firstSlide?.documentId);
  const content = document ? getDocumentContent(document) : null;
  const manifest = useManifest(content).data;
  const pages = manifest?.kind === 'document' ? manifest.pages : [];
  const cover = pages.find(({ id }) => id === firstSlide?.pageId)?.thumbnail;

  return (
    <CardLayout
      cover={
        <MediaThumbnail content={content} file={cover} radius="cardTop" placeholderIcon="edit-2" />
      }
      title={title}
      details={[formatCount(draft.slides.length, 'slide')]}
      status={{
        label: isPublished ? 'Unpublished changes' : 'Draft',
        tone: 'warning',
        icon: 'edit-2',
      }}
      onPress={() => router.push(`/presentations/${draft.id}/edit`)}
    />
  );
}

interface CardLayoutProps {
  cover: ReactNode;
  title: string;
  details: string[];
  status: StatusLabelProps;
  /** Something that needs the owner's attention, above the status. */
  flag?: StatusLabelProps;
  /** Replaces the status with a bar. */
  progress?: number;
  onPress: () => void;
}

function CardLayout({ cover, title, details, status, flag, progress, onPress }: CardLayoutProps) {
  return (
    <AppPressable
      role="button"
      label={[title, ...details, flag?.label, status.label].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.grow}
    >
      <Card style={styles.grow}>
        {cover}
        <View style={styles.text}>
          <AppText variant="labelStrong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted" style={styles.grow}>
            {details.join(' · ')}
          </AppText>
          {flag && <StatusLabel {...flag} />}
          <View style={styles.status}>
            {progress === undefined ? (
              <StatusLabel {...status} />
            ) : (
              <ProgressBar label={status.label} progress={progress} />
            )}
          </View>
        </View>
      </Card>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  text: {
    flexGrow: 1,
    gap: spacing.xxs,
    padding: spacing.md,
    paddingTop: spacing.sm + spacing.xxs,
  },
  status: {
    minHeight: typography.badge.lineHeight,
    justifyContent: 'center',
    marginTop: spacing.xs,
  },
});
