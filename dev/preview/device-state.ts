import { create } from 'zustand';
import { persist } from 'zustand/middleware';

export interface DeviceState {
  isAirplaneMode: boolean;
  isMetered: boolean;
  isStorageFull: boolean;
  hasPasscode: boolean;
}

declare global {
  interface Window {
    deckroamPreview: { setDeviceState(state: Partial<DeviceState>): void };
  }
}

const STORAGE_KEY = 'deckroam-preview-device';

/** The simulated device's switches. They persist across reloads. */
export const useDeviceState = create<DeviceState>()(
  persist(
    (): DeviceState => ({
      isAirplaneMode: false,
      isMetered: false,
      isStorageFull: false,
      hasPasscode: true,
    }),
    { name: STORAGE_KEY },
  ),
);

/** Exposes the switches to browser tests, and shares them between the panel and the app's frame. */
export function shareDeviceState(): void {
  window.deckroamPreview = { setDeviceState: (state) => void useDeviceState.setState(state) };
  window.addEventListener('storage', (event) => {
    if (event.key === STORAGE_KEY) void useDeviceState.persist.rehydrate();
  });
}

/** Reports the state now and after each change. Returns unsubscribe. */
export function watchDeviceState(listener: (state: DeviceState) => void): () => void {
  listener(useDeviceState.getState());
  return useDeviceState.subscribe(listener);
}
