import type { ReactElement } from "react";
import { Button, cardRow, Text, View } from "@/components/ui";
import { useStack } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import type { DuplicatePair } from "@/lib/db/parties";
import { PartyRow } from "./PartyRow";

export function DuplicateCard({ pair, onMerge }: { pair: DuplicatePair; onMerge(): void }): ReactElement {
  const { t } = useLocale();
  const navigation = useStack();
  return (
    <View className="pt-3" testID="duplicate-pair">
      {pair.parties.map((party, place) => (
        <PartyRow
          key={party.id}
          party={party}
          showsPhone
          showsType={party.type === "supplier"}
          first={place === 0}
          last={false}
          onChoose={({ id }) => navigation.navigate("PartyLedger", { partyId: id })}
          testID="duplicate-party"
        />
      ))}
      <View className={`pl-3 ${cardRow({ first: false, last: true })}`}>
        <Text size="caption" tone="muted" className="flex-1">
          {t(`tidy.duplicates.${pair.likeness}`)}
        </Text>
        <Button
          small
          variant="plain"
          icon="merge-type"
          label={t("tidy.merge.confirm")}
          onPress={onMerge}
          testID="merge"
        />
      </View>
    </View>
  );
}
