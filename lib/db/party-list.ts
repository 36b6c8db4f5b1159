import type { Minor, PartyAccount, PartyType } from "@/lib/ledger/types";
import type { PageRequest } from "./entry-pages";
import { ACCOUNT_COLUMNS } from "./party-row";
import { onlyRow, type Sql } from "./sql";

export interface BookTotals {
  willGet: Minor;
  willPay: Minor;
}

export function bookTotals(sql: Sql): Promise<BookTotals> {
  return onlyRow(
    sql,
    `SELECT coalesce(sum(balance) FILTER (WHERE type = 'customer' AND balance > 0), 0) AS willGet,
       coalesce(sum(balance) FILTER (WHERE type = 'supplier'), 0) AS willPay
     FROM parties WHERE deleted_at IS NULL`,
  );
}

export function partyPage(
  sql: Sql,
  type: PartyType,
  { after, limit }: PageRequest<PartyAccount>,
): Promise<PartyAccount[]> {
  return sql.all(
    `SELECT ${ACCOUNT_COLUMNS} FROM parties
     WHERE deleted_at IS NULL AND type = ? AND (last_activity_at, id) < (?, ?)
     ORDER BY last_activity_at DESC, id DESC LIMIT ?`,
    [type, after?.lastActivityAt ?? Number.MAX_SAFE_INTEGER, after?.id ?? "", limit],
  );
}
