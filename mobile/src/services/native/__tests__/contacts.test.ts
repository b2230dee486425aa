import { Contact, requestPermissionsAsync } from 'expo-contacts';

import { nativeContacts } from '../contacts';

jest.mock('expo-contacts', () => ({
  Contact: { presentPicker: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const CONTACT = {
  id: '7',
  getFullName: async () => 'Sample Client',
  getCompany: async () => 'Example Foods',
  getEmails: async () => [{ id: '1' }, { id: '2', address: 'client@example.com' }],
};

beforeEach(() => {
  jest.resetAllMocks();
  requestPermissionsAsync.mockResolvedValue({ granted: true, accessPrivileges: 'all' });
});

test('reads the name, company and first email address', async () => {
  Contact.presentPicker.mockResolvedValue(CONTACT);

  expect(await nativeContacts.pickContact()).toEqual({
    id: '7',
    name: 'Sample Client',
    company: 'Example Foods',
    email: 'client@example.com',
  });
});

test('returns empty strings for absent details', async () => {
  const details = {
    getFullName: async () => null,
    getCompany: async () => null,
    getEmails: async () => [],
  };
  Contact.presentPicker.mockResolvedValue({ ...CONTACT, ...details });

  expect(await nativeContacts.pickContact()).toMatchObject({ name: '', company: '', email: '' });
});

test('resolves to null when cancelled', async () => {
  Contact.presentPicker.mockResolvedValue(null);

  expect(await nativeContacts.pickContact()).toBeNull();
});

test('rejects without opening the picker when the permission is denied', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(nativeContacts.pickContact()).rejects.toMatchObject({ code: 'contacts-denied' });
  expect(Contact.presentPicker).not.toHaveBeenCalled();
});

test('reports a contact outside limited access as denied', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true, accessPrivileges: 'limited' });
  const getFullName = () => Promise.reject(new Error('contact not found'));
  Contact.presentPicker.mockResolvedValue({ ...CONTACT, getFullName });

  await expect(nativeContacts.pickContact()).rejects.toMatchObject({ code: 'contacts-denied' });
});
