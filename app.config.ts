import type { ExpoConfig } from "expo/config";

const APP_ID = "app.offlineledger";

const config: ExpoConfig = {
  name: "Offline Ledger",
  slug: "offline-digital-ledger",
  version: "1.0.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: APP_ID,
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
  },
  android: {
    package: APP_ID,
    // Android's own backup would copy the ledger to Google Drive.
    allowBackup: false,
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_CONTACTS",
    ],
  },
  web: { output: "single" },
  plugins: [
    "@react-native-community/datetimepicker",
    "expo-background-task",
    "expo-localization",
    "expo-notifications",
    ["expo-secure-store", { faceIDPermission: false }],
    "expo-sqlite",
  ],
  experiments: { reactCompiler: true },
};

export default config;
