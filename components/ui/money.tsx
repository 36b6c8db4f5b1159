import type { ReactElement } from "react";
import { useLocale } from "@/hooks/shell/useLocale";
import type { Minor } from "@/lib/ledger/types";
import { Text, type TextProps } from "./text";

/** Larger still, a long amount would break across two lines and could be misread. */
export const LARGEST_MONEY_SCALE = 1.5;

interface MoneyProps extends Omit<TextProps, "children"> {
  amount: Minor;
  masked?: boolean;
}

export function Money({ amount, masked = false, ...props }: MoneyProps): ReactElement {
  const { money, maskedMoney, t } = useLocale();
  return (
    <Text
      weight="bold"
      maxFontSizeMultiplier={LARGEST_MONEY_SCALE}
      accessibilityLabel={masked ? t("common.maskedAmount") : undefined}
      {...props}
    >
      {masked ? maskedMoney : money(amount)}
    </Text>
  );
}
