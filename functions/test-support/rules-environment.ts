import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { type RecordQuery, type User, userSchema } from '@deckroam/domain';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  and,
  collection,
  deleteDoc,
  doc,
  type Firestore,
  type FirestoreError,
  getDocFromServer,
  getDocsFromServer,
  or,
  orderBy,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
} from 'firebase/firestore';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { assertEmulatorsConfigured } from './emulators';

function createUser(id: string, fields: Partial<User>): User {
  const profile = { email: `${id}@example.com`, displayName: id };
  const membership = { orgId: 'org', role: 'manager', teamIds: [], active: true };
  return userSchema.parse({ id, ...membership, ...profile, ...fields });
}

export const USERS = {
  rep: createUser('rep', { role: 'rep', teamIds: ['team'] }),
  teamlessRep: createUser('teamlessRep', { role: 'rep' }),
  owner: createUser('owner', {}),
  manager: createUser('manager', {}),
  admin: createUser('admin', { role: 'admin' }),
  /** An administrator of another organisation, with the same team id as `rep`. */
  outsider: createUser('outsider', { orgId: 'other', role: 'admin', teamIds: ['team'] }),
  /** Was demoted, and still holds a manager's token. */
  stale: createUser('stale', { role: 'rep', teamIds: ['team'] }),
  inactive: createUser('inactive', { active: false, teamIds: ['team'] }),
};

type CallerName = keyof typeof USERS | 'anonymous';
const CALLER_NAMES = [...Object.keys(USERS), 'anonymous'] as CallerName[];

function createClient(firestore: Firestore) {
  return {
    get: (path: string) => getDocFromServer(doc(firestore, path)),
    set: (path: string, data: object) => setDoc(doc(firestore, path), data),
    update: (path: string, data: object) => updateDoc(doc(firestore, path), data),
    delete: (path: string) => deleteDoc(doc(firestore, path)),
    async queryIds({ collection: name, allOf, anyOf, orderBy: order }: RecordQuery) {
      const filters = allOf.map(([field, operator, value]) => where(field, operator, value));
      const alternatives = anyOf?.map(([field, operator, value]) => where(field, operator, value));
      const filter = alternatives ? and(...filters, or(...alternatives)) : and(...filters);
      const ordering = order ? [orderBy(order.field, order.direction)] : [];
      const result = await getDocsFromServer(
        query(collection(firestore, name), filter, ...ordering),
      );
      return result.docs.map((snapshot) => snapshot.id);
    },
  };
}

type Operation = (client: ReturnType<typeof createClient>, name: CallerName) => Promise<unknown>;

/** Loads firestore.rules into a project of its own, which holds `USERS`. */
export async function createRulesEnvironment() {
  assertEmulatorsConfigured();
  setLogLevel('silent');
  const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;
  const rules = readFileSync(new URL('../../firestore.rules', import.meta.url), 'utf8');
  const environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
  const adminFirestore = getFirestore(initializeApp({ projectId }, projectId));

  const clients = Object.fromEntries(
    CALLER_NAMES.map((name) => {
      const context =
        name === 'anonymous'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(name, {
              orgId: USERS[name].orgId,
              role: name === 'stale' ? 'manager' : USERS[name].role,
            });
      return [name, createClient(context.firestore() as unknown as Firestore)];
    }),
  ) as Record<CallerName, ReturnType<typeof createClient>>;

  /** Writes as the server does, bypassing the rules. */
  async function seed(path: string, data: object): Promise<void> {
    await adminFirestore.doc(path).set(data);
  }
  for (const user of Object.values(USERS)) await seed(`users/${user.id}`, user);

  async function isAllowed(name: CallerName, operation: Operation): Promise<boolean> {
    try {
      await operation(clients[name], name);
      return true;
    } catch (error) {
      if ((error as FirestoreError).code === 'permission-denied') return false;
      throw error;
    }
  }

  /** Runs `operation` as every caller in turn, and returns those whom the rules allow. */
  async function listAllowedCallers(operation: Operation): Promise<CallerName[]> {
    const allowedNames: CallerName[] = [];
    for (const name of CALLER_NAMES) {
      if (await isAllowed(name, operation)) allowedNames.push(name);
    }
    return allowedNames;
  }

  return { clients, seed, isAllowed, listAllowedCallers, cleanUp: () => environment.cleanup() };
}
