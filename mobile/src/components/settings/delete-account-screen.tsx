import { useState } from 'react';

import { navigateBack } from '@/components/navigation/navigate-back';
import { Dialog } from '@/components/ui/dialog';
import { ErrorNotice } from '@/components/ui/error-notice';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { SectionHeader } from '@/components/ui/section-header';
import { StackScreen } from '@/components/ui/stack-screen';
import { useAccountManager } from '@/hooks/use-access';
import { useAction } from '@/hooks/use-action';
import { useUnsentCount } from '@/hooks/use-unsent-count';
import { useIsConnected, useUser, useWorkspace } from '@/hooks/use-workspace';
import { formatCount } from '@/lib/format';

export function DeleteAccountScreen() {
  const accountManager = useAccountManager();
  const workspace = useWorkspace();
  const user = useUser();
  const isConnected = useIsConnected();
  const unsentCount = useUnsentCount();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAction(() => accountManager.deleteAccount(workspace));
  const unsentWarning =
    unsentCount > 0 ? `${formatCount(unsentCount, 'item')} waiting to sync will be lost.` : '';

  return (
    <StackScreen
      title="Delete account"
      subtitle={user.email}
      onBack={navigateBack}
      primaryAction={{
        label: 'Delete my account',
        variant: 'danger',
        isLoading: deletion.isPending,
        disabledReason: isConnected ? undefined : 'You need a connection to delete your account.',
        onPress: () => setIsConfirming(true),
      }}
    >
      <ScreenScrollView>
        <ErrorNotice errorCode={deletion.errorCode} />
        {unsentCount > 0 && <Notice tone="warning" message={unsentWarning} />}
        <SectionHeader title="What is deleted" />
        <RowGroup>
          <Row
            leading={<IconTile icon="user-x" tone="danger" />}
            title="Your account"
            subtitle="Your sign-in, name, address and place in teams"
          />
          <Row
            leading={<IconTile icon="smartphone" tone="danger" />}
            title="Your data on this phone"
            subtitle="Downloads, chats, client details and anything not yet synced"
          />
        </RowGroup>
        <SectionHeader title="What your organisation keeps" />
        <RowGroup>
          <Row
            leading={<IconTile icon="bar-chart-2" />}
            title="Meetings, emails and messages"
            subtitle="Those that have synced or been sent"
          />
          <Row
            leading={<IconTile icon="monitor" />}
            title="Presentations and documents"
            subtitle="Everything you published or uploaded"
          />
        </RowGroup>
      </ScreenScrollView>
      <Dialog
        title="Delete your account?"
        message={`${unsentWarning} This can’t be undone. To come back, you’ll need a new invitation.`.trim()}
        confirmLabel="Delete for good"
        isDestructive
        isVisible={isConfirming}
        onConfirm={() => {
          setIsConfirming(false);
          deletion.run();
        }}
        onClose={() => setIsConfirming(false)}
      />
    </StackScreen>
  );
}
