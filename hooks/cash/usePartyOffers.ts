import { useReading } from "@/hooks/query/useReading";
import { read, type Sql } from "@/lib/db/core";
import { hasWords } from "@/lib/db/entries";
import { partyPage, readNameBook, type PartyAccount } from "@/lib/db/parties";
import { matchParties } from "@/lib/ledger/matching/search";

const MOST_OFFERS = 5;

/** Parties whose names sound like a search, which matches only what is written alike. */
export function usePartyOffers(search: string): PartyAccount[] {
  const enabled = hasWords({ search });
  async function soundingAlike(sql: Sql): Promise<PartyAccount[]> {
    const { similar } = matchParties(await readNameBook(sql), search);
    return partyPage(sql, { filter: "all", order: "recent", ranks: similar }, { limit: MOST_OFFERS });
  }
  const { data } = useReading(
    { key: ["party offers", search], tables: ["parties"], load: () => read(soundingAlike) },
    { enabled, unhurried: true },
  );
  return (enabled && data) || [];
}
