import { useState, type ReactElement } from "react";
import { Chip, ChipRow, IconButton, SearchField, View } from "@/components/ui";
import type { CashBook } from "@/hooks/cash/useCashBook";
import { usePartyOffers } from "@/hooks/cash/usePartyOffers";
import { prepareSearch } from "@/hooks/parties/usePartyResults";
import { useLocale } from "@/hooks/shell/useLocale";
import type { EntryFilter } from "@/lib/db/entries";
import { MODES } from "@/lib/ledger/modes";
import { DIRECTIONS } from "@/lib/ledger/types";

type CashSearchProps = Pick<CashBook, "filter" | "setFilter">;

function FilterChips({ filter, setFilter }: CashSearchProps): ReactElement {
  const { t } = useLocale();
  const chip = <Name extends keyof EntryFilter>(
    name: Name,
    value: EntryFilter[Name],
    label: string,
    testID: string,
  ): ReactElement => (
    <Chip
      key={testID}
      label={label}
      selected={filter[name] === value}
      onPress={() => setFilter({ [name]: filter[name] === value ? null : value })}
      testID={`only-${testID}`}
    />
  );
  return (
    <ChipRow label={t("cash.filters")}>
      {DIRECTIONS.map((direction) => chip("direction", direction, t(`cash.${direction}`), direction))}
      {MODES.map((mode) => chip("mode", mode, t(`entries.mode.${mode}`), mode))}
      {chip("withParty", true, t("cash.withParty"), "with-party")}
      {chip("withParty", false, t("cash.withoutParty"), "without-party")}
    </ChipRow>
  );
}

/** The party that the list is kept to, or else those that sound like the search. */
export function PartyChips({ filter, setFilter }: CashSearchProps): ReactElement | null {
  const { t } = useLocale();
  const offers = usePartyOffers(filter.party ? "" : filter.search);
  if (!filter.party && offers.length === 0) return null;
  return (
    <ChipRow label={t("cash.partyOffers")}>
      {filter.party && (
        <Chip
          selected
          icon="close"
          label={filter.party.name}
          onPress={() => setFilter({ party: null })}
          testID="only-party"
        />
      )}
      {offers.map(({ id, name }) => (
        <Chip
          key={id}
          icon="person-search"
          label={name}
          onPress={() => setFilter({ party: { id, name }, search: "" })}
          testID="party-offer"
        />
      ))}
    </ChipRow>
  );
}

/** The search field, and the filters that fold out beneath it. Folding them away switches them off. */
export function CashSearch({ filter, setFilter }: CashSearchProps): ReactElement {
  const { t } = useLocale();
  const [open, setOpen] = useState(false);
  return (
    <>
      <View className="-mr-1 flex-row items-center gap-1 pt-2">
        <View className="flex-1">
          <SearchField
            label={t("cash.search")}
            onFocus={prepareSearch}
            search={filter.search}
            onSearch={(search) => setFilter({ search })}
            testID="entry-search"
          />
        </View>
        <IconButton
          icon={open ? "filter-list-off" : "filter-list"}
          label={t(open ? "cash.clearFilters" : "cash.filters")}
          onPress={() => {
            setOpen(!open);
            setFilter({ direction: null, mode: null, withParty: null });
          }}
          testID="entry-filters"
        />
      </View>
      {open && <FilterChips filter={filter} setFilter={setFilter} />}
    </>
  );
}
