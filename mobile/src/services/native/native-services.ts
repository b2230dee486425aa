import { FILE_POLICY } from '@deckroam/player';
import type { FirebaseOptions } from 'firebase/app';

import { createAuthPersistence } from '../firebase/auth-persistence';
import { createFirebaseBackend } from '../firebase/backend';
import { createFirebaseClients, type FirebaseClients } from '../firebase/clients';
import type { Services } from '../services';
import { nativeAppLifecycle } from './app-lifecycle';
import { systemClock } from './clock';
import { nativeContacts } from './contacts';
import { NativeDatePicker } from './date-picker';
import { nativeDeviceInfo } from './device-info';
import { nativeDeviceLock } from './device-lock';
import { maintainOrientationLock, nativeDisplay } from './display';
import { nativeDocumentPicker } from './document-picker';
import { nativeFileStore } from './file-store';
import { nativeHaptics } from './haptics';
import { nativeIdGenerator } from './id-generator';
import { nativeKeyValueStore } from './key-value-store';
import { createNativeNetworkMonitor } from './network-monitor';
import { NativePdfView } from './pdf-view';
import { nativeSecureStore } from './secure-store';
import { nativeShareSheet } from './share-sheet';
import { nativeUrlOpener } from './url-opener';
import { NativeWebView } from './web-view';

export function createNativeFirebaseClients(options: FirebaseOptions): FirebaseClients {
  return createFirebaseClients(options, createAuthPersistence(nativeSecureStore));
}

/** Call once, at start-up. Also sets the screen orientation. */
export function createNativeServices(firebaseClients: FirebaseClients): Services {
  maintainOrientationLock();
  return {
    backend: createFirebaseBackend(firebaseClients),
    files: nativeFileStore,
    keyValueStore: nativeKeyValueStore,
    network: createNativeNetworkMonitor(),
    lifecycle: nativeAppLifecycle,
    deviceInfo: nativeDeviceInfo,
    deviceLock: nativeDeviceLock,
    contacts: nativeContacts,
    documentPicker: nativeDocumentPicker,
    PdfView: NativePdfView,
    WebView: NativeWebView,
    sandboxPolicy: FILE_POLICY,
    DatePicker: NativeDatePicker,
    display: nativeDisplay,
    haptics: nativeHaptics,
    urlOpener: nativeUrlOpener,
    shareSheet: nativeShareSheet,
    clock: systemClock,
    ids: nativeIdGenerator,
  };
}
