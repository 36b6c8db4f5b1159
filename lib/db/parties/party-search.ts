import { searchKeysOf } from "@/lib/ledger/matching/name-book";
import { LIKENESSES, namesakeRanks, type Likeness } from "@/lib/ledger/matching/namesakes";
import { matchParties, numbersOf, type PartyMatches, type Ranks } from "@/lib/ledger/matching/search";
import { tallyOf, type PartyGroup } from "@/lib/ledger/party-view";
import type { PartyType } from "@/lib/ledger/types";
import type { Sql } from "../core/sql";
import type { PartyAccount, PartyFields } from "./fields";
import { partyGroups, partyPage } from "./party-list";
import { readNameBook } from "./party-names";

const sizeOf = (ranks: Ranks): number => ranks.reduce((size, rank) => size + rank.length, 0);

export interface PartySearch extends PartyMatches {
  exactGroups: PartyGroup[];
  similarCount: number;
}

/** With `similarSide`, only the similar names of that type are counted. */
export async function searchParties(sql: Sql, query: string, similarSide?: PartyType): Promise<PartySearch> {
  const { exact, similar } = matchParties(await readNameBook(sql), query);
  return {
    exact,
    similar,
    exactGroups: sizeOf(exact) > 0 ? await partyGroups(sql, exact) : [],
    similarCount: similarSide
      ? tallyOf(await partyGroups(sql, similar), { side: similarSide, filter: "all" }).count
      : sizeOf(similar),
  };
}

export interface Namesake extends PartyAccount {
  likeness: Likeness;
}

const MOST_NAMESAKES = 3;

/** The parties most likely to be the one in the party form, whose own id is `id`. */
export async function findNamesakes(
  sql: Sql,
  typed: Pick<PartyFields, "name" | "phone">,
  id: string,
): Promise<Namesake[]> {
  const book = await readNameBook(sql);
  const [stored] = await sql.all<{ number: number }>("SELECT number FROM parties WHERE id = ?", [id]);
  const own = book.listings.find(({ number }) => number === stored?.number);
  const ranks = namesakeRanks(book, searchKeysOf(typed), own).map(numbersOf);
  const parties = await partyPage(sql, { filter: "all", order: "recent", ranks }, { limit: MOST_NAMESAKES });
  return parties.map((party) => ({ ...party, likeness: LIKENESSES[party.rank] ?? "sound" }));
}

/** The phones by which parties of one name are told apart. */
export async function namesakePhones(sql: Sql): Promise<Map<string, string>> {
  const rows = await sql.all<{ id: string; phone: string }>(
    `SELECT id, phone FROM parties WHERE deleted_at IS NULL AND phone IS NOT NULL AND name_key IN (
       SELECT name_key FROM parties WHERE deleted_at IS NULL GROUP BY name_key HAVING count(*) > 1)`,
  );
  return new Map(rows.map(({ id, phone }) => [id, phone]));
}
