import { Share } from "react-native";

/** Opens the system's share sheet, where the owner chooses whether and where to send. */
export async function shareText(message: string): Promise<"offered" | "copied"> {
  await Share.share({ message });
  return "offered";
}
