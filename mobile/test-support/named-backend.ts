import { randomUUID } from 'node:crypto';

import { HOST } from '@deckroam/dev/ports';
import { connectToEmulators, LOCAL_FIREBASE_OPTIONS } from '@deckroam/dev-phone/local-backend';
import { initializeApp, setLogLevel } from 'firebase/app';
import { initializeAuth, inMemoryPersistence } from 'firebase/auth';
import * as realtime from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

import type { Backend } from '@/services/backend';
import { createFirebaseBackend } from '@/services/firebase/backend';

/** Returns the production backend on a named Firebase app, so that many users can sign in at once. */
export function createNamedBackend(basePort: number): Backend {
  // An outage is expected, and the SDKs would log each failed request.
  setLogLevel('silent');
  const app = initializeApp(LOCAL_FIREBASE_OPTIONS, randomUUID());
  const clients = {
    auth: initializeAuth(app, { persistence: inMemoryPersistence }),
    firestore: lite.getFirestore(app),
    realtimeFirestore: realtime.getFirestore(app),
    functions: getFunctions(app),
  };
  connectToEmulators(clients, HOST, basePort);
  return createFirebaseBackend(clients);
}
