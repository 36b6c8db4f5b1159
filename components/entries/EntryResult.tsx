import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { Notice } from "@/components/ui";
import type { EntryControl } from "@/hooks/entries/entry-input";
import { useLocale } from "@/hooks/shell/useLocale";
import type { Entry } from "@/lib/db/entries";
import type { PartyAccount } from "@/lib/db/parties";
import { balanceInWords, resultInWords } from "@/lib/i18n/balance-words";
import { readAmount } from "@/lib/ledger/amount";
import { effectOn } from "@/lib/ledger/balance";
import { Refusal } from "@/lib/ledger/refusal";

interface EntryResultProps {
  control: EntryControl;
  party: PartyAccount;
  stored: Entry | undefined;
}

/** The party's balance as it will be once this entry is saved. */
export function EntryResult({ control, party, stored }: EntryResultProps): ReactElement {
  const locale = useLocale();
  const [typed, direction] = useWatch({ control, name: ["amount", "direction"] });
  const amount = readAmount(typed, locale);
  if (amount instanceof Refusal) {
    return (
      <Notice
        tone="muted"
        message={`${party.name}: ${balanceInWords(locale, party.balance)}`}
        testID="result"
      />
    );
  }
  const without = party.balance - (stored?.partyId === party.id ? effectOn(party.type, stored) : 0);
  const balance = without + effectOn(party.type, { direction, amount });
  return <Notice message={resultInWords(locale, party, balance)} testID="result" />;
}
