const { readdirSync } = require("node:fs");
const android = require("jest-expo/android/jest-preset");

const SOURCE = "\\.[jt]sx?$";
const [babel, babelOptions] = android.transform[SOURCE];
const mocks = readdirSync(`${__dirname}/tests/support/mocks`).map(
  (file) => `<rootDir>/tests/support/mocks/${file}`,
);

module.exports = {
  ...android,
  roots: ["<rootDir>/tests"],
  testMatch: ["**/*.test.ts?(x)"],
  testTimeout: 60_000,
  globalSetup: "<rootDir>/tests/support/compile-styles.js",
  setupFiles: [...android.setupFiles, ...mocks],
  resolver: "react-native-worklets/jest/resolver",
  moduleNameMapper: {
    ...android.moduleNameMapper,
    "^@/(.*)$": "<rootDir>/$1",
    "^expo-sqlite$": "<rootDir>/tests/support/expo-sqlite.ts",
  },
  // As on a phone, the code runs through React Compiler.
  transform: {
    ...android.transform,
    [SOURCE]: [babel, { caller: { ...babelOptions.caller, supportsReactCompiler: true } }],
  },
  transformIgnorePatterns: [
    "/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@shopify|nativewind|standard-navigation))",
  ],
};
