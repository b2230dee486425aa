import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

const skipSubscription = () => () => {};

/** Like `useStore`, but a change does not re-render a screen that is behind another. */
export function useStoreWhileFocused<State>(store: StoreApi<State>): State {
  return useSyncExternalStore(useIsFocused() ? store.subscribe : skipSubscription, store.getState);
}
