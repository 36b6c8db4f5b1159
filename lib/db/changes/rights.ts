import { Refusal } from "@/lib/ledger/refusal";
import { ownerWanted } from "../core/events";
import { GIVEN, type Sql } from "../core/sql";
import { WAIVED } from "../entries/waived";
import type { Batch } from "./apply";
import type { Step } from "./steps";

/** Who has the app: its owner, somebody at the open counter, or nobody, while it is locked. */
export type Holder = "owner" | "counter" | "nobody";

let holder: Holder = "owner";

export const currentHolder = (): Holder => holder;

export function setHolder(next: Holder): void {
  holder = next;
}

function refuse(): never {
  ownerWanted.tell();
  throw new Refusal("lock.needsPin");
}

/** For what takes or replaces a whole ledger. */
export function refuseUnlessOwner(): void {
  if (holder !== "owner") refuse();
}

/** An entry is dated a moment before it is stamped. */
const SAME_MOMENT_MS = 60_000;

async function isCounterWork(sql: Sql, step: Step): Promise<boolean> {
  if (step.deed !== "added") return false;
  const { list, ids } = step;
  if (list !== "entries") return list === "parties";
  const others = await sql.all(
    `SELECT 1 FROM entries WHERE entries.id IN ${GIVEN} AND (${WAIVED} OR abs(occurred_at - created_at) > ?) LIMIT 1`,
    [JSON.stringify(ids), SAME_MOMENT_MS],
  );
  return others.length === 0;
}

/** The counter may add parties, and entries dated now. The app's own upkeep takes no steps, and goes on for anyone. */
export async function refuseBeyondRights({ sql, steps }: Batch, writer: Holder): Promise<void> {
  if (writer === "owner") return;
  for (const step of steps) if (writer === "nobody" || !(await isCounterWork(sql, step))) refuse();
}
