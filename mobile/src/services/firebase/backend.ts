import {
  AppError,
  callables,
  parseRecord,
  roleSchema,
  type CallableName,
  type CallableOutput,
} from '@deckroam/domain';
import { signInWithCustomToken, signOut } from 'firebase/auth';
import * as realtime from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';
import { z } from 'zod';

import type { Backend } from '../backend';
import type { FirebaseClients } from './clients';
import { convertBackendError } from './errors';
import { createQueryConstraints } from './queries';

const SIGN_IN_CALLABLES: CallableName[] = ['requestSignInCode', 'verifySignInCode'];

const claimsSchema = z.object({ orgId: z.string(), role: roleSchema });

async function runRequest<Result>(request: () => Promise<Result>): Promise<Result> {
  try {
    return await request();
  } catch (error) {
    throw convertBackendError(error);
  }
}

interface Observer<Value> {
  next(value: Value): void;
  error(error: Error): void;
}

/** Without metadata changes, the server's confirmation of a cached state is not reported. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Reports the snapshots that the server has confirmed. One that fails `parse` ends the listener. */
function watchServerState<Snapshot extends { metadata: realtime.SnapshotMetadata }, Value>(
  listen: (observer: Observer<Snapshot>) => () => void,
  parse: (snapshot: Snapshot) => Value,
  observer: Observer<Value>,
): () => void {
  const unsubscribe = listen({
    next(snapshot) {
      if (snapshot.metadata.fromCache) return;
      let value;
      try {
        value = parse(snapshot);
      } catch (error) {
        unsubscribe();
        observer.error(convertBackendError(error));
        return;
      }
      observer.next(value);
    },
    error: (error) => observer.error(convertBackendError(error)),
  });
  return unsubscribe;
}

export function createFirebaseBackend(clients: FirebaseClients): Backend {
  const { auth, firestore, realtimeFirestore, functions } = clients;

  /**
   * Obtains a valid ID token first. The Functions SDK sends a request without one when a refresh
   * fails, and the answer would make an outage look like an expired sign-in.
   */
  function runAuthenticatedRequest<Result>(request: () => Promise<Result>): Promise<Result> {
    return runRequest(async () => {
      await auth.authStateReady();
      if (!auth.currentUser) throw new AppError('unauthenticated', 'No user is signed in');
      await auth.currentUser.getIdToken();
      try {
        return await request();
      } catch (error) {
        if (convertBackendError(error).code !== 'unauthenticated') throw error;
        // The SDK judges expiry by the phone's clock, which can be wrong.
        await auth.currentUser?.getIdToken(true);
        return request();
      }
    });
  }

  return {
    signIn: (customToken) =>
      runRequest(async () => {
        await signInWithCustomToken(auth, customToken);
      }),

    signOut: () => runRequest(() => signOut(auth)),

    getClaims: () =>
      runRequest(async () => {
        await auth.authStateReady();
        const user = auth.currentUser;
        if (!user) return null;
        const { claims } = await user.getIdTokenResult();
        return { userId: user.uid, ...claimsSchema.parse(claims) };
      }),

    call(name, input) {
      const run = SIGN_IN_CALLABLES.includes(name) ? runRequest : runAuthenticatedRequest;
      return run(async () => {
        const { data } = await httpsCallable(functions, 'deckroam-call')({ name, input });
        return callables[name].output.parse(data) as CallableOutput<typeof name>;
      });
    },

    getRecord: (collection, id) =>
      runAuthenticatedRequest(async () => {
        const snapshot = await lite.getDoc(lite.doc(firestore, collection, id));
        return snapshot.exists() ? parseRecord(collection, snapshot.data()) : null;
      }),

    queryRecords: (query, page) =>
      runAuthenticatedRequest(async () => {
        const { docs } = await lite.getDocs(
          lite.query(
            lite.collection(firestore, query.collection),
            ...createQueryConstraints(lite, query, page),
          ),
        );
        return docs.map((snapshot) => parseRecord(query.collection, snapshot.data()));
      }),

    setRecord: (collection, record) =>
      runAuthenticatedRequest(() =>
        lite.setDoc(lite.doc(firestore, collection, record.id), record),
      ),

    updateRecord: (collection, id, fields: object) =>
      runAuthenticatedRequest(() => lite.updateDoc(lite.doc(firestore, collection, id), fields)),

    deleteRecord: (collection, id) =>
      runAuthenticatedRequest(() => lite.deleteDoc(lite.doc(firestore, collection, id))),

    watchRecord: (collection, id, onChange, onError) =>
      watchServerState(
        (observer: Observer<realtime.DocumentSnapshot>) =>
          realtime.onSnapshot(
            realtime.doc(realtimeFirestore, collection, id),
            LISTEN_OPTIONS,
            observer,
          ),
        (snapshot) => (snapshot.exists() ? parseRecord(collection, snapshot.data()) : null),
        { next: onChange, error: onError },
      ),

    watchQuery(query, limit, onChange, onError) {
      const firstPage = realtime.query(
        realtime.collection(realtimeFirestore, query.collection),
        ...createQueryConstraints(realtime, query, { limit }),
      );
      return watchServerState(
        (observer: Observer<realtime.QuerySnapshot>) =>
          realtime.onSnapshot(firstPage, LISTEN_OPTIONS, observer),
        ({ docs }) => docs.map((snapshot) => parseRecord(query.collection, snapshot.data())),
        { next: onChange, error: onError },
      );
    },
  };
}
