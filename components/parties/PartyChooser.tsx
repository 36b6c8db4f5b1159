import { useState, type ReactElement } from "react";
import { Awaiting, EmptyState, IconButton } from "@/components/ui";
import { usePartyResults } from "@/hooks/parties/usePartyResults";
import { useLocale } from "@/hooks/shell/useLocale";
import type { PartyAccount } from "@/lib/db/parties";
import { partyFromSearch, type TypedParty } from "@/lib/ledger/matching/typed-party";
import type { PartyType } from "@/lib/ledger/types";
import { PartyList } from "./PartyList";
import { PartySearchBar } from "./PartySearchBar";

interface PartyChooserProps {
  /** Without it, customers and suppliers are listed together. */
  type?: PartyType;
  onChoose(party: PartyAccount): void;
  /** Without it, no party can be added from here. */
  onAdd?(draft: TypedParty): void;
  autoFocus?: boolean;
}

/** The Dashboard's search over a list of parties, the latest active first. It fills its parent. */
export function PartyChooser({ type, onChoose, onAdd, autoFocus }: PartyChooserProps): ReactElement {
  const { t } = useLocale();
  const [search, setSearch] = useState("");
  const results = usePartyResults({ side: type, similarSide: type, filter: "all", order: "recent", search });
  return (
    <>
      <PartySearchBar search={search} onSearch={setSearch} autoFocus={autoFocus} testID="party-search">
        {onAdd && (
          <IconButton
            icon="person-add-alt"
            label={t("dashboard.picker.add")}
            onPress={() => onAdd(partyFromSearch(search))}
            testID="party-new"
          />
        )}
      </PartySearchBar>
      {results.data ? (
        <PartyList
          pages={results.data}
          paging={results.paging}
          onToggleSimilar={results.toggleSimilar}
          onChoose={onChoose}
          onAdd={onAdd}
          rowTestID="party-choice"
          empty={
            <EmptyState
              icon="people-outline"
              title={t("dashboard.picker.empty")}
              hint={t(onAdd ? "dashboard.picker.addHere" : "dashboard.picker.addOnDashboard")}
            />
          }
        />
      ) : (
        <Awaiting query={results} />
      )}
    </>
  );
}
