import { undoBatch } from "@/lib/db/changes";
import type { PartyAccount } from "@/lib/db/parties";
import { resultInWords } from "@/lib/i18n/balance-words";
import type { Locale } from "@/lib/i18n/locale";
import { asBalanceOf } from "@/lib/ledger/balance";
import { offerUndo } from "@/store/feedback";
import { waitIfSlow } from "@/store/task";

export function mergedInWords(locale: Locale, from: PartyAccount, into: PartyAccount): string {
  const balance = into.balance + asBalanceOf(into.type, from.type, from.balance);
  return locale.t("tidy.merge.explain", { result: resultInWords(locale, into, balance) });
}

/** Runs a change to parties that may hold many entries. The returned function offers to undo it. */
export async function reworkParties(change: Promise<string>): Promise<(message: string) => void> {
  const done = await waitIfSlow("parties.remove.working", change);
  return (message) => offerUndo(message, () => waitIfSlow("parties.remove.working", undoBatch(done)));
}
