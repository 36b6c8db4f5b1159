import type { ReactElement } from "react";
import { PartyChooser } from "@/components/parties/PartyChooser";
import { Page } from "@/components/ui";
import type { ScreenProps } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";

export function PartyPickerScreen({ navigation, route }: ScreenProps<"PartyPicker">): ReactElement {
  const { t } = useLocale();
  const toMerge = route.params?.toMerge;
  return (
    <Page kind="sheet" title={t(toMerge ? "tidy.merge.pick" : "dashboard.picker.title")}>
      <PartyChooser
        autoFocus
        onChoose={({ id }) =>
          navigation.popTo(toMerge ? "PartyForm" : "EntryForm", { pickedPartyId: id }, { merge: true })
        }
        onAdd={
          toMerge ? undefined : (typed) => navigation.navigate("PartyForm", { forEntry: true, ...typed })
        }
      />
    </Page>
  );
}
