import type { EmailItem, EmailSend } from '@deckroam/domain';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { ROW_PADDING } from '@/components/ui/row-content';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatCount } from '@/lib/format';

import { describeLink } from './describe-email';
import { ItemCover, THUMBNAIL_WIDTH } from './email-thumbnails';

function describeItem({ kind, version, skippedSlideIds }: EmailItem): string {
  if (kind === 'document') return 'Document';
  const description = `Presentation · Version ${version}`;
  if (skippedSlideIds.length === 0) return description;
  return `${description} · ${formatCount(skippedSlideIds.length, 'slide')} left out`;
}

/** The message, its items and the state of its link. */
export function EmailContents({ send }: { send: EmailSend }) {
  const linkDescription = describeLink(send, useCurrentTime());

  return (
    <>
      <SectionHeader title="Message" />
      <Card style={styles.message}>
        <AppText variant="caption" color="textMuted" selectable>
          To {send.toName ? `${send.toName} <${send.to}>` : send.to}
        </AppText>
        <AppText variant="heading" selectable>
          {send.subject}
        </AppText>
        {send.body !== '' && <AppText selectable>{send.body}</AppText>}
      </Card>
      <SectionHeader title="Shared" />
      <RowGroup>
        {send.items.map((item, index) => (
          <Row
            key={index}
            leading={<ItemCover item={item} />}
            title={item.title}
            subtitle={describeItem(item)}
          />
        ))}
        {linkDescription !== undefined && (
          <Row
            leading={<IconTile icon="link" tone="neutral" width={THUMBNAIL_WIDTH} />}
            title={linkDescription}
          />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ message: { gap: spacing.sm, padding: ROW_PADDING } });
