import type { ReactElement } from "react";
import { Button, List, Text } from "@/components/ui";
import type { Pages, Paging } from "@/hooks/query/usePages";
import { useLocale } from "@/hooks/shell/useLocale";
import type { PartyAccount, PartyResult, PartyResults } from "@/lib/db/parties";
import { partyFromSearch, type TypedParty } from "@/lib/ledger/matching/typed-party";
import { PartyCard } from "./PartyCard";
import { SimilarHeading } from "./SimilarHeading";

interface PartyListProps {
  pages: Pages<PartyResults, PartyResult>;
  paging: Paging;
  onToggleSimilar(): void;
  onChoose(party: PartyAccount): void;
  onAim?(partyId: string): void;
  /** Offered when a search has no exact match on either tab. */
  onAdd?(draft: TypedParty): void;
  header?: ReactElement;
  /** Shown when there is no search and no party. */
  empty: ReactElement;
  rowTestID: string;
  clearsFloatingButton?: boolean;
}

/** Parties as cards; for a search, its exact matches and then its similar names. */
export function PartyList({
  pages,
  onToggleSimilar,
  onChoose,
  onAim,
  onAdd,
  rowTestID,
  empty,
  ...list
}: PartyListProps): ReactElement {
  const { t } = useLocale();
  const { request, found } = pages.head;
  const { rows, ended } = pages;
  const similarHeading = found && found.similarCount > 0 && (
    <SimilarHeading
      count={found.similarCount}
      open={found.similarOpen}
      onToggle={found.exactCount > 0 ? onToggleSimilar : undefined}
    />
  );
  const noMatch = (
    <Text tone="muted" className="py-3 text-center" role="status" testID="no-match">
      {t(found?.exactGroups.length === 0 ? "dashboard.noMatch" : "dashboard.noMatchHere")}
    </Text>
  );
  return (
    <List
      {...list}
      rows={rows}
      keyOf={({ id }) => id}
      topKey={JSON.stringify({ ...request, similarWanted: undefined })}
      renderRow={(party, index) => (
        <>
          {party.kind === "similar" && rows[index - 1]?.kind !== "similar" && similarHeading}
          <PartyCard
            party={party}
            words={found?.words}
            showsType={party.type !== (request.side ?? "customer")}
            onChoose={onChoose}
            onAim={onAim}
            testID={rowTestID}
          />
        </>
      )}
      empty={found ? noMatch : empty}
      footer={
        found && ended ? (
          <>
            {!found.similarOpen && similarHeading}
            {onAdd && found.exactGroups.length === 0 && (
              <Button
                variant="tinted"
                icon="person-add-alt"
                label={t("dashboard.addTyped", {
                  typed: Object.values(partyFromSearch(request.search)).join(" "),
                })}
                className="mt-2"
                onPress={() => onAdd(partyFromSearch(request.search))}
                testID="add-typed"
              />
            )}
          </>
        ) : null
      }
    />
  );
}
