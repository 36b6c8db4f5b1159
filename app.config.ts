import type { ExpoConfig } from "expo/config";
import PALETTES from "./constants/palettes.json";

const APP_ID = "app.offlineledger";

/** It lets a reminder through a Focus. Only a paid Apple team can sign it. */
const TIME_SENSITIVE = { "com.apple.developer.usernotifications.time-sensitive": true };

// Two plugins write this one key, and `false` in either would delete it.
const faceIDPermission = "To unlock your ledger.";

const config: ExpoConfig = {
  name: "Offline Ledger",
  slug: "offline-digital-ledger",
  version: "2.0.0",
  icon: "./assets/icon.png",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: APP_ID,
    entitlements: process.env.APPLE_TEAM === "free" ? {} : TIME_SENSITIVE,
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: "./assets/icon-foreground.png", backgroundColor: PALETTES.light.fill },
    // `false` would also stop the move to a new phone. with-phone-transfer keeps everything out of Google's cloud.
    allowBackup: true,
    // DETECT_SCREEN_CAPTURE must stay: expo-screen-capture uses it as it starts, on Android 14 and later.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.READ_MEDIA_IMAGES",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_CONTACTS",
      "com.google.android.c2dm.permission.RECEIVE",
    ],
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  plugins: [
    "./plugins/with-phone-transfer",
    "./plugins/without-push",
    "@react-native-community/datetimepicker",
    "expo-background-task",
    "expo-localization",
    "expo-notifications",
    ["expo-local-authentication", { faceIDPermission }],
    ["expo-secure-store", { faceIDPermission, configureAndroidBackup: false }],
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
