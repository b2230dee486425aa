import { router } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import { navigateBack } from '@/components/navigation/navigate-back';
import { RowGroup } from '@/components/ui/row-group';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { SectionHeader } from '@/components/ui/section-header';
import { StackScreen } from '@/components/ui/stack-screen';
import { useAdministration } from '@/hooks/use-administration';
import { useWorkspace } from '@/hooks/use-workspace';
import { formatTimeZone } from '@/lib/admin/time-zones';
import { showToast } from '@/store/toast-store';

import { ActionDialog } from '../action-dialog';
import { ActionRow } from '../action-row';
import { NameSheet } from '../name-sheet';
import { OfflineNotice } from '../offline-notice';

export function OrganisationScreen() {
  const administration = useAdministration();
  const { backend, profile } = useWorkspace().context;
  const { organisation } = useStore(profile);
  const [isConfirmingRebuild, setIsConfirmingRebuild] = useState(false);
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <StackScreen title="Organisation" onBack={navigateBack}>
      <ScreenScrollView>
        <OfflineNotice />
        <SectionHeader title="Details" />
        <RowGroup>
          <ActionRow
            icon="briefcase"
            title="Name"
            value={organisation.name}
            hasChevron
            onPress={() => setIsRenaming(true)}
          />
          <ActionRow
            icon="globe"
            title="Time zone"
            subtitle="Sets the days in reports"
            value={formatTimeZone(organisation.timeZone)}
            hasChevron
            onPress={() => router.push('/organisation/time-zone')}
          />
        </RowGroup>
        <SectionHeader title="Reports" />
        <RowGroup>
          <ActionRow
            icon="refresh-cw"
            title="Rebuild reports"
            subtitle="Counts every meeting and email again"
            onPress={() => setIsConfirmingRebuild(true)}
          />
        </RowGroup>
      </ScreenScrollView>
      <NameSheet
        title="Rename organisation"
        label="Organisation name"
        name={organisation.name}
        onSave={(name) => administration.updateOrganisation({ name })}
        isVisible={isRenaming}
        onClose={() => setIsRenaming(false)}
      />
      <ActionDialog
        title="Rebuild reports?"
        message="Every figure is worked out again from the meetings and emails. It runs in the background, and can take a while in a large organisation."
        confirmLabel="Rebuild"
        isVisible={isConfirmingRebuild}
        onClose={() => setIsConfirmingRebuild(false)}
        onConfirm={async () => {
          await backend.call('rebuildReports', {});
          showToast({ message: 'Rebuilding reports' });
        }}
      />
    </StackScreen>
  );
}
