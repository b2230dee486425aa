import { getErrorCode, getUserMessage } from '@deckroam/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import { Notice } from '@/components/ui/notice';
import { useUnsyncedSessionCount } from '@/hooks/use-report';
import { useIsConnected } from '@/hooks/use-workspace';
import { formatCount } from '@/lib/format';

/** Says why a report that is showing may be out of date. */
export function ReportNotices({ query }: { query: UseQueryResult }) {
  const isConnected = useIsConnected();
  const unsyncedCount = useUnsyncedSessionCount();
  const verb = unsyncedCount === 1 ? 'isn’t' : 'aren’t';
  return (
    <>
      {!isConnected && <Notice icon="wifi-off" message="You’re offline. This is a saved report." />}
      {isConnected && query.error && !query.isFetching && (
        <Notice
          tone="warning"
          message={`This report wasn’t updated. ${getUserMessage(getErrorCode(query.error))}`}
          action={{ label: 'Retry', onPress: () => void query.refetch() }}
        />
      )}
      {unsyncedCount > 0 && (
        <Notice
          tone="warning"
          icon="upload-cloud"
          message={`${formatCount(unsyncedCount, 'meeting')} on this phone ${verb} counted yet.`}
        />
      )}
    </>
  );
}
