import { likelyPairs, type LikelyPair } from "@/lib/ledger/matching/duplicates";
import { nationalKeysOf, phoneKeyOf } from "@/lib/ledger/matching/phones";
import { read } from "../core/connection";
import type { PageRequest, Sql } from "../core/sql";
import { ACCOUNT_COLUMNS, type Party, type PartyAccount } from "./fields";
import { partyPage } from "./party-list";
import { readNameBook } from "./party-names";

export interface DuplicatePair extends LikelyPair {
  parties: PartyAccount[];
}

/** After this many names the screen gets a turn. */
const NAMES_AT_ONCE = 25;

export async function duplicatesPage(
  { after, limit }: PageRequest<LikelyPair>,
  signal?: AbortSignal,
): Promise<DuplicatePair[]> {
  const book = await read(readNameBook);
  const rows = await read((sql) =>
    sql.all<{ number: number }>("SELECT number FROM parties WHERE type = 'supplier'"),
  );
  const suppliers = new Set(rows.map(({ number }) => number));
  const pairs: DuplicatePair[] = [];
  let weighed = 0;
  for (const pair of likelyPairs(book, ({ number }) => String(suppliers.has(number)), after?.later ?? 0)) {
    if (pair) {
      const ranks = [[pair.earlier], [pair.later]];
      pairs.push({
        ...pair,
        parties: await read((sql) => partyPage(sql, { filter: "all", order: "name", ranks }, { limit: 2 })),
      });
    }
    if (pairs.length === limit || signal?.aborted) break;
    if ((weighed += 1) % NAMES_AT_ONCE === 0) await new Promise((resolve) => setTimeout(resolve));
  }
  return pairs;
}

/** A supplier with a customer's phone, or a customer with a supplier's. */
export async function findCounterpart(
  sql: Sql,
  { type, phone }: Pick<Party, "type" | "phone">,
): Promise<PartyAccount | undefined> {
  for (const number of nationalKeysOf(phoneKeyOf(phone ?? ""))) {
    const [other] = await sql.all<PartyAccount>(
      `SELECT ${ACCOUNT_COLUMNS} FROM parties WHERE deleted_at IS NULL AND type <> ? AND instr(phone_key || ' ', ?) LIMIT 1`,
      [type, `${number} `],
    );
    if (other) return other;
  }
  return undefined;
}
