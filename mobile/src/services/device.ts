import type { ByteRange } from './file-store';

/** Small values. A write is atomic, and durable once it resolves. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Returns the entries whose key starts with `prefix`. */
  listEntries(prefix: string): Promise<[key: string, value: string][]>;
}

/** Encrypted storage for tokens. Accepts any key, and values of any length. */
export type SecureStore = Pick<KeyValueStore, 'getItem' | 'setItem' | 'removeItem'>;

export interface NetworkState {
  /** The device has a link. It does not prove that the backend is reachable. */
  isConnected: boolean;
  /** Mobile data, or another link that the system marks as expensive. */
  isMetered: boolean;
}

export interface NetworkMonitor {
  /** Reports the current state soon after subscribing, and each change. Returns unsubscribe. */
  subscribe(listener: (state: NetworkState) => void): () => void;
}

export interface AppLifecycle {
  /** Reports each move between the foreground and the background. Returns unsubscribe. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
  /** Like `subscribe`, but the app is also inactive in iOS's app switcher and under its prompts. */
  subscribeToActivity(listener: (isActive: boolean) => void): () => void;
}

export interface DeviceLock {
  /** False when the device has neither biometrics nor a passcode. */
  isEnrolled(): Promise<boolean>;
  /** Asks for biometrics, with the passcode as fallback. False when cancelled or refused. */
  authenticate(): Promise<boolean>;
}

export interface PickedFile {
  uri: string;
  name: string;
  sizeBytes: number;
}

export interface DocumentPicker {
  /** Resolves to an empty list when the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
  /** Holds no more than `range` in memory. Returns fewer bytes at the end of the file. */
  readRange(file: PickedFile, range: ByteRange): Promise<Uint8Array>;
  /** Deletes the picker's temporary copy. Succeeds when it has been imported or deleted. */
  discardFile(file: PickedFile): Promise<void>;
}

/** An absent detail is the empty string. */
export interface PhoneContact {
  id: string;
  name: string;
  company: string;
  email: string;
}

export interface Contacts {
  /** Resolves to null when the user cancels. Rejects with `contacts-denied` without permission. */
  pickContact(): Promise<PhoneContact | null>;
  /** Opens the system screen on which the permission is granted. */
  openSettings(): Promise<void>;
}

export type Appearance = 'system' | 'light' | 'dark';

export interface Display {
  /** Applies to what the system draws for the app: bars, keyboards, pickers and sheets. */
  setAppearance(appearance: Appearance): void;
  /** Keeps the screen awake, allows every orientation and hides the system navigation bar. */
  enterPresentMode(): Promise<void>;
  exitPresentMode(): Promise<void>;
}

export interface UrlOpener {
  /** Hands `url` to the browser, or to the app that handles its scheme. */
  openUrl(url: string): Promise<void>;
}

export interface ShareSheet {
  /** Resolves when the sheet closes. On Android, the receiving app can read the file later. */
  shareCsvFile(file: { uri: string; name: string }): Promise<void>;
}

export interface Haptics {
  play(feedback: 'selection' | 'success' | 'error'): void;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. The user can change it. */
  getTime(): number;
  /** Milliseconds since an arbitrary origin. Never decreases while the process runs. */
  getMonotonicTime(): number;
}

export interface IdGenerator {
  /** Returns a random UUID. */
  createId(): string;
}

/** Describes the phone without identifying it. An unknown value is the empty string. */
export interface DeviceInfo {
  model: string;
  /** The operating system's name and version. */
  system: string;
  appVersion: string;
}
