import { creditDirection } from "@/lib/ledger/balance";
import { ageEdge, inOrderOfChasing, type Due } from "@/lib/ledger/dues";
import type { LocalDay } from "@/lib/ledger/periods";
import type { Instant, Minor, PartyType } from "@/lib/ledger/types";
import { GIVEN, jsonRows, type Sql } from "../core/sql";
import { CREDIT_ENTRIES, LIVE_ENTRIES } from "../figures/due-since";
import { LISTED, type Party } from "./fields";

export type PartyDue = Due & Pick<Party, "name">;

export interface DueLine extends PartyDue {
  /** The last payment in money. */
  paid: { amount: Minor; at: Instant } | null;
}

/** How much of the balance is younger than an edge. Payments cover the oldest credit first, so the newest is all due. */
const youngerThan = (edge: string): string =>
  `iif(due_since >= ${edge}, balance, (SELECT coalesce(sum(amount), 0) FROM ${CREDIT_ENTRIES} AND occurred_at >= ${edge}))`;

/** Every party of a type with a balance above zero, in the order in which to chase them. */
export async function readDues(sql: Sql, $type: PartyType, today: LocalDay): Promise<PartyDue[]> {
  const dues = await jsonRows<PartyDue>(
    sql,
    `'id', id, 'name', name, 'balance', balance, 'dueNow', balance - future, 'dueSince', due_since,
     'promisedOn', promised_on, 'remindedAt', reminded_at,
     'ages', json_object('0', under_31, '31', under_61 - under_31, '61', under_91 - under_61, '91', balance - under_91)`,
    `WITH dues AS MATERIALIZED (
       SELECT id, name, balance, due_since, promised_on, reminded_at,
         ${youngerThan("$31")} AS under_31, ${youngerThan("$61")} AS under_61, ${youngerThan("$91")} AS under_91,
         iif(last_activity_at <= $now, 0, (
           SELECT coalesce(sum(iif(direction = $credit, amount, -amount)), 0) FROM ${LIVE_ENTRIES} AND occurred_at > $now)) AS future
       FROM parties WHERE ${LISTED} AND type = $type AND balance > 0)
     SELECT * FROM dues`,
    {
      $type,
      $credit: creditDirection($type),
      $now: Date.now(),
      $31: ageEdge(31, today),
      $61: ageEdge(61, today),
      $91: ageEdge(91, today),
    },
  );
  return inOrderOfChasing(dues, today);
}

/** Each one takes a look into the entries themselves, so it is for the rows on screen. */
export async function withLastPayments(sql: Sql, type: PartyType, dues: PartyDue[]): Promise<DueLine[]> {
  const payments = await jsonRows<Pick<DueLine, "id" | "paid">>(
    sql,
    "'id', id, 'paid', json(paid)",
    `SELECT id, (
       SELECT json_object('amount', amount, 'at', occurred_at) FROM ${LIVE_ENTRIES}
         AND direction <> ? AND occurred_at <= ? AND mode IN ('cash', 'online')
       ORDER BY occurred_at DESC, created_at DESC LIMIT 1) AS paid
     FROM parties WHERE id IN ${GIVEN}`,
    [creditDirection(type), Date.now(), JSON.stringify(dues.map(({ id }) => id))],
  );
  const paidBy = new Map(payments.map(({ id, paid }) => [id, paid]));
  return dues.map((due) => ({ ...due, paid: paidBy.get(due.id) ?? null }));
}

export async function promisedDays(sql: Sql): Promise<LocalDay[]> {
  const rows = await sql.all<{ day: LocalDay }>(
    "SELECT DISTINCT promised_on AS day FROM parties WHERE promised_on IS NOT NULL AND deleted_at IS NULL ORDER BY 1",
  );
  return rows.map(({ day }) => day);
}
