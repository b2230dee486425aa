import type { Client, CrmContact } from '@deckroam/domain';

const CONTACT_REF_PREFIX = 'crm:';

export function createCrmContactRef(contactId: string): string {
  return CONTACT_REF_PREFIX + contactId;
}

/** Returns null unless `contactRef` names a Salesforce contact. */
export function parseCrmContactRef(contactRef: string | null): string | null {
  if (!contactRef?.startsWith(CONTACT_REF_PREFIX)) return null;
  return contactRef.slice(CONTACT_REF_PREFIX.length);
}

export function getContactClient({ name, company, email }: CrmContact): Client {
  return { clientName: name, clientCompany: company, clientEmail: email?.toLowerCase() ?? null };
}
