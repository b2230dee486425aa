import { getErrorCode, getUserMessage } from '@deckroam/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { navigateBack } from '@/components/navigation/navigate-back';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { ROW_PADDING } from '@/components/ui/row-content';
import { RowGroupItem } from '@/components/ui/row-group';
import { RowsSkeleton } from '@/components/ui/rows-skeleton';
import { ScreenList } from '@/components/ui/screen-list';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { StackScreen } from '@/components/ui/stack-screen';
import { StatTiles } from '@/components/ui/stat-tiles';
import { spacing } from '@/constants/theme';
import { useReport } from '@/hooks/use-report';
import { useWorkspace } from '@/hooks/use-workspace';
import { formatCount } from '@/lib/format';
import { formatTotal } from '@/lib/reports/figures';
import { describeFilter } from '@/lib/reports/report-selection';
import type { LoadedReport } from '@/lib/reports/report-store';

import { ReportPlaceholder } from './report-placeholder';

/** Unlike MeterRow, it shows the whole text, which can be a sentence. */
function ValueRow({ text, count, fraction }: { text: string; count: number; fraction: number }) {
  return (
    <View accessible aria-label={`${text}: ${formatCount(count, 'meeting')}`} style={styles.row}>
      <View style={styles.line}>
        <AppText style={styles.text}>{text}</AppText>
        <AppText variant="heading" isTabular>
          {formatTotal(count)}
        </AppText>
      </View>
      <View aria-hidden>
        <ProgressBar label={text} progress={fraction} />
      </View>
    </View>
  );
}

function ValueList({ loadedReport, answerKey }: { loadedReport: LoadedReport; answerKey: string }) {
  const { reports } = useWorkspace();
  const query = useInfiniteQuery(reports.createAnswerOptions(loadedReport, answerKey));
  const pages = query.data?.pages ?? [];
  const values = pages.flatMap((page) => page.values);
  const peakCount = values[0]?.sessionCount ?? 1;
  const answer = loadedReport.report.answerKeys.find(({ key }) => key === answerKey);

  function renderEmpty() {
    if (query.data) {
      return (
        <EmptyState
          icon="edit-3"
          title="No values"
          message="No meeting in this report has a value for this answer."
        />
      );
    }
    if (!query.error || query.isFetching) return <RowsSkeleton label="Loading answers" />;
    return (
      <ErrorState
        title="These answers haven’t loaded"
        errorCode={getErrorCode(query.error)}
        onRetry={query.refetch}
      />
    );
  }

  return (
    <ScreenList
      data={values}
      header={
        answer &&
        pages[0] && (
          <StatTiles
            stats={[
              { label: 'Meetings', value: formatTotal(answer.sessionCount) },
              { label: 'Different answers', value: formatTotal(pages[0].valueCount) },
            ]}
          />
        )
      }
      renderItem={({ item: { value, sessionCount }, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === values.length - 1}>
          <ValueRow text={value} count={sessionCount} fraction={sessionCount / peakCount} />
        </RowGroupItem>
      )}
      onEndReached={() =>
        query.hasNextPage && !query.isFetching && !query.error && query.fetchNextPage()
      }
      empty={renderEmpty()}
      footer={
        query.hasNextPage && (
          <>
            {query.error && (
              <Notice tone="warning" message={getUserMessage(getErrorCode(query.error))} />
            )}
            <Button
              variant="secondary"
              label="Load more answers"
              isLoading={query.isFetchingNextPage}
              onPress={() => void query.fetchNextPage()}
            />
          </>
        )
      }
    />
  );
}

/** The values that clients gave for one answer, the most frequent first. */
export function AnswerScreen() {
  const { answerKey = '' } = useLocalSearchParams<{ answerKey?: string }>();
  const query = useReport();
  const { data } = query;
  return (
    <StackScreen
      title={answerKey}
      titleVariant="title"
      subtitle={data && describeFilter(data.selection, data.filter)}
      onBack={() => navigateBack()}
    >
      {data ? (
        <ValueList loadedReport={data} answerKey={answerKey} />
      ) : (
        <ScreenScrollView>
          <ReportPlaceholder query={query} />
        </ScreenScrollView>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: ROW_PADDING, paddingVertical: spacing.md },
  line: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
