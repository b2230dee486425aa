import { type Client, type CrmContact, getUserMessage } from '@deckroam/domain';
import type { ReactNode } from 'react';

import { ContactSheet } from '@/components/crm/contact-sheet';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { Sheet } from '@/components/ui/sheet';
import { useAction } from '@/hooks/use-action';
import { useIsCrmConnected } from '@/hooks/use-crm';
import { usePreparedPersonalisations } from '@/hooks/use-personalisations';
import { useServices } from '@/hooks/use-services';
import { useSessions } from '@/hooks/use-sessions';
import { useWorkspace } from '@/hooks/use-workspace';
import { logFailure } from '@/lib/async/log-failure';
import { createCrmContactRef, getContactClient, parseCrmContactRef } from '@/lib/crm/contact-ref';
import { formatClient, listClientDetails, listRecentClients } from '@/lib/personalisation/clients';
import { showErrorToast } from '@/store/show-error-toast';

import { useChoiceSheet } from './use-choice-sheet';

export type ChosenClient = Client & { contactRef: string | null };

interface ClientPickerProps {
  chosenClient: ChosenClient | null;
  onChoose: (client: ChosenClient) => void;
}

/** Other clients' names appear only in the sheet, because a client may be watching the form. */
export function ClientPicker({ chosenClient, onChoose }: ClientPickerProps) {
  const { contacts } = useServices();
  const { crmContacts } = useWorkspace();
  const isCrmConnected = useIsCrmConnected();
  const sheet = useChoiceSheet();
  const crmSheet = useChoiceSheet();
  const pickContact = useAction(async () => {
    const contact = await contacts.pickContact();
    if (!contact) return;
    onChoose({
      clientName: contact.name,
      clientCompany: contact.company,
      clientEmail: contact.email || null,
      contactRef: `phone:${contact.id}`,
    });
  });
  const settingsAction = {
    label: 'Settings',
    onPress: () => contacts.openSettings().catch(showErrorToast),
  };

  function chooseRecentClient(client: Client): void {
    pickContact.clearError();
    sheet.choose(() => onChoose({ ...client, contactRef: null }));
  }

  function chooseCrmContact(contact: CrmContact): void {
    pickContact.clearError();
    crmContacts.addContact(contact).catch(logFailure);
    onChoose({ ...getContactClient(contact), contactRef: createCrmContactRef(contact.id) });
  }

  return (
    <>
      <RowGroup>
        {chosenClient ? (
          <ClientRow
            client={chosenClient}
            subtitle={describeSource(chosenClient)}
            trailing={
              <Button
                variant="plain"
                label="Change"
                accessibilityLabel="Change client"
                onPress={sheet.open}
              />
            }
          />
        ) : (
          <Row
            leading={<IconTile icon="user-plus" />}
            title="Choose a client"
            subtitle={
              isCrmConnected
                ? 'From Salesforce or your contacts'
                : 'From contacts or recent clients'
            }
            hasChevron
            onPress={sheet.open}
          />
        )}
      </RowGroup>
      {pickContact.errorCode && (
        <Notice
          tone="warning"
          message={getUserMessage(pickContact.errorCode)}
          action={pickContact.errorCode === 'contacts-denied' ? settingsAction : undefined}
        />
      )}
      <Sheet title="Choose a client" {...sheet.sheetProps}>
        <RowGroup>
          {isCrmConnected && (
            <Row
              leading={<IconTile icon="cloud" />}
              title="Salesforce contacts"
              subtitle="Search by name, company or email"
              hasChevron
              onPress={() => sheet.choose(crmSheet.open)}
            />
          )}
          <Row
            leading={<IconTile icon="book" />}
            title="Phone contacts"
            subtitle="Only your choice is read"
            hasChevron
            onPress={() => sheet.choose(pickContact.run)}
          />
        </RowGroup>
        <RecentClients onChoose={chooseRecentClient} />
      </Sheet>
      <ContactSheet sheet={crmSheet} onChoose={chooseCrmContact} />
    </>
  );
}

function describeSource({ contactRef }: ChosenClient): string {
  if (contactRef === null) return 'Recent client';
  return parseCrmContactRef(contactRef) ? 'From Salesforce' : 'From your contacts';
}

function RecentClients({ onChoose }: { onChoose: (client: Client) => void }) {
  const prepared = usePreparedPersonalisations();
  const { sessions } = useSessions();
  const clients = listRecentClients([...[...prepared].reverse(), ...sessions]);
  if (clients.length === 0) return null;
  return (
    <>
      <SectionHeader title="Recent clients" />
      <RowGroup>
        {clients.map((client) => (
          <ClientRow
            key={`${formatClient(client)} ${client.clientEmail}`}
            client={client}
            subtitle={listClientDetails(client).slice(1).join(' · ')}
            onPress={() => onChoose(client)}
          />
        ))}
      </RowGroup>
    </>
  );
}

interface ClientRowProps {
  client: Client;
  subtitle: string;
  trailing?: ReactNode;
  onPress?: () => void;
}

function ClientRow({ client, ...rowProps }: ClientRowProps) {
  const [title = 'No name'] = listClientDetails(client);
  return <Row leading={<Avatar name={title} />} title={title} {...rowProps} />;
}
