const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** Builds the Metro configuration for the entry point in `projectRoot`. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.assetExts.push("wasm");
  // Inline requires evaluate a module at first use instead of at launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withNativeWind(config, {
    input: path.join(__dirname, "global.css"),
    configPath: path.join(__dirname, "tailwind.config.ts"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
