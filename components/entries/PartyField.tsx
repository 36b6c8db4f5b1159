import type { ReactElement } from "react";
import { Icon, IconButton, Labelled, Text, Touchable, View } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";

interface PartyFieldProps {
  name: string | undefined;
  onPick(): void;
  onClear(): void;
}

export function PartyField({ name, onPick, onClear }: PartyFieldProps): ReactElement {
  const { t } = useLocale();
  return (
    <Labelled label={t("entries.partyLabel")}>
      <View className="flex-row items-center rounded-xl border border-outline">
        <Touchable
          className="flex-1 flex-row items-center gap-2 px-3 py-1"
          onPress={onPick}
          testID="entry-party"
        >
          <Icon name="person-outline" />
          <Text tone={name === undefined ? "muted" : "ink"} className="flex-1">
            {name ?? t("entries.pickParty")}
          </Text>
        </Touchable>
        {name !== undefined && (
          <IconButton
            bare
            icon="close"
            tone="muted"
            label={t("entries.clearParty")}
            onPress={onClear}
            testID="entry-party-clear"
          />
        )}
      </View>
    </Labelled>
  );
}
