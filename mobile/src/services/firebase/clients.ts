import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import * as realtime from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseClients {
  auth: Auth;
  /** Reads and writes. The Lite SDK has no cache, write queue or reconnection backoff. */
  firestore: lite.Firestore;
  /** Listeners only. It shares no references or queries with `firestore`. */
  realtimeFirestore: realtime.Firestore;
  functions: Functions;
}

/** Returns at once. Auth loads the stored user in the background. */
export function createFirebaseClients(
  options: FirebaseOptions,
  persistence: Persistence,
): FirebaseClients {
  // At the default level, the Lite SDK writes the body of each failed request to the device log.
  lite.setLogLevel('error');
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: lite.getFirestore(app),
    realtimeFirestore: realtime.getFirestore(app),
    functions: getFunctions(app),
  };
}
