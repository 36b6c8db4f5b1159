import type { ThemeChoice } from "@/constants/choices";
import type { Channel } from "@/lib/device/messaging";
import type { Instant } from "@/lib/ledger/types";
import { absentValues, valuesOf } from "../core/shape";
import type { Sql } from "../core/sql";
import { LEDGER_SETTINGS, type LedgerSettings } from "./fields";
import { settingsGroup } from "./groups";

export type PartyOrder = "recent" | "largest" | "oldest-due" | "name" | "idle";

export interface Preferences extends LedgerSettings {
  /** False until first run is done. */
  started: boolean;
  theme: ThemeChoice;
  amountsMasked: boolean;
  partyOrder: PartyOrder;
  /** Where the last message went. */
  channel: Channel;
  /** The invitation to give the shop's details has been answered. */
  shopInvited: boolean;
  /** The lock itself is in the keystore. This tells when the keystore has lost it. */
  lockIsOn: boolean;
  /** The last time that the lock was opened with neither its PIN nor its recovery code. */
  bypass: { how: "screenLock" | "lostKey"; at: Instant; dismissed: boolean } | null;
}

export const preferences = settingsGroup<Preferences>({
  ...absentValues(LEDGER_SETTINGS),
  started: false,
  language: "en",
  currencySymbol: "$",
  theme: "system",
  amountsMasked: false,
  partyOrder: "recent",
  channel: "whatsapp",
  shopInvited: false,
  lockIsOn: false,
  bypass: null,
});

export async function readLedgerSettings(sql: Sql): Promise<LedgerSettings> {
  return valuesOf(LEDGER_SETTINGS, await preferences.read(sql));
}
