import { router } from 'expo-router';
import { useStore } from 'zustand';

import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { SwitchRow } from '@/components/ui/switch-row';
import { useInstalledVersions } from '@/hooks/use-download';
import { useWorkspace } from '@/hooks/use-workspace';
import type { Preferences } from '@/lib/account/preferences';
import { sumDownloadSizes } from '@/lib/downloads/download-state';
import { formatFileSize } from '@/lib/format';
import { showErrorToast } from '@/store/show-error-toast';

import { AppearanceRow } from './appearance-row';

/** Returns the props that bind a SwitchRow to the preference. */
function usePreferenceSwitch(name: keyof Preferences) {
  const { preferences } = useWorkspace();
  return {
    isChecked: useStore(preferences.store)[name],
    onChange: (isChecked: boolean) =>
      void preferences.set({ ...preferences.get(), [name]: isChecked }).catch(showErrorToast),
  };
}

export function PhoneGroup() {
  const lockSwitch = usePreferenceSwitch('isLockEnabled');
  const mobileDataSwitch = usePreferenceSwitch('downloadsOnMobileData');
  const downloadedBytes = sumDownloadSizes(useInstalledVersions());
  return (
    <>
      <SectionHeader title="This phone" />
      <RowGroup>
        <SwitchRow leading={<IconTile icon="lock" />} title="Biometric lock" {...lockSwitch} />
        <SwitchRow
          leading={<IconTile icon="bar-chart" />}
          title="Download on mobile data"
          {...mobileDataSwitch}
        />
        <Row
          leading={<IconTile icon="hard-drive" />}
          title="Downloads"
          value={formatFileSize(downloadedBytes)}
          hasChevron
          onPress={() => router.push('/downloads')}
        />
        <AppearanceRow />
      </RowGroup>
    </>
  );
}

export function EmailGroup() {
  const notifySwitch = usePreferenceSwitch('notifiesOnEmailView');
  return (
    <>
      <SectionHeader title="New emails" />
      <RowGroup>
        <SwitchRow
          leading={<IconTile icon="bell" />}
          title="Email me when they first read it"
          {...notifySwitch}
        />
      </RowGroup>
    </>
  );
}
