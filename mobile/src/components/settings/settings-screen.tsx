import type { Role } from '@deckroam/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import { SignOutDialog } from '@/components/account/sign-out-dialog';
import { OrganisationGroup } from '@/components/settings/organisation-group';
import { SyncBadge } from '@/components/sync/sync-badge';
import { Avatar } from '@/components/ui/avatar';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { SectionHeader } from '@/components/ui/section-header';
import { SwitchRow } from '@/components/ui/switch-row';
import { TabScreen } from '@/components/ui/tab-screen';
import { useInstalledVersions } from '@/hooks/use-download';
import { useWorkspace } from '@/hooks/use-workspace';
import type { Preferences } from '@/lib/account/preferences';
import { sumDownloadSizes } from '@/lib/downloads/download-state';
import { formatBytes } from '@/lib/format';
import { showErrorToast } from '@/store/show-error-toast';

const ROLE_NAMES: Record<Role, string> = {
  rep: 'Sales rep',
  manager: 'Content manager',
  admin: 'Administrator',
};

export function SettingsScreen() {
  const workspace = useWorkspace();
  const { user } = useStore(workspace.context.profile);
  const preferences = useStore(workspace.preferences.store);
  const downloadedBytes = sumDownloadSizes(useInstalledVersions());
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  function changePreferences(change: Partial<Preferences>): void {
    workspace.preferences.set({ ...preferences, ...change }).catch(showErrorToast);
  }

  return (
    <TabScreen title="Settings" trailing={<SyncBadge />}>
      <ScreenScrollView>
        <RowGroup>
          <Row
            leading={<Avatar name={user.displayName} />}
            title={user.displayName}
            subtitle={`${user.email} · ${ROLE_NAMES[user.role]}`}
          />
        </RowGroup>
        <SectionHeader title="This phone" />
        <RowGroup>
          <SwitchRow
            leading={<IconTile icon="lock" />}
            title="Biometric lock"
            isChecked={preferences.isLockEnabled}
            onChange={(isLockEnabled) => changePreferences({ isLockEnabled })}
          />
          <SwitchRow
            leading={<IconTile icon="bar-chart" />}
            title="Download on mobile data"
            isChecked={preferences.downloadsOnMobileData}
            onChange={(downloadsOnMobileData) => changePreferences({ downloadsOnMobileData })}
          />
          <Row
            leading={<IconTile icon="hard-drive" />}
            title="Downloads"
            value={formatBytes(downloadedBytes)}
            hasChevron
            onPress={() => router.push('/downloads')}
          />
        </RowGroup>
        <SectionHeader title="New emails" />
        <RowGroup>
          <SwitchRow
            leading={<IconTile icon="bell" />}
            title="Email me when they first read it"
            isChecked={preferences.notifiesOnEmailView}
            onChange={(notifiesOnEmailView) => changePreferences({ notifiesOnEmailView })}
          />
        </RowGroup>
        <OrganisationGroup />
        <RowGroup>
          <Row
            leading={<IconTile icon="log-out" tone="danger" />}
            title="Sign out"
            titleColor="danger"
            onPress={() => setIsSignOutVisible(true)}
          />
        </RowGroup>
      </ScreenScrollView>
      <SignOutDialog isVisible={isSignOutVisible} onClose={() => setIsSignOutVisible(false)} />
    </TabScreen>
  );
}
