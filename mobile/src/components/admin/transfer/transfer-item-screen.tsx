import { useLocalSearchParams } from 'expo-router';

import { useAdministration } from '@/hooks/use-administration';
import { useDocuments, usePresentation } from '@/hooks/use-catalogue';
import { listRecipients, type Person } from '@/lib/admin/people';

import { DirectoryLoader } from '../directory-loader';
import { RecipientPicker } from './recipient-picker';

export function TransferItemScreen() {
  const { kind, id } = useLocalSearchParams<{ kind: 'presentation' | 'document'; id: string }>();
  const administration = useAdministration();
  const presentation = usePresentation(id);
  const document = useDocuments().find((candidate) => candidate.id === id);
  const item = { presentation, document }[kind];

  async function transferToRecipient(recipient: Person): Promise<string> {
    await administration.transferItem({ kind, id, toUserId: recipient.id });
    return `${recipient.displayName} now owns this ${kind}`;
  }

  return (
    <DirectoryLoader>
      {({ people }) => {
        if (!item) return undefined;
        const ownerName = people.find((person) => person.id === item.createdBy)?.displayName;
        return (
          <RecipientPicker
            title="Transfer ownership"
            subtitle={item.title}
            explanation={`${ownerName ?? 'Someone else'} owns this ${kind}. Only the manager or administrator you choose will be able to change it.`}
            recipients={listRecipients(people, item.createdBy, true)}
            onTransfer={transferToRecipient}
          />
        );
      }}
    </DirectoryLoader>
  );
}
