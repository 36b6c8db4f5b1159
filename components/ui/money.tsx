import type { ReactElement } from "react";
import { useLocale } from "@/hooks/shell/useLocale";
import type { Minor } from "@/lib/ledger/types";
import { Text, type TextProps } from "./text";

/** Larger still, a long amount would break across two lines and could be misread. */
export const LARGEST_MONEY_SCALE = 1.5;

interface MoneyProps extends Omit<TextProps, "children"> {
  amount: Minor;
}

export function Money({ amount, ...props }: MoneyProps): ReactElement {
  const { money, masked, t } = useLocale();
  return (
    <Text
      weight="bold"
      maxFontSizeMultiplier={LARGEST_MONEY_SCALE}
      accessibilityLabel={masked ? t("common.maskedAmount") : undefined}
      {...props}
    >
      {money(amount)}
    </Text>
  );
}
