import { sendReceipt } from "@/hooks/collect/message";
import { undoBatch } from "@/lib/db/changes";
import { read } from "@/lib/db/core";
import type { Entry, EntryFields } from "@/lib/db/entries";
import { findParty } from "@/lib/db/parties";
import { balanceInWords } from "@/lib/i18n/balance-words";
import { movementInWords } from "@/lib/i18n/history-words";
import type { Locale } from "@/lib/i18n/locale";
import { announceFailure, offerUndo, useFeedback } from "@/store/feedback";

export interface SavedEntries {
  entries: (EntryFields & { id: string })[];
  was: Entry | undefined;
  /** Absent if the save changed nothing. */
  batchId?: string;
}

/** Leaves the form, then says what the save did, wherever the entry has gone, and offers to undo it. */
export async function tellSaved(
  locale: Locale,
  { entries, was, batchId }: SavedEntries,
  leave: () => Promise<void>,
): Promise<void> {
  const { t, money } = locale;
  const partyId = entries[0]?.partyId ?? null;
  await leave();
  const party = await read((sql) => findParty(sql, partyId ?? ""));
  // The screen behind may have more to say, such as on which day the entry is.
  if (batchId === undefined || useFeedback.getState().toast) return;
  const written = entries
    .map((entry) => `${movementInWords(locale, entry)} ${money(entry.amount)}`)
    .join(", ");
  const moved = was !== undefined && was.partyId !== partyId;
  const message = party
    ? t(moved ? "entries.done.moved" : "entries.done.onLedger", {
        written,
        name: party.name,
        balance: balanceInWords(locale, party.balance),
      })
    : t(moved ? "entries.done.unlinked" : "entries.done.inBook", { written });
  const receipt =
    party && !was && entries.every(({ occurredAt }) => occurredAt <= Date.now())
      ? {
          label: t("collect.receipt.send"),
          onPress: () => void sendReceipt(party.id, entries).catch(announceFailure),
          testID: "receipt",
        }
      : undefined;
  offerUndo(message, () => undoBatch(batchId), receipt);
}
