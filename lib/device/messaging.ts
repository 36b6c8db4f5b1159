import { Linking, Platform } from "react-native";
import { Refusal } from "@/lib/ledger/refusal";

export type Channel = "whatsapp" | "sms";

/**
 * Android's SMS app decodes a link twice, so that it cuts the text at "&", fails on "%" and drops "+". Others decode it
 * once, so no escape suits all. These twins read the same.
 */
function forSms(text: string): string {
  const onAndroid =
    Platform.OS === "web" ? navigator.userAgent.includes("Android") : Platform.OS === "android";
  return onAndroid ? text.replaceAll("&", "＆").replaceAll("%", "％").replaceAll("+", "＋") : text;
}

/** Opens that number's chat with the text filled in. Neither link reaches a server, as wa.me would. */
export async function openChat(channel: Channel, internationalNumber: string, text: string): Promise<void> {
  const body = encodeURIComponent(channel === "sms" ? forSms(text) : text);
  const link = {
    whatsapp: `whatsapp://send?phone=${internationalNumber.slice(1)}&text=${body}`,
    sms: `sms:${internationalNumber}${Platform.OS === "ios" ? "&" : "?"}body=${body}`,
  };
  await Linking.openURL(link[channel]).catch(() => {
    throw new Refusal(`collect.notOpened.${channel}`);
  });
}
