import type { ReactElement } from "react";
import { PartyChooser } from "@/components/parties/PartyChooser";
import { Page } from "@/components/ui";
import type { ScreenProps } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";

export function PartyPickerScreen({ navigation }: ScreenProps<"PartyPicker">): ReactElement {
  const { t } = useLocale();
  return (
    <Page kind="sheet" title={t("dashboard.picker.title")}>
      <PartyChooser
        autoFocus
        onChoose={({ id }) => navigation.popTo("EntryForm", { pickedPartyId: id }, { merge: true })}
        onAdd={(draft) => navigation.navigate("PartyForm", { forEntry: true, ...draft })}
      />
    </Page>
  );
}
