const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** react-native-pdf's PDFium and React Native each ship this library, and an APK holds one. */
module.exports = function withPdfPackaging(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'android.packagingOptions.pickFirsts',
      '**/libc++_shared.so',
    );
    return gradleConfig;
  });
};
