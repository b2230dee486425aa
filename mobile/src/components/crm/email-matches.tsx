import type { CrmContact } from '@deckroam/domain';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/row-group';
import { useIsCrmConnected, useUsedContacts } from '@/hooks/use-crm';

import { ContactRow } from './contact-rows';
import { LookupErrorNotice } from './lookup-error-notice';
import { useContactLookup } from './use-contact-lookup';

interface EmailMatchesProps {
  /** In lower case. */
  email: string | null;
  onChoose: (contact: CrmContact) => void;
}

/** Offers the Salesforce contacts that have `email`. Until Salesforce responds, the used ones. */
export function EmailMatches({ email, onChoose }: EmailMatchesProps) {
  const isCrmConnected = useIsCrmConnected();
  const usedMatches = useUsedContacts().contacts.filter(
    (contact) => contact.email?.toLowerCase() === email,
  );
  const lookup = useContactLookup('email', email);
  const matches = lookup.contacts ?? usedMatches;
  if (!isCrmConnected) return null;
  if (matches.length === 0) return <LookupErrorNotice lookup={lookup} />;

  return (
    <>
      <AppText role="status" variant="label" color="textMuted">
        {matches.length === 1
          ? 'This email matches a Salesforce contact'
          : `This email matches ${matches.length} Salesforce contacts`}
      </AppText>
      <RowGroup>
        {matches.map((contact) => (
          <ContactRow
            key={contact.id}
            contact={{ ...contact, email: null }}
            trailing={
              <Button
                variant="plain"
                label="Use"
                accessibilityLabel={`Use ${[contact.name, contact.company].filter(Boolean).join(', ')}`}
                onPress={() => onChoose(contact)}
              />
            }
          />
        ))}
      </RowGroup>
      <LookupErrorNotice lookup={lookup} />
    </>
  );
}
