const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");
const { languageFaults } = require("./scripts/language-faults");

const faults = languageFaults();
if (faults.length > 0) throw new Error(`The language files disagree:\n${faults.join("\n")}`);

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("wasm");

// Paper would bundle a second icon font of 1.3 MB; we give it ours instead.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name.endsWith("/MaterialCommunityIcons") ? "@expo/vector-icons/MaterialIcons" : name,
    platform,
  );

// A module runs when it is first used, so start-up pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withNativeWind(config, { input: "./global.css", inlineRem: 16 });
