// A phone that allows everything, and on which no reminder was tapped.
jest.mock("@/lib/reminders/android-module", () => ({
  androidModule: {
    setTimetable: jest.fn(async () => undefined),
    missingPermissions: jest.fn(async () => []),
    openSettings: jest.fn(async () => undefined),
    takeTappedNote: jest.fn(() => null),
  },
}));
jest.mock("expo-notifications", () => ({
  requestPermissionsAsync: jest.fn(async () => ({ status: "granted" })),
}));
