export const BACKUP_INTERVAL_MINUTES = 15;
export const LONGEST_RETRY_MINUTES = 60;

const HOUR_MS = 3_600_000;

/** How often an unchanged backup is looked at. Under a day, so that each day's first use of the app does. */
export const LOOK_EVERY_MS = 12 * HOUR_MS;
/** How often the whole snapshot goes while mobile data is being saved. */
export const WHOLE_EVERY_MS = 24 * HOUR_MS;
/** A change that has waited this long is told on the Dashboard. */
export const OVERDUE_MS = 48 * HOUR_MS;
/** How long Settings says that a backup is new, or offers to undo Keep both. */
export const RECENT_MS = 24 * HOUR_MS;

/** The most that Firebase takes in one REST write, with `writeSizeLimit=unlimited`. */
export const MAX_BACKUP_BYTES = 256_000_000;
/** About as many as a copy can hold. A larger ledger is refused before any of it is read. */
export const MAX_BACKUP_ENTRIES = 2_000_000;
/** Past this, the owner is told what a backup costs. */
export const COSTLY_BACKUP_BYTES = 256_000;
/** With more changed records than this, the whole snapshot goes even while mobile data is being saved. */
export const MAX_CHANGED_RECORDS = 2000;

export const CONSOLE_URL = "https://console.firebase.google.com";

/** Firebase's locked mode: only the database's secret gets in. */
export const LOCKED_RULES = `{"rules": {".read": false, ".write": false}}`;

/** Rules for a database used without its secret: a record can be reached by its key, and never listed or deleted. */
export const KEY_ONLY_RULES = `{"rules": {"backups": {"$key": {
  ".read": "$key.length === 64",
  ".write": "$key.length === 64 && newData.exists()"
}}}}`;
