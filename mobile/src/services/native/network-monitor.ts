import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../device';

export function createNativeNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a third-party URL for reachability, which the app does not use.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) =>
        listener({
          // Null means unknown, and a request is then worth trying.
          isConnected: state.isConnected !== false,
          isMetered:
            state.type === NetInfoStateType.cellular ||
            state.details?.isConnectionExpensive === true,
        }),
      ),
  };
}
