const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

/** The bundler configuration that every entry point shares. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.watchFolders = [path.resolve(__dirname, "..")];
  // Inline requires evaluate a module on first use, so start-up does not pay for screens that are not open.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
