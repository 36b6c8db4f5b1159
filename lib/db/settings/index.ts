export { copyState, ensureDeviceId } from "./copy-state";
export { LEDGER_SETTINGS, type LedgerSettings } from "./fields";
export { settingsGroup } from "./groups";
export { preferences, type PartyOrder, type Preferences } from "./preferences";
