// A phone that allows everything, and on which no reminder was tapped.
jest.mock("@/lib/reminders/android-module", () => {
  if (require("react-native").Platform.OS !== "android")
    throw new Error("Cannot find native module 'ReminderAlarms'");
  return {
    androidModule: {
      setTimetable: jest.fn(async () => undefined),
      missingPermissions: jest.fn(async () => []),
      openSettings: jest.fn(async () => undefined),
      takeTappedNote: jest.fn(() => null),
      soundedAt: jest.fn(async () => null),
      hindrances: jest.fn(async () => []),
    },
  };
});

// Our stand-in for iOS's notification centre. It fails where the real one would drop a notification.
jest.mock("expo-notifications", () => {
  const centre = { granted: true, pending: new Map(), showing: [], tapped: null };
  return {
    centre,
    SchedulableTriggerInputTypes: { DATE: "date" },
    getPermissionsAsync: async () => ({ granted: centre.granted }),
    requestPermissionsAsync: jest.fn(async () => ({ status: centre.granted ? "granted" : "denied" })),
    getAllScheduledNotificationsAsync: async () => [...centre.pending.values()],
    cancelScheduledNotificationAsync: async (identifier) => centre.pending.delete(identifier),
    async scheduleNotificationAsync(request) {
      if (centre.pending.set(request.identifier, request).size > 64) throw new Error("More than 64 pending");
    },
    getPresentedNotificationsAsync: async () => centre.showing.map((request) => ({ request })),
    async dismissNotificationAsync(identifier) {
      centre.showing = centre.showing.filter((request) => request.identifier !== identifier);
    },
    setNotificationHandler: jest.fn(),
    getLastNotificationResponse: () => centre.tapped,
    clearLastNotificationResponse: () => (centre.tapped = null),
    addNotificationResponseReceivedListener: () => ({ remove() {} }),
  };
});
