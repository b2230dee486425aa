import { DEFAULT_BASE_PORT, HOST } from '@deckroam/dev/ports';
import { connectToEmulators, LOCAL_FIREBASE_OPTIONS } from '@deckroam/dev-phone/local-backend';
import { deleteApp, initializeApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore';

import { createFirebaseBackend } from '@/services/firebase/backend';
import { createFirebaseClients } from '@/services/firebase/clients';

export const BASE_PORT = Number(process.env.DECKROAM_BASE_PORT ?? DEFAULT_BASE_PORT);

/** Returns the production backend, connected to the emulators. One can be open at a time. */
export function openEmulatorBackend() {
  const app = initializeApp(LOCAL_FIREBASE_OPTIONS);
  // Jest has no XMLHttpRequest, which the React Native build uses for listeners.
  initializeFirestore(app, { useFetchStreams: true });
  const clients = createFirebaseClients(LOCAL_FIREBASE_OPTIONS, inMemoryPersistence);
  connectToEmulators(clients, HOST, BASE_PORT);
  return { backend: createFirebaseBackend(clients), close: () => deleteApp(app) };
}
