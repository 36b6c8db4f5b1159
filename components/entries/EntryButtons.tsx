import type { ReactElement } from "react";
import { Button, DIRECTION_LOOKS } from "@/components/ui";
import { prefetchEntryContext } from "@/hooks/entries/entry-context";
import { useStack } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import type { PartyAccount } from "@/lib/db/parties";

const TEST_IDS = { party: { out: "gave", in: "got" }, cash: { out: "cash-out", in: "cash-in" } };

/** Gave and Got for a party, or Cash Out and Cash In without one; for a page's footer. */
export function EntryButtons({
  partyId = null,
  party,
}: {
  partyId?: string | null;
  party?: PartyAccount;
}): ReactElement[] {
  const { t } = useLocale();
  const navigation = useStack();
  const book = partyId === null ? "cash" : "party";
  return (["out", "in"] as const).map((direction) => (
    <Button
      key={direction}
      variant={DIRECTION_LOOKS[direction].tone}
      icon={DIRECTION_LOOKS[direction].icon}
      label={t(`entries.${book}.${direction}`)}
      className="flex-1 px-2"
      onAim={() => prefetchEntryContext(party, direction)}
      onPress={() => navigation.navigate("EntryForm", { preset: { partyId, direction } })}
      testID={TEST_IDS[book][direction]}
    />
  ));
}
