import { openURL } from "expo-linking";
import { toAsciiDigits } from "@/lib/ledger/digits";

/** The first number in what was typed, as digits alone, so that it cannot carry a dial code such as *#…#. */
export function diallable(phone: string | null): string | undefined {
  return /\+?\d{3,}/.exec(toAsciiDigits(phone ?? "").replace(/[\s().-]/g, ""))?.[0];
}

/** Opens the dialler with the number filled in. The owner places the call. */
export async function dial(number: string): Promise<void> {
  await openURL(`tel:${number}`);
}
