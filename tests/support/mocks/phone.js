// What every test needs of a phone. A test that drives another device library mocks it itself.
jest.mock("expo-crypto", () => {
  const { createHash, getRandomValues, randomUUID } = require("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "SHA-256" },
    digestStringAsync: async (algorithm, text) =>
      createHash(algorithm.replace("-", "")).update(text).digest("hex"),
    getRandomValues,
    randomUUID,
  };
});
jest.mock("@/lib/device/database-files", () => ({
  ...jest.requireActual("@/lib/device/database-files"),
  listDatabaseFiles: async () =>
    require("../expo-sqlite")
      .databaseFolder()
      .map(({ name, size }) => ({ name, bytes: size })),
}));
jest.mock("@react-native-community/datetimepicker", () => ({ DateTimePickerAndroid: { open: jest.fn() } }));
jest.mock("expo-contacts", () => ({
  Contact: { presentPicker: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const measured = (height) => () => ({ x: 0, y: 0, width: 360, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: measured(740),
    measureFirstChildLayout: measured(740),
    measureItemLayout: measured(70),
  };
});
require("fast-check").configureGlobal({ seed: Number(process.env.SEED ?? 20270106) });
