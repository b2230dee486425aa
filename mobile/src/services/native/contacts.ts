import { AppError } from '@deckroam/domain';
import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { Linking } from 'react-native';

import type { Contacts, PhoneContact } from '../device';

async function readContact(contact: Contact): Promise<PhoneContact> {
  const [name, company, emails] = await Promise.all([
    // Android resolves to null for a contact without a name, which the typings omit.
    contact.getFullName() as Promise<string | null>,
    contact.getCompany(),
    contact.getEmails(),
  ]);
  const email = emails.find(({ address }) => address)?.address;
  return { id: contact.id, name: name ?? '', company: company ?? '', email: email ?? '' };
}

export const nativeContacts: Contacts = {
  async pickContact() {
    // The picker returns only an id, and reading its details needs the permission.
    const { granted, accessPrivileges } = await requestPermissionsAsync();
    if (!granted) throw new AppError('contacts-denied', 'the contacts permission is not granted');
    const contact = await Contact.presentPicker();
    if (!contact) return null;
    try {
      return await readContact(contact);
    } catch (cause) {
      // Under iOS's limited access, the picker also lists contacts that the app cannot read.
      const code = accessPrivileges === 'limited' ? 'contacts-denied' : 'internal';
      throw new AppError(code, `contact ${contact.id} cannot be read`, { cause });
    }
  },

  openSettings: () => Linking.openSettings(),
};
