const { getDefaultConfig } = require('expo/metro-config');

/** The bundler settings that the shipped app and the dev entry share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Inline requires run a module on first use, so start-up pays only for the first screen.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
