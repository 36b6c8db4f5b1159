import Constants from "expo-constants";
import { Platform } from "react-native";

export const PLATFORM = Platform.OS as "android" | "ios" | "web";

function system(): string[] {
  if (Platform.OS === "web") return [navigator.userAgent];
  if (Platform.OS !== "android") return [`iOS ${Platform.Version}`];
  const { Manufacturer, Model, Release } = Platform.constants;
  return [`${Manufacturer} ${Model}`, `Android ${Release} (API ${Platform.Version})`];
}

/** The app's version and the kind of phone. Nothing here tells one phone, or one owner, from another. */
export function systemFacts(): string[] {
  return [`v${Constants.expoConfig?.version}`, ...system()];
}
