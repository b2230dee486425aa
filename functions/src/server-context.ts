import { type Auth, getAuth } from 'firebase-admin/auth';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';

import type { convertDocument } from './conversion/converter/convert-document';
import { createManifestCache, type ManifestCache } from './media/manifests';
import type { ServerServices } from './server-services';

/** The first parameter of every handler. */
export interface ServerContext extends ServerServices {
  firestore: Firestore;
  auth: Auth;
  /** Returns milliseconds since the Unix epoch. */
  getTime(): number;
  manifestCache: ManifestCache;
  convertDocument: typeof convertDocument;
}

/** Uses the default Firebase app, which the caller initialises first. */
export function createServerContext(services: ServerServices): ServerContext {
  return {
    ...services,
    firestore: getFirestore(),
    auth: getAuth(),
    getTime: () => Date.now(),
    manifestCache: createManifestCache(),
    // Imported on first use, so that the other functions start without PDFium and sharp.
    convertDocument: async (options) =>
      (await import('./conversion/converter/convert-document')).convertDocument(options),
  };
}
