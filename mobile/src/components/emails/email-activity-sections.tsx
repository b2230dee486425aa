import {
  calculateDurationMs,
  type EmailActivity,
  type EmailSend,
  getErrorCode,
  getUserMessage,
} from '@deckroam/domain';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { MeterRow } from '@/components/ui/meter-row';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { ROW_PADDING } from '@/components/ui/row-content';
import { RowsSkeleton } from '@/components/ui/rows-skeleton';
import { StatTiles } from '@/components/ui/stat-tiles';
import { spacing } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useLiveActivity } from '@/hooks/use-email-sends';
import { useIsConnected } from '@/hooks/use-workspace';
import {
  type ChangedAnswer,
  listChangedAnswers,
  listTimelineEvents,
} from '@/lib/email/email-activity';
import { isUndelivered } from '@/lib/email/email-list';
import { formatDayAndTime, formatDuration } from '@/lib/format';

import { describeEvent } from './describe-email';
import { ItemSlideThumbnail } from './email-thumbnails';
import { ExpandableSection } from './expandable-section';

const UNKNOWN_FIGURE = '–';

/** What the client did with a send that is on the server. */
export function EmailActivitySections({ send }: { send: EmailSend }) {
  const { data: activity, error, refetch } = useLiveActivity(send.id);
  const isConnected = useIsConnected();
  const currentTime = useCurrentTime();
  const canBeRead = send.status !== 'queued' && !isUndelivered(send);

  const eventRows = listTimelineEvents(send, activity?.events ?? []).map((event, index) => {
    const { label, icon, tone } = describeEvent(event);
    return (
      <Row
        key={index}
        leading={<IconTile icon={icon} tone={tone} />}
        title={label}
        subtitle={formatDayAndTime(event.at, currentTime)}
      />
    );
  });

  return (
    <>
      {canBeRead && <ReadingStats send={send} activity={activity} />}
      {activity === undefined && error && (
        <Notice
          tone="warning"
          message={`The activity hasn’t loaded. ${getUserMessage(getErrorCode(error))}`}
          action={{ label: 'Retry', onPress: () => void refetch() }}
        />
      )}
      {activity && canBeRead && !isConnected && (
        <Notice icon="wifi-off" message="You’re offline, so newer activity may be missing." />
      )}
      {activity && <ReadingSections send={send} activity={activity} />}
      {activity === undefined && !error ? (
        <RowsSkeleton label="Loading activity" />
      ) : (
        <ExpandableSection title="Activity" rows={eventRows} />
      )}
    </>
  );
}

function ReadingStats({ send, activity }: { send: EmailSend; activity?: EmailActivity | null }) {
  const readingTime = activity ? formatDuration(calculateDurationMs(activity)) : UNKNOWN_FIGURE;
  const slidesRead = activity
    ? `${activity.slideViews.length}/${activity.slideCount}`
    : UNKNOWN_FIGURE;
  return (
    <StatTiles
      stats={[
        { label: 'Opens', value: String(send.opens) },
        { label: 'Time reading', value: readingTime },
        { label: 'Slides read', value: slidesRead },
      ]}
    />
  );
}

function ReadingSections({ send, activity }: { send: EmailSend; activity: EmailActivity }) {
  const views = [...activity.slideViews].sort((first, second) => second.ms - first.ms);
  const longestMs = views[0]?.ms || 1;
  const viewRows = views.map(({ itemIndex, slideId, title, ms }) => {
    const item = send.items[itemIndex];
    return (
      <MeterRow
        key={`${itemIndex}/${slideId}`}
        title={item && send.items.length > 1 ? `${title} · ${item.title}` : title}
        value={formatDuration(ms)}
        fraction={ms / longestMs}
        leading={item && <ItemSlideThumbnail item={item} slideId={slideId} />}
      />
    );
  });
  const answerRows = listChangedAnswers(send, activity).map((answer) => (
    <ChangedAnswerRow key={`${answer.itemIndex}/${answer.key}`} answer={answer} />
  ));

  return (
    <>
      <ExpandableSection title="What they read" rows={viewRows} />
      <ExpandableSection title="Changed answers" rows={answerRows} />
    </>
  );
}

function ChangedAnswerRow({ answer }: { answer: ChangedAnswer }) {
  const oldValue = answer.oldValue || 'No answer';
  const newValue = answer.newValue || 'No answer';
  return (
    <View
      accessible
      aria-label={`${answer.key}: from ${oldValue} to ${newValue}`}
      style={styles.row}
    >
      <AppText>{answer.key}</AppText>
      <View style={styles.values}>
        <AppText color="textMuted" isTabular>
          {oldValue}
        </AppText>
        <Icon name="arrow-right" size={14} color="textMuted" />
        <AppText variant="heading" isTabular>
          {newValue}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    padding: ROW_PADDING,
  },
  values: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
