import type { ThemeChoice } from "@/constants/choices";
import { absentValues, valuesOf } from "../core/shape";
import type { Sql } from "../core/sql";
import { LEDGER_SETTINGS, type LedgerSettings } from "./fields";
import { settingsGroup } from "./groups";

export type PartyOrder = "recent" | "largest" | "name" | "idle";

export interface Preferences extends LedgerSettings {
  /** False until first run is done. */
  started: boolean;
  theme: ThemeChoice;
  amountsMasked: boolean;
  partyOrder: PartyOrder;
}

export const preferences = settingsGroup<Preferences>({
  ...absentValues(LEDGER_SETTINGS),
  started: false,
  language: "en",
  currencySymbol: "$",
  theme: "system",
  amountsMasked: false,
  partyOrder: "recent",
});

export async function readLedgerSettings(sql: Sql): Promise<LedgerSettings> {
  return valuesOf(LEDGER_SETTINGS, await preferences.read(sql));
}
