import type { NumberStyle } from "@/lib/ledger/money";
import { Refusal } from "@/lib/ledger/refusal";
import { switchLedger } from "../core/connection";
import { continueRevision } from "../core/revision";
import { insertRows, onlyRow, type Sql } from "../core/sql";
import { preferences } from "../settings/settings";
import { listFiles, type LedgerFile } from "./catalogue";

/** Writes that commit with a replacement, or not at all. `revision` is the new ledger's. */
export type Alongside = (sql: Sql, revision: number) => Promise<void>;

export type KeptLedger = LedgerFile & { role: "previous" | "beforeUpdate" | "aside" };

async function isEmpty(sql: Sql): Promise<boolean> {
  const { filled } = await onlyRow<{ filled: number }>(
    sql,
    `SELECT EXISTS (SELECT 1 FROM parties) OR EXISTS (SELECT 1 FROM entries) OR EXISTS (SELECT 1 FROM notes) AS filled`,
  );
  return !filled;
}

/** The language and symbol come with the ledger. Every other setting belongs to the phone, and stays. */
async function carrySettings(incoming: Sql, outgoing: Sql): Promise<void> {
  const { language, currencySymbol }: NumberStyle = await preferences.read(incoming);
  await incoming.run("DELETE FROM settings");
  await insertRows(incoming, "settings", await outgoing.all("SELECT name, value FROM settings"));
  await preferences.save(incoming, { language, currencySymbol, started: true });
}

/** Makes a staged or kept file the ledger, and keeps the present one as the previous. */
export function replaceLedger(name: string, alongside: Alongside): Promise<void> {
  return switchLedger(name, async (incoming, outgoing) => {
    await carrySettings(incoming, outgoing);
    const revision = await continueRevision(incoming, outgoing);
    await alongside(incoming, revision);
    // An empty ledger must not push out an earlier one that holds something.
    return (await isEmpty(outgoing)) ? "scratch" : "previous";
  });
}

/** Call from a job of the queue. */
export async function keptLedgers(): Promise<KeptLedger[]> {
  return (await listFiles()).filter(
    (file): file is KeptLedger => file.role !== "live" && file.role !== "scratch",
  );
}

export function bringBack({ name }: KeptLedger, alongside: Alongside): Promise<void> {
  return replaceLedger(name, async (incoming, revision) => {
    const { quick_check: verdict } = await onlyRow<{ quick_check: string }>(
      incoming,
      "PRAGMA quick_check(1)",
    );
    if (verdict !== "ok") throw new Refusal("storage.failure.damaged");
    await alongside(incoming, revision);
  });
}
