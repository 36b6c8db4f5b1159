export { openSettings as openAppSettings } from "expo-linking";
