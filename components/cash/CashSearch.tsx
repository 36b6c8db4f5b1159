import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Chip, ChipRow, DIRECTION_LOOKS, IconButton, SearchField } from "@/components/ui";
import type { CashBook } from "@/hooks/cash/useCashBook";
import { useLocale } from "@/hooks/shell/useLocale";
import { DIRECTIONS } from "@/lib/ledger/types";

/** The search field, and the filters that fold out beneath it. Folding them away switches them off. */
export function CashSearch({ filter, setFilter }: Pick<CashBook, "filter" | "setFilter">): ReactElement {
  const { t } = useLocale();
  const [unfolded, setUnfolded] = useState(false);
  const open = unfolded || filter.direction !== null || filter.withParty !== null;
  return (
    <>
      <View className="-mr-2 flex-row items-center gap-1 pt-2">
        <View className="flex-1">
          <SearchField
            label={t("cash.search")}
            search={filter.search}
            onSearch={(search) => setFilter({ search })}
            testID="entry-search"
          />
        </View>
        <IconButton
          icon={open ? "filter-list-off" : "filter-list"}
          label={t(open ? "cash.clearFilters" : "cash.filters")}
          onPress={() => {
            setUnfolded(!open);
            setFilter({ direction: null, withParty: null });
          }}
          testID="entry-filters"
        />
      </View>
      {open && (
        <ChipRow label={t("cash.filters")}>
          {DIRECTIONS.map((direction) => (
            <Chip
              key={direction}
              icon={DIRECTION_LOOKS[direction].icon}
              label={t(`cash.${direction}`)}
              selected={filter.direction === direction}
              onPress={() => setFilter({ direction: filter.direction === direction ? null : direction })}
              testID={`only-${direction}`}
            />
          ))}
          {[true, false].map((withParty) => (
            <Chip
              key={String(withParty)}
              label={t(withParty ? "cash.withParty" : "cash.withoutParty")}
              selected={filter.withParty === withParty}
              onPress={() => setFilter({ withParty: filter.withParty === withParty ? null : withParty })}
              testID={withParty ? "only-with-party" : "only-without-party"}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
