import { apply, type Batch } from "../changes/apply";
import type { Sql } from "../core/sql";
import { LEDGER_SETTINGS } from "./fields";

export interface SettingsGroup<Values> {
  defaults: Values;
  read(sql: Sql): Promise<Values>;
  /** As part of a batch. */
  put(batch: Batch, changes: Partial<Values>): Promise<void>;
  /** As a batch of its own. */
  save(changes: Partial<Values>): Promise<void>;
}

/** Typed access to the rows of the settings table that one subject keeps. Names are unique across groups. */
export function settingsGroup<Values extends object>(defaults: Values): SettingsGroup<Values> {
  async function put({ sql, touched }: Batch, changes: Partial<Values>): Promise<void> {
    for (const [name, value] of Object.entries(changes)) {
      await sql.run("INSERT OR REPLACE INTO settings VALUES (?, ?)", [name, JSON.stringify(value)]);
      touched.add("settings");
      if (name in LEDGER_SETTINGS) touched.add("revision");
    }
  }
  return {
    defaults,
    async read(sql) {
      const rows = await sql.all<{ name: string; value: string }>("SELECT name, value FROM settings");
      const own = rows.filter(({ name }) => name in defaults);
      return { ...defaults, ...Object.fromEntries(own.map(({ name, value }) => [name, JSON.parse(value)])) };
    },
    put,
    save: (changes) => apply((batch) => put(batch, changes)),
  };
}
