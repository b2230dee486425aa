import { createServerContext, type ServerContext } from '@deckroam/functions/server-context';
import { initializeApp } from 'firebase-admin/app';

import { fetchMediaDirectory } from '../media/media-server';
import { HOST, type Ports, PROJECT_ID } from '../ports';
import { createLocalServices } from './local-services';

/** The variables that point the Admin SDK at the emulators and at nothing else. */
export function getEmulatorEnv(ports: Ports) {
  return {
    FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}

/** Returns a context that runs handlers in this process against a running backend. */
export async function connectToBackend(ports: Ports): Promise<ServerContext> {
  Object.assign(process.env, getEmulatorEnv(ports));
  initializeApp({ projectId: PROJECT_ID });
  return createServerContext(createLocalServices(ports, await fetchMediaDirectory(ports.media)));
}
