import type { CrmContact } from '@deckroam/domain';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';

interface ContactRowProps {
  contact: CrmContact;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ContactRow({ contact: { name, company, email }, ...rowProps }: ContactRowProps) {
  const subtitle = [company, email].filter(Boolean).join('\n');
  return <Row leading={<Avatar name={name} />} title={name} subtitle={subtitle} {...rowProps} />;
}

interface ContactGroupProps {
  title: string;
  contacts: CrmContact[];
  onChoose: (contact: CrmContact) => void;
}

export function ContactGroup({ title, contacts, onChoose }: ContactGroupProps) {
  if (contacts.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {contacts.map((contact) => (
          <ContactRow key={contact.id} contact={contact} onPress={() => onChoose(contact)} />
        ))}
      </RowGroup>
    </>
  );
}
