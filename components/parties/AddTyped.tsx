import type { ReactElement, ReactNode } from "react";
import { Button, View } from "@/components/ui";
import { MAX_LENGTH } from "@/constants/limits";
import { useLocale } from "@/hooks/shell/useLocale";
import { partyFromSearch, type TypedParty } from "@/lib/ledger/matching/typed-party";
import { fitsLength } from "@/lib/ledger/text";

interface AddTypedProps {
  search: string;
  /** Whether some party's name holds the search. A new one is then less likely, and is offered quietly. */
  hasMatches: boolean;
  onAdd(typed: TypedParty): void;
  /** Controls that make a party of this name with no form. */
  shortcuts?(name: string): ReactNode;
}

export function AddTyped({ search, hasMatches, onAdd, shortcuts }: AddTypedProps): ReactElement {
  const { t } = useLocale();
  const typed = partyFromSearch(search);
  return (
    <View className="mt-2 flex-row flex-wrap items-center justify-end">
      <Button
        small={hasMatches}
        variant={hasMatches ? "plain" : "tinted"}
        icon="person-add-alt"
        label={t("dashboard.addTyped", { typed: Object.values(typed).join(" ") })}
        className="min-w-[55%] flex-1 px-2"
        onPress={() => onAdd(typed)}
        testID={hasMatches ? "add-another" : "add-typed"}
      />
      {!hasMatches &&
        "name" in typed &&
        fitsLength(typed.name, MAX_LENGTH.partyName) &&
        shortcuts?.(typed.name)}
    </View>
  );
}
