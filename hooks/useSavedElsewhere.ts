import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { read } from "@/lib/db/connection";
import { isMatch, type EntryFilter } from "@/lib/db/entry-match";
import { holds, type Span } from "@/lib/ledger/periods";
import type { EntryFields, Instant } from "@/lib/ledger/types";
import { announce, announceFailure } from "@/store/feedback";
import { useSavedEntry } from "@/store/saved-entry";
import { useLocale } from "./useLocale";

type SavedEntry = EntryFields & { id: string };

/** When the Entry Form closes on an entry that this tab's list leaves out, says where it went. */
export function useSavedElsewhere(span: Span, filter: EntryFilter, showDay: (at: Instant) => void): void {
  const { t, money, day } = useLocale();
  const navigation = useNavigation();

  const tell = useEffectEvent(async (entry: SavedEntry) => {
    const inRange = holds(span, entry.occurredAt);
    if (inRange && (await read((sql) => isMatch(sql, entry.id, filter)))) return;
    announce({
      message: t(inRange ? "cash.saved.hidden" : "cash.saved.elsewhere", {
        amount: money(entry.amount),
        day: day(entry.occurredAt),
      }),
      action: { label: t("cash.saved.show"), onPress: () => showDay(entry.occurredAt), testID: "show-saved" },
    });
  });

  useEffect(() => {
    let saved: SavedEntry | null = null;
    const stopSaves = useSavedEntry.subscribe(({ entry }) => {
      const tabs = navigation.getState();
      const formIsOnTabs = navigation.getParent()?.getState().index === 1;
      if (formIsOnTabs && tabs?.routes[tabs.index]?.name === "CashBook") saved = entry;
    });
    const stopFocus = navigation.addListener("focus", () => {
      if (saved) tell(saved).catch(announceFailure);
      saved = null;
    });
    return () => {
      stopSaves();
      stopFocus();
    };
  }, [navigation]);
}
