import type { CrmContact, Session } from '@deckroam/domain';

import { searchByClient } from '@/lib/personalisation/clients';
import { StoredValue } from '@/lib/storage/stored-value';
import type { UserContext } from '@/lib/user-context';

import { getContactClient, parseCrmContactRef } from './contact-ref';

export const MAX_STORED_CONTACT_COUNT = 200;

export interface UsedContacts {
  /** The Salesforce instance in which the contact ids are valid. */
  instanceUrl: string | null;
  /** Most recently used first. */
  contacts: CrmContact[];
  /** The contacts that were chosen after a meeting, newest first. A Session cannot be changed. */
  choices: { sessionId: string; contact: CrmContact }[];
}

const NO_CONTACTS: UsedContacts = { instanceUrl: null, contacts: [], choices: [] };

export function selectUsedContacts(stored: UsedContacts, instanceUrl: string | null): UsedContacts {
  return stored.instanceUrl === instanceUrl ? stored : NO_CONTACTS;
}

export function searchContacts(contacts: CrmContact[], query: string): CrmContact[] {
  const clients = contacts.map((contact) => ({ ...getContactClient(contact), contact }));
  return searchByClient(clients, query).map(({ contact }) => contact);
}

/** Returns the contact that was chosen after the meeting, else the one chosen before it. */
export function findMeetingContact(
  { contacts, choices }: UsedContacts,
  session: Session,
): CrmContact | null {
  const choice = choices.find(({ sessionId }) => sessionId === session.id);
  if (choice) return choice.contact;
  const id = parseCrmContactRef(session.contactRef);
  if (id === null) return null;
  const { clientName: name, clientCompany: company, clientEmail: email } = session;
  return contacts.find((contact) => contact.id === id) ?? { id, name, company, email };
}

/** The Salesforce contacts that the user has chosen, so that they are available offline. */
export class CrmContactStore {
  readonly stored: StoredValue<UsedContacts>;

  constructor(private readonly context: UserContext) {
    const key = context.getPath('crm-contacts');
    this.stored = new StoredValue(context.services.keyValueStore, key, NO_CONTACTS);
  }

  getUsedContacts(): UsedContacts {
    return selectUsedContacts(this.stored.get(), this.getInstanceUrl());
  }

  /** With `sessionId`, `contact` also becomes that meeting's contact. */
  addContact(contact: CrmContact, sessionId?: string): Promise<void> {
    const { contacts, choices } = this.getUsedContacts();
    const otherContacts = contacts.filter(({ id }) => id !== contact.id);
    const otherChoices = choices.filter((choice) => choice.sessionId !== sessionId);
    const newChoices = sessionId === undefined ? [] : [{ sessionId, contact }];
    return this.stored.set({
      instanceUrl: this.getInstanceUrl(),
      contacts: [contact, ...otherContacts].slice(0, MAX_STORED_CONTACT_COUNT),
      choices: [...newChoices, ...otherChoices].slice(0, MAX_STORED_CONTACT_COUNT),
    });
  }

  clear(): Promise<void> {
    return this.stored.set(NO_CONTACTS);
  }

  private getInstanceUrl(): string | null {
    return this.context.profile.getState().organisation.crmInstanceUrl;
  }
}
