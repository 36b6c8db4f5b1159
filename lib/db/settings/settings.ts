import type { Language, ThemeChoice } from "@/constants/choices";
import type { Sql } from "../core/sql";

export interface SettingsGroup<Values> {
  defaults: Values;
  read(sql: Sql): Promise<Values>;
  save(sql: Sql, changes: Partial<Values>): Promise<void>;
}

/** Typed access to the rows of the settings table that one subject keeps. Names are unique across groups. */
export function settingsGroup<Values extends object>(defaults: Values): SettingsGroup<Values> {
  return {
    defaults,
    async read(sql) {
      const rows = await sql.all<{ name: string; value: string }>("SELECT name, value FROM settings");
      const own = rows.filter(({ name }) => name in defaults);
      return { ...defaults, ...Object.fromEntries(own.map(({ name, value }) => [name, JSON.parse(value)])) };
    },
    async save(sql, changes) {
      for (const [name, value] of Object.entries(changes)) {
        await sql.run("INSERT OR REPLACE INTO settings VALUES (?, ?)", [name, JSON.stringify(value)]);
      }
    },
  };
}

export type PartyOrder = "recent" | "largest" | "name" | "idle";

export interface Preferences {
  /** False until first run is done. */
  started: boolean;
  language: Language;
  currencySymbol: string;
  theme: ThemeChoice;
  amountsMasked: boolean;
  partyOrder: PartyOrder;
}

export const preferences = settingsGroup<Preferences>({
  started: false,
  language: "en",
  currencySymbol: "$",
  theme: "system",
  amountsMasked: false,
  partyOrder: "recent",
});
