const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// The attribute covers the directory's contents and, unlike Caches, does not allow eviction.
const LAUNCH_STATEMENTS = `    do {
      var documentsURL = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentsURL.setResourceValues(resourceValues)
    } catch {
      NSLog("Excluding the document directory from backup failed: %@", error.localizedDescription)
    }`;

/** Excludes the file store's directory from iOS backups. AsyncStorage excludes its own. */
module.exports = function withBackupExclusion(config) {
  return withAppDelegate(config, (delegateConfig) => {
    const { modResults } = delegateConfig;
    modResults.contents = CodeGenerator.mergeContents({
      tag: 'backup-exclusion',
      src: modResults.contents,
      newSrc: LAUNCH_STATEMENTS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return delegateConfig;
  });
};
