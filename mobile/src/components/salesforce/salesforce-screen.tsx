import { getErrorCode } from '@deckroam/domain';
import { useEffect, useState } from 'react';

import { navigateBack } from '@/components/navigation/navigate-back';
import { ErrorState } from '@/components/ui/error-state';
import { RowsSkeleton } from '@/components/ui/rows-skeleton';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { StackScreen } from '@/components/ui/stack-screen';
import { useIsCrmConnected } from '@/hooks/use-crm';
import { useWorkspace } from '@/hooks/use-workspace';

import { ConnectionForm } from './connection-form';
import { ConnectionSummary } from './connection-summary';
import { useCrmConnection } from './use-crm-connection';

export function SalesforceScreen() {
  const { scheduler } = useWorkspace();
  const { data: connection, error, refetch } = useCrmConnection();
  // Identifies the connection that the form replaces, so the form closes when a new one exists.
  const [replacedConnectedAt, setReplacedConnectedAt] = useState<number | null>(null);

  // The other screens read `crmConnected` from the profile, which only a sync updates.
  const isCrmConnected = useIsCrmConnected();
  const isProfileStale = connection && Boolean(connection.account) !== isCrmConnected;
  useEffect(() => {
    if (isProfileStale) scheduler.scheduleSync(0);
  }, [isProfileStale, scheduler]);

  if (!connection) {
    return (
      <StackScreen title="Salesforce" onBack={navigateBack}>
        <ScreenScrollView>
          {error ? (
            <ErrorState
              title="Can’t check the connection"
              errorCode={getErrorCode(error)}
              onRetry={refetch}
            />
          ) : (
            <RowsSkeleton label="Checking the connection" />
          )}
        </ScreenScrollView>
      </StackScreen>
    );
  }

  const { status, account, callbackUrl } = connection;
  if (!account || account.connectedAt === replacedConnectedAt) {
    return <ConnectionForm account={account} callbackUrl={callbackUrl} />;
  }
  return (
    <ConnectionSummary
      status={status}
      account={account}
      onReconnect={() => setReplacedConnectedAt(account.connectedAt)}
    />
  );
}
