const { execFile } = require("node:child_process");
const { readFileSync, writeFileSync } = require("node:fs");
const { promisify } = require("node:util");
const { cssToReactNativeRuntimeOptions } = require("nativewind/dist/metro/common");
const { cssToReactNativeRuntime } = require("react-native-css-interop/dist/css-to-rn");

async function compile(platform) {
  const cli = require.resolve("tailwindcss/lib/cli.js");
  await promisify(execFile)(process.execPath, [cli, "-i", "global.css", "-o", `build/${platform}.css`], {
    env: { ...process.env, NATIVEWIND_OS: platform },
  });
  const css = readFileSync(`build/${platform}.css`);
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  writeFileSync(`build/${platform}-styles.json`, JSON.stringify(styles));
}

/** Compiles the stylesheet as Metro does for each phone. Without it, NativeWind is inert under Jest. */
module.exports = () => Promise.all(["android", "ios"].map(compile));
