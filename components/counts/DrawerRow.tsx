import type { ReactElement } from "react";
import { cardRow, Disc, Money, Text, Touchable, View, type RowEdges } from "@/components/ui";
import { useStack } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import type { DrawerLine } from "@/lib/db/counts";
import { countInWords, countTone } from "./count-words";

export function DrawerRow({ line, ...edges }: RowEdges & { line: DrawerLine }): ReactElement {
  const locale = useLocale();
  const navigation = useStack();
  const { id, kind, amount, expected, note, occurredAt } = line;
  return (
    <Touchable
      className={`flex-wrap justify-end gap-x-3 px-3 py-1.5 ${cardRow(edges)}`}
      onPress={() => navigation.navigate("DrawerForm", { recordId: id })}
      testID={kind === "count" ? "count-row" : "move-row"}
    >
      <Disc small tone="muted" icon={kind === "count" ? "point-of-sale" : "account-balance"} />
      <View className="min-w-[45%] flex-1">
        <Text weight="semibold">{locale.t(`drawer.kind.${kind}`)}</Text>
        <Text size="caption" tone="muted" numberOfLines={2}>
          {[locale.time(occurredAt), note].filter(Boolean).join(" · ")}
        </Text>
      </View>
      <View className="max-w-full items-end">
        <Money amount={amount} />
        {kind === "count" && (
          <Text size="caption" weight="semibold" tone={countTone(amount, expected)}>
            {countInWords(locale, amount, expected)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
