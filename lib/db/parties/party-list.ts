import type { Ranks } from "@/lib/ledger/matching/search";
import { FILTER_SIGNS, type PartyGroup, type PartyScope } from "@/lib/ledger/party-view";
import type { PageRequest, Sql, SqlValue } from "../core/sql";
import type { PartyOrder } from "../settings/preferences";
import { ACCOUNT_COLUMNS, LISTED, type PartyAccount } from "./fields";

export interface ListedParty extends PartyAccount {
  /** Which of a search's ranks holds it. */
  rank: number;
  /** Its value in the column that the list is sorted by. */
  sortKey: SqlValue;
}

export interface PartySelection extends PartyScope {
  order: PartyOrder;
  /** Lists only these parties, rank by rank. */
  ranks?: Ranks;
}

const ORDERS: Record<PartyOrder, { column: string; descending: boolean }> = {
  recent: { column: "last_activity_at", descending: true },
  largest: { column: "balance", descending: true },
  "oldest-due": { column: "due_order", descending: false },
  name: { column: "name_key", descending: false },
  idle: { column: "last_activity_at", descending: false },
};

const RANKED_PARTIES = `(
    SELECT ranks.key AS rank, members.value AS member FROM json_each(?) AS ranks, json_each(ranks.value) AS members
  ) CROSS JOIN parties ON number = member`;

/** Counts and sums every party, or only those in `ranks`. */
export function partyGroups(sql: Sql, ranks?: Ranks): Promise<PartyGroup[]> {
  const sums = "count(*) AS count, sum(balance) AS balance";
  if (ranks) {
    return sql.all(`SELECT type, sign(balance) AS sign, ${sums} FROM ${RANKED_PARTIES} GROUP BY 1, 2`, [
      JSON.stringify(ranks),
    ]);
  }
  // Each sign is one range of the index by balance, so nothing has to be sorted.
  const ofSign = (sign: number, comparison: string): string =>
    `SELECT type, ${sign} AS sign, ${sums} FROM parties
     WHERE ${LISTED} AND type IN ('customer', 'supplier') AND balance ${comparison} 0 GROUP BY type`;
  return sql.all([ofSign(-1, "<"), ofSign(0, "="), ofSign(1, ">")].join(" UNION ALL "));
}

export function partyPage(
  sql: Sql,
  { side, filter, order, ranks }: PartySelection,
  { after, limit }: PageRequest<ListedParty>,
): Promise<ListedParty[]> {
  const { column, descending } = ORDERS[order];
  // One comparison pages by all the keys, so the rank is turned to run the way the column does.
  const turn = descending ? -1 : 1;
  const keys = [...(ranks ? [`rank * ${turn}`] : []), column, "id"];
  const conditions = [ranks ? "deleted_at IS NULL" : LISTED];
  const params: SqlValue[] = ranks ? [JSON.stringify(ranks)] : [];
  if (side) {
    conditions.push("type = ?");
    params.push(side);
  }
  // As a range of balances, the filter would draw SQLite away from the index that gives the order.
  if (filter !== "all") conditions.push(`sign(balance) = ${FILTER_SIGNS[filter]}`);
  if (after) {
    conditions.push(`(${keys.join()}) ${descending ? "<" : ">"} (${keys.map(() => "?").join()})`);
    params.push(...(ranks ? [after.rank * turn] : []), after.sortKey, after.id);
  }
  return sql.all(
    `SELECT ${ACCOUNT_COLUMNS}, ${ranks ? "rank" : "0 AS rank"}, ${column} AS sortKey
     FROM ${ranks ? RANKED_PARTIES : "parties"} WHERE ${conditions.join(" AND ")}
     ORDER BY ${keys.map((key) => `${key} ${descending ? "DESC" : "ASC"}`).join()} LIMIT ?`,
    [...params, limit],
  );
}
