import { Linking, Platform } from "react-native";
import { Refusal } from "@/lib/ledger/refusal";

export type Channel = "whatsapp" | "sms";

/** Opens that number's chat with the text filled in. Neither link reaches a server, as wa.me would. */
export async function openChat(channel: Channel, internationalNumber: string, text: string): Promise<void> {
  const body = encodeURIComponent(text);
  const link = {
    whatsapp: `whatsapp://send?phone=${internationalNumber.slice(1)}&text=${body}`,
    sms: `sms:${internationalNumber}${Platform.OS === "ios" ? "&" : "?"}body=${body}`,
  };
  await Linking.openURL(link[channel]).catch(() => {
    throw new Refusal(`collect.notOpened.${channel}`);
  });
}
