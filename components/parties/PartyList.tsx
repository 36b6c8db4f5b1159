import type { ReactElement, ReactNode } from "react";
import { List, Text } from "@/components/ui";
import type { Pages, Paging } from "@/hooks/query/usePages";
import { useLocale } from "@/hooks/shell/useLocale";
import type { PartyAccount, PartyResult, PartyResults } from "@/lib/db/parties";
import { foldSearch, foldText } from "@/lib/ledger/fold";
import type { TypedParty } from "@/lib/ledger/matching/typed-party";
import { AddTyped } from "./AddTyped";
import { PartyRow } from "./PartyRow";
import { SimilarHeading } from "./SimilarHeading";

interface PartyListProps {
  pages: Pages<PartyResults, PartyResult>;
  paging: Paging;
  onToggleSimilar(): void;
  onChoose(party: PartyAccount): void;
  onAim?(partyId: string): void;
  /** Offered when no party has just the name that is searched for. */
  onAdd?(draft: TypedParty): void;
  /** Controls beside each result of a search, and beside a name that is not in the book. */
  counter?: { ofParty(party: PartyAccount): ReactNode; ofName(name: string): ReactNode };
  header?: ReactElement;
  /** Shown when there is no search and no party. */
  empty: ReactElement;
  rowTestID: string;
  clearsFloatingButton?: boolean;
}

/** Parties in one card; for a search, its exact matches and then its similar names. */
export function PartyList({
  pages,
  onToggleSimilar,
  onChoose,
  onAim,
  onAdd,
  counter,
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
  const isSimilar = (index: number): boolean => rows[index]?.kind === "similar";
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
          <PartyRow
            party={party}
            words={found?.words}
            first={rows[index - 1] === undefined || isSimilar(index - 1) !== isSimilar(index)}
            last={rows[index + 1] === undefined || isSimilar(index + 1) !== isSimilar(index)}
            showsPhone={found !== undefined || !counter}
            showsType={party.type !== (request.side ?? "customer")}
            onChoose={onChoose}
            onAim={onAim}
            testID={rowTestID}
          >
            {found && counter?.ofParty(party)}
          </PartyRow>
        </>
      )}
      empty={found ? noMatch : empty}
      footer={
        found && ended ? (
          <>
            {!found.similarOpen && similarHeading}
            {onAdd && !rows.some(({ name }) => foldText(name) === foldSearch(request.search)) && (
              <AddTyped
                search={request.search}
                hasMatches={found.exactGroups.length > 0}
                onAdd={onAdd}
                shortcuts={counter?.ofName}
              />
            )}
          </>
        ) : null
      }
    />
  );
}
