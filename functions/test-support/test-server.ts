import { randomUUID } from 'node:crypto';

import type {
  CallableInput,
  CallableName,
  CallableOutput,
  CollectionName,
  User,
} from '@deckroam/domain';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';

import { assertEmulatorsConfigured, PROJECT_ID } from './emulators';
import { convertFakeDocument } from './fake-converter';
import { createMemoryMailer } from './memory-mailer';
import { createMemoryMediaStore } from './memory-media-store';
import { handleCallable } from '../src/callables/handle-callable';
import { createServerContext, type ServerContext } from '../src/server-context';
import { getRecord } from '../src/store/records';
import { createOrganisation } from '../src/users/create-organisation';
import { createUser } from '../src/users/create-user';

assertEmulatorsConfigured();
initializeApp({ projectId: PROJECT_ID });

// Triggers watch only the default database, so a running Functions emulator takes no job from here.
const firestore = getFirestore(`test-${randomUUID()}`);

export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

export function createId(owner: User): string {
  return `${owner.id}_${randomUUID()}`;
}

/** Matches the rejection of a call that failed with the error code `code`. */
export function matchFailure(code: string) {
  return { details: { code } };
}

/** Creates the handlers' context, with a clock that the test moves, and a new organisation. */
export async function createTestServer() {
  const mediaStore = createMemoryMediaStore();
  const mailer = createMemoryMailer();
  const clock = { now: Date.now() };
  const context: ServerContext = {
    ...createServerContext({
      mediaStore,
      mailer,
      signingSecret: randomUUID(),
      publicUrl: 'https://share.example.com',
      crmEncryptionSecret: randomUUID(),
      resolveSalesforceUrl() {
        throw new Error('the test must call startTestSalesforce before it requests Salesforce');
      },
    }),
    firestore,
    getTime: () => clock.now,
    convertDocument: convertFakeDocument,
  };

  const { organisation, admin } = await createOrganisation(context, {
    name: 'Example',
    timeZone: 'Europe/London',
    admin: { email: createEmail(), displayName: 'Demo Admin' },
  });
  const addUser = (fields: Partial<User> & Pick<User, 'role'>) =>
    createUser(context, {
      orgId: organisation.id,
      email: createEmail(),
      displayName: 'Demo User',
      ...fields,
    });

  return {
    context,
    mediaStore,
    mailer,
    clock,
    organisation,
    admin,
    manager: await addUser({ role: 'manager' }),
    addUser,

    async addTeam(): Promise<string> {
      const team = { id: randomUUID(), orgId: organisation.id, name: 'Demo Team' };
      await firestore.collection('teams').doc(team.id).set(team);
      return team.id;
    },

    /** Calls with a token that states the organisation and role of `caller`. */
    call<Name extends CallableName>(
      caller: User | null,
      name: Name,
      input: CallableInput<Name>,
      forwardedFor = '192.0.2.1',
    ) {
      const request = {
        data: { name, input },
        auth: caller && { token: { uid: caller.id, orgId: caller.orgId, role: caller.role } },
        rawRequest: { headers: { 'x-forwarded-for': forwardedFor } },
      };
      const output = handleCallable(context, request as unknown as CallableRequest);
      return output as Promise<CallableOutput<Name>>;
    },

    getRecord: <Name extends CollectionName>(name: Name, id: string) =>
      getRecord(firestore, name, id),

    updateRecord: (name: CollectionName, id: string, fields: object) =>
      firestore.collection(name).doc(id).update(fields),

    getContentRevision: async () =>
      (await getRecord(firestore, 'organisations', organisation.id))?.contentRevision,
  };
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;
