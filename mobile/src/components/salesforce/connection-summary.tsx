import type { CrmAccount, CrmConnection } from '@deckroam/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { navigateBack } from '@/components/navigation/navigate-back';
import { Dialog } from '@/components/ui/dialog';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { SectionHeader } from '@/components/ui/section-header';
import { StackScreen } from '@/components/ui/stack-screen';
import { useAction } from '@/hooks/use-action';
import { useIsConnected, useWorkspace } from '@/hooks/use-workspace';
import { formatDate } from '@/lib/format';
import { showErrorToast } from '@/store/show-error-toast';

import { CONNECTION_STATUSES } from './connection-statuses';
import { CRM_CONNECTION_KEY } from './use-crm-connection';

interface ConnectionSummaryProps {
  status: CrmConnection['status'];
  account: CrmAccount;
  onReconnect: () => void;
}

export function ConnectionSummary({ status, account, onReconnect }: ConnectionSummaryProps) {
  const needsReconnection = status === 'reconnect-needed';
  const { label, tone } = CONNECTION_STATUSES[status];
  const message = needsReconnection
    ? 'Salesforce has ended this connection. Meetings wait to be logged until you reconnect.'
    : 'Your team can find Salesforce contacts and log their meetings.';

  return (
    <StackScreen
      title="Salesforce"
      subtitle={label}
      onBack={navigateBack}
      primaryAction={
        needsReconnection
          ? { label: 'Reconnect', icon: 'refresh-cw', onPress: onReconnect }
          : undefined
      }
    >
      <ScreenScrollView>
        <Notice tone={tone} message={message} />
        <SectionHeader title="Connection" />
        <RowGroup>
          <Row
            leading={<IconTile icon="cloud" />}
            title={account.instanceUrl.replace('https://', '')}
            subtitle={`Connected on ${formatDate(account.connectedAt)}`}
          />
          {account.username ? (
            <Row
              leading={<IconTile icon="user" />}
              title={account.username}
              subtitle="Your team can find every contact that this user can see."
            />
          ) : null}
        </RowGroup>
        <RowGroup>
          {!needsReconnection && (
            <Row
              leading={<IconTile icon="refresh-cw" />}
              title="Change app or user"
              hasChevron
              onPress={onReconnect}
            />
          )}
          <DisconnectRow />
        </RowGroup>
      </ScreenScrollView>
    </StackScreen>
  );
}

function DisconnectRow() {
  const { backend } = useWorkspace().context;
  const queryClient = useQueryClient();
  const isOnline = useIsConnected();
  const [isConfirming, setIsConfirming] = useState(false);
  const disconnect = useAction(async () => {
    const connection = await backend.call('disconnectCrm', {}).catch(showErrorToast);
    setIsConfirming(false);
    if (!connection) return;
    await queryClient.cancelQueries({ queryKey: CRM_CONNECTION_KEY });
    queryClient.setQueryData(CRM_CONNECTION_KEY, connection);
  });

  return (
    <>
      <Row
        leading={<IconTile icon="x-circle" tone={isOnline ? 'danger' : 'neutral'} />}
        title="Disconnect"
        titleColor={isOnline ? 'danger' : 'textMuted'}
        subtitle={isOnline ? undefined : 'You need to be online to disconnect.'}
        onPress={isOnline ? () => setIsConfirming(true) : undefined}
      />
      <Dialog
        title="Disconnect Salesforce?"
        message="Nobody will be able to find contacts or log meetings. Meetings that are already logged stay in Salesforce."
        confirmLabel="Disconnect"
        isDestructive
        isLoading={disconnect.isPending}
        isVisible={isConfirming}
        onConfirm={() => disconnect.run()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
