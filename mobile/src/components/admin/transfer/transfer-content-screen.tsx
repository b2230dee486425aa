import { useLocalSearchParams } from 'expo-router';

import { useAdministration, useContentDescription } from '@/hooks/use-administration';
import { listRecipients, type Person } from '@/lib/admin/people';
import { formatCount } from '@/lib/format';

import { DirectoryLoader } from '../directory-loader';
import { RecipientPicker } from './recipient-picker';

export function TransferContentScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const administration = useAdministration();
  const content = useContentDescription(({ createdBy }) => createdBy === id);

  async function transferToRecipient(recipient: Person): Promise<string> {
    const count = await administration.transferContent({ fromUserId: id, toUserId: recipient.id });
    if (count === 0) return 'There was nothing left to transfer';
    return `${formatCount(count, 'item')} transferred to ${recipient.displayName}`;
  }

  return (
    <DirectoryLoader>
      {({ people }) => {
        const owner = people.find((person) => person.id === id);
        return (
          owner && (
            <RecipientPicker
              title="Transfer"
              subtitle={`From ${owner.displayName}`}
              explanation={
                content
                  ? `The manager or administrator you choose will own ${content}, any drafts, and the links sent to clients. Reports don’t change.`
                  : 'The person you choose will own any drafts, and the links sent to clients. Reports don’t change.'
              }
              recipients={listRecipients(people, id, content !== null)}
              onTransfer={transferToRecipient}
            />
          )
        );
      }}
    </DirectoryLoader>
  );
}
