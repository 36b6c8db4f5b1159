import type { Minor } from "@/lib/ledger/types";
import { useSettings } from "@/store/settings";
import { useLocale } from "./useLocale";

export interface Masking {
  masked: boolean;
  /** For an amount within a sentence. */
  money(amount: Minor): string;
}

/** What the privacy eye lets be seen. */
export function useMasking(): Masking {
  const { money, maskedMoney } = useLocale();
  const masked = useSettings((settings) => settings.amountsMasked);
  return { masked, money: masked ? () => maskedMoney : money };
}
