import { apply, type Batch } from "../changes/apply";
import { putSettings } from "../changes/settings";
import type { Sql } from "../core/sql";

export interface SettingsGroup<Values> {
  defaults: Values;
  read(sql: Sql): Promise<Values>;
  /** As part of a batch. */
  put(batch: Batch, changes: Partial<Values>): Promise<void>;
  /** As a batch of its own. */
  save(changes: Partial<Values>): Promise<void>;
}

export async function readSettingRows(sql: Sql): Promise<Record<string, unknown>> {
  const rows = await sql.all<{ name: string; value: string }>("SELECT name, value FROM settings");
  return Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)]));
}

/** Typed access to the rows of the settings table that one subject keeps. Names are unique across groups. */
export function settingsGroup<Values extends object>(defaults: Values): SettingsGroup<Values> {
  return {
    defaults,
    async read(sql) {
      const own = Object.entries(await readSettingRows(sql)).filter(([name]) => name in defaults);
      return { ...defaults, ...Object.fromEntries(own) };
    },
    put: (batch, changes) => putSettings(batch, changes),
    save: (changes) => apply((batch) => putSettings(batch, changes)),
  };
}
