import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Appearance, Dimensions, Platform } from 'react-native';

import type { Display } from '../device';

const KEEP_AWAKE_TAG = 'present-mode';
const TABLET_MINIMUM_WIDTH = 600;

/** Outside Present mode a phone stays in portrait, and a tablet rotates freely. */
export function applyDefaultOrientation(): Promise<void> {
  const { width, height } = Dimensions.get('screen');
  const isTablet = Math.min(width, height) >= TABLET_MINIMUM_WIDTH;
  return lockAsync(isTablet ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP);
}

function allowRotation(): Promise<void> {
  // On Android, ALL rotates even with auto-rotate off. An iPhone with a notch rejects ALL.
  return lockAsync(Platform.OS === 'android' ? OrientationLock.ALL : OrientationLock.DEFAULT);
}

function setNavigationBarHidden(isHidden: boolean): void {
  if (Platform.OS === 'android') NavigationBar.setHidden(isHidden);
}

export const nativeDisplay: Display = {
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),

  async enterPresentMode() {
    setNavigationBarHidden(true);
    await Promise.all([activateKeepAwakeAsync(KEEP_AWAKE_TAG), allowRotation()]);
  },

  async exitPresentMode() {
    setNavigationBarHidden(false);
    await Promise.all([deactivateKeepAwake(KEEP_AWAKE_TAG), applyDefaultOrientation()]);
  },
};
