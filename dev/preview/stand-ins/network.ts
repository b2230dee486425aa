import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';

import type { NetworkMonitor } from '@/services/device';

import { watchDeviceState } from '../device-state';

export const previewNetworkMonitor: NetworkMonitor = {
  subscribe: (listener) =>
    watchDeviceState(({ isAirplaneMode, isMetered }) =>
      listener({ isConnected: !isAirplaneMode, isMetered }),
    ),
};

/** The page's own origin stands for the app's bundle, which a phone has offline. */
function isRemote(request: Request): boolean {
  const url = new URL(request.url);
  return url.protocol.startsWith('http') && url.origin !== location.origin;
}

/** In airplane mode, fails every remote request, running ones included, and stops listeners. */
export function enforceAirplaneMode(realtimeFirestore: Firestore): void {
  let connection = new AbortController();

  const browserFetch = window.fetch.bind(window);
  window.fetch = (input, init) => {
    const request = new Request(input, init);
    if (!isRemote(request)) return browserFetch(request);
    return browserFetch(request, { signal: AbortSignal.any([request.signal, connection.signal]) });
  };

  // Firestore's listeners also use XMLHttpRequest, so they need the SDK's own switch.
  watchDeviceState(({ isAirplaneMode }) => {
    if (isAirplaneMode === connection.signal.aborted) return;
    if (isAirplaneMode) {
      connection.abort(new TypeError('Failed to fetch: airplane mode is on'));
      void disableNetwork(realtimeFirestore);
    } else {
      connection = new AbortController();
      void enableNetwork(realtimeFirestore);
    }
  });
}
