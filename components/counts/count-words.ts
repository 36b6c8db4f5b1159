import type { Tone } from "@/components/ui";
import type { Locale } from "@/lib/i18n/locale";
import type { Minor } from "@/lib/ledger/types";

/** "₹50 short", "₹50 over" or "Agrees". */
export function countInWords({ t, money }: Locale, counted: Minor, expected: Minor | null): string {
  if (expected === null) return t("drawer.first");
  if (counted === expected) return t("drawer.agrees");
  return t(counted < expected ? "drawer.short" : "drawer.over", {
    amount: money(Math.abs(counted - expected)),
  });
}

export function countTone(counted: Minor, expected: Minor | null): Tone {
  if (expected === null) return "muted";
  return counted === expected ? "gain" : "warn";
}
