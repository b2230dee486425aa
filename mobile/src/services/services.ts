import type { SandboxPolicy } from '@deckroam/player';
import type { ComponentType } from 'react';

import type { Backend } from './backend';
import type { DatePicker } from './date-picker';
import type {
  AppLifecycle,
  Clock,
  Contacts,
  DeviceInfo,
  DeviceLock,
  Display,
  DocumentPicker,
  Haptics,
  IdGenerator,
  KeyValueStore,
  NetworkMonitor,
  ShareSheet,
  UrlOpener,
} from './device';
import type { FileStore } from './file-store';
import type { PdfViewProps } from './pdf-view';
import type { WebViewProps } from './web-view';

/** Everything that the app needs from the device and the backend. An entry point supplies it. */
export interface Services {
  backend: Backend;
  files: FileStore;
  keyValueStore: KeyValueStore;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  deviceInfo: DeviceInfo;
  deviceLock: DeviceLock;
  contacts: Contacts;
  documentPicker: DocumentPicker;
  PdfView: ComponentType<PdfViewProps>;
  WebView: ComponentType<WebViewProps>;
  /** Suits the URLs from which `WebView` loads files. */
  sandboxPolicy: SandboxPolicy;
  DatePicker: DatePicker;
  display: Display;
  haptics: Haptics;
  urlOpener: UrlOpener;
  shareSheet: ShareSheet;
  clock: Clock;
  ids: IdGenerator;
}
