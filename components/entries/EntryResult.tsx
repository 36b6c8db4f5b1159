import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { Notice } from "@/components/ui";
import type { FormParty } from "@/hooks/entries/entry-context";
import type { EntryControl } from "@/hooks/entries/entry-input";
import { useLocale } from "@/hooks/shell/useLocale";
import type { Entry } from "@/lib/db/entries";
import { balanceInWords, resultInWords } from "@/lib/i18n/balance-words";
import { readAmount } from "@/lib/ledger/amount";
import { effectOn } from "@/lib/ledger/balance";
import { Refusal } from "@/lib/ledger/refusal";

interface EntryResultProps {
  control: EntryControl;
  party: FormParty;
  stored: Entry | undefined;
}

/** The party's balance as it will be once this entry is saved. */
export function EntryResult({ control, party, stored }: EntryResultProps): ReactElement {
  const locale = useLocale();
  const [typed, paidNow, direction] = useWatch({ control, name: ["amount", "paidNow", "direction"] });
  const [amount = 0, paid = 0] = [typed, paidNow ?? ""].map((text) => {
    const read = readAmount(text, locale);
    return read instanceof Refusal ? 0 : read;
  });
  const without = party.balance - (stored?.partyId === party.id ? effectOn(party.type, stored) : 0);
  const balance = amount
    ? without + effectOn(party.type, { direction, amount: amount - paid })
    : party.balance;
  const line = amount
    ? resultInWords(locale, party, balance)
    : `${party.name}: ${balanceInWords(locale, balance)}`;
  const over = balance - (party.creditLimit ?? Infinity);
  if (over <= 0) return <Notice tone={amount ? "brand" : "muted"} message={line} testID="result" />;
  return (
    <Notice
      tone="warn"
      message={locale.t("entries.overLimit", { line, amount: locale.money(over) })}
      testID="result"
    />
  );
}
