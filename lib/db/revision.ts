import { onlyRow, type Sql } from "./sql";

// The revision counts changes to the owner's data. The ledger is dirty while its backup holds an earlier one.

export async function bumpRevision(sql: Sql): Promise<void> {
  await sql.run("UPDATE revision SET number = number + 1");
}

export async function readRevision(sql: Sql): Promise<number> {
  return (await onlyRow<{ number: number }>(sql, "SELECT number FROM revision")).number;
}
