import type { AuditEvent, AuditTarget } from '@deckroam/domain';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { StyleSheet, View } from 'react-native';

import { navigateBack } from '@/components/navigation/navigate-back';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { RowGroupItem } from '@/components/ui/row-group';
import { ScreenList } from '@/components/ui/screen-list';
import { SectionHeader } from '@/components/ui/section-header';
import { StackScreen } from '@/components/ui/stack-screen';
import { spacing } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { useAuditEvents } from '@/hooks/use-administration';
import { useCurrentTime } from '@/hooks/use-current-time';
import { describeAuditEvent } from '@/lib/admin/audit-log';
import { formatDay } from '@/lib/format';

import { QueryPlaceholder } from '../query-placeholder';
import { StaleNotice } from '../stale-notice';

const TARGET_ICONS: Record<AuditTarget['kind'], IconName> = {
  user: 'user',
  team: 'users',
  organisation: 'briefcase',
  presentation: 'monitor',
  document: 'file-text',
  link: 'link',
  session: 'calendar',
};

function isOnSameDay(event: AuditEvent, other: AuditEvent | undefined): boolean {
  return other !== undefined && isSameDay(event.createdAt, other.createdAt);
}

export function AuditLogScreen() {
  const query = useAuditEvents();
  const currentTime = useCurrentTime();
  const refresh = useAction(() => query.refetch());
  const events = query.data?.pages.flat() ?? [];

  function renderEvent({ item, index }: { item: AuditEvent; index: number }) {
    const isFirst = !isOnSameDay(item, events[index - 1]);
    return (
      <>
        {isFirst && (
          <View style={[styles.day, index > 0 && styles.laterDay]}>
            <SectionHeader title={formatDay(item.createdAt, currentTime)} />
          </View>
        )}
        <RowGroupItem isFirst={isFirst} isLast={!isOnSameDay(item, events[index + 1])}>
          <Row
            leading={<IconTile icon={TARGET_ICONS[item.target.kind]} />}
            title={describeAuditEvent(item)}
            subtitle={[format(item.createdAt, 'HH:mm'), item.detail].filter(Boolean).join(' · ')}
          />
        </RowGroupItem>
      </>
    );
  }

  return (
    <StackScreen title="Audit log" onBack={navigateBack}>
      <ScreenList
        data={events}
        keyExtractor={({ id }) => id}
        renderItem={renderEvent}
        refreshing={refresh.isPending}
        onRefresh={refresh.run}
        onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
        header={query.data && <StaleNotice query={query} />}
        footer={
          query.hasNextPage && (
            <Button
              variant="secondary"
              label={
                query.isFetchNextPageError ? 'Older events didn’t load. Retry' : 'Load older events'
              }
              isLoading={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          )
        }
        empty={
          query.data ? (
            <EmptyState
              icon="list"
              title="Nothing recorded yet"
              message="Invitations, role changes, publishing and other changes will be listed here."
            />
          ) : (
            <QueryPlaceholder query={query} subject="the audit log" />
          )
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  day: { paddingBottom: spacing.md },
  laterDay: { paddingTop: spacing.md },
});
