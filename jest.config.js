const { readdirSync } = require("node:fs");

const SOURCE = "\\.[jt]sx?$";
const mocks = readdirSync(`${__dirname}/tests/support/mocks`).map(
  (file) => `<rootDir>/tests/support/mocks/${file}`,
);

function project({ watchPlugins: _, ...preset }, testMatch) {
  const [babel, babelOptions] = preset.transform[SOURCE];
  return {
    ...preset,
    roots: ["<rootDir>/tests"],
    testMatch,
    setupFiles: [...preset.setupFiles, ...mocks],
    resolver: "react-native-worklets/jest/resolver",
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      "^@/(.*)$": "<rootDir>/$1",
      "^expo-sqlite$": "<rootDir>/tests/support/expo-sqlite.ts",
    },
    // As on a phone, the code runs through React Compiler.
    transform: {
      ...preset.transform,
      "\\.woff2$": preset.transform[Object.keys(preset.transform).find((assets) => assets.includes("ttf"))],
      [SOURCE]: [babel, { caller: { ...babelOptions.caller, supportsReactCompiler: true } }],
    },
    transformIgnorePatterns: [
      "/node_modules/(?!(react-native|@react-native|expo|@expo|@fontsource|@react-navigation|@shopify|nativewind|standard-navigation))",
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  globalSetup: "<rootDir>/tests/support/compile-styles.js",
  // A test runs as Android, unless its name has ".ios." or ".both.".
  projects: [
    project(require("jest-expo/android/jest-preset"), ["**/*.test.ts?(x)", "!**/*.ios.test.*"]),
    project(require("jest-expo/ios/jest-preset"), ["**/*.{ios,both}.test.ts?(x)"]),
  ],
};
