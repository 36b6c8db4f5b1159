import type { ReactElement } from "react";
import { EntryButtons } from "@/components/entries/EntryButtons";
import { LedgerList } from "@/components/parties/LedgerList";
import { Awaiting, IconButton, Page } from "@/components/ui";
import { usePartyLedger, WHOLE_LEDGER } from "@/hooks/parties/usePartyLedger";
import type { ScreenProps } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";

export function PartyLedgerScreen({ navigation, route }: ScreenProps<"PartyLedger">): ReactElement {
  const { t, digits } = useLocale();
  const { partyId } = route.params;
  const ledger = usePartyLedger(partyId);
  const party = ledger.data?.head.party;
  const { period } = ledger.filter ?? WHOLE_LEDGER;
  return (
    <Page
      kind="page"
      title={party?.name ?? ""}
      subtitle={
        party && [t(`parties.type.${party.type}`), digits(party.phone ?? "")].filter(Boolean).join(" · ")
      }
      actions={
        <>
          <IconButton
            icon="share"
            label={t("parties.ledger.statement")}
            onPress={() =>
              navigation.navigate("ReportPreview", { job: { kind: "statement", partyId, period } })
            }
            testID="share"
          />
          <IconButton
            icon="edit"
            label={t("parties.edit")}
            onPress={() => navigation.push("PartyForm", { partyId })}
            testID="edit-party"
          />
        </>
      }
      footer={<EntryButtons partyId={partyId} party={party} />}
    >
      {ledger.data ? (
        <LedgerList
          pages={ledger.data}
          paging={ledger.paging}
          filter={ledger.filter}
          onFilter={ledger.setFilter}
        />
      ) : (
        <Awaiting query={ledger} />
      )}
    </Page>
  );
}
