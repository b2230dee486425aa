import Constants from 'expo-constants';
import { modelName, osName, osVersion } from 'expo-device';
import { Platform } from 'react-native';

import type { DeviceInfo } from '../device';

// On some Android phones `osName` is a build fingerprint.
const systemName = Platform.OS === 'android' ? 'Android' : osName;

export const nativeDeviceInfo: DeviceInfo = {
  model: modelName ?? '',
  system: [systemName, osVersion].filter(Boolean).join(' '),
  appVersion: Constants.expoConfig?.version ?? '',
};
