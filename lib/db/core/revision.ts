import { onlyRow, type Sql } from "./sql";

// The revision counts changes to the owner's data. The ledger is dirty while its backup holds an earlier one.

export const BUMP_REVISION = "UPDATE revision SET number = number + 1";

export async function readRevision(sql: Sql): Promise<number> {
  return (await onlyRow<{ number: number }>(sql, "SELECT number FROM revision")).number;
}

/** A ledger that replaces another carries on its count. */
export async function continueRevision(incoming: Sql, outgoing: Sql): Promise<number> {
  const revision = (await readRevision(outgoing)) + 1;
  await incoming.run("UPDATE revision SET number = ?", [revision]);
  return revision;
}
