import { onlyRow, type Sql, type SqlWriter } from "./sql";

// The revision counts changes to the owner's data. The ledger is dirty while its backup holds an earlier one.
// A ledger that replaces another carries on its count, so the one in use has the highest.

export async function readRevision(sql: Sql): Promise<number> {
  return (await onlyRow<{ number: number }>(sql, "SELECT number FROM revision")).number;
}

export async function raiseRevision(sql: SqlWriter, past = 0): Promise<void> {
  await sql.run("UPDATE revision SET number = max(number, ?) + 1", [past]);
}
