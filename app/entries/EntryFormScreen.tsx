import type { ReactElement } from "react";
import { EntrySheet } from "@/components/entries/EntrySheet";
import { Editing } from "@/components/ui";
import type { ScreenProps } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { findEntryWithEdits } from "@/lib/db/entries";

export function EntryFormScreen({ route: { params } }: ScreenProps<"EntryForm">): ReactElement {
  const { t } = useLocale();
  return (
    <Editing id={params.entryId} find={findEntryWithEdits} title={t("entries.edit")}>
      {(stored) => <EntrySheet stored={stored} params={params} />}
    </Editing>
  );
}
