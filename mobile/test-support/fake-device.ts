import { randomUUID } from 'node:crypto';

import { AppError } from '@deckroam/domain';
import { FILE_POLICY } from '@deckroam/player';
import { createStore } from 'zustand/vanilla';

import type { TokenClaims } from '@/services/backend';
import type { DatePickerProps } from '@/services/date-picker';
import type { Appearance, NetworkState, PhoneContact, PickedFile } from '@/services/device';
import type { Services } from '@/services/services';

import { createFakeBackend } from './fake-backend';
import { FakePdfView } from './fake-pdf-view';
import type { FakeServer } from './fake-server';
import { FakeWebView } from './fake-web-view';
import { FaultInjector } from './fault-injector';
import { createMemoryFileStore } from './memory-file-store';
import { createMemoryKeyValueStore } from './memory-key-value-store';

/** Returns `service` with methods that, after `signal` aborts, have no effect and never settle. */
function bindToProcess<Service extends object>(service: Service, signal: AbortSignal): Service {
  const unsettledPromise = new Promise(() => {});
  const methods = Object.entries(service).map(([name, method]) => [
    name,
    (...parameters: unknown[]) => {
      if (signal.aborted) return name.startsWith('watch') ? () => {} : unsettledPromise;
      const result = method(...parameters);
      if (!(result instanceof Promise)) return result;
      return result.finally(() => signal.aborted && unsettledPromise);
    },
  ]);
  return Object.fromEntries(methods);
}

/** A phone. Its fields outlive a process, so a second `startProcess` simulates a restart. */
export class FakeDevice {
  readonly faults = new FaultInjector();
  readonly keyValueEntries = new Map<string, string>();
  readonly files = new Map<string, Buffer>();
  readonly network = createStore<NetworkState>(() => ({ isConnected: true, isMetered: false }));
  readonly lifecycle = createStore(() => ({ isForeground: true }));
  /** False under a system prompt and in the app switcher, as well as in the background. */
  readonly activity = createStore(() => ({ isActive: true }));
  readonly playedHaptics: string[] = [];
  readonly openedUrls: string[] = [];
  readonly sharedFiles: { name: string; text: string }[] = [];
  /** The open Firestore listeners, each with the path prefix that it watches. */
  readonly listeners = new Map<() => void, string>();
  /** The stored sign-in token. */
  claims: TokenClaims | null = null;
  /** A larger file cannot be written. Writing does not change the value. */
  freeBytes = 2 ** 34;
  /** Added to the wall clock, as when the user changes it. */
  clockOffsetMs = 0;
  isLockEnrolled = true;
  isUnlockAccepted = true;
  unlockPromptCount = 0;
  isInPresentMode = false;
  appearance: Appearance = 'system';
  /** What the contact picker returns. `denied` refuses the permission. */
  pickedContact: PhoneContact | 'denied' | null = null;
  /** The props of the date picker that rendered last. A test chooses a date with `onChange`. */
  datePickerProps: DatePickerProps | null = null;
  private pickedFiles: PickedFile[] = [];
  private processController = new AbortController();

  constructor(readonly server: FakeServer) {}

  setConnected(isConnected: boolean): void {
    this.network.setState({ isConnected });
  }

  setMetered(isMetered: boolean): void {
    this.network.setState({ isMetered });
  }

  setForeground(isForeground: boolean): void {
    this.lifecycle.setState({ isForeground });
    this.activity.setState({ isActive: isForeground });
  }

  countListeners(collection: string): number {
    return [...this.listeners.values()].filter((path) => path.startsWith(`${collection}/`)).length;
  }

  assertConnected(): void {
    if (!this.network.getState().isConnected) {
      throw new AppError('unavailable', 'isConnected is false');
    }
  }

  /** Creates a temporary file, which the document picker returns the next time that it opens. */
  addPickedFile(name: string, sizeBytes: number): PickedFile {
    const file = { uri: `file:///cache/${randomUUID()}`, name, sizeBytes };
    this.files.set(file.uri, Buffer.alloc(sizeBytes, name));
    this.pickedFiles.push(file);
    return file;
  }

  /** Cuts the running process off from storage and the network, with no chance to save. */
  killProcess(): void {
    this.processController.abort();
  }

  /** Kills the running process, and returns the services of a new one. */
  startProcess(): Services {
    this.killProcess();
    this.processController = new AbortController();
    const { signal } = this.processController;
    return {
      backend: bindToProcess(createFakeBackend(this), signal),
      files: bindToProcess(createMemoryFileStore(this), signal),
      keyValueStore: bindToProcess(
        createMemoryKeyValueStore(this.keyValueEntries, this.faults),
        signal,
      ),
      network: {
        subscribe: (listener) => {
          void Promise.resolve().then(() => listener(this.network.getState()));
          return this.network.subscribe((state) => listener(state));
        },
      },
      lifecycle: {
        subscribe: (listener) =>
          this.lifecycle.subscribe(({ isForeground }) => listener(isForeground)),
        subscribeToActivity: (listener) =>
          this.activity.subscribe(({ isActive }) => listener(isActive)),
      },
      deviceInfo: { model: 'Test Phone', system: 'Test OS 1', appVersion: '1.0.0' },
      deviceLock: {
        isEnrolled: async () => this.isLockEnrolled,
        authenticate: async () => {
          this.unlockPromptCount += 1;
          return this.isUnlockAccepted;
        },
      },
      contacts: {
        pickContact: async () => {
          if (this.pickedContact !== 'denied') return this.pickedContact;
          throw new AppError('contacts-denied', 'pickedContact is denied');
        },
        openSettings: async () => {},
      },
      documentPicker: {
        pickFiles: async () => this.pickedFiles.splice(0),
        readRange: async ({ uri }, { offset, sizeBytes }) =>
          this.files.get(uri)?.subarray(offset, offset + sizeBytes) ?? new Uint8Array(),
        discardFile: async ({ uri }) => void this.files.delete(uri),
      },
      PdfView: FakePdfView,
      WebView: FakeWebView,
      sandboxPolicy: FILE_POLICY,
      DatePicker: (props) => {
        this.datePickerProps = props;
        return null;
      },
      display: {
        setAppearance: (appearance) => void (this.appearance = appearance),
        enterPresentMode: async () => void (this.isInPresentMode = true),
        exitPresentMode: async () => void (this.isInPresentMode = false),
      },
      haptics: { play: (feedback) => void this.playedHaptics.push(feedback) },
      urlOpener: { openUrl: async (url) => void this.openedUrls.push(url) },
      shareSheet: {
        shareCsvFile: async ({ uri, name }) => {
          const [, bytes] = [...this.files].find(([path]) => uri.endsWith(path)) ?? [];
          if (!bytes) throw new Error(`no file exists at ${uri}`);
          this.sharedFiles.push({ name, text: bytes.toString() });
        },
      },
      clock: {
        getTime: () => Date.now() + this.clockOffsetMs,
        getMonotonicTime: () => performance.now(),
      },
      ids: { createId: randomUUID },
    };
  }
}
