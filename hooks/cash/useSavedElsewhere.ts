import { useNavigation } from "@react-navigation/native";
import { useReturnFromSave } from "@/hooks/entries/useReturnFromSave";
import { useLocale } from "@/hooks/shell/useLocale";
import { read } from "@/lib/db/core";
import { isMatch, type EntryFilter } from "@/lib/db/entries";
import { holds, type Span } from "@/lib/ledger/periods";
import type { Instant } from "@/lib/ledger/types";
import { announce, announceFailure } from "@/store/feedback";
import type { SavedEntry } from "@/store/saved-entry";

/** When the Entry Form closes on an entry that this tab's list leaves out, says where it went. */
export function useSavedElsewhere(span: Span, filter: EntryFilter, showDay: (at: Instant) => void): void {
  const { t, money, day } = useLocale();
  const navigation = useNavigation();

  async function tell(entry: SavedEntry): Promise<void> {
    const inRange = holds(span, entry.occurredAt);
    if (inRange && (await read((sql) => isMatch(sql, entry.id, filter)))) return;
    announce({
      message: t(inRange ? "cash.saved.hidden" : "cash.saved.elsewhere", {
        amount: money(entry.amount),
        day: day(entry.occurredAt),
      }),
      action: { label: t("cash.saved.show"), onPress: () => showDay(entry.occurredAt), testID: "show-saved" },
    });
  }

  function formIsOnCashBook(): boolean {
    const tabs = navigation.getState();
    const formIsOnTabs = navigation.getParent()?.getState().index === 1;
    return formIsOnTabs && tabs?.routes[tabs.index]?.name === "CashBook";
  }

  useReturnFromSave(formIsOnCashBook, (entry) => void tell(entry).catch(announceFailure));
}
