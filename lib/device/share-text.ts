import { Share } from "react-native";

/** Android never says that its sheet was closed unused. */
export type TextDelivery = "offered" | "declined" | "copied";

/** Opens the system's share sheet, where the owner chooses whether and where to send. */
export async function shareText(message: string): Promise<TextDelivery> {
  const { action } = await Share.share({ message });
  return action === Share.dismissedAction ? "declined" : "offered";
}
