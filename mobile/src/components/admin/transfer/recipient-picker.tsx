import { ROLE_NAMES } from '@deckroam/domain';
import { useNavigation } from 'expo-router';
import { useState } from 'react';

import { navigateBack } from '@/components/navigation/navigate-back';
import { Avatar } from '@/components/ui/avatar';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Notice } from '@/components/ui/notice';
import { RadioRow } from '@/components/ui/radio-row';
import { StackScreen } from '@/components/ui/stack-screen';
import { useAction } from '@/hooks/use-action';
import type { Person } from '@/lib/admin/people';
import { showToast } from '@/store/toast-store';

import { SearchableList } from '../searchable-list';
import { useOfflineReason } from '../use-offline-reason';

interface RecipientPickerProps {
  title: string;
  subtitle: string;
  explanation: string;
  recipients: Person[];
  /** Resolves to the message of the toast. */
  onTransfer: (recipient: Person) => Promise<string>;
}

/** The screen that chooses a new owner. Goes back once the transfer has finished. */
export function RecipientPicker({
  explanation,
  recipients,
  onTransfer,
  ...screenProps
}: RecipientPickerProps) {
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const [recipient, setRecipient] = useState<Person | null>(null);
  const transfer = useAction(async (person: Person) => {
    showToast({ message: await onTransfer(person), tone: 'success' });
    if (navigation.isFocused()) navigateBack();
  });

  return (
    <StackScreen
      {...screenProps}
      onBack={navigateBack}
      primaryAction={{
        label: recipient ? `Transfer to ${recipient.displayName}` : 'Transfer',
        isDisabled: !recipient,
        isLoading: transfer.isPending,
        disabledReason: offlineReason,
        onPress: () => recipient && transfer.run(recipient),
      }}
    >
      <ErrorNotice errorCode={transfer.errorCode} isPinned />
      <SearchableList
        items={recipients}
        searchPlaceholder="Search people"
        header={<Notice message={explanation} />}
        renderRow={(person) => (
          <RadioRow
            leading={<Avatar name={person.displayName} />}
            title={person.displayName}
            subtitle={`${ROLE_NAMES[person.role]} · ${person.email}`}
            isChecked={person.id === recipient?.id}
            isDisabled={transfer.isPending}
            onChange={() => setRecipient(person)}
          />
        )}
        empty={
          <EmptyState
            icon="users"
            title="Nobody can take this over"
            message="Invite a content manager, or change someone’s role. They must have signed in."
          />
        }
      />
    </StackScreen>
  );
}
