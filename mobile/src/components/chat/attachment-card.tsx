import type { Attachment } from '@deckroam/domain';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { MediaThumbnail } from '@/components/content/media-thumbnail';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { IconTile } from '@/components/ui/icon-tile';
import { RowContent } from '@/components/ui/row-content';
import { getCornerStyle, spacing } from '@/constants/theme';
import { useDocuments, useHasCatalogue, usePresentation } from '@/hooks/use-catalogue';
import { useInstalledVersion } from '@/hooks/use-download';
import { useTheme } from '@/hooks/use-theme';
import { getDocumentContent, getItemId, getPresentationContent } from '@/lib/content/content-item';
import { formatCount } from '@/lib/format';

const CARD_WIDTH = 248;

/** Returns null unless the user's own catalogue holds the attached item. */
function useAttachedItem({ kind, id }: Attachment) {
  const presentation = usePresentation(id);
  const document = useDocuments().find((summary) => summary.id === id);
  if (kind === 'presentation' && presentation) {
    return {
      content: getPresentationContent(presentation),
      details: `${formatCount(presentation.slideCount, 'slide')} · v${presentation.version}`,
      path: `/presentations/${id}` as const,
    };
  }
  if (kind === 'document' && document?.content) {
    return {
      content: getDocumentContent(document),
      details: `Document · ${formatCount(document.content.pageIds.length, 'page')}`,
      path: `/documents/${id}` as const,
    };
  }
  return null;
}

export function AttachmentCard({ attachment }: { attachment: Attachment }) {
  const { colors } = useTheme();
  const hasCatalogue = useHasCatalogue();
  const item = useAttachedItem(attachment);
  const installed = useInstalledVersion(getItemId(attachment));
  const cardStyle = [styles.card, { backgroundColor: colors.surface }];

  if (!item?.content) {
    const reason = hasCatalogue
      ? `This ${attachment.kind} isn’t assigned to you, or is no longer available.`
      : 'Waiting for your content to sync.';
    return (
      <View accessible aria-label={`${attachment.title}. ${reason}`} style={cardStyle}>
        <RowContent
          leading={<IconTile icon={hasCatalogue ? 'lock' : 'clock'} tone="neutral" />}
          title={attachment.title}
          subtitle={reason}
        />
      </View>
    );
  }

  const shownContent = installed ?? item.content;
  return (
    <AppPressable
      role="button"
      label={`Open ${item.content.title}, ${item.details}`}
      onPress={() => router.push(item.path)}
      style={[cardStyle, styles.coverCard]}
    >
      <MediaThumbnail content={shownContent} file={shownContent.cover} radius="tile" />
      <View style={styles.caption}>
        <AppText variant="labelStrong" numberOfLines={2}>
          {item.content.title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {item.details}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  card: { ...getCornerStyle('card'), width: CARD_WIDTH, maxWidth: '82%' },
  coverCard: { padding: spacing.xs + spacing.xxs },
  caption: { padding: spacing.xs + spacing.xxs, paddingTop: spacing.sm },
});
