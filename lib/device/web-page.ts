import { openURL } from "expo-linking";

export async function openWebPage(url: string): Promise<void> {
  await openURL(url);
}
