const { getDefaultConfig } = require('expo/metro-config');

/** Evaluates each module at its first use, so that a launch runs only the first screen's code. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
