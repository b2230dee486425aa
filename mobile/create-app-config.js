const { privacyManifest } = require('./privacy-manifest');

const APPLICATION_ID = 'com.deckroam.app';
const FACE_ID_PERMISSION = 'Deckroam uses Face ID to unlock your presentations.';
const CONTACTS_PERMISSION =
  'Deckroam reads only the contact that you choose, to fill in the client’s name, company and email.';

/**
 * @param {string} appDirectory The path of this directory, relative to the Expo project's root.
 * @returns {import('expo/config').ExpoConfig}
 */
function createAppConfig(appDirectory) {
  const assetDirectory = `${appDirectory}/assets`;
  return {
    name: 'Deckroam',
    slug: 'deckroam',
    scheme: 'deckroam',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    // The display adapter locks phones to portrait outside Present mode.
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      privacyManifests: privacyManifest,
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: {
        backgroundColor: '#4350B8',
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        // White on transparent, so it is also the monochrome mask.
        monochromeImage: `${assetDirectory}/adaptive-icon.png`,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.WRITE_CONTACTS',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.WAKE_LOCK',
      ],
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-build-properties',
        {
          // An app built with the iOS 27 SDK stops at launch without the scene lifecycle.
          ios: { enableSceneSupport: true },
          // react-native-pdf's PDFium and React Native each ship this library, and an APK holds one.
          android: { packagingOptions: { pickFirst: ['**/libc++_shared.so'] } },
        },
      ],
      ['expo-contacts', { contactsPermission: CONTACTS_PERMISSION }],
      ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION }],
      // Its backup rules also cover device-to-device transfer, which allowBackup does not.
      ['expo-secure-store', { faceIDPermission: FACE_ID_PERMISSION }],
      ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 96,
          backgroundColor: '#FFFFFF',
          dark: { backgroundColor: '#0A0A0C' },
        },
      ],
      [`${appDirectory}/plugins/with-async-storage-size`, { sizeMegabytes: 100 }],
      `${appDirectory}/plugins/with-backup-exclusion`,
      `${appDirectory}/plugins/with-hidden-recents-preview`,
    ],
    experiments: { reactCompiler: true },
  };
}

module.exports = { createAppConfig };
