const { execFileSync } = require("node:child_process");
const { readFileSync, writeFileSync } = require("node:fs");
const { cssToReactNativeRuntimeOptions } = require("nativewind/dist/metro/common");
const { cssToReactNativeRuntime } = require("react-native-css-interop/dist/css-to-rn");

/** Compiles the stylesheet as Metro does for Android. Without it, NativeWind is inert under Jest. */
module.exports = () => {
  const cli = require.resolve("tailwindcss/lib/cli.js");
  execFileSync(process.execPath, [cli, "-i", "global.css", "-o", "build/android.css"], {
    env: { ...process.env, NATIVEWIND_OS: "android" },
    stdio: "pipe",
  });
  const css = readFileSync("build/android.css");
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  writeFileSync("build/android-styles.json", JSON.stringify(styles));
};
