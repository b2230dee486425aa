import { useNavigation } from 'expo-router';
import { useState } from 'react';

import { navigateBack } from '@/components/navigation/navigate-back';
import { ErrorNotice } from '@/components/ui/error-notice';
import { RadioRow } from '@/components/ui/radio-row';
import { StackScreen } from '@/components/ui/stack-screen';
import { useAction } from '@/hooks/use-action';
import { useAdministration } from '@/hooks/use-administration';
import { useWorkspace } from '@/hooks/use-workspace';
import { formatTimeZone, getDeviceTimeZone, listTimeZones } from '@/lib/admin/time-zones';
import { showToast } from '@/store/toast-store';

import { SearchableList } from '../searchable-list';
import { useOfflineReason } from '../use-offline-reason';

export function TimeZoneScreen() {
  const navigation = useNavigation();
  const administration = useAdministration();
  const offlineReason = useOfflineReason();
  const { profile } = useWorkspace().context;
  const [savedTimeZone] = useState(profile.getState().organisation.timeZone);
  const [timeZone, setTimeZone] = useState(savedTimeZone);
  const deviceTimeZone = getDeviceTimeZone();
  const isChanged = timeZone !== savedTimeZone;

  const save = useAction(async () => {
    await administration.updateOrganisation({ timeZone });
    showToast({ message: 'Time zone saved' });
    if (navigation.isFocused()) navigateBack();
  });

  return (
    <StackScreen
      title="Time zone"
      subtitle="Reports count each day in this time zone."
      onBack={navigateBack}
      primaryAction={{
        label: isChanged ? `Use ${formatTimeZone(timeZone)}` : 'Save',
        isDisabled: !isChanged,
        isLoading: save.isPending,
        disabledReason: offlineReason,
        onPress: save.run,
      }}
    >
      <ErrorNotice errorCode={save.errorCode} isPinned />
      <SearchableList
        items={listTimeZones([savedTimeZone, deviceTimeZone])}
        searchPlaceholder="Search by city or country"
        renderRow={({ id, title, description }) => (
          <RadioRow
            title={title}
            subtitle={id === deviceTimeZone ? 'This phone’s time zone' : description}
            subtitleTone={id === deviceTimeZone ? 'accent' : 'neutral'}
            isChecked={id === timeZone}
            onChange={() => setTimeZone(id)}
          />
        )}
      />
    </StackScreen>
  );
}
