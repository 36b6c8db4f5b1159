import type { ReactElement } from "react";
import { SelectorTabs } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";
import { PARTY_TYPES, type PartyType } from "@/lib/ledger/types";

export function SideTabs({
  side,
  onChange,
}: {
  side: PartyType;
  onChange(side: PartyType): void;
}): ReactElement {
  const { t } = useLocale();
  return (
    <SelectorTabs
      label={t("parties.typeLabel")}
      options={PARTY_TYPES.map((value) => ({
        value,
        label: t(`parties.type.${value}`),
        testID: `side-${value}`,
      }))}
      value={side}
      onChange={onChange}
    />
  );
}
