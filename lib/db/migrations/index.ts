import { Refusal } from "@/lib/ledger/refusal";
import { onlyRow, type Sql } from "../sql";
import { inTransaction } from "../transaction";
import { VERSION_1 } from "./v1";

/** A released migration is never edited: a change to the schema is a new one at the end. */
const MIGRATIONS = [VERSION_1];

export async function migrate(sql: Sql): Promise<void> {
  const { user_version: found } = await onlyRow<{ user_version: number }>(sql, "PRAGMA user_version");
  if (found > MIGRATIONS.length) throw new Refusal("common.updateApp");
  for (const [done, statements] of MIGRATIONS.entries()) {
    if (done < found) continue;
    await inTransaction(sql, () => sql.script(`${statements}; PRAGMA user_version = ${done + 1}`));
  }
}
