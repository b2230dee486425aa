const { withMainActivity } = require('expo/config-plugins');

// A permanent FLAG_SECURE would also blank a mirrored screen. Android 13 has a setting for the
// preview alone; before it, the flag is set only while the activity is paused.
const ACTIVITY_METHODS = `
  override fun onResume() {
    super.onResume()
    if (android.os.Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false)
    else window.clearFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)
  }

  override fun onPause() {
    if (android.os.Build.VERSION.SDK_INT < 33) {
      window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)
    }
    super.onPause()
  }
`;

/** Hides the app in Android's recent apps, whose preview is taken before JavaScript can draw. */
module.exports = function withHiddenRecentsPreview(config) {
  return withMainActivity(config, (activityConfig) => {
    const { modResults } = activityConfig;
    if (!modResults.contents.includes('setRecentsScreenshotEnabled')) {
      modResults.contents = modResults.contents.replace(/}\s*$/, `${ACTIVITY_METHODS}}\n`);
    }
    return activityConfig;
  });
};
