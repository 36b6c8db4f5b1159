import type { ReactElement } from "react";
import { DIRECTION_LOOKS, Icon, Text, TINTS, Touchable, View } from "@/components/ui";
import { prefetchEntryContext } from "@/hooks/entries/entry-context";
import { useStack } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import type { Party, PartyAccount } from "@/lib/db/parties";

type CounterButtonsProps = { party: PartyAccount } | { newParty: Pick<Party, "type" | "name"> };

/** Gave and Got beside a search's result. The form that they open returns to an empty search. */
export function CounterButtons(props: CounterButtonsProps): ReactElement {
  const { t } = useLocale();
  const navigation = useStack();
  const party = "party" in props ? props.party : undefined;
  const newParty = "newParty" in props ? props.newParty : undefined;
  return (
    <View className="flex-row gap-1 p-1">
      {(["out", "in"] as const).map((direction) => {
        const { tone, icon } = DIRECTION_LOOKS[direction];
        return (
          <Touchable
            key={direction}
            aria-label={t(`entries.title.${direction}`, { name: (party ?? newParty)?.name ?? "" })}
            className={`items-center justify-center rounded-xl px-1 ${TINTS[tone]}`}
            onAim={() => prefetchEntryContext(party, direction)}
            onPress={() =>
              navigation.navigate("EntryForm", {
                preset: { partyId: party?.id, direction },
                newParty,
                purpose: "counter",
              })
            }
            testID={`${party ? "row" : "new"}-${direction === "out" ? "gave" : "got"}`}
          >
            <Icon name={icon} tone={tone} size={16} />
            <Text size="caption" weight="semibold" tone={tone}>
              {t(`entries.party.${direction}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
