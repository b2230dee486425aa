import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { DeviceLock } from '../device';

export const nativeDeviceLock: DeviceLock = {
  // The library's `isEnrolledAsync` ignores a passcode.
  isEnrolled: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  async authenticate() {
    const result = await authenticateAsync({ promptMessage: 'Unlock Deckroam' });
    return result.success;
  },
};
