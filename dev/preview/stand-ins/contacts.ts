import { AppError } from '@deckroam/domain';

import type { Contacts, PhoneContact } from '@/services/device';

import { showPrompt } from './prompt';

const CONTACTS: PhoneContact[] = [
  { id: '1', name: 'Sample Client', company: 'Example Foods', email: 'Client@Example.com' },
  { id: '2', name: 'Sample Buyer', company: '', email: '' },
];

const PROMPT_HTML = `
  <form method="dialog">
    <h2>Contacts</h2>
    <p>Simulated contact picker</p>
    ${CONTACTS.map(({ id, name }) => `<button value="${id}">${name}</button>`).join('')}
    <button value="deny">Deny access</button>
    <button value="cancel">Cancel</button>
  </form>`;

export const previewContacts: Contacts = {
  async pickContact() {
    const choice = await showPrompt('Contact picker', PROMPT_HTML);
    if (choice === 'deny') throw new AppError('contacts-denied', 'the simulated picker denied it');
    return CONTACTS.find(({ id }) => id === choice) ?? null;
  },

  // A browser has no Settings app.
  openSettings: () => Promise.resolve(),
};
