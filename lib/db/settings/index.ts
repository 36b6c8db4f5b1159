export { copyState, ensureDeviceId } from "./copy-state";
export { LEDGER_SETTINGS, SHOP_FIELDS, type LedgerSettings, type ShopDetails } from "./fields";
export { settingsGroup } from "./groups";
export { preferences, readLedgerSettings, type PartyOrder, type Preferences } from "./preferences";
export { chasing, openRun, type ReminderRun } from "./reminder-run";
