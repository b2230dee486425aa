import { connectToEmulators, LOCAL_FIREBASE_OPTIONS } from '@deckroam/dev-phone/local-backend';
import { browserLocalPersistence } from 'firebase/auth';

import { createFirebaseBackend } from '@/services/firebase/backend';
import { createFirebaseClients } from '@/services/firebase/clients';
import { nativeAppLifecycle } from '@/services/native/app-lifecycle';
import { systemClock } from '@/services/native/clock';
import { nativeIdGenerator } from '@/services/native/id-generator';
import type { Services } from '@/services/services';

import { previewContacts } from './stand-ins/contacts';
import { PreviewDatePicker } from './stand-ins/date-picker';
import { previewDeviceLock } from './stand-ins/device-lock';
import { previewDocumentPicker } from './stand-ins/document-picker';
import { loadPreviewFileStore } from './stand-ins/file-store';
import { previewKeyValueStore } from './stand-ins/key-value-store';
import { enforceAirplaneMode, previewNetworkMonitor } from './stand-ins/network';
import { PreviewPdfView } from './stand-ins/pdf-view';
import { previewShareSheet } from './stand-ins/share-sheet';
import { previewUrlOpener } from './stand-ins/url-opener';
import { PREVIEW_POLICY, PreviewWebView } from './stand-ins/web-view';

/** Uses the phone's adapter wherever its library works in a browser, and a stand-in elsewhere. */
export async function loadPreviewServices(): Promise<Services> {
  const firebaseClients = createFirebaseClients(LOCAL_FIREBASE_OPTIONS, browserLocalPersistence);
  connectToEmulators(firebaseClients, location.hostname, Number(location.port));
  enforceAirplaneMode(firebaseClients.realtimeFirestore);

  return {
    backend: createFirebaseBackend(firebaseClients),
    files: await loadPreviewFileStore(),
    keyValueStore: previewKeyValueStore,
    network: previewNetworkMonitor,
    lifecycle: nativeAppLifecycle,
    deviceInfo: { model: 'Browser preview', system: 'Web', appVersion: 'development' },
    deviceLock: previewDeviceLock,
    contacts: previewContacts,
    documentPicker: previewDocumentPicker,
    DatePicker: PreviewDatePicker,
    PdfView: PreviewPdfView,
    WebView: PreviewWebView,
    sandboxPolicy: PREVIEW_POLICY,
    // A desktop browser has no orientation lock, navigation bar or vibrator.
    display: {
      setAppearance(appearance) {
        document.documentElement.style.colorScheme = appearance === 'system' ? '' : appearance;
      },
      enterPresentMode: () => Promise.resolve(),
      exitPresentMode: () => Promise.resolve(),
    },
    haptics: { play: () => undefined },
    urlOpener: previewUrlOpener,
    shareSheet: previewShareSheet,
    clock: systemClock,
    ids: nativeIdGenerator,
  };
}
