import type { ExpoConfig } from "expo/config";
import PALETTES from "./constants/palettes.json";

const APP_ID = "app.offlineledger";

const config: ExpoConfig = {
  name: "Offline Ledger",
  slug: "offline-digital-ledger",
  version: "1.0.0",
  icon: "./assets/icon.png",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: APP_ID,
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: "./assets/icon-foreground.png", backgroundColor: PALETTES.light.fill },
    // Android's own backup would copy the ledger to Google Drive.
    allowBackup: false,
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_CONTACTS",
    ],
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  plugins: [
    "@react-native-community/datetimepicker",
    "expo-background-task",
    "expo-localization",
    "expo-notifications",
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-contacts", { contactsPermission: "To fill in a customer's or supplier's name and phone." }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 120,
        backgroundColor: PALETTES.light.page,
        dark: { backgroundColor: PALETTES.dark.page },
      },
    ],
    "expo-sqlite",
  ],
  experiments: { reactCompiler: true },
};

export default config;
