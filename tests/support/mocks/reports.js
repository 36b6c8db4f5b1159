// The preview's web view, as a plain view that keeps its props.
jest.mock("react-native-webview", () => ({ WebView: require("react-native").View }));

// Under Jest a font file is only a number. The browser tests embed the real ones.
jest.mock("@/lib/device/font-data", () => ({ fontDataUri: async () => "data:font/ttf;base64," }));

// tests/reports/printer.ts gives these their answers.
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn(() => Promise.reject(new Error("No printer"))) }));
jest.mock("@/lib/device/downloads", () => ({
  downloads:
    require("react-native").Platform.OS === "android"
      ? { hasShareTarget: jest.fn(), canSave: jest.fn(), save: jest.fn() }
      : null,
}));
