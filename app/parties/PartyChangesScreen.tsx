import type { ReactElement } from "react";
import { ChangeCard } from "@/components/parties/ChangeCard";
import { Awaiting, EmptyState, List, Page } from "@/components/ui";
import { usePartyChanges } from "@/hooks/parties/usePartyChanges";
import type { ScreenProps } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";

export function PartyChangesScreen({ route }: ScreenProps<"PartyChanges">): ReactElement {
  const { t } = useLocale();
  const { partyId } = route.params;
  const changes = usePartyChanges(partyId);
  return (
    <Page kind="page" title={t("history.title")} subtitle={changes.data?.head.name}>
      {changes.data ? (
        <List
          rows={changes.data.rows}
          keyOf={({ id }) => id}
          paging={changes.paging}
          renderRow={(change) => <ChangeCard change={change} partyId={partyId} />}
          empty={<EmptyState icon="history" title={t("history.none")} hint={t("history.noneHint")} />}
        />
      ) : (
        <Awaiting query={changes} />
      )}
    </Page>
  );
}
