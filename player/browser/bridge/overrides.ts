/** WebRTC sends UDP whatever the CSP. The others store data that outlasts a meeting. */
const REMOVED_GLOBALS = [
  'RTCPeerConnection',
  'webkitRTCPeerConnection',
  'indexedDB',
  'caches',
  'cookieStore',
  'openDatabase',
  'webkitRequestFileSystem',
];

const REMOVED_NAVIGATOR_PROPERTIES = ['storage', 'storageBuckets', 'serviceWorker'];

/** Replaces a built-in accessor, which an assignment cannot do. */
export function overrideProperty(target: object, name: string, value: unknown): void {
  Object.defineProperty(target, name, { value, configurable: true, writable: true });
}

export function removeUnsafeApis(): void {
  for (const name of REMOVED_GLOBALS) Reflect.deleteProperty(window, name);
  for (const name of REMOVED_NAVIGATOR_PROPERTIES) {
    Reflect.deleteProperty(Navigator.prototype, name);
  }
}
