export type FieldValue = string | boolean | null;

/** A related record's field has a dotted name, such as `Account.Name`. */
export type SalesforceRecord = { Id: string } & Record<string, FieldValue>;

/** Faults that last until they are cleared. Tests assign these, or send them to `PUT /faults`. */
export interface Faults {
  isApiLimitReached?: boolean;
  /** The message of a validation rule that rejects every Task. */
  validationMessage?: string;
  /** An `errorCode` that rejects every Task that names an owner. */
  ownerErrorCode?: string;
}

export interface OrgData {
  records: Record<'Contact' | 'User' | 'TaskStatus' | 'Task', SalesforceRecord[]>;
  faults: Faults;
  apiRequestCount: number;
}

const CONTACTS: [lastName: string, company: string | null, email: string | null][] = [
  ['Client', 'Example Foods', 'demo.client@example.com'],
  ["O'Brien", 'Example Logistics', "o'brien@example.com"],
  ['Plus', 'Example Stores', 'a+b@example.com'],
  ['Gérant', 'Café Example', 'gerant@example.com'],
  ['Property Lead', 'Example Stores', 'property@example.com'],
  ['Fleet Manager', 'Example Logistics', 'fleet@example.com'],
  ['Finance Director', 'Example Foods', 'finance@example.com'],
  ['Site Manager', 'Example Farms', 'site_manager@example.com'],
  ['Energy Officer', 'Example Council', 'energy@example.com'],
  ['Bursar', 'Example Academy', 'bursar@example.com'],
  ['Estates Lead', 'Example Health', 'estates@example.com'],
  ['Plant Engineer', 'Example Brewing', 'plant@example.com'],
  ['Owner', 'Example & Sons', 'office@example.com'],
  ['Partner', 'Example & Sons', 'office@example.com'],
  ['Co-Founder', 'Example Studio', 'founder@example.com'],
  ['Caretaker', 'Example Academy', null],
  ['Consultant', null, 'consultant@example.com'],
  [
    'Head of Sustainability and Corporate Responsibility',
    'Example International Cold Storage and Distribution Holdings',
    'sustainability.and.responsibility@example.com',
  ],
];

export function createRecordId(keyPrefix: string, index: number): string {
  return `${keyPrefix}${String(index + 1).padStart(12, '0')}AAA`;
}

export const CONNECTED_USER_ID = createRecordId('005', 0);

function createContacts(): SalesforceRecord[] {
  const rows = [
    ['Sample', 'Client', 'Example Foods', 'client@example.com'] as const,
    ['Sample', 'Buyer', 'Example Stores', 'buyer@example.com'] as const,
    ...CONTACTS.map((contact) => ['Demo', ...contact] as const),
  ];
  return rows.map(([firstName, lastName, company, email], index) => ({
    Id: createRecordId('003', index),
    Name: `${firstName} ${lastName}`,
    LastName: lastName,
    Email: email,
    'Account.Name': company,
  }));
}

function createUsers(): SalesforceRecord[] {
  const users = [
    { Name: 'Demo Admin', Email: 'admin@example.com', IsActive: true },
    { Name: 'Demo Manager', Email: 'manager@example.com', IsActive: true },
    { Name: 'Demo Rep', Email: 'rep@example.com', IsActive: true },
    { Name: 'Demo Rep 2', Email: 'rep2@example.com', IsActive: false },
  ];
  return users.map((user, index) => ({
    Id: createRecordId('005', index),
    Username: user.Email,
    UserType: 'Standard',
    ...user,
  }));
}

export function createOrgData(): OrgData {
  const statuses = ['Not Started', 'In Progress', 'Completed', 'Deferred'].map((name, index) => ({
    Id: createRecordId('01J', index),
    ApiName: name,
    IsClosed: name === 'Completed',
    SortOrder: String(index + 1),
  }));
  return {
    records: { Contact: createContacts(), User: createUsers(), TaskStatus: statuses, Task: [] },
    faults: {},
    apiRequestCount: 0,
  };
}
