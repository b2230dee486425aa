import { getPorts, PROJECT_ID } from '@deckroam/dev/ports';
import type { FirebaseOptions } from 'firebase/app';
import { connectAuthEmulator } from 'firebase/auth';
import * as realtime from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { FirebaseClients } from '@/services/firebase/clients';

export const LOCAL_FIREBASE_OPTIONS: FirebaseOptions = {
  projectId: PROJECT_ID,
  apiKey: 'demo-api-key',
};

/** Call in the same tick that creates `clients`, before Auth sends its first request. */
export function connectToEmulators(clients: FirebaseClients, host: string, basePort: number): void {
  const ports = getPorts(basePort);
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  lite.connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  realtime.connectFirestoreEmulator(clients.realtimeFirestore, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);
}
