import { getRandomValues } from "expo-crypto";
import { toAsciiDigits } from "@/lib/ledger/digits";

/** "0417 9926 3058". Digits can be typed in every language, and twelve are too many to guess. */
export function newRecoveryCode(): string {
  return Array.from(getRandomValues(new Uint32Array(3)), (group) =>
    String(group % 10_000).padStart(4, "0"),
  ).join(" ");
}

export function digitsOfCode(typed: string): string {
  return toAsciiDigits(typed).replace(/\D/g, "");
}
