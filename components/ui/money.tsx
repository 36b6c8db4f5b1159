import type { ReactElement } from "react";
import { useLocale } from "@/hooks/useLocale";
import type { Minor } from "@/lib/ledger/types";
import { Text, type TextProps } from "./text";

interface MoneyProps extends Omit<TextProps, "children"> {
  amount: Minor;
  masked?: boolean;
}

export function Money({ amount, masked = false, ...props }: MoneyProps): ReactElement {
  const { money, maskedMoney, t } = useLocale();
  return (
    <Text weight="bold" accessibilityLabel={masked ? t("common.maskedAmount") : undefined} {...props}>
      {masked ? maskedMoney : money(amount)}
    </Text>
  );
}
