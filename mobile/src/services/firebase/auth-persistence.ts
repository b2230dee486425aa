import { getReactNativePersistence, type Persistence } from 'firebase/auth';

import type { SecureStore } from '../device';

declare module 'firebase/auth' {
  // The React Native build exports this function, but the default typings omit it.
  export function getReactNativePersistence(storage: SecureStore): Persistence;
}

export function createAuthPersistence(secureStore: SecureStore): Persistence {
  return getReactNativePersistence(secureStore);
}
