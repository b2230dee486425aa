// The preview and phone entries import this module, so it cannot import from Node.

/** The `demo-` prefix keeps the Firebase emulators from contacting any real project. */
export const PROJECT_ID = 'demo-deckroam';

/** Every development server listens on this loopback address only. */
export const HOST = '127.0.0.1';

export const DEFAULT_BASE_PORT = 8100;

/** Returns the ports of one development instance. All are below `basePort + 20`. */
export function getPorts(basePort: number) {
  return {
    preview: basePort,
    auth: basePort + 1,
    firestore: basePort + 2,
    functions: basePort + 3,
    media: basePort + 4,
    smtp: basePort + 5,
    inbox: basePort + 6,
    imap: basePort + 12,
    salesforce: basePort + 13,
    // The Firebase CLI's own listeners.
    hub: basePort + 7,
    logging: basePort + 8,
    firestoreWebSocket: basePort + 9,
    eventarc: basePort + 10,
    tasks: basePort + 11,
  };
}

export type Ports = ReturnType<typeof getPorts>;
