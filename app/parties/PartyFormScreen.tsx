import type { ReactElement } from "react";
import { PartySheet } from "@/components/parties/PartySheet";
import { Editing } from "@/components/ui";
import type { ScreenProps } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { findParty } from "@/lib/db/parties";

export function PartyFormScreen({ route: { params } }: ScreenProps<"PartyForm">): ReactElement {
  const { t } = useLocale();
  return (
    <Editing id={params.partyId} find={findParty} title={t("parties.edit")}>
      {(stored) => <PartySheet stored={stored} params={params} />}
    </Editing>
  );
}
