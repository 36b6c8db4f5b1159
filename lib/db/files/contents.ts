import { Refusal } from "@/lib/ledger/refusal";
import { RECORD_LISTS } from "../changes/fields";
import { ORPHANED_HISTORY } from "../changes/history";
import { openSqlite } from "../core/driver";
import { isDamage } from "../core/failures";
import { readRevision } from "../core/revision";
import { onlyRow, type Sql } from "../core/sql";
import { countBrokenLinks, schemaVersion } from "../migrations";

/** Live records: deleted ones are not counted. */
export interface Census {
  parties: number;
  entries: number;
  notes: number;
}

/** It serves every version of the schema, since a ledger that is put aside is not migrated until it is wanted. */
export async function countLedger(sql: Sql): Promise<Census> {
  const liveNotes = (await schemaVersion(sql)) === 1 ? "TRUE" : "deleted_at IS NULL";
  return onlyRow<Census>(
    sql,
    `SELECT (SELECT count(*) FROM parties WHERE deleted_at IS NULL) AS parties,
       (SELECT coalesce(sum(entry_count), 0) FROM day_totals) AS entries,
       (SELECT count(*) FROM notes WHERE ${liveNotes}) AS notes`,
  );
}

/** Deleted records and drafts count too. */
export async function holdsAnything(sql: Sql): Promise<boolean> {
  const anyRow = [...RECORD_LISTS, "drafts"].map((table) => `EXISTS (SELECT 1 FROM ${table})`);
  return (await sql.all(`SELECT 1 WHERE ${anyRow.join(" OR ")}`)).length > 0;
}

export interface Contents {
  /** Absent for a file that cannot be read. */
  counts?: Census;
  revision: number;
  /** Of its schema. A file that never became a ledger has 0. */
  version: number;
}

const UNREADABLE: Contents = { revision: -1, version: -1 };

/** Looks into a file that is not in use, without migrating it. */
export async function peekInto(name: string): Promise<Contents> {
  const database = await openSqlite(name);
  try {
    if ((await database.all("SELECT 1 FROM sqlite_schema LIMIT 1")).length === 0)
      return { ...UNREADABLE, version: 0 };
    return {
      version: await schemaVersion(database),
      revision: await readRevision(database),
      counts: await countLedger(database),
    };
  } catch (failure) {
    // A failure of the disk says nothing about the file.
    if (failure instanceof Refusal && !isDamage(failure)) throw failure;
    return UNREADABLE;
  } finally {
    await database.close();
  }
}

/** SQLite's own test of every page and index, and then the links between records and from their history. */
export async function fileIsSound(sql: Sql): Promise<boolean> {
  try {
    const { integrity_check: verdict } = await onlyRow<{ integrity_check: string }>(
      sql,
      "PRAGMA integrity_check(1)",
    );
    if (verdict !== "ok" || (await countBrokenLinks(sql)) > 0) return false;
    return (await sql.all(`SELECT 1 FROM history WHERE ${ORPHANED_HISTORY} LIMIT 1`)).length === 0;
  } catch (failure) {
    if (isDamage(failure)) return false;
    throw failure;
  }
}
