const { getDefaultConfig } = require('expo/metro-config');

/**
 * Inline requires evaluate each module on first use, which keeps start-up to what Home needs.
 * @param {string} projectDirectory
 */
module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
