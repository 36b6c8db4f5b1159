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
// A phone that the ledger was not moved to. tests/phone/device-id.test.ts has the real one.
jest.mock("@/lib/device/installation", () => ({ installationId: async () => null }));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: require("react-native").View,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("expo-contacts/legacy", () => ({ presentContactPickerAsync: jest.fn() }));
jest.mock("expo-contacts", () => ({
  Contact: { presentPicker: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
// A keyboard that tests/support/app.tsx raises, and the app may dismiss.
jest.mock("react-native-keyboard-controller", () => {
  const useKeyboardState = require("zustand").create(() => ({ isVisible: false }));
  require("react-native").Keyboard.dismiss = () => useKeyboardState.setState({ isVisible: false });
  return {
    ...require("react-native-keyboard-controller/jest"),
    KeyboardAvoidingView: "KeyboardAvoidingView",
    useKeyboardState,
  };
});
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
