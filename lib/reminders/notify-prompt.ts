import { requestPermissionsAsync } from "expo-notifications";

export async function promptToNotify(): Promise<boolean> {
  return (await requestPermissionsAsync()).status === "granted";
}
