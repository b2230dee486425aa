import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Appearance, AppState, Dimensions, Platform } from 'react-native';

import type { Display } from '../device';

const KEEP_AWAKE_TAG = 'present-mode';
const TABLET_MINIMUM_WIDTH = 600;

let isPresenting = false;

/** Outside Present mode a phone stays in portrait, and a tablet rotates freely. */
function getOrientationLock(): OrientationLock {
  if (isPresenting) {
    // On Android, ALL rotates even with auto-rotate off. An iPhone with a notch rejects ALL.
    return Platform.OS === 'android' ? OrientationLock.ALL : OrientationLock.DEFAULT;
  }
  const { width, height } = Dimensions.get('screen');
  const isTablet = Math.min(width, height) >= TABLET_MINIMUM_WIDTH;
  return isTablet ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP;
}

function applyOrientationLock(): Promise<void> {
  return lockAsync(getOrientationLock());
}

/** Android keeps the lock on the activity, which it can replace while JavaScript keeps running. */
export function maintainOrientationLock(): void {
  applyOrientationLock().catch(console.warn);
  AppState.addEventListener('change', (state) => {
    if (state === 'active') applyOrientationLock().catch(console.warn);
  });
}

function setNavigationBarHidden(isHidden: boolean): void {
  if (Platform.OS === 'android') NavigationBar.setHidden(isHidden);
}

export const nativeDisplay: Display = {
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),

  async enterPresentMode() {
    isPresenting = true;
    setNavigationBarHidden(true);
    await Promise.all([activateKeepAwakeAsync(KEEP_AWAKE_TAG), applyOrientationLock()]);
  },

  async exitPresentMode() {
    isPresenting = false;
    setNavigationBarHidden(false);
    await Promise.all([deactivateKeepAwake(KEEP_AWAKE_TAG), applyOrientationLock()]);
  },
};
